import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { test } from "node:test";
import { createImporter } from "../support/importFiles.js";
import { setUpBrowserTests } from "../support/testBrowser.js";
import { createTestShop } from "../support/testShop.js";

const { server, openDevice } = await setUpBrowserTests();

const openList = async (role, listName) => {
    const shop = await createTestShop(server);
    const device = await openDevice(shop[role]);
    await device.tap(listName);
    return { shop, device };
};

const pickFile = async (device, text) => {
    const chooserEvent = device.page.waitForEvent("filechooser");
    await device.tap("Choose a file");
    const chooser = await chooserEvent;
    await chooser.setFiles({
        name: "list.csv",
        mimeType: "text/csv",
        buffer: Buffer.from(text),
    });
};

test("a manager fills an empty product list from a spreadsheet", async () => {
    const { device } = await openList("manager", "Products");
    await device.tap("Import a spreadsheet");
    await pickFile(device, "Name,Price\nGreen tea,3.50\nCake,ask");
    await device.waitForText("Row 3 · Price");
    await device.tap("Import 1 product");
    await device.waitForText("1 product imported");
    await device.tap("Done");
    await device.waitForText("Green tea");
});

test("chosen columns and answered questions decide what is imported", async () => {
    const { shop, device } = await openList("manager", "Products");
    await device.tap("Import products");
    await pickFile(device, "Vara;Price;Antal\nKaffe;1.250;7");
    await device.tap("Choose the name column");
    await device.findText("Vara").click();
    await device.tap("1250 (thousands)");
    await device.findControl("Import 1 product").waitFor();
    await device.findText("Opening stock").click();
    await device.findText("Antal").click();
    await device.waitForText("From “Antal”");
    await device.tap("Import 1 product");
    await device.waitForText("1 product imported");
    assert.deepEqual(
        await createImporter(shop, "products").listValues(
            "name",
            "price",
            "quantity",
        ),
        [["Kaffe", "1250.00", "7.000"]],
    );
});

test("a customer import that needed a connection continues with the same file", async () => {
    const { device } = await openList("admin", "Customers");
    await device.tap("Import customers");
    await device.setOffline(true);
    await pickFile(device, "Name,Balance\nAna,25.50");
    await device.waitForText("Needs connection");
    await device.setOffline(false);
    await device.tap("Try again");
    await device.tap("Import 1 customer");
    await device.tap("Done");
    await device.waitForText("$25.50");
});

test("the product list is shared as CSV", async () => {
    const { shop, device } = await openList("manager", "Products");
    await shop.addProduct({ name: "Piña" });
    const downloadEvent = device.page.waitForEvent("download");
    await device.tap("Export products");
    const download = await downloadEvent;
    assert.match(
        await readFile(await download.path(), "utf8"),
        /^\uFEFFSKU,.*\nSKU-1,Piña,/,
    );
});
