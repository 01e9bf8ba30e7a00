import { Logger, run } from "graphile-worker";
import { expireApprovalRequests } from "../approvals/decisions.js";
import { sendResetCode } from "../auth/passwordReset.js";
import { deleteExpiredSessions } from "../auth/sessions.js";
import { deleteOldFailures } from "../auth/throttle.js";
import { emailUnreadNotification } from "../notifications/email.js";
import { rollUpAllTotals } from "../reports/rollup.js";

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

export const startJobRunner = async ({ db, mailer, log }) => {
    const writeLog = (level, message) =>
        log[level === "error" ? "error" : "debug"](message);
    const runner = await run({
        pgPool: db.pool,
        concurrency: 3,
        noHandleSignals: true,
        logger: new Logger(() => writeLog),
        crontab: CRONTAB,
        taskList: Object.fromEntries(
            Object.entries(TASKS).map(([name, runTask]) => [
                name,
                payload => runTask({ db, mailer }, payload),
            ]),
        ),
    });
    return runner;
};
