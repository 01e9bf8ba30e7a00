import { fork } from "node:child_process";
import { once } from "node:events";
import fastq from "fastq";
import { HttpError } from "../http/errors.js";
import { createTooLargeError } from "./errors.js";

const WORKER_URL = new URL("./worker.js", import.meta.url);
const MAX_CONCURRENT_IMPORTS = 2;
const MAX_HEAP_MEGABYTES = 1024;
const TIMEOUT_MINUTES = 3;

const FORK_OPTIONS = {
    execArgv: [
        `--max-old-space-size=${MAX_HEAP_MEGABYTES}`,
        // A file's rows all survive, so a small young generation would only copy them again and again.
        "--min-semi-space-size=32",
        "--max-semi-space-size=32",
    ],
    serialization: "advanced",
    timeout: TIMEOUT_MINUTES * 60_000,
};

const deserializeError = ({ statusCode, message, ...fields }) =>
    statusCode
        ? new HttpError(statusCode, fields.code, message)
        : Object.assign(new Error(message), fields);

const createExitError = ({ killed, exitCode, signalCode }) => {
    // V8 aborts at the heap limit, and fork() kills the worker at the timeout.
    if (killed || signalCode === "SIGABRT") {
        return createTooLargeError(
            `An import can take at most ${TIMEOUT_MINUTES} minutes and ${MAX_HEAP_MEGABYTES} MB of memory. Remove the rows and columns that you do not need, or split the file.`,
        );
    }
    return new Error(
        `Import worker exited without a report: exitCode=${exitCode}, signalCode=${signalCode}`,
    );
};

const runWorker = async ({ job, onSignal }) => {
    const worker = fork(WORKER_URL, FORK_OPTIONS);
    let outcome = {};
    worker.on("message", message => {
        if (message.signal) {
            onSignal(message.signal);
        } else {
            outcome = message;
        }
    });
    worker.send(job);
    await once(worker, "close");
    if (outcome.report) {
        return outcome.report;
    }
    throw outcome.error
        ? deserializeError(outcome.error)
        : createExitError(worker);
};

const queue = fastq.promise(runWorker, MAX_CONCURRENT_IMPORTS);

/**
 * Runs `job` in a child process and resolves to its report, so that sales keep the event loop and
 * the import's memory returns to the system. `onSignal` receives each committed live signal.
 */
export const queueImport = ({ job, onSignal }) => queue.push({ job, onSignal });
