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
import { waitUntil } from "../support/waitUntil.js";

const { server, openDevice } = await setUpBrowserTests();
let shop, device;

beforeEach(async () => {
    shop = await createTradingShop(server);
    device = await openTill(await openDevice(shop.cashier));
});

test("a wedge scanner adds a product by either form of its barcode, with no tap", async () => {
    await device.scanCode("036000291452");
    await device.scanCode("0036000291452");
    await device.waitForText("Charge $200.00");
});

test("a wedge scanner still works after a button was tapped", async () => {
    await addProductA(device);
    await device.tap("One more Product A");
    await addProductA(device);
    await device.waitForText("Charge $300.00");
});

test("an unknown code is named and leaves the field ready", async () => {
    await device.scanCode("999999");
    await device.waitForText("No product matches 999999.");
    assert.equal(
        await device.page.getByLabel("Search or scan").inputValue(),
        "",
    );
});

test("the camera adds what it scans", async () => {
    device.page.once("dialog", dialog => dialog.accept());
    await device.tap("Scan a barcode");
    await device.fill("Code in view", "036000291452");
    await device.page.keyboard.press("Enter");
    await device.waitForText("Charge $100.00");
});

test("scanning hides when the camera is refused, and search remains", async () => {
    device.page.once("dialog", dialog => dialog.dismiss());
    await device.tap("Scan a barcode");
    await device.findControl("Scan a barcode").waitFor({ state: "detached" });
    await device.fill("Search or scan", "prod");
    await device.tap(/Product A/);
    await device.waitForText("Charge $100.00");
});

test("a quantity takes a decimal comma", async () => {
    await addProductA(device, "0,819");
    await device.waitForText("Charge $81.90");
});

test("a cart with more than is available cannot be charged", async () => {
    await addProductA(device, 11);
    await device.waitForText("Not enough stock of Product A: 10 available.");
    assert.equal(await device.findControl(/^Charge/).isDisabled(), true);
});

test("the cart in hand and a parked cart outlive a reload", async () => {
    await addProductA(device, 2);
    await device.tap("Park");
    await addProductA(device);
    await device.tap("Charge $100.00");
    await device.waitForText("Total due");
    await device.page.reload();
    await openTill(device);
    await device.waitForText("Charge $100.00");
    await device.tap("Parked 1");
    await device.tap(/Product A.*\$200\.00/);
    await device.waitForText("Charge $200.00");
});

test("a split gives change from its cash part", async () => {
    await addProductA(device);
    await device.tap(/^Charge/);
    await device.tap("Split between methods");
    await device.fill("Cash", "50");
    await device.fill("Card", "80");
    await device.tap("Confirm sale");
    await device.waitForText("Change due $30.00");
});

test("a double tap on Confirm makes one sale", async () => {
    await addProductA(device);
    await device.tap(/^Charge/);
    await device.findControl("Confirm sale").dblclick();
    await device.waitForText("Sale complete");
    await device.waitForNoText(/waiting to send/);
    assertRecords(await shop.listSales(), [{ total: "100.00" }]);
});

test("a price changed during payment is refused, and the cart stays to be sold at the new one", async () => {
    await addProductA(device);
    await device.tap("Charge $100.00");
    await device.waitForText("Total due");
    await shop.manager.patch(`/products/${shop.product.id}`, {
        price: "110.00",
    });
    await device.tap("Confirm sale");
    await device.waitForText("Product A now costs $110.00, not $100.00.");
    await device.waitForRow("Total due", "$110.00");
    await device.tap("Confirm sale");
    await device.waitForText("Sale complete");
    assertRecords(await shop.listSales(), [{ total: "110.00" }]);
});

test("the product list shows the stock left after a sale", async () => {
    await addProductA(device, 2);
    await payExactCash(device);
    await device.waitForRow("Product A", "8");
});

test("the cart shows what was added from the product list", async () => {
    await device.tap(/Product A/);
    await device.tap(/Product A/);
    await device.choose("Cart");
    await device.findControl("Quantity of Product A: 2").waitFor();
});

test("scrolling a long cart reaches its oldest line", async () => {
    await addProductA(device);
    for (let index = 0; index < 20; index++) {
        await shop.addProduct({ sku: `L${index}`, name: `Item ${99 - index}` });
    }
    await device.choose("All");
    await device.waitForRow("Item 80", "100");
    for (let index = 0; index < 20; index++) {
        await device.scanCode(`L${index}`);
    }
    await device.waitForText("Charge $2,100.00");
    await device.findControl("One more Item 80").hover();

    await waitUntil(async () => {
        await device.page.mouse.wheel(0, 1000);
        return device.findControl("One more Product A").isVisible();
    });
});

test("a wedge scanner still works after a tab was chosen", async () => {
    await device.choose("Cart");
    await addProductA(device);
    await device.waitForText("Charge $100.00");
});

/** Confirms the cart and holds its request. Resolves to the function that lets the request go on. */
const confirmAndHoldSale = async () => {
    const heldRoute = new Promise(resolve => {
        device.page.route("**/api/sales", resolve, { times: 1 });
    });
    await addProductA(device);
    await device.tap("Discount");
    await device.fill("Percent off", "30");
    // A sale that needs approval waits for its answer, where any other finishes after 1.5 s.
    await device.tapEach(
        "Apply",
        "Keep it and ask for approval",
        /^Charge/,
        "Ask for approval",
    );
    const route = await heldRoute;
    return () => route.continue();
};

test("Back does nothing while a sale is in flight", async () => {
    const releaseSale = await confirmAndHoldSale();
    await device.tap("Back");
    assert.equal(await device.findText("Total due").count(), 1);
    await releaseSale();
});

test("no customer can be chosen while a sale is in flight", async () => {
    const releaseSale = await confirmAndHoldSale();
    await device.choose("Account");
    assert.equal(await device.findControl("New customer").count(), 0);
    await releaseSale();
});

test("a movement made elsewhere shows on the till", async () => {
    await shop.addStock(shop.product, 5);
    await device.waitForRow("Product A", "15");
});

test("a customer added at the till is attached to the sale", async () => {
    await addProductA(device);
    await device.tap("Customer");
    await device.tap("New customer");
    await device.fill("Name", "Rowing Club");
    await device.tap("Save customer");
    await payExactCash(device);
    assertRecords(await shop.listSales(), [{ customerName: "Rowing Club" }]);
});

test("a manager at the till approves a discount above the cap with their password", async () => {
    await addProductA(device);
    await device.tap("Discount");
    await device.fill("Percent off", "30");
    await device.tap("Apply");
    await device.tap("Keep it and ask for approval");
    await device.tap("Charge $70.00");
    await device.tap("Ask for approval");
    await device.tap("Open");
    await device.tap("Approve here");
    await device.fill("Manager's email", shop.manager.credentials.email);
    await device.fill("Manager's password", shop.manager.credentials.password);
    await device.tap("Approve");
    await device.waitForText("Collect $70.00 by cash.");
});

test("a rejected sale is reopened and sold under a new id", async () => {
    const customer = await shop.addCustomer({ creditLimit: "0" });
    await addProductA(device);
    await chargeToAccount(device, customer.name);
    await device.tap("Ask for approval");
    await device.tap("Open");
    const [request] = (await shop.manager.get("/approvals")).items;
    await shop.manager.post(`/approvals/${request.id}/reject`);
    await device.tap("Reopen in the till");
    await payExactCash(device);
    assertRecords(await shop.listSales(), [
        { status: "completed" },
        { id: request.saleId, status: "rejected" },
    ]);
});

test("a receipt with its included tax is offered offline", async () => {
    await shop.addProduct({ name: "Taxed", price: "116.00", taxRate: "16" });
    await device.tap(/Taxed/);
    await device.setOffline(true);
    await payExactCash(device);
    await device.tap("Share receipt");
    assert.match(
        await readSharedDocument(device, /^receipt-/),
        /Total\s+\$116\.00\s+Tax included\s+\$16\.00/,
    );
});
