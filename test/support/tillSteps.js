import { createTestShop } from "./testShop.js";

/** Creates a shop whose cashier has an open shift, and "Product A" (SKU A) at 100.00 with 10 in stock and a minimum of 3. */
export const createTradingShop = async server => {
    const shop = await createTestShop(server);
    const product = await shop.addProduct({
        name: "Product A",
        sku: "A",
        barcode: "036000291452",
        quantity: 10,
        minQuantity: "3",
    });
    return { ...shop, product, shift: await shop.openShift() };
};

export const openTill = async device => {
    await device.tap("Sell");
    await device.waitForText("Product A");
    return device;
};

export const addProductA = async (device, qty = 1) => {
    await device.scanCode("A");
    if (qty !== 1) {
        await device.tap(/^Quantity of Product A/);
        await device.fill("Quantity", String(qty));
        await device.tap("Apply");
    }
};

export const payExactCash = async device => {
    await device.tap(/^Charge/);
    await device.tap("Confirm sale");
    await device.waitForText("Sale complete");
};

export const chargeToAccount = async (device, customerName) => {
    await device.tap(/^Charge/);
    await device.choose("Account");
    await device.tap(new RegExp(customerName));
};

/** Returns the text of the document that the share stand-in is previewing. */
export const readSharedDocument = async (device, fileName) => {
    const frame = device.page.getByTitle(fileName).contentFrame();
    await frame.locator("h1").waitFor();
    return frame.locator("body").innerText();
};
