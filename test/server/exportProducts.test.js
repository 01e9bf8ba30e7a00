import assert from "node:assert/strict";
import { beforeEach, test } from "node:test";
import { parse } from "csv-parse/sync";
import { createImporter } from "../support/importFiles.js";
import { setUpTestServer } from "../support/testServer.js";
import { createTestShop } from "../support/testShop.js";

const server = await setUpTestServer();
const EDGE_CASE_PRODUCTS = [
    { name: "=SUM(A1:A9)", sku: "+1", category: "@home", quantity: 1.25 },
    { name: "'=quoted", sku: "0042", barcode: "036000291452", quantity: 1.125 },
    { name: "'90s mix", sku: "'42", taxRate: "0.5", archived: true },
    {
        name: 'Piña, 12"\nsliced',
        sku: "1E+5",
        taxRate: "16",
        minQuantity: "2.5",
    },
    { name: "Total", sku: "-5", price: "0.00", quantity: 0 },
];
let shop;

const exportProducts = ({ manager, branchId }) =>
    manager.get(`/exports/products?branchId=${branchId}`);

beforeEach(async () => {
    shop = await createTestShop(server);
    await Promise.all(EDGE_CASE_PRODUCTS.map(shop.addProduct));
});

test("the export starts with a byte order mark", async () => {
    const response = await fetch(`${server.url}/exports/products`, {
        headers: { authorization: `Bearer ${shop.manager.token}` },
    });
    assert.match(
        Buffer.from(await response.arrayBuffer()).toString(),
        /^\uFEFFSKU,Name,/,
    );
});

test("no exported cell starts a formula", async () => {
    const cells = parse(await exportProducts(shop)).flat();
    assert.deepEqual(
        cells.filter(cell => /^[=+@]/.test(cell)),
        [],
    );
    assert.ok(cells.includes("'=SUM(A1:A9)"));
});

test("codes that a spreadsheet would damage are exported as text", async () => {
    assert.match(await exportProducts(shop), /^'0042,.*,'036000291452,/m);
});

test("importing the export changes nothing", async () => {
    const { created, unchanged, problems } = await createImporter(
        shop,
        "products",
    ).importFile(await exportProducts(shop));
    assert.deepEqual(
        [created, unchanged, problems],
        [0, EDGE_CASE_PRODUCTS.length, []],
    );
});

test("the export recreates the products in an empty organization", async () => {
    const copy = createImporter(await createTestShop(server), "products");
    await copy.importFile(await exportProducts(shop));
    const listWithoutIds = async importer =>
        (await importer.listRecords()).map(record => ({
            ...record,
            id: null,
            orgId: null,
        }));
    assert.deepEqual(
        await listWithoutIds(copy),
        await listWithoutIds(createImporter(shop, "products")),
    );
});

test("an empty catalogue exports the header row", async () => {
    assert.equal(
        parse(await exportProducts(await createTestShop(server))).length,
        1,
    );
});

test("a cashier cannot export", async () => {
    await assert.rejects(shop.cashier.get("/exports/products"), {
        status: 403,
    });
});
