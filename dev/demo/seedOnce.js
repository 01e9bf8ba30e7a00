import sql from "sql-template-tag";
import { runWithDatabase } from "../../server/commands/runCommand.js";
import { startServer } from "../../server/server.js";
import { createAdjustableClock } from "../adjustableClock.js";
import { createDatabaseIfMissing, dropDatabase } from "../postgres.js";
import { seedDemoShop } from "./seedDemoShop.js";

const readSeedState = async db => {
    const { hasTables, hasMarker } = await db.queryRow(sql`
        select exists (select from pg_stat_user_tables) as has_tables, to_regclass('demo_seed') is not null as has_marker`);
    if (!hasMarker) {
        return hasTables ? "foreign" : "empty";
    }
    return (await db.queryRow(sql`select finished_at from demo_seed`))
        ? "seeded"
        : "interrupted";
};

const seedDatabase = async settings => {
    const clock = createAdjustableClock();
    await runWithDatabase(settings.databaseUrl, db =>
        db.execute(sql`create table demo_seed (finished_at timestamptz)`),
    );
    const server = await startServer({
        settings: { ...settings, port: 0, rateLimit: Number.MAX_SAFE_INTEGER },
        mailer: null,
        clock,
    });
    await seedDemoShop(server, clock);
    await server.db.execute(sql`insert into demo_seed values (now())`);
    await server.stop();
};

/** Seeds the demo shop into an empty database. The table demo_seed marks a database as ours. */
export const seedOnce = async settings => {
    const { databaseUrl } = settings;
    const state = await runWithDatabase(databaseUrl, readSeedState);
    if (state === "foreign") {
        throw new Error(
            "The database holds data that `npm run dev` did not seed. Set DATABASE_URL to an empty database, or unset it.",
        );
    }
    if (state === "interrupted") {
        await dropDatabase(databaseUrl);
        await createDatabaseIfMissing(databaseUrl);
    }
    if (state !== "seeded") {
        console.log("Seeding the demo shop with a month of trade…");
        await seedDatabase(settings);
    }
};
