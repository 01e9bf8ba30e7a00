import { EventEmitter } from "node:events";
import { Socket } from "node:net";
import { userInfo } from "node:os";
import pg from "pg";
import { createQueryMethods } from "./queryMethods.js";
import { runTransaction } from "./transaction.js";

const POOL_SIZE = 12;
const CONNECTION_TIMEOUT_MS = 10_000;

// libpq falls back to the operating system user; pg reads only $USER, which services often lack.
pg.defaults.user ||= userInfo().username;
// A business day stays "YYYY-MM-DD"; a Date would shift it by the process's time zone.
pg.types.setTypeParser(pg.types.builtins.DATE, day => day);

/** Stays corked until the current tick ends, so that statements started together share one system call. */
class BatchingSocket extends Socket {
    uncork() {
        process.nextTick(() => super.uncork());
    }
}

/**
 * Opens a connection pool whose rows have camelCase fields. Connections are pipelined, so
 * statements started together in a transaction run in order and share one round trip.
 */
export const createDatabase = ({ databaseUrl, clock }) => {
    const events = new EventEmitter();
    const pool = new pg.Pool({
        connectionString: databaseUrl,
        max: POOL_SIZE,
        connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
        pipeline: true,
        stream: () => new BatchingSocket(),
        // JIT compilation takes longer than any statement here runs. The page cost stops a plan
        // made while a table is small from scanning it as it grows.
        options: "-c jit=off -c random_page_cost=1.1",
    });
    const emitConnectionError = error => events.emit("connectionError", error);
    pool.on("error", emitConnectionError);
    pool.on("connect", client => client.on("error", emitConnectionError));

    return {
        ...createQueryMethods(query => pool.query(query)),
        get now() {
            return clock.getTime();
        },
        runTransaction: callback =>
            runTransaction({ pool, clock, events }, callback),
        events,
        pool,
        close: () => pool.end(),
    };
};
