import assert from "node:assert/strict";
import { test } from "node:test";
import { isUnsettled } from "../../src/Offline/queueEntries.js";
import { setUpTestServer } from "../support/testServer.js";
import {
    deliverRequest,
    dropRequest,
    interceptRequests,
    replyWith,
    setUpSellingTill,
} from "../support/testTill.js";
import { waitUntil } from "../support/waitUntil.js";

const server = await setUpTestServer();

const listSentSaleIds = till =>
    till.listSaleRequests().map(request => request.body.id);

const refuseSale = (saleId, message = "Injected refusal") =>
    interceptRequests(
        ({ url, data }) => url === "/sales" && data.includes(saleId),
        replyWith(409, { code: "injected", message }),
    );

/** Queues two sales and sends them through a transport that refuses the first for good. */
const setUpRefusedSale = async (context, message) => {
    const fixture = await setUpSellingTill(context, server);
    const refusedSale = await fixture.sellCartOffline({ qty: "2" });
    const nextSale = await fixture.sellCartOffline();
    fixture.till.transport = refuseSale(refusedSale.id, message);
    await fixture.till.saleQueue.flushEntries();
    return { ...fixture, refusedSale, nextSale };
};

test("sales are sent in the order they were made, across restarts", async context => {
    const { till, sellCartOffline } = await setUpSellingTill(context, server);
    const saleIds = [];
    for (let index = 0; index < 12; index += 1) {
        saleIds.push((await sellCartOffline()).id);
        await till.restart();
    }

    await till.reconnect();

    assert.deepEqual(listSentSaleIds(till), saleIds);
});

test("a new sale does not overtake a queued one", async context => {
    const { till, sellCart, sellCartOffline } = await setUpSellingTill(
        context,
        server,
    );
    const queuedSale = await sellCartOffline();
    till.transport = deliverRequest;
    till.connection.isOnline = true;

    const newSale = await sellCart();
    await till.saleQueue.flushEntries();

    assert.deepEqual(listSentSaleIds(till), [queuedSale.id, newSale.id]);
});

for (const [failure, transport] of Object.entries({
    "a timeout": dropRequest,
    "a 401": replyWith(401),
    "a 403": replyWith(403),
    "a 429": replyWith(429),
    "a 500": replyWith(500),
    "a 503": replyWith(503),
})) {
    test(`${failure} pauses the queue at its first sale`, async context => {
        const { till, sellCartOffline } = await setUpSellingTill(
            context,
            server,
        );
        const firstSale = await sellCartOffline();
        await sellCartOffline();
        till.transport = transport;

        await till.saleQueue.flushEntries();

        assert.deepEqual(listSentSaleIds(till), [firstSale.id]);
        assert.deepEqual(till.listStates(), ["waiting", "waiting"]);
    });
}

test("a paused queue retries on a timer, with no reconnection", async context => {
    const { till, sellCartOffline, listStoredSaleIds } = await setUpSellingTill(
        context,
        server,
    );
    const receipt = await sellCartOffline();

    till.transport = deliverRequest;
    await waitUntil(() => till.listEntries().length === 0);

    assert.deepEqual(await listStoredSaleIds(), [receipt.id]);
});

test("a lasting refusal sets one sale aside, and the next goes on", async context => {
    const { till, nextSale, listStoredSaleIds } =
        await setUpRefusedSale(context);

    assert.deepEqual(till.listStates(), ["reported"]);
    assert.deepEqual(await listStoredSaleIds(), [nextSale.id]);
});

test("a set-aside sale is reported whole to the managers", async context => {
    const { shop, till, refusedSale } = await setUpRefusedSale(context);

    const [flag] = await shop.listFlags();

    assert.equal(flag.kind, "sale_refused");
    assert.equal(flag.refId, refusedSale.id);
    assert.equal(flag.amount, "200.00");
    assert.equal(flag.message, "Injected refusal");
    assert.equal(flag.details.sale, JSON.stringify(till.listEntries()[0].sale));
});

test("a reported sale no longer holds up the close, also after a restart", async context => {
    const { till } = await setUpRefusedSale(context);

    await till.restart();

    assert.deepEqual(till.listEntries().map(isUnsettled), [false]);
});

test("a reason that is cut inside a surrogate pair is still reported", async context => {
    const { till } = await setUpRefusedSale(context, `a${"🍎".repeat(300)}`);

    assert.deepEqual(till.listStates(), ["reported"]);
});

test("a set-aside sale can be sent again", async context => {
    const { till, refusedSale, listStoredSaleIds } =
        await setUpRefusedSale(context);
    till.transport = deliverRequest;

    await till.saleQueue.retryEntry(till.listEntries()[0]);

    assert.ok((await listStoredSaleIds()).includes(refusedSale.id));
    assert.deepEqual(till.listQueueKeys(), []);
});

test("a report that the server refuses holds up the close, but no other sale", async context => {
    const { till, sellCartOffline, listStoredSaleIds } = await setUpSellingTill(
        context,
        server,
    );
    const refusedSale = await sellCartOffline();
    const nextSale = await sellCartOffline();
    till.transport = interceptRequests(
        ({ data }) => data.includes(refusedSale.id),
        replyWith(400),
    );

    await till.saleQueue.flushEntries();

    assert.deepEqual(till.listEntries().map(isUnsettled), [true]);
    assert.deepEqual(await listStoredSaleIds(), [nextSale.id]);
});
