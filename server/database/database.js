import { EventEmitter } from "node:events";
import { userInfo } from "node:os";
import pg from "pg";
import { toFieldName } from "./naming.js";

const POOL_SIZE = 12;
const CONNECTION_TIMEOUT_MS = 10_000;

// libpq falls back to the operating system user; pg reads only $USER, which services often lack.
pg.defaults.user ||= userInfo().username;
// A business day stays "YYYY-MM-DD"; a Date would shift it by the process's time zone.
pg.types.setTypeParser(pg.types.builtins.DATE, day => day);

const createQueryMethods = runQuery => {
    const queryRows = async ({ name, text, values }) => {
        const result = await runQuery({ name, text, values, rowMode: "array" });
        const fieldNames = result.fields.map(column =>
            toFieldName(column.name),
        );
        return result.rows.map(cells => {
            const row = {};
            fieldNames.forEach((fieldName, index) => {
                row[fieldName] = cells[index];
            });
            return row;
        });
    };
    return {
        queryRows,
        queryRow: async query => (await queryRows(query))[0] ?? null,
        execute: async ({ name, text, values }) =>
            (await runQuery({ name, text, values })).rowCount,
    };
};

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
        // JIT compilation takes longer than any statement here runs.
        options: "-c jit=off",
    });
    const emitConnectionError = error => events.emit("connectionError", error);
    pool.on("error", emitConnectionError);
    pool.on("connect", client => client.on("error", emitConnectionError));

    /** Runs `callback(tx)` atomically. `tx.now` is fixed; `tx.queueSignal` emits after the commit. */
    const runTransaction = async callback => {
        const client = await pool.connect();
        const signals = [];
        let isOpen = true;
        // A sibling of a failed Promise.all branch must not write outside the transaction.
        const runQuery = query =>
            isOpen
                ? client.query(query)
                : Promise.reject(
                      new Error(`Transaction already ended: ${query.text}`),
                  );
        try {
            await client.query("begin");
            const result = await callback({
                ...createQueryMethods(runQuery),
                now: clock.getTime(),
                queueSignal: signal => signals.push(signal),
            });
            isOpen = false;
            await client.query("commit");
            client.release();
            signals.forEach(signal => events.emit("signal", signal));
            return result;
        } catch (error) {
            isOpen = false;
            await client.query("rollback").then(
                () => client.release(),
                rollbackError => client.release(rollbackError),
            );
            throw error;
        }
    };

    return {
        ...createQueryMethods(query => pool.query(query)),
        get now() {
            return clock.getTime();
        },
        runTransaction,
        events,
        pool,
        close: () => pool.end(),
    };
};
