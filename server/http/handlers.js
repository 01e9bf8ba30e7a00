import { randomUUID } from "node:crypto";
import sql, { raw } from "sql-template-tag";
import { acquireAdvisoryLock } from "../database/statements.js";

/**
 * Builds the handler of an idempotent create: 201 with the new record, or 200 with the stored
 * one if `table` already holds the body's `id`. `getRecord` checks the user's access to it.
 */
export const handleCreate =
    ({ table, createRecord, getRecord }) =>
    async ({ db, user, body, params, manager }, reply) => {
        const id = body.id ?? randomUUID();
        return db.runTransaction(async tx => {
            await acquireAdvisoryLock(tx, id);
            const storedRow = await tx.queryRow(
                sql`select id from ${raw(table)} where id = ${id}`,
            );
            if (!storedRow) {
                await createRecord(
                    tx,
                    user,
                    { ...body, id },
                    { parentId: params.id, manager },
                );
                reply.code(201);
            }
            return getRecord(tx, user, id);
        });
    };

/** Builds a handler that runs `applyAction` on the path's record in a transaction and returns the record. */
export const handleAction =
    (applyAction, getRecord) =>
    ({ db, user, params, body, manager }) =>
        db.runTransaction(async tx => {
            await applyAction(tx, user, params.id, body, { manager });
            return getRecord(tx, user, params.id);
        });

export const handleDelete = deleteRecord =>
    handleAction(deleteRecord, (_tx, _user, id) => ({ id, deleted: true }));

export const handleGet =
    getRecord =>
    ({ db, user, params, query }) =>
        getRecord(db, user, params.id, query);

export const handleQuery =
    runQuery =>
    ({ db, user, query }) =>
        runQuery(db, user, query);

/** Builds a handler that passes the body to `runCommand` in a transaction and returns its result. */
export const handleCommand =
    runCommand =>
    async ({ db, user, body }) =>
        (await db.runTransaction(tx => runCommand(tx, user, body))) ?? {};

/** Like handleCreate, for a `recordOnce` that detects repeats itself and returns `{record, isNew}`. */
export const handleRecordOnce =
    recordOnce =>
    async ({ db, user, body }, reply) => {
        const { record, isNew } = await db.runTransaction(tx =>
            recordOnce(tx, user, body),
        );
        reply.code(isNew ? 201 : 200);
        return record;
    };
