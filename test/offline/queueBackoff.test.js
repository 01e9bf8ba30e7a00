import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import { dropRequest, replyWith, startTestTill } from "../support/testTill.js";

// No server runs in this file, because the mocked clock would fire its timers too.
const startTillWithMockedClock = async context => {
    context.mock.timers.enable({ apis: ["setTimeout"] });
    return startTestTill(context, {
        serverUrl: "https://till.invalid",
        client: {
            token: "token",
            user: { id: "user", role: "cashier", branchIds: ["branch"] },
        },
        transport: dropRequest,
    });
};

const queueSale = (till, id) =>
    till.saleQueue.submitSale({
        sale: { id, branchId: "branch" },
        receipt: { id },
    });

/** Advances the mocked clock until the till sends a request, and returns by how much. */
const advanceToNextRequest = async (context, till) => {
    await yieldToEventLoop();
    const requestCount = till.requests.length;
    let advancedMs = 0;
    while (till.requests.length === requestCount && advancedMs < 60_000) {
        context.mock.timers.tick(500);
        advancedMs += 500;
        await yieldToEventLoop();
    }
    return advancedMs;
};

test("the retry delay doubles from 1 s to at most 30 s", async context => {
    const till = await startTillWithMockedClock(context);
    await queueSale(till, "first");

    const delaysMs = [];
    while (delaysMs.length < 7) {
        delaysMs.push(await advanceToNextRequest(context, till));
    }

    assert.deepEqual(
        delaysMs,
        [1000, 2000, 4000, 8000, 16_000, 30_000, 30_000],
    );
});

test("an answer resets the retry delay", async context => {
    const till = await startTillWithMockedClock(context);
    await queueSale(till, "first");
    await advanceToNextRequest(context, till);
    till.transport = replyWith(201, { id: "first" });
    await till.saleQueue.flushEntries();

    till.disconnect();
    await queueSale(till, "second");

    assert.equal(await advanceToNextRequest(context, till), 1000);
});
