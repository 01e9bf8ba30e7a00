import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { beforeEach, test } from "node:test";
import { setUpBrowserTests } from "../support/testBrowser.js";
import { buildAccountPayment, buildLine } from "../support/testShop.js";
import {
    addProductA,
    createTradingShop,
    openTill,
    readSharedDocument,
} from "../support/tillSteps.js";

const { server, openDevice } = await setUpBrowserTests();
let shop, device;

beforeEach(async () => {
    shop = await createTradingShop(server);
    device = await openDevice(shop.manager);
});

test("a stock exit shows in the product's history", async () => {
    await device.tapEach("Products", /Product A/, "Record a movement");
    await device.choose("Out");
    await device.fill("Quantity", "2,5");
    await device.fill("Reason", "Broken");
    await device.tap("Save movement");
    await device.waitForRow("Stock out · Broken", "7.5 left");
});

test("a form shows each error beside its field", async () => {
    await device.tapEach("Products", "New product");
    await device.fill("Price", "1,250");
    await device.tap("Save product");
    await device.waitForRow("Name", "Name is required.");
    await device.waitForRow(
        "Price",
        "Price could be read two ways: type 1250 or 1.250.",
    );
});

test("leaving a form asks before typed text is lost", async () => {
    await device.tapEach("Products", "New product");
    await device.fill("Name", "Half typed");
    await device.tapEach("Back", "Go back");
    assert.equal(
        await device.findControl("Name", "textbox").inputValue(),
        "Half typed",
    );
});

test("an edit leaves a field that a colleague changed meanwhile", async () => {
    await device.tapEach("Products", /Product A/, "Edit product");
    await device.fill("Price", "120");
    await shop.admin.patch(`/products/${shop.product.id}`, { cost: "70.00" });
    await device.tap("Save product");
    await device.waitForRow("Price", "$120.00");
    await device.waitForRow("Cost", "$70.00");
});

test("a product with movements offers Archive instead of Delete", async () => {
    await device.tapEach(
        "Products",
        /Product A/,
        "Edit product",
        "Archive product",
    );
    assert.equal(await device.findControl("Delete product").count(), 0);
    await device.tap("Archive");
    await device.waitForText("Archived");
});

test("a product without movements can be deleted", async () => {
    await shop.addProduct({ name: "Unused", quantity: 0 });
    await device.tapEach(
        "Products",
        /Unused/,
        "Edit product",
        "Delete product",
        "Delete",
    );
    await device.waitForText("All 1");
});

test("a count is scanned, reviewed and posted", async () => {
    await device.tap("Stock count");
    await device.waitForText("Nothing counted yet");
    await device.scanCode("A");
    await device.fill("On the shelf now", "8");
    await device.tapEach("Save and go on", "Review 1 product");
    await device.waitForRow("Product A", "−$120.00");
    await device.tap("Post adjustments");
    await device.waitForText("Count posted");
    assert.equal((await shop.getStock(shop.product)).quantity, 8);
});

test("the low list drafts an order that gives its reason", async () => {
    await shop.addStock(shop.product, 9, { type: "out" });
    await device.tapEach("1 Low on stock", "Draft what to order");
    await device.waitForRow("1 available, minimum 3, 0 sold in 28 days.", "5");
});

test("a new promotion applies on a cashier's till, offline too", async () => {
    await device.tapEach("Promotions", "New promotion");
    await device.fill("Name", "3 for 2");
    await device.choose("Buy and get free");
    await device.tapEach("Add a product", /Product A/, "Save promotion");
    await device.waitForText("Running");

    const till = await openTill(await openDevice(shop.cashier));
    await till.setOffline(true);
    await addProductA(till, 3);
    await till.waitForText("3 for 2");
    await till.waitForText("Charge $200.00");
});

test("a sale found by its receipt code is voided", async () => {
    const sale = await shop.shift.sell([buildLine(shop.product)]);
    await device.tap("Sales");
    await device.fill("Receipt code or customer", sale.receiptCode);
    await device.tapEach(new RegExp(sale.receiptCode), "Void");
    await device.fill("Reason", "Rung twice");
    await device.tap("Void sale");
    await device.waitForText("Reason for the void: Rung twice");
});

test("a return shows its refund before it is confirmed", async () => {
    const sale = await shop.shift.sell([buildLine(shop.product, 3)], {
        discount: { kind: "percent", value: "10" },
    });
    await device.tapEach(
        "Sales",
        new RegExp(sale.receiptCode),
        "Return products",
    );
    await device.waitForText("From the shift of");
    await device.fill("Product A", "1");
    await device.fill("Reason", "Unwanted");
    await device.waitForRow("Refund by cash", "$90.00");
    await device.tap("Confirm return");
    await device.waitForRow("Unwanted", "−$90.00");
});

test("an overpayment is recorded only after a confirmation", async () => {
    const customer = await shop.addCustomer({ balance: "50.00" });
    await device.tapEach("Customers", /Corner Café/, "Record payment");
    await device.fill("Amount", "80");
    await device.tap("Save payment");
    await device.waitForText("Record an overpayment?");
    assert.equal(await shop.getBalance(customer), "50.00");
    await device.tap("Record it");
    await device.waitForText("In credit");
});

test("a statement lists the ledger and the balance", async () => {
    await shop.shift.sell(
        [buildLine(shop.product)],
        buildAccountPayment(
            await shop.addCustomer({ balance: "50.00" }),
            "100.00",
        ),
    );
    await device.tapEach("Customers", /Corner Café/, "Share statement");
    assert.match(
        await readSharedDocument(device, /^statement-/),
        /Opening balance\s+\$50\.00.*Sale .*Balance\s+\$150\.00/s,
    );
});

test("a manager closes a cashier's shift and shares its summary", async () => {
    await device.tapEach("Shift", "All shifts", /Cashier/, "Close shift");
    await device.fill("Counted cash", "495");
    await device.tapEach("Confirm count and close", "Share summary");
    assert.match(
        await readSharedDocument(device, /^closing-summary-/),
        /by Manager\s+Difference\s+−\$5\.00/,
    );
});

test("a flag opens its source", async () => {
    await shop.shift.close("490.00");
    await device.tapEach(
        "Needs attention",
        /Cash difference/,
        "Open the closing summary",
    );
    await device.waitForRow("Counted", "$490.00");
});

test("touching a bar of the chart shows that day's value", async () => {
    await shop.shift.sell([buildLine(shop.product)]);
    await device.tap("Reports");
    await device.waitForRow(/ · 1 sale$/, "$100.00");
    await device
        .findControl("Sales by day", "region")
        .getByRole("img")
        .click({ position: { x: 60, y: 80 } });
    await device.waitForRow(/ · 0 sales$/, "$0.00");
});

test("reports follow the days chosen in the date picker", async () => {
    await shop.shift.sell([buildLine(shop.product)]);
    await device.tapEach("Reports", "Last 7 days");
    await device.fill("From", "2020-01-01");
    await device.fill("To", "2020-01-31");
    await device.tap("Show these days");
    await device.waitForText("1 Jan 2020 to 31 Jan 2020");
    await device.waitForRow("Number of sales", "0");
});

test("a report exports as CSV with a byte order mark", async () => {
    await shop.shift.sell([buildLine(shop.product)]);
    const download = device.page.waitForEvent("download");
    await device.tapEach("Reports", "Export By payment method");
    assert.match(
        await readFile(await (await download).path(), "utf8"),
        /^\uFEFFMethod,Total\r?\ncash,100\.00/,
    );
});
