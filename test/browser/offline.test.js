import assert from "node:assert/strict";
import { beforeEach, test } from "node:test";
import { assertRecords } from "../support/assertions.js";
import { setUpBrowserTests } from "../support/testBrowser.js";
import {
    addProductA,
    chargeToAccount,
    createTradingShop,
    openTill,
    payExactCash,
} from "../support/tillSteps.js";
import { waitUntil } from "../support/waitUntil.js";

const { server, openDevice } = await setUpBrowserTests();
let shop, device;

beforeEach(async () => {
    shop = await createTradingShop(server);
    await shop.addCustomer({ creditLimit: "150.00" });
    device = await openTill(await openDevice(shop.cashier));
});

const sellTwiceUnanswered = async () => {
    for (const waitingText of [
        /1 sale waiting to send/,
        /2 sales waiting to send/,
    ]) {
        await addProductA(device);
        await payExactCash(device);
        await device.waitForText(waitingText);
    }
};

const assertSalesArriveOnce = async () => {
    await waitUntil(async () => (await shop.listSales()).length >= 2);
    await device.waitForNoText(/waiting to send/);
    assertRecords(
        await shop.listSales(),
        Array(2).fill({ total: "100.00", userId: shop.cashier.user.id }),
    );
};

test("queued sales, the shift and the catalogue outlive a reload while offline", async () => {
    await device.setOffline(true);
    await sellTwiceUnanswered();
    await device.page.reload();
    await openTill(device);
    assert.match(
        await device.findControl(/Product A/).innerText(),
        /8\s+in stock/,
    );
    await device.setOffline(false);
    await assertSalesArriveOnce();
});

test("a sale whose reply is lost is not doubled", async () => {
    await device.page.route("**/api/sales", route =>
        route.fetch().then(() => route.abort()),
    );
    await sellTwiceUnanswered();
    assert.equal((await shop.listSales()).length, 1);
    await device.page.unrouteAll({ behavior: "ignoreErrors" });
    await assertSalesArriveOnce();
});

test("the till keeps selling when the network is up but the server is silent", async () => {
    let resumeServer;
    const resumption = new Promise(resolve => {
        resumeServer = resolve;
    });
    await device.page.route("**/api/**", route =>
        resumption.then(() => route.continue()),
    );
    await sellTwiceUnanswered();
    resumeServer();
    await assertSalesArriveOnce();
});

test("a colleague who signs in delivers the queued sales", async () => {
    await device.setOffline(true);
    await sellTwiceUnanswered();
    await device.tap("Back");
    await device.tap("Settings");
    await device.tap("Sign out");
    await device.waitForText("Sign out with unsent sales?");
    await device.tap("Sign out");
    await device.waitForText("Forgot password?");
    await device.setOffline(false);
    await device.signIn((await shop.addUser("cashier")).credentials);
    await assertSalesArriveOnce();
});

test("queued sales outlive a revoked token", async () => {
    await device.setOffline(true);
    await sellTwiceUnanswered();
    await shop.admin.post(`/users/${shop.cashier.user.id}/sign-out`);
    await device.setOffline(false);
    await device.signIn(shop.cashier.credentials);
    await assertSalesArriveOnce();
});

test("queued sales go out behind the forced-update screen", async context => {
    await device.page.route("**/api/sales", route => route.abort());
    await sellTwiceUnanswered();
    const { appConfig } = server.settings;
    server.settings.appConfig = { ...appConfig, minVersion: "99.0.0" };
    context.after(() => Object.assign(server.settings, { appConfig }));
    await device.page.reload();
    await device.waitForText("Update Tillgrove to carry on");
    await device.page.unrouteAll({ behavior: "ignoreErrors" });
    await assertSalesArriveOnce();
});

test("a shift cannot close while this phone holds its sales", async () => {
    await device.setOffline(true);
    await sellTwiceUnanswered();
    await device.tap("Back");
    await device.tap("Shift");
    await device.tap("Close shift");
    await device.waitForText("2 sales still to send");
    assert.equal(
        await device.findControl("Confirm count and close").count(),
        0,
    );
});

test("offline credit stops at the cached limit less queued charges", async () => {
    await device.setOffline(true);
    await addProductA(device);
    await chargeToAccount(device, "Corner Café");
    await device.tap("Confirm sale");
    await device.waitForText("Sale complete");
    await addProductA(device);
    await chargeToAccount(device, "Corner Café");
    await device.tap("Ask for approval");
    await device.waitForText("Needs connection");
    assert.equal(
        await device.findText("Offline · 1 sale waiting to send").count(),
        1,
    );
});

test("a write other than a sale says Needs connection and is not queued", async () => {
    await device.setOffline(true);
    await device.tap("Customer");
    await device.tap("New customer");
    await device.fill("Name", "Rowing Club");
    await device.tap("Save customer");
    await device.waitForText("Needs connection");
    await device.setOffline(false);
    await device.waitForNoText("Offline");
    assertRecords((await shop.admin.get("/customers")).items, [
        { name: "Corner Café" },
    ]);
});

test("a sale refused for good shows its reason and can be retried", async () => {
    await device.setOffline(true);
    await addProductA(device);
    await payExactCash(device);
    await device.page.route("**/api/sales", route =>
        route.fulfill({
            status: 409,
            json: {
                code: "refused",
                message: "That shift belongs to another branch.",
            },
        }),
    );
    await device.setOffline(false);
    await device.tap("1 sale set aside");
    await device.page.unroute("**/api/sales");
    await device.waitForText("That shift belongs to another branch.");
    await device.tap("Try again");
    await device.waitForText("Everything is sent");
    assertRecords(await shop.listSales(), [{ total: "100.00" }]);
});
