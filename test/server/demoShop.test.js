import { test } from "node:test";
import sql from "sql-template-tag";
import { seedOnce } from "../../dev/demo/seedOnce.js";
import { dropDatabase } from "../../dev/postgres.js";
import { runWithDatabase } from "../../server/commands/runCommand.js";
import { readSettings } from "../../server/settings.js";
import { assertBooksBalance, assertRecords } from "../support/assertions.js";
import { createTestDatabase } from "../support/testServer.js";

test("the demo shop is seeded once, with books that balance", async context => {
    const databaseUrl = await createTestDatabase();
    context.after(() => dropDatabase(databaseUrl));
    const settings = readSettings({ DATABASE_URL: databaseUrl });
    await seedOnce(settings);
    await seedOnce(settings);
    await runWithDatabase(databaseUrl, async db => {
        assertRecords(await db.queryRows(sql`select name from organizations`), [
            { name: "Greenway Grocers" },
        ]);
        await assertBooksBalance({ db });
    });
});
