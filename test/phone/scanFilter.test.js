import assert from "node:assert/strict";
import { test } from "node:test";
import { createScanFilter, REARM_DELAY_MS } from "../../adapters/scanFilter.js";

/** Feeds `frames` of `[timeMs, ...values]` to a new filter, and returns every value that passed. */
const scanFrames = frames => {
    const filterNewValues = createScanFilter();
    return frames.flatMap(([timeMs, ...values]) =>
        filterNewValues(
            values.map(value => ({ value })),
            timeMs,
        ),
    );
};

test("a code held in view for longer than the re-arm delay is one scan", () => {
    const frames = Array.from({ length: 50 }, (_, index) => [
        (index * REARM_DELAY_MS) / 10,
        "A",
    ]);

    assert.deepEqual(scanFrames(frames), ["A"]);
});

test("a code lost for less than the re-arm delay is not scanned again", () => {
    assert.deepEqual(
        scanFrames([
            [0, "A"],
            [REARM_DELAY_MS - 1, "A"],
        ]),
        ["A"],
    );
});

test("a code out of view for the re-arm delay is scanned again", () => {
    assert.deepEqual(
        scanFrames([
            [0, "A"],
            [REARM_DELAY_MS, "A"],
        ]),
        ["A", "A"],
    );
});

test("two codes that alternate between frames are one scan each", () => {
    assert.deepEqual(
        scanFrames([
            [0, "A"],
            [30, "B"],
            [60, "A"],
            [90, "A", "B"],
        ]),
        ["A", "B"],
    );
});

test("a code detected twice in one frame is one scan", () => {
    assert.deepEqual(scanFrames([[0, "A", "A"]]), ["A"]);
});

test("a code with no value is ignored", () => {
    assert.deepEqual(scanFrames([[0, null, undefined, ""]]), []);
});
