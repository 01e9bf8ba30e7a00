import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import sql from "sql-template-tag";
import { queueRow } from "../../server/database/inserts.js";
import { setUpTestServer } from "../support/testServer.js";

const { db } = await setUpTestServer();

const queueOrganization = (tx, id, currency = "USD") =>
    queueRow(tx, "organizations", {
        id,
        name: "Shop",
        currency,
        timeZone: "UTC",
        createdAt: tx.now,
    });

const countOrganizations = (connection, id) =>
    connection.execute(sql`select from organizations where id = ${id}`);

test("a query sees the inserts queued before it", async () => {
    const id = randomUUID();
    const rowCount = await db.runTransaction(tx => {
        queueOrganization(tx, id);
        return countOrganizations(tx, id);
    });
    assert.equal(rowCount, 1);
});

test("a beforeInserts query runs ahead of queued inserts, which still commit", async () => {
    const id = randomUUID();
    const rowCount = await db.runTransaction(tx => {
        queueOrganization(tx, id);
        return countOrganizations(tx.beforeInserts, id);
    });
    assert.deepEqual([rowCount, await countOrganizations(db, id)], [0, 1]);
});

test("an insert that fails behind a beforeInserts query fails the transaction", async () => {
    await assert.rejects(
        db.runTransaction(tx => {
            queueOrganization(tx, randomUUID(), "not a currency");
            return countOrganizations(tx.beforeInserts, randomUUID());
        }),
        { constraint: "organizations_currency_check" },
    );
});

test("a rollback in the same tick as a beforeInserts query discards queued inserts", async () => {
    const id = randomUUID();
    await assert.rejects(
        db.runTransaction(tx => {
            queueOrganization(tx, id);
            countOrganizations(tx.beforeInserts, id);
            throw new Error("Callback failed");
        }),
        /Callback failed/,
    );
    assert.equal(await countOrganizations(db, id), 0);
});
