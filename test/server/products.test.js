import assert from "node:assert/strict";
import { beforeEach, test } from "node:test";
import { assertFields } from "../support/assertions.js";
import { setUpTestServer } from "../support/testServer.js";
import { createTestShop } from "../support/testShop.js";

const server = await setUpTestServer();
let shop;

beforeEach(async () => {
    shop = await createTestShop(server);
});

const searchNames = async text =>
    (
        await shop.cashier.get(`/products?q=${encodeURIComponent(text)}`)
    ).items.map(({ name }) => name);

test("SKUs are unique without regard to case", async () => {
    await shop.addProduct({ sku: "Tea-1" });
    await assert.rejects(shop.addProduct({ sku: "TEA-1" }), {
        status: 409,
        message: /this SKU/,
    });
});

test("a UPC-A code and its EAN-13 form are one barcode", async () => {
    await shop.addProduct({ barcode: "036000291452" });
    await assert.rejects(shop.addProduct({ barcode: "0036000291452" }), {
        status: 409,
        message: /this barcode/,
    });
});

test("other leading zeros make a different barcode", async () => {
    await shop.addProduct({ barcode: "42" });
    assert.equal((await shop.addProduct({ barcode: "0042" })).barcode, "0042");
});

test("search ignores case, accents and word order", async () => {
    await shop.addProduct({ name: "Crème fraîche" });
    await shop.addProduct({ name: "Cream cheese" });
    assert.deepEqual(await searchNames("FRAICHE creme"), ["Crème fraîche"]);
});

test("a wildcard in a search is plain text", async () => {
    await shop.addProduct({ name: "Cocoa 70%" });
    await shop.addProduct({ name: "Cocoa 700 g" });
    assert.deepEqual(await searchNames("70%"), ["Cocoa 70%"]);
});

test("an edit changes only the fields that it names", async () => {
    const product = await shop.addProduct({ barcode: "123", taxRate: "16" });
    assertFields(
        await shop.manager.patch(`/products/${product.id}`, { price: "12,5" }),
        { price: "12.50", barcode: "123", taxRate: "16.000" },
    );
});

test("a product with movements cannot be deleted", async () => {
    await assert.rejects(
        shop.manager.delete(`/products/${(await shop.addProduct()).id}`),
        { code: "product_in_use" },
    );
});

test("a deleted product is gone and frees its SKU", async () => {
    const product = await shop.addProduct({ sku: "A", quantity: 0 });
    await shop.manager.delete(`/products/${product.id}`);
    await assert.rejects(shop.manager.get(`/products/${product.id}`), {
        status: 404,
    });
    assert.equal((await shop.addProduct({ sku: "A" })).sku, "A");
});
