import assert from "node:assert/strict";
import { subscribe } from "node:diagnostics_channel";
import { once } from "node:events";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after, test } from "node:test";
import { authenticateToken } from "../../server/auth/sessions.js";
import { acquireAdvisoryLock } from "../../server/database/statements.js";
import { createImportQueue } from "../../server/imports/importQueue.js";
import { setUpTestServer } from "../support/testServer.js";
import { createTestShop } from "../support/testShop.js";
import { waitUntil } from "../support/waitUntil.js";

const server = await setUpTestServer();
const shop = await createTestShop(server);
const user = await authenticateToken(server.db, shop.admin.token);
const uploadDirectory = await mkdtemp(join(tmpdir(), "tillgrove-"));
after(() => rm(uploadDirectory, { recursive: true }));

const workers = [];
subscribe("child_process", message => workers.push(message.process));

const startQueue = (context, options) => {
    workers.length = 0;
    const queue = createImportQueue({
        databaseUrl: server.databaseUrl,
        onSignal: () => {},
        ...options,
    });
    context.after(queue.stop);
    return async (csv = "Name,Price\nTea,1", jobFields = {}) => {
        const filePath = join(uploadDirectory, "products.csv");
        await writeFile(filePath, csv);
        return queue.runImport({
            kind: "products",
            user,
            branchId: shop.branchId,
            filePath,
            now: new Date(),
            ...jobFields,
        });
    };
};

test("consecutive imports share one worker", async context => {
    const importCsv = startQueue(context);
    await importCsv();
    await importCsv();
    assert.equal(workers.length, 1);
});

test("a reused worker dates its writes by the current job", async context => {
    const importCsv = startQueue(context);
    const now = new Date("2030-05-06T07:08:09Z");
    await importCsv();
    await importCsv("Name,Price,Stock\nRice,1,5", { commit: true, now });
    const { items } = await shop.admin.get("/movements");
    assert.equal(items[0].createdAt, now.toISOString());
});

test("a refused file does not affect the next import", async context => {
    const importCsv = startQueue(context);
    await assert.rejects(importCsv(""), { statusCode: 400 });
    assert.equal((await importCsv()).created, 1);
});

test("a worker exits after the idle timeout", async context => {
    const importCsv = startQueue(context, { idleTimeoutMs: 10 });
    await importCsv();
    assert.deepEqual(await once(workers[0], "exit"), [null, "SIGTERM"]);
});

test("a worker that died while idle is replaced", async context => {
    const importCsv = startQueue(context);
    await importCsv();
    workers[0].kill("SIGKILL");
    await once(workers[0], "close");
    assert.equal((await importCsv()).created, 1);
});

test("a worker that dies during an import fails it", async context => {
    const importCsv = startQueue(context);
    const rejection = await server.db.runTransaction(async tx => {
        // Holding the import's lock keeps the job from finishing first.
        await acquireAdvisoryLock(tx, `import products ${shop.orgId}`);
        const outcome = importCsv(undefined, { commit: true }).catch(
            error => error,
        );
        process.kill(await waitUntil(() => workers[0]?.pid), "SIGKILL");
        return outcome;
    });
    assert.match(rejection.message, /signalCode=SIGKILL/);
});
