import { randomUUID } from "node:crypto";
import { after, afterEach } from "node:test";
import sql from "sql-template-tag";
import { createAdjustableClock } from "../../dev/adjustableClock.js";
import {
    createDatabaseIfMissing,
    dropDatabase,
    getDatabaseUrl,
} from "../../dev/postgres.js";
import { startServer } from "../../server/server.js";
import { readSettings } from "../../server/settings.js";
import { createSmtpMailer } from "../../server/smtpMailer.js";

export const createTestDatabase = async () => {
    const databaseUrl = getDatabaseUrl(
        `tillgrove_test_${randomUUID().replaceAll("-", "")}`,
    );
    await createDatabaseIfMissing(databaseUrl);
    return databaseUrl;
};

/** Starts the real server in this process, on a throw-away database and a free port. */
export const startTestServer = async (environment = {}) => {
    const databaseUrl = await createTestDatabase();
    const settings = readSettings({
        DATABASE_URL: databaseUrl,
        PORT: "0",
        LOG_LEVEL: "error",
        ...environment,
    });
    const clock = createAdjustableClock();
    const mailer = settings.smtpUrl ? createSmtpMailer(settings) : null;
    const server = await startServer({ settings, mailer, clock });
    return {
        ...server,
        databaseUrl,
        settings,
        clock,
        /** Moves the clock and the job queue's schedule forward together. */
        advanceMinutes: async minuteCount => {
            clock.advanceMinutes(minuteCount);
            await server.db.execute(sql`
                select graphile_worker.reschedule_jobs(array[id], run_at => run_at - make_interval(mins => ${minuteCount}))
                from graphile_worker.jobs`);
        },
        stop: async () => {
            await server.stop();
            await dropDatabase(databaseUrl);
        },
    };
};

/** Starts a server for the calling test file, and stops it after the file's last test. */
export const setUpTestServer = async environment => {
    const server = await startTestServer(environment);
    afterEach(() => server.clock.setTime(new Date()));
    after(server.stop);
    return server;
};
