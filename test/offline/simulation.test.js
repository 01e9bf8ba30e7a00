import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { runSimulation } from "../simulation/runSimulation.js";

const EXPECTED_COUNT_LABELS = [
    "dropped requests",
    "dropped replies",
    "delayed replies",
    "requests delayed past the timeout",
    "requests repeated at once",
    "requests repeated later",
    "failed storage writes",
    "till restarts",
    "skewed clocks",
    "server kills",
    "database connection cuts",
    "online sales completed",
    "offline sales completed",
    "sales on account",
    "approval requests approved",
    "approval requests rejected",
    "returns",
    "debt payments",
    "transfers received",
    "shifts closed",
];

/** Breaks de-duplication for a moment: the first repeat of a sale reaches the server under a new id. */
const createRetryIdRewriter = () => {
    const sendCountsById = new Map();
    return config => {
        if (config.url !== "/sales") {
            return config;
        }
        const sale = JSON.parse(config.data);
        const sendCount = (sendCountsById.get(sale.id) ?? 0) + 1;
        sendCountsById.set(sale.id, sendCount);
        return sendCount === 2
            ? { ...config, data: JSON.stringify({ ...sale, id: randomUUID() }) }
            : config;
    };
};

test("no sale is lost or doubled under faults", async () => {
    const { violations, faultCounts, tradeCounts } = await runSimulation({
        seed: "short",
        saleCount: 1200,
    });

    assert.deepEqual(violations, []);
    const counts = { ...faultCounts, ...tradeCounts };
    assert.deepEqual(
        EXPECTED_COUNT_LABELS.filter(label => !counts[label]),
        [],
    );
});

test("the simulation fails when de-duplication is broken", async () => {
    const { violations } = await runSimulation({
        seed: "short",
        saleCount: 250,
        rewriteRequest: createRetryIdRewriter(),
    });

    assert.ok(violations.some(({ kind }) => kind === "sale that no till made"));
});
