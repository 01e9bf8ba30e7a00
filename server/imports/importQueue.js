import { fork } from "node:child_process";
import { on } from "node:events";
import fastq from "fastq";
import { HttpError } from "../http/errors.js";
import { createTooLargeError } from "./errors.js";

const WORKER_URL = new URL("./worker.js", import.meta.url);
const MAX_CONCURRENT_IMPORTS = 2;
const MAX_HEAP_MEGABYTES = 1024;
const TIMEOUT_MINUTES = 3;
// Long enough for a user to read a preview, then change a column or confirm.
const IDLE_TIMEOUT_MS = 60_000;

const startWorker = databaseUrl =>
    fork(WORKER_URL, {
        env: { ...process.env, DATABASE_URL: databaseUrl },
        execArgv: [
            `--max-old-space-size=${MAX_HEAP_MEGABYTES}`,
            // A file's rows all survive, so a small young generation would only copy them again and again.
            "--min-semi-space-size=32",
            "--max-semi-space-size=32",
        ],
        serialization: "advanced",
    });

const deserializeError = ({ statusCode, message, ...fields }) =>
    statusCode
        ? new HttpError(statusCode, fields.code, message)
        : Object.assign(new Error(message), fields);

const createExitError = ({ killed, exitCode, signalCode }) => {
    // V8 aborts at the heap limit, and sendJob kills the worker at the timeout.
    if (killed || signalCode === "SIGABRT") {
        return createTooLargeError(
            `An import can take at most ${TIMEOUT_MINUTES} minutes and ${MAX_HEAP_MEGABYTES} MB of memory. Remove the rows and columns that you do not need, or split the file.`,
        );
    }
    return new Error(
        `Import worker exited without a report: exitCode=${exitCode}, signalCode=${signalCode}`,
    );
};

/** Resolves to the worker's `{report}` or `{error}`, and rejects if the worker exits first. */
const sendJob = async (worker, job, onSignal) => {
    const timer = setTimeout(() => worker.kill(), TIMEOUT_MINUTES * 60_000);
    try {
        worker.send(job);
        for await (const [message] of on(worker, "message", {
            close: ["close"],
        })) {
            if (!message.signal) {
                return message;
            }
            onSignal(message.signal);
        }
        throw createExitError(worker);
    } finally {
        clearTimeout(timer);
    }
};

/**
 * Runs imports in child processes, so that sales keep the event loop. A worker serves the jobs that
 * follow its first, and exits when idle, which returns its memory to the system. `onSignal`
 * receives each committed live signal.
 */
export const createImportQueue = ({
    databaseUrl,
    onSignal,
    idleTimeoutMs = IDLE_TIMEOUT_MS,
}) => {
    const idleWorkers = [];
    const stopIdleWorkers = () =>
        idleWorkers.splice(0).forEach(worker => worker.kill());
    const idleTimer = setTimeout(stopIdleWorkers, idleTimeoutMs).unref();

    const runJob = async job => {
        const idleWorker = idleWorkers.pop();
        const worker = idleWorker?.connected
            ? idleWorker
            : startWorker(databaseUrl);
        const { report, error } = await sendJob(worker, job, onSignal);
        idleWorkers.push(worker);
        idleTimer.refresh();
        if (error) {
            throw deserializeError(error);
        }
        return report;
    };

    const queue = fastq.promise(runJob, MAX_CONCURRENT_IMPORTS);
    return { runImport: job => queue.push(job), stop: stopIdleWorkers };
};
