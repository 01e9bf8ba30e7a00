import { fileURLToPath } from "node:url";
import { Logger, runMigrations } from "graphile-worker";
import { runner } from "node-pg-migrate";

const MIGRATIONS_DIRECTORY = fileURLToPath(
    new URL("../migrations", import.meta.url),
);

const discardLog = () => {};

/** Brings our tables and the job queue's up to date. Safe to run from several processes at once. */
export const migrateDatabase = async db => {
    const client = await db.pool.connect();
    try {
        await client.query(
            "select pg_advisory_lock(hashtext('tillgrove migrations'))",
        );
        await runner({
            dbClient: client,
            dir: MIGRATIONS_DIRECTORY,
            direction: "up",
            migrationsTable: "migrations",
            noLock: true,
            log: discardLog,
        });
        await runMigrations({
            pgPool: db.pool,
            logger: new Logger(() => discardLog),
        });
    } finally {
        // Closing the connection releases the advisory lock.
        client.release(true);
    }
};
