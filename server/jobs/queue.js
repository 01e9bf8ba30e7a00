import sql from "sql-template-tag";

const MAX_ATTEMPTS = 8;

/** Schedules a task of jobs/runner.js. In a transaction, a rollback drops the job too. */
export const enqueueJob = (db, taskName, payload, { delayMinutes = 0 } = {}) =>
    db.execute(sql`
        select graphile_worker.add_job(
            ${taskName}, ${JSON.stringify(payload)}::json,
            run_at => now() + make_interval(mins => ${delayMinutes}), max_attempts => ${MAX_ATTEMPTS}
        )`);
