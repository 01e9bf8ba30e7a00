import assert from "node:assert/strict";
import { test } from "node:test";
import { setUpTestServer } from "../support/testServer.js";
import {
    deliverRequest,
    dropReply,
    dropRequest,
    interceptRequests,
    replyWith,
    setUpSellingTill,
} from "../support/testTill.js";

const server = await setUpTestServer();

const fillDiskDuringRequest = till => {
    till.transport = config => {
        till.isDiskFull = true;
        return deliverRequest(config);
    };
};

test("an answered sale resolves to the stored sale and leaves the disk", async context => {
    const { till, sellCart, listStoredSaleIds } = await setUpSellingTill(
        context,
        server,
    );

    const sale = await sellCart();

    assert.equal(sale.offline, false);
    assert.deepEqual(await listStoredSaleIds(), [sale.id]);
    assert.deepEqual(till.listQueueKeys(), []);
});

test("a sale is on disk before it is first sent", async context => {
    const { till, sellCart } = await setUpSellingTill(context, server);
    let keysWhenSent;
    till.transport = config => {
        keysWhenSent = till.listQueueKeys();
        return deliverRequest(config);
    };

    const sale = await sellCart();

    assert.deepEqual(keysWhenSent, [`queue/${sale.id}`]);
});

test("a failed storage write rejects the sale, and nothing is ever sent", async context => {
    const { till, sellCart } = await setUpSellingTill(context, server);
    till.isDiskFull = true;

    await assert.rejects(sellCart(), {
        code: "storage_failed",
        message: /could not save the sale/,
    });

    till.isDiskFull = false;
    await till.saleQueue.flushEntries();
    assert.deepEqual(till.listSaleRequests(), []);
});

test("the same cart submitted twice is one sale", async context => {
    const { till, prepareCart, listStoredSaleIds } = await setUpSellingTill(
        context,
        server,
    );
    const submission = prepareCart();

    await Promise.all([
        till.saleQueue.submitSale(submission),
        till.saleQueue.submitSale(submission),
    ]);

    assert.deepEqual(await listStoredSaleIds(), [submission.sale.id]);
});

test("an online sale waits at most 1.5 s for the server", async context => {
    const { till, sellCart } = await setUpSellingTill(context, server);

    await sellCart();

    assert.equal(till.listSaleRequests()[0].timeout, 1500);
});

test("an unanswered sale is finished at the till and then sent as offline", async context => {
    const { shop, till, sellCart } = await setUpSellingTill(context, server);
    till.transport = dropRequest;

    const receipt = await sellCart();
    await till.reconnect();

    assert.equal(receipt.status, "completed");
    assert.equal((await shop.admin.get(`/sales/${receipt.id}`)).offline, true);
});

test("a sale whose replies are lost takes its stock once", async context => {
    const { shop, product, till, sellCart } = await setUpSellingTill(
        context,
        server,
    );
    till.transport = dropReply;

    await sellCart();
    await till.saleQueue.flushEntries();
    await till.reconnect();

    assert.equal((await shop.getStock(product)).quantity, 99);
    assert.deepEqual(till.listQueueKeys(), []);
});

for (const [replyName, transport] of Object.entries({
    "a captive portal's page": replyWith(200, "<html></html>", "text/html"),
    "a proxy's JSON success": replyWith(200, { status: "sign in to Wi-Fi" }),
    "a proxy's 404 page": replyWith(404, "<html></html>", "text/html"),
})) {
    test(`${replyName} does not take a sale out of the queue`, async context => {
        const { till, sellCart } = await setUpSellingTill(context, server);
        till.transport = transport;

        await sellCart();
        await till.saleQueue.flushEntries();

        assert.deepEqual(till.listStates(), ["waiting"]);
    });
}

test("a refused sale rejects, and is not sent after a restart", async context => {
    const { shop, product, till, sellCart } = await setUpSellingTill(
        context,
        server,
    );
    await shop.admin.patch(`/products/${product.id}`, { price: "120.00" });
    till.transport = interceptRequests(
        ({ url }) => url !== "/sales",
        dropRequest,
    );

    await assert.rejects(sellCart(), { code: "price_changed" });
    await till.restart();
    await till.reconnect();

    assert.deepEqual(await shop.listSales(), []);
    assert.deepEqual(till.listQueueKeys(), []);
});

test("a sale refused with a 403 rejects and leaves the disk", async context => {
    const { till, sellCart } = await setUpSellingTill(context, server);
    till.transport = replyWith(403);

    await assert.rejects(sellCart(), { status: 403 });

    assert.deepEqual(till.listQueueKeys(), []);
});

test("a late copy of a refused request records no sale", async context => {
    const { shop, product, till, sellCart } = await setUpSellingTill(
        context,
        server,
    );
    await shop.addStock(product, 100, { type: "out" });
    await assert.rejects(sellCart(), { code: "insufficient_stock" });
    await till.saleQueue.flushEntries();
    await shop.addStock(product, 100);

    await assert.rejects(
        shop.cashier.post("/sales", till.listSaleRequests()[0].body),
        { code: "sale_abandoned" },
    );
});

test("a sale made straight after a refusal still asks the server", async context => {
    const { shop, product, sellCart } = await setUpSellingTill(context, server);
    await shop.admin.patch(`/products/${product.id}`, { archived: true });
    await assert.rejects(sellCart(), { code: "product_archived" });

    await assert.rejects(sellCart(), { code: "product_archived" });
});

test("a refusal that cannot be saved finishes the sale, because a restart would send it", async context => {
    const { shop, product, till, sellCart, listFlagKinds } =
        await setUpSellingTill(context, server);
    await shop.admin.patch(`/products/${product.id}`, { price: "120.00" });
    fillDiskDuringRequest(till);

    const receipt = await sellCart();
    await till.restart();
    await till.reconnect();

    assert.equal(receipt.status, "completed");
    assert.deepEqual(await listFlagKinds(), ["price_changed"]);
});

test("a failed deletion does not hide the answer, and is retried", async context => {
    const { till, sellCart } = await setUpSellingTill(context, server);
    fillDiskDuringRequest(till);

    assert.equal((await sellCart()).offline, false);

    till.isDiskFull = false;
    await till.reconnect();
    assert.deepEqual(till.listQueueKeys(), []);
});

test("the till's stock allows for queued sales", async context => {
    const { prepareCart, sellCartOffline } = await setUpSellingTill(
        context,
        server,
    );

    await sellCartOffline({ qty: "99" });

    assert.throws(() => prepareCart({ qty: "2" }), {
        code: "insufficient_stock",
    });
});
