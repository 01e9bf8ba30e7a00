import assert from "node:assert/strict";
import { findBreaches } from "../../server/books/findBreaches.js";
import { rollUpAllTotals } from "../../server/reports/rollup.js";

/** Asserts on the fields of `expected` only. */
export const assertFields = (actual, expected) =>
    assert.deepEqual(
        Object.fromEntries(
            Object.keys(expected).map(field => [field, actual?.[field]]),
        ),
        expected,
    );

/** Asserts that `records` match `expectedRecords` one to one, on the expected fields. */
export const assertRecords = (records, expectedRecords) => {
    assert.equal(
        records.length,
        expectedRecords.length,
        `Unexpected record count in ${JSON.stringify(records)}`,
    );
    records.forEach((record, index) =>
        assertFields(record, expectedRecords[index]),
    );
};

/** Waits for concurrent requests and returns how many succeeded. Any failure must be a 409. */
export const countSuccesses = async requests => {
    const results = await Promise.allSettled(requests);
    const failures = results.filter(({ status }) => status === "rejected");
    failures.forEach(({ reason }) =>
        assert.equal(reason.status, 409, reason.message),
    );
    return results.length - failures.length;
};

export const assertBooksBalance = async server => {
    await rollUpAllTotals(server);
    assert.deepEqual(await findBreaches(server.db), []);
};
