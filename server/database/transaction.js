import sql, { join, raw } from "sql-template-tag";
import { createQueryMethods } from "./queryMethods.js";
import { prepareStatement } from "./statements.js";

const BEGIN = prepareStatement(sql`begin`);

const combineStatements = statements => {
    const steps = statements
        .slice(0, -1)
        .map(
            (statement, index) =>
                sql`${raw(`step_${index}`)} as (${statement})`,
        );
    return steps.length > 0
        ? sql`with ${join(steps)} ${statements.at(-1)}`
        : statements[0];
};

const beginTransaction = client => {
    const queuedInserts = [];
    let firstError = null;
    let isOpen = true;

    // Replies arrive in order, so a failure here is known before any later statement settles.
    const sendWithoutWaiting = query =>
        client.query(query).catch(error => {
            firstError ??= error;
        });

    const sendQueuedInserts = () => {
        if (queuedInserts.length > 0) {
            sendWithoutWaiting(
                prepareStatement(combineStatements(queuedInserts.splice(0))),
            );
        }
    };

    const sendAfterInserts = query => {
        sendQueuedInserts();
        return client.query(query);
    };

    const sendBeforeInserts = query => {
        const result = client.query(query);
        // The socket sends the query first, so PostgreSQL runs it while the inserts are serialized.
        process.nextTick(() => isOpen && sendQueuedInserts());
        return result;
    };

    // A sibling of a failed Promise.all branch must not write outside the transaction.
    const requireOpen = sendQuery => query =>
        isOpen
            ? sendQuery(query)
            : Promise.reject(
                  new Error(`Transaction already ended: ${query.text}`),
              );

    sendWithoutWaiting(BEGIN);
    return {
        queueInsert: statement => queuedInserts.push(statement),
        getFirstError: () => firstError,
        runQuery: requireOpen(sendAfterInserts),
        runQueryBeforeInserts: requireOpen(sendBeforeInserts),
        commit: async () => {
            isOpen = false;
            await sendAfterInserts("commit");
            if (firstError) {
                throw firstError;
            }
            client.release();
        },
        rollBack: () => {
            isOpen = false;
            return client.query("rollback").then(
                () => client.release(),
                error => client.release(error),
            );
        },
    };
};

/**
 * Runs `callback(tx)` atomically. Besides the query methods, `tx` has a fixed `now`;
 * `queueSignal(signal)`, emitted after the commit; and `queueInsert(statement)`, which goes out
 * just before the next query or the commit, in one statement with any others queued.
 * `beforeInserts` has query methods that go ahead of those inserts, for a query that does not depend
 * on them: the caller then works on its result while PostgreSQL writes.
 */
export const runTransaction = async ({ pool, clock, events }, callback) => {
    const transaction = beginTransaction(await pool.connect());
    const signals = [];
    let result;
    try {
        result = await callback({
            now: clock.getTime(),
            queueInsert: transaction.queueInsert,
            queueSignal: signal => signals.push(signal),
            beforeInserts: createQueryMethods(
                transaction.runQueryBeforeInserts,
            ),
            ...createQueryMethods(transaction.runQuery),
        });
        await transaction.commit();
    } catch (error) {
        await transaction.rollBack();
        throw transaction.getFirstError() ?? error;
    }
    signals.forEach(signal => events.emit("signal", signal));
    return result;
};
