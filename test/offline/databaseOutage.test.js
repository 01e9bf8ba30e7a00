import assert from "node:assert/strict";
import { test } from "node:test";
import sql from "sql-template-tag";
import { dropDatabase } from "../../dev/postgres.js";
import { systemClock } from "../../server/clock.js";
import { createDatabase } from "../../server/database/database.js";
import { enqueueJob } from "../../server/jobs/queue.js";
import { startServerProcess } from "../support/serverProcess.js";
import { createTestDatabase } from "../support/testServer.js";
import { waitUntil } from "../support/waitUntil.js";

// The simulation's connection cuts rarely hit this moment, so row locks hold the server in it.
const cutConnectionWhileJobIsReleased = db =>
    db.runTransaction(async jobTx => {
        await db.runTransaction(async taskTx => {
            await taskTx.execute(sql`lock table sign_in_failures`);
            await enqueueJob(db, "deleteOldFailures", {});
            await waitUntil(() =>
                jobTx.execute(sql`
                    select from graphile_worker._private_jobs
                    where id in (
                        select id from graphile_worker.jobs
                        where task_identifier = 'deleteOldFailures' and locked_at is not null
                    )
                    for update`),
            );
        });
        const { pid } = await jobTx.queryRow(
            sql`select pg_backend_pid() as pid`,
        );
        await waitUntil(() =>
            db.execute(sql`
                select pg_terminate_backend(pid, 10000) from pg_stat_activity
                where datname = current_database() and ${pid} = any (pg_blocking_pids(pid))`),
        );
    });

const waitForNewJobToRun = async db => {
    await enqueueJob(db, "deleteExpiredSessions", {});
    await waitUntil(
        async () =>
            (await db.execute(
                sql`select from graphile_worker.jobs where task_identifier = 'deleteExpiredSessions'`,
            )) === 0,
    );
};

test("timed work goes on after a connection is cut while a job is being released", async context => {
    const databaseUrl = await createTestDatabase();
    const db = createDatabase({ databaseUrl, clock: systemClock });
    const server = await startServerProcess({ DATABASE_URL: databaseUrl });
    context.after(async () => {
        await server.stop("SIGKILL");
        await db.close();
        await dropDatabase(databaseUrl);
    });

    await cutConnectionWhileJobIsReleased(db);

    await waitForNewJobToRun(db);
    assert.equal(await server.stop(), 0);
});
