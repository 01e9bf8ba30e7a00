import assert from "node:assert/strict";
import { test } from "node:test";
import { setUpTestServer } from "../support/testServer.js";
import { createTestShop } from "../support/testShop.js";
import { startTestTill } from "../support/testTill.js";

const server = await setUpTestServer();
const shop = await createTestShop(server);
await shop.addProduct({
    name: "Café Molido Clásico",
    sku: "CAF-250",
    barcode: "036000291452",
});
await shop.addProduct({ name: "Cafe Latte", barcode: "0012345678905" });
await shop.addProduct({ name: "Green Tea", barcode: "0042" });
await shop.addCustomer({ name: "Panadería Núñez" });

const downloadView = async context => {
    const till = await startTestTill(context, {
        serverUrl: server.url,
        client: shop.cashier,
    });
    return till.getView();
};

for (const [behaviour, text, expectedNames] of [
    ["ignores case", "GREEN tea", ["Green Tea"]],
    ["ignores accents in the name", "clasico", ["Café Molido Clásico"]],
    [
        "ignores accents in the query",
        "café",
        ["Cafe Latte", "Café Molido Clásico"],
    ],
    ["takes words in any order", "molido  cafe", ["Café Molido Clásico"]],
    ["needs every word", "green cafe", []],
    ["matches a SKU", "caf-250", ["Café Molido Clásico"]],
    [
        "matches the other form of a barcode",
        "0036000291452",
        ["Café Molido Clásico"],
    ],
]) {
    test(`product search ${behaviour}`, async context => {
        const view = await downloadView(context);

        assert.deepEqual(
            view.searchProducts({ text }).map(product => product.name),
            expectedNames,
        );
    });
}

for (const [code, expectedName] of [
    ["036000291452", "Café Molido Clásico"],
    ["0036000291452", "Café Molido Clásico"],
    ["012345678905", "Cafe Latte"],
    ["0012345678905", "Cafe Latte"],
    ["0042", "Green Tea"],
    ["42", undefined],
]) {
    test(`scanning ${code} finds ${expectedName ?? "nothing"}`, async context => {
        const view = await downloadView(context);

        assert.equal(view.findProductByCode(code)?.name, expectedName);
    });
}

test("customer search ignores case, accents and word order", async context => {
    const view = await downloadView(context);

    assert.equal(
        view.searchCustomers({ text: "NUNEZ panaderia" })[0].name,
        "Panadería Núñez",
    );
});
