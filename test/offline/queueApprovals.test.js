import assert from "node:assert/strict";
import { test } from "node:test";
import { setUpTestServer } from "../support/testServer.js";
import {
    dropReply,
    dropRequest,
    interceptRequests,
    setUpSellingTill,
} from "../support/testTill.js";

const NEEDS_CONNECTION = { message: "Needs connection" };

const server = await setUpTestServer();

const dropSaleReplyAndOtherRequests = config =>
    config.url === "/sales" ? dropReply(config) : dropRequest(config);

/** Adds a customer whose limit of 200.00 covers two units of the product. */
const setUpCreditTill = async context => {
    const fixture = await setUpSellingTill(context, server);
    const customer = await fixture.shop.addCustomer({ creditLimit: "200.00" });
    await fixture.till.catalogue.syncChanges();
    return {
        ...fixture,
        customer,
        sellOverLimit: () => fixture.sellCart({ customer, qty: "3" }),
    };
};

test("offline, credit is allowed up to the cached limit", async context => {
    const { shop, till, customer, sellCartOffline } =
        await setUpCreditTill(context);

    await sellCartOffline({ customer, qty: "2" });
    await till.reconnect();

    assert.equal(await shop.getBalance(customer), "200.00");
});

test("offline, queued charges count towards the limit", async context => {
    const { till, customer, sellCartOffline } = await setUpCreditTill(context);
    await sellCartOffline({ customer, qty: "2" });

    await assert.rejects(sellCartOffline({ customer }), NEEDS_CONNECTION);

    assert.equal(till.listQueueKeys().length, 1);
});

test("offline, a discount above the cashier's cap needs a connection", async context => {
    const { sellCartOffline } = await setUpSellingTill(context, server);

    await assert.rejects(
        sellCartOffline({ discount: { kind: "percent", value: "30" } }),
        NEEDS_CONNECTION,
    );
});

test("an answered request for approval waits on the server, not in the queue", async context => {
    const { till, sellOverLimit } = await setUpCreditTill(context);

    assert.equal((await sellOverLimit()).status, "pending_approval");
    assert.deepEqual(till.listQueueKeys(), []);
});

test("an unanswered request for approval is never sent as an offline sale", async context => {
    const { shop, till, sellOverLimit } = await setUpCreditTill(context);
    till.transport = dropRequest;

    await assert.rejects(sellOverLimit(), NEEDS_CONNECTION);
    await till.restart();
    await till.reconnect();

    assert.deepEqual(await shop.listSales(), []);
    assert.deepEqual(till.listQueueKeys(), []);
});

test("a request for approval whose reply was lost is withdrawn", async context => {
    const { shop, product, till, sellOverLimit } =
        await setUpCreditTill(context);
    till.transport = dropSaleReplyAndOtherRequests;
    await assert.rejects(sellOverLimit(), NEEDS_CONNECTION);

    await till.reconnect();

    assert.equal((await shop.listSales())[0].status, "rejected");
    assert.deepEqual(await shop.getStock(product), {
        quantity: 100,
        reserved: 0,
    });
});

test("a request that was approved before it could be withdrawn is reported", async context => {
    const { shop, till, sellOverLimit, listFlagKinds } =
        await setUpCreditTill(context);
    till.transport = dropSaleReplyAndOtherRequests;
    await assert.rejects(sellOverLimit(), NEEDS_CONNECTION);
    const [request] = (await shop.manager.get("/approvals")).items;
    await shop.manager.post(`/approvals/${request.id}/approve`, {});

    await till.reconnect();

    assert.deepEqual(await listFlagKinds(), ["sale_refused"]);
});

test("a request for approval that arrives after its withdrawal records no sale", async context => {
    const { shop, till, sellOverLimit } = await setUpCreditTill(context);
    till.transport = interceptRequests(
        ({ url }) => url === "/sales",
        dropRequest,
    );
    await assert.rejects(sellOverLimit(), NEEDS_CONNECTION);
    await till.saleQueue.flushEntries();

    await assert.rejects(
        shop.cashier.post("/sales", till.listSaleRequests()[0].body),
        { code: "sale_abandoned" },
    );
});

test("a sale finished at the till after a lost reply of waiting is completed and flagged", async context => {
    const { shop, till, customer, sellCart, listFlagKinds } =
        await setUpCreditTill(context);
    await shop.admin.patch(`/customers/${customer.id}`, { creditLimit: "0" });
    till.transport = dropReply;

    await sellCart({ customer });
    await till.reconnect();

    assert.equal(await shop.getBalance(customer), "100.00");
    assert.deepEqual(await listFlagKinds(), ["over_credit_limit"]);
});
