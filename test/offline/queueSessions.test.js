import assert from "node:assert/strict";
import { test } from "node:test";
import { setUpTestServer } from "../support/testServer.js";
import { createTestShop } from "../support/testShop.js";
import { setUpSellingTill } from "../support/testTill.js";

const server = await setUpTestServer();

test("the queue outlives a restart", async context => {
    const { till, sellCartOffline, listStoredSaleIds } = await setUpSellingTill(
        context,
        server,
    );
    const receipt = await sellCartOffline();

    await till.restart();
    await till.reconnect();

    assert.deepEqual(await listStoredSaleIds(), [receipt.id]);
});

test("the queue outlives a sign-out", async context => {
    const { shop, till, sellCartOffline, listStoredSaleIds } =
        await setUpSellingTill(context, server);
    const receipt = await sellCartOffline();

    await till.signOut();
    await till.restart();
    await till.signIn(shop.cashier);
    await till.reconnect();

    assert.deepEqual(await listStoredSaleIds(), [receipt.id]);
});

test("the queue outlives a token that is no longer valid", async context => {
    const { shop, till, sellCartOffline } = await setUpSellingTill(
        context,
        server,
    );
    await sellCartOffline();
    await shop.cashier.post("/auth/logout", {});

    await till.reconnect();

    assert.equal(till.listSaleRequests().length, 1);
    assert.deepEqual(till.listStates(), ["waiting"]);
});

test("a colleague delivers a dismissed cashier's sale, which stays the cashier's and is flagged", async context => {
    const { shop, till, sellCartOffline, listFlagKinds } =
        await setUpSellingTill(context, server);
    const receipt = await sellCartOffline();
    await shop.admin.patch(`/users/${shop.cashier.user.id}`, {
        disabled: true,
    });

    await till.signIn(await shop.addUser("cashier"));
    await till.reconnect();

    assert.equal(
        (await shop.admin.get(`/sales/${receipt.id}`)).userId,
        shop.cashier.user.id,
    );
    assert.deepEqual(await listFlagKinds(), ["sent_by_colleague"]);
});

for (const [userDescription, getClient] of Object.entries({
    nobody: () => ({ token: null, user: null }),
    "a clerk": shop => shop.clerk,
    "a driver": shop => shop.driver,
    "another branch's cashier": shop =>
        shop.addUser("cashier", { branchIds: [shop.otherBranchId] }),
    "another organization's administrator": async () =>
        (await createTestShop(server)).admin,
})) {
    test(`the queue waits while ${userDescription} is signed in`, async context => {
        const { shop, till, sellCartOffline } = await setUpSellingTill(
            context,
            server,
        );
        await sellCartOffline();

        await till.signIn(await getClient(shop));
        await till.reconnect();

        assert.deepEqual(till.listSaleRequests(), []);
        assert.deepEqual(till.listStates(), ["waiting"]);
    });
}

test("the queue sends nothing to another server", async context => {
    const { till, sellCartOffline } = await setUpSellingTill(context, server);
    await sellCartOffline();

    till.session.serverUrl = "https://other.invalid";
    await till.saleQueue.flushEntries();

    assert.deepEqual(till.listSaleRequests(), []);
    assert.deepEqual(till.listStates(), ["waiting"]);
});
