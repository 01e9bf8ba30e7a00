import { createDatabase } from "./database/database.js";
import { migrateDatabase } from "./database/migrate.js";
import { buildApp } from "./http/app.js";
import { createImportQueue } from "./imports/importQueue.js";
import { startJobRunner } from "./jobs/runner.js";
import { createLiveHub } from "./live/hub.js";
import { startSignalRelay } from "./live/relay.js";

/**
 * Migrates the database, then serves HTTP, live signals and timed jobs until `stop()`.
 * `mailer` is `{sendMail({to, subject, text})}` or null; `clock` is `{getTime()}`.
 */
export const startServer = async ({ settings, mailer, clock }) => {
    const { databaseUrl, host, port } = settings;
    const db = createDatabase({ databaseUrl, clock });
    await migrateDatabase(db);

    const liveHub = createLiveHub(db);
    const importQueue = createImportQueue({
        databaseUrl,
        onSignal: signal => db.events.emit("signal", signal),
    });
    const app = await buildApp({ db, settings, mailer, liveHub, importQueue });
    db.events.on("connectionError", error =>
        app.log.warn(`database connection lost: ${error.message}`),
    );
    const relay = await startSignalRelay({ db, databaseUrl, liveHub });
    const jobRunner = await startJobRunner({ db, mailer, log: app.log });
    const url = await app.listen({ host, port });

    const stop = async () => {
        await app.close();
        importQueue.stop();
        await jobRunner.stop();
        await relay.stop();
        await db.close();
    };
    return { url, db, stop };
};
