import { setTimeout as sleep } from "node:timers/promises";
import { Logger, run } from "graphile-worker";
import { expireApprovalRequests } from "../approvals/decisions.js";
import { sendResetCode } from "../auth/passwordReset.js";
import { deleteExpiredSessions } from "../auth/sessions.js";
import { deleteOldFailures } from "../auth/throttle.js";
import { emailUnreadNotification } from "../notifications/email.js";
import { rollUpAllTotals } from "../reports/rollup.js";

const RESTART_DELAY_MS = 1000;

const TASKS = {
    expireApprovalRequests,
    emailUnreadNotification,
    sendResetCode,
    rollUpAllTotals,
    deleteExpiredSessions,
    deleteOldFailures,
};

// Each approval request also has its own job; the sweep covers one locked by a killed process.
const CRONTAB = `
* * * * * rollUpAllTotals ?max=1
* * * * * expireApprovalRequests ?max=1
0 * * * * deleteExpiredSessions ?max=1
0 * * * * deleteOldFailures ?max=1
`;

const runWorkers = ({ db, mailer, log }) => {
    const writeLog = (level, message) =>
        log[level === "error" ? "error" : "debug"](message);
    return run({
        pgPool: db.pool,
        concurrency: 3,
        noHandleSignals: true,
        logger: new Logger(() => writeLog),
        crontab: CRONTAB,
        // Unless releases are batched, one that fails is an unhandled rejection and ends the process.
        preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
        taskList: Object.fromEntries(
            Object.entries(TASKS).map(([name, runTask]) => [
                name,
                payload => runTask({ db, mailer }, payload),
            ]),
        ),
    });
};

/** Runs the jobs until `stop()`. graphile-worker shuts down when it cannot release a job, so it is restarted. */
export const startJobRunner = async services => {
    let runner = await runWorkers(services);
    let restart = null;
    let isStopped = false;

    const restartWorkers = async () => {
        await sleep(RESTART_DELAY_MS);
        try {
            runner = await runWorkers(services);
        } catch (error) {
            services.log.warn(`job runner did not restart: ${error.message}`);
        }
    };

    const superviseWorkers = async () => {
        while (!isStopped) {
            await runner?.promise;
            runner = null;
            if (!isStopped) {
                restart = restartWorkers();
                await restart;
            }
        }
    };
    superviseWorkers();

    return {
        stop: async () => {
            isStopped = true;
            await restart;
            await runner?.stop();
        },
    };
};
