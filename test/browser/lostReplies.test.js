import assert from "node:assert/strict";
import { beforeEach, test } from "node:test";
import { setUpBrowserTests } from "../support/testBrowser.js";
import { createTradingShop } from "../support/tillSteps.js";

const { server, openDevice } = await setUpBrowserTests();
let shop, device;

beforeEach(async () => {
    shop = await createTradingShop(server);
    device = await openDevice(shop.cashier);
    await device.tap("Shift");
});

const submitAndLoseReply = async (urlPattern, buttonName) => {
    await device.page.route(
        urlPattern,
        route => route.fetch().then(() => route.abort()),
        { times: 1 },
    );
    await device.tap(buttonName);
    await device.waitForText(
        "Try again from here: it will not be saved twice.",
    );
};

test("an edited retry says that the first values were saved", async () => {
    await device.tap("Cash out");
    await device.fillEach({ Amount: "50", Reason: "Bank" });
    await submitAndLoseReply("**/cash-movements", "Record");
    await device.fill("Amount", "400");
    await device.tap("Record");
    await device.waitForText(/Your first try had been saved/);
    assert.equal((await shop.shift.close()).cashOut, "50.00");
});

test("retrying a close leads to the summary", async () => {
    await device.tap("Close shift");
    await device.fill("Counted cash", "500");
    await submitAndLoseReply("**/close", "Confirm count and close");
    await device.tap("Confirm count and close");
    await device.waitForText("Balanced");
});
