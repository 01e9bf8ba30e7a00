import assert from "node:assert/strict";
import { once } from "node:events";
import { beforeEach, describe, test } from "node:test";
import sql from "sql-template-tag";
import { BATCH_SIZE } from "../../server/imports/batches.js";
import { createImporter, listProblems } from "../support/importFiles.js";
import { setUpTestServer } from "../support/testServer.js";
import { buildLine, createTestShop } from "../support/testShop.js";

const server = await setUpTestServer();
const TEA_FILE = ["SKU,Name,Price,Stock", "T1,Tea,3.50,10"];
let shop;
let products;

beforeEach(async () => {
    shop = await createTestShop(server);
    products = createImporter(shop, "products");
});

describe("a first import", () => {
    test("stores every mapped field", async () => {
        await products.importFile([
            "SKU,Name,Barcode,Category,Unit,Price,Cost,Tax rate,Stock,Minimum",
            "0042,Café molido,036000291452,Drinks,kg,12.5,7,16%,8.25,2",
        ]);
        assert.deepEqual(
            await products.listValues(
                "sku",
                "name",
                "barcode",
                "category",
                "unit",
            ),
            [["0042", "Café molido", "036000291452", "Drinks", "kg"]],
        );
        assert.deepEqual(
            await products.listValues(
                "price",
                "cost",
                "taxRate",
                "quantity",
                "minQuantity",
            ),
            [["12.50", "7.00", "16.000", "8.250", "2.000"]],
        );
    });

    test("stores nothing as a preview", async () => {
        const { created, samples } = await products.previewFile(TEA_FILE);
        assert.deepEqual([created, samples[0].price], [1, "3.50"]);
        assert.deepEqual(await products.listRecords(), []);
    });

    test("signals the tills", async () => {
        const signalEvent = once(server.db.events, "signal");
        await products.importFile(["Name,Price", "Tea,1"]);
        assert.deepEqual(await signalEvent, [
            { topic: "catalogue", orgId: shop.orgId },
        ]);
    });

    test("skips and lists rows with a bad price, no name or a repeated SKU", async () => {
        const report = await products.importFile([
            "SKU,Name,Price",
            "A,Sample,0",
            "",
            "B,Cake,variable",
            "C,Refund,-1",
            "D,Unpriced,",
            "a,Repeat,2",
            "E,,2",
        ]);
        assert.deepEqual(listProblems(report), [
            "4 Price: Price “variable” is not a number.",
            "5 Price: Price “-1” is negative.",
            "6 Price: Price is missing.",
            "7 SKU: SKU “a” is already on row 2.",
            "8 Name: Name is missing.",
        ]);
        assert.equal(report.skipped, 5);
        assert.deepEqual(await products.listValues("name", "price"), [
            ["Sample", "0.00"],
        ]);
    });

    test("imports a product without its bad barcode or stock, and lists them", async () => {
        await shop.addProduct({ name: "Stored", barcode: "555", quantity: 0 });
        const report = await products.importFile([
            "SKU,Name,Price,EAN,Stock",
            "A,A,1,036000291452,-2",
            "B,B,1,0036000291452,",
            "C,C,1,7.5E+12,",
            "D,D,1,555,",
        ]);
        assert.deepEqual(listProblems(report), [
            "2 Stock: Opening stock “-2” is negative. It is left off.",
            "3 EAN: Barcode “0036000291452” is already on row 2. It is left off.",
            "4 EAN: Barcode “7.5E+12” lost its last digits in a spreadsheet. It is left off.",
            "5 EAN: Barcode “555” belongs to “Stored”. It is left off.",
        ]);
        assert.deepEqual((await products.listValues("barcode")).flat(), [
            "036000291452",
            null,
            null,
            null,
            "555",
        ]);
    });

    test("sends one notification for all low products", async () => {
        await products.importFile([
            "Name,Price,Stock,Minimum",
            "A,1,1,5",
            "B,1,2,5",
            "C,1,9,5",
        ]);
        const { items } = await shop.manager.get("/notifications");
        assert.deepEqual(
            items.map(({ title }) => title),
            ["2 products low on stock"],
        );
    });

    test("is refused while a question is open, and accepted with its answer", async () => {
        const file = ["Name;Price", "Wine;1.250"];
        const [question] = (await products.previewFile(file)).questions;
        assert.equal(
            (await products.sendFile(file, { commit: true })).status,
            409,
        );

        await products.importFile(file, question.options[1].answer);
        assert.deepEqual(await products.listValues("price"), [["1250.00"]]);
    });

    test("stores no product if its stock cannot be stored", async context => {
        await server.db.execute(
            sql`create unique index one_of_777 on stock_movements (quantity) where quantity = 777`,
        );
        context.after(() => server.db.execute(sql`drop index one_of_777`));
        const { status } = await products.sendFile(
            ["Name,Price,Stock", "A,1,777", "B,1,777"],
            { commit: true },
        );
        assert.equal(status, 409);
        assert.deepEqual(await products.listRecords(), []);
    });
});

describe("a repeated import", () => {
    test("generates the same SKUs, from the barcode or the whole name", async () => {
        const file = [
            "Name,Barcode,Price",
            "Cola,7501,1",
            "Cola 1.5 L,,2",
            "Cola 15 L,,3",
        ];
        assert.equal((await products.importFile(file)).created, 3);
        const { created, updated } = await products.importFile(
            file.map(line => line.toUpperCase()),
        );
        assert.deepEqual([created, updated], [0, 3]);
    });

    test("updates mapped fields, and keeps unmapped and blank ones", async () => {
        await shop.addProduct({
            sku: "T1",
            name: "Tea",
            category: "Drinks",
            cost: "2.00",
        });
        await products.importFile(["SKU,Price,Category", "t1,4.00,"]);
        assert.deepEqual(
            await products.listValues(
                "sku",
                "name",
                "price",
                "cost",
                "category",
            ),
            [["T1", "Tea", "4.00", "2.00", "Drinks"]],
        );
    });

    test("matches a row without a SKU by its barcode", async () => {
        await shop.addProduct({ sku: "T1", barcode: "036000291452" });
        await products.importFile([
            "Name,Barcode,Price",
            "Tea,0036000291452,4",
        ]);
        assert.deepEqual(await products.listValues("sku", "price"), [
            ["T1", "4.00"],
        ]);
    });

    test("gives the tills nothing to download when no row changed", async () => {
        await products.importFile(TEA_FILE);
        const changesPath = `/catalogue/changes?branchId=${shop.branchId}`;
        const { cursor } = await shop.cashier.get(changesPath);
        assert.equal((await products.importFile(TEA_FILE)).unchanged, 1);
        const { tables } = await shop.cashier.get(
            `${changesPath}&cursor=${cursor}`,
        );
        assert.deepEqual([tables.products, tables.stock], [[], []]);
    });

    test("does not restock a product that has sold out", async () => {
        await products.importFile(TEA_FILE);
        const [tea] = await products.listRecords();
        await (await shop.openShift()).sell([buildLine(tea, 10)]);
        const { notices } = await products.importFile(TEA_FILE);
        assert.equal((await shop.getStock(tea)).quantity, 0);
        assert.match(notices[0], /another quantity for 1 product/);
    });

    test("counts opening stock once when imports run at the same time", async () => {
        await shop.addProduct({ sku: "T1", quantity: 0 });
        await Promise.all([1, 2, 3].map(() => products.importFile(TEA_FILE)));
        assert.deepEqual(await products.listValues("quantity"), [["10.000"]]);
    });

    test("gives a second branch its own opening stock", async () => {
        await products.importFile(TEA_FILE, { branchId: shop.otherBranchId });
        await products.importFile(TEA_FILE);
        assert.deepEqual(await products.listValues("quantity"), [["10.000"]]);
    });

    test("creates a new product for the SKU of a deleted one", async () => {
        const deletedProduct = await shop.addProduct({
            sku: "T1",
            quantity: 0,
        });
        await shop.admin.delete(`/products/${deletedProduct.id}`);
        assert.equal((await products.importFile(TEA_FILE)).created, 1);
        assert.deepEqual(await products.listValues("name", "archived"), [
            ["Tea", false],
        ]);
    });

    test("changes more minimums than fit one batch", async () => {
        const rowCount = BATCH_SIZE + 1;
        const buildFile = minimum => [
            "Name,Price,Stock,Minimum",
            ...Array.from(
                { length: rowCount },
                (_, index) => `Item ${index},1,9,${minimum}`,
            ),
        ];
        await products.importFile(buildFile(2));
        await products.importFile(buildFile(3));
        assert.equal(
            (await products.previewFile(buildFile(3))).unchanged,
            rowCount,
        );
    });
});

describe("access", () => {
    test("a stock clerk cannot import", async () => {
        assert.equal(
            (await products.sendFile(TEA_FILE, {}, shop.clerk)).status,
            403,
        );
    });

    test("a manager cannot import into another branch", async () => {
        const { status } = await products.sendFile(
            TEA_FILE,
            { branchId: shop.otherBranchId },
            shop.manager,
        );
        assert.equal(status, 403);
    });

    test("another organization's product with the same SKU is not updated", async () => {
        const otherShop = await createTestShop(server);
        await otherShop.addProduct({ sku: "T1" });
        assert.equal((await products.importFile(TEA_FILE)).created, 1);
    });
});
