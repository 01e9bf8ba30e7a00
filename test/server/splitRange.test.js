import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { addDays } from "../../server/clock.js";
import { splitRange } from "../../server/reports/splitRange.js";

test("a split range counts each of its days once, and no other day", () => {
    const dayArbitrary = fc
        .integer({ min: 0, max: 1200 })
        .map(dayCount => addDays("2026-01-01", dayCount));
    fc.assert(
        fc.property(
            dayArbitrary,
            dayArbitrary,
            dayArbitrary,
            (firstDay, secondDay, day) => {
                const [start, end] = [firstDay, secondDay].sort();
                const coveringParts = splitRange(start, end).filter(
                    part => part.start <= day && day < part.end,
                );
                assert.equal(
                    coveringParts.reduce((sum, { sign }) => sum + sign, 0),
                    start <= day && day < end ? 1 : 0,
                );
            },
        ),
        { seed: 1, numRuns: 3000 },
    );
});

test("most of a year is the year less its missing days", () => {
    assert.deepEqual(splitRange("2026-01-09", "2027-01-01"), [
        { period: "day", start: "2026-01-01", end: "2026-01-09", sign: -1 },
        { period: "year", start: "2026-01-01", end: "2027-01-01", sign: 1 },
    ]);
});
