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
    readSharedDocument,
} from "../support/tillSteps.js";

const { server, openDevice } = await setUpBrowserTests({
    APP_STORE_URL: "https://store.example/tillgrove",
});
let shop;

beforeEach(async () => {
    shop = await createTradingShop(server);
});

test("1. Cashier sign-in", async () => {
    const device = await openDevice(shop.cashier);
    assert.equal(await device.findControl("Sell").count(), 1);
    assert.equal(await device.findControl("Users & roles").count(), 0);
});

test("2. Sale blocked without a shift", async () => {
    await shop.shift.close();
    const device = await openDevice(shop.cashier);
    await device.tap("Sell");
    await device.waitForText("Open a shift to start selling");
    assert.equal(await device.findControl(/^Charge/).count(), 0);
});

test("3. Stock updates after a sale", async () => {
    const managerDevice = await openDevice(shop.manager);
    const device = await openTill(await openDevice(shop.cashier));
    await addProductA(device, 8);
    await payExactCash(device);
    await device.waitForText("Low");
    assert.match(
        await device.findControl(/Product A/).innerText(),
        /Low\s+2\s+in stock/,
    );

    await managerDevice.tap("Product A is low");
    await managerDevice.waitForRow("B1", "2");
});

test("4. Discount arithmetic", async () => {
    const device = await openTill(await openDevice(shop.cashier));
    await addProductA(device, 2);
    await device.tap("Discount");
    await device.fill("Percent off", "10");
    await device.tap("Apply");
    await device.tap("Charge $180.00");
    await device.fill("Cash received", "200");
    await device.tap("Confirm sale");
    await device.waitForText("Change due $20.00");
    assertRecords(await shop.listSales(), [
        { total: "180.00", change: "20.00" },
    ]);
});

test("5. Cashier discount cap", async () => {
    const device = await openTill(await openDevice(shop.cashier));
    await addProductA(device);
    await device.tap("Discount");
    await device.fill("Percent off", "30");
    await device.tap("Apply");
    await device.waitForText("A discount above 20% needs a manager.");
    await device.tap("Close");
    assert.equal(
        await device.findControl(/^Charge/).innerText(),
        "Charge $100.00",
    );
});

test("6. Shift reconciliation", async () => {
    await shop.admin.patch(`/products/${shop.product.id}`, { price: "180.00" });
    const device = await openDevice(await shop.addUser("cashier"));
    await device.tap("Sell");
    await device.fill("Opening float", "500");
    await device.tap("Open shift");
    await device.tap(/Product A/);
    await payExactCash(device);
    await device.tap("Back");
    await device.tap("Shift");
    await device.tap("Cash out");
    await device.fill("Amount", "50");
    await device.fill("Reason", "Window cleaner");
    await device.tap("Record");
    await device.waitForText("−$50.00");
    await device.tap("Close shift");
    await device.fill("Counted cash", "620");
    await device.tap("Confirm count and close");
    await device.waitForRow("Expected", "$630.00");
    await device.waitForRow("Difference", "−$10.00");
});

test("7. Over-limit approval", async () => {
    const customer = await shop.addCustomer({ balance: "900.00" });
    const managerDevice = await openDevice(shop.manager);
    const device = await openTill(await openDevice(shop.cashier));
    await addProductA(device, 2);
    await chargeToAccount(device, customer.name);
    await device.tap("Ask for approval");
    await device.waitForText("Waiting for approval");
    assertRecords(await shop.listSales(), [{ status: "pending_approval" }]);

    await managerDevice.tap("1 Waiting for approval");
    await managerDevice.tap("Approve");
    await device.waitForText("Approved");
    assertRecords(await shop.listSales(), [{ status: "completed" }]);
    assert.equal(await shop.getBalance(customer), "1100.00");
});

test("8. Customer payment", async () => {
    const customer = await shop.addCustomer({ balance: "1100.00" });
    const device = await openDevice(shop.cashier);
    await device.tap("Customers");
    await device.tap(/Corner Café/);
    await device.tap("Record payment");
    await device.fill("Amount", "300");
    await device.tap("Save payment");
    await device.waitForRow("Payment by cash", "−$300.00");
    await device.waitForText("$800.00");
    assert.equal(await shop.getBalance(customer), "800.00");
});

test("9. Branch transfer", async () => {
    const driverDevice = await openDevice(shop.driver);
    const device = await openDevice(shop.manager);
    await device.tap("Orders");
    await device.tap("New order");
    await device.choose("A branch");
    await device.findControl("From", "radiogroup").getByText("B1").click();
    await device.findControl("To", "radiogroup").getByText("B2").click();
    await device.tap("Add a product");
    await device.tap(/Product A/);
    await device.fill("Product A", "5");
    await device.tap("Save draft");
    await device.tap("Send order");
    await device.waitForNoText("Send order");
    await device.tap("Assign driver");
    await device.tap("Driver");

    await driverDevice.tap("Transfer 1001 is assigned to you");
    await driverDevice.tap("Mark delivered");

    const clerkDevice = await openDevice(
        await shop.addUser("clerk", { branchIds: [shop.otherBranchId] }),
    );
    await clerkDevice.tap("Orders");
    await clerkDevice.tap(/Transfer 1001/);
    await clerkDevice.tap("Receive");
    await clerkDevice.tap("Confirm receipt");
    await clerkDevice.waitForText("5 received");
    assert.equal((await shop.getStock(shop.product)).quantity, 5);
    assert.equal(
        (await shop.getStock(shop.product, shop.otherBranchId)).quantity,
        5,
    );
});

test("10. Delivery note", async () => {
    await shop.manager.post("/orders", {
        kind: "transfer",
        fromBranchId: shop.branchId,
        toBranchId: shop.otherBranchId,
        driverId: shop.driver.user.id,
        lines: [{ productId: shop.product.id, qtyOrdered: "5" }],
    });
    const device = await openDevice(shop.manager);
    await device.tap("Orders");
    await device.tap(/Transfer 1001/);
    await device.tap("Delivery note");
    assert.match(
        await readSharedDocument(device, "delivery-note-1001.pdf"),
        /Transfer 1001.*From\s+B1\s+To\s+B2.*Driver\s+Driver.*Product A\s+5/s,
    );
});

test("11. Offline sales sync", async () => {
    const device = await openTill(await openDevice(shop.cashier));
    await device.setOffline(true);
    for (const qty of [1, 2]) {
        await addProductA(device, qty);
        await payExactCash(device);
    }
    await device.waitForText("Offline · 2 sales waiting to send");
    await device.setOffline(false);
    await device.waitForNoText(/waiting to send/);
    assertRecords(await shop.listSales(), [
        { total: "200.00" },
        { total: "100.00" },
    ]);
});

test("12. Version display and update notice", async () => {
    const device = await openDevice(shop.cashier);
    await device.tap("Settings");
    await device.waitForRow("App version", /^\d+\.\d+\.\d+$/);
    server.settings.appConfig.latestVersion = "99.0.0";
    await device.page.reload();
    await device.waitForText("Version 99.0.0 is available.");
    assert.equal(await device.findControl("Get the update").count(), 1);
    await device.tap("Dismiss");
    await device.waitForNoText("Version 99.0.0 is available.");
});
