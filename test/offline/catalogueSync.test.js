import assert from "node:assert/strict";
import { test } from "node:test";
import sql from "sql-template-tag";
import { insertBulkProducts } from "../support/bulkProducts.js";
import { setUpTestServer } from "../support/testServer.js";
import { createTestShop } from "../support/testShop.js";
import {
    deliverRequest,
    dropRequest,
    interceptRequests,
    setUpSellingTill,
    startTestTill,
} from "../support/testTill.js";

// A page of changes holds 2,500 rows.
const LARGE_PRODUCT_COUNT = 2600;

const server = await setUpTestServer();

const dropLaterPages = interceptRequests(
    ({ params }) => params.cursor,
    dropRequest,
);

const setUpLargeCatalogue = async (context, transport) => {
    const shop = await createTestShop(server);
    const products = await insertBulkProducts(
        server.db,
        shop.orgId,
        LARGE_PRODUCT_COUNT,
    );
    const till = await startTestTill(context, {
        serverUrl: server.url,
        client: shop.cashier,
        transport,
    });
    return { shop, products, till };
};

const readDiskText = till => [...till.disk.values()].join();

test("rows are stored 500 to a key", async context => {
    const { till } = await setUpLargeCatalogue(context);

    const rowCounts = [...till.disk]
        .filter(([key]) => key.startsWith("catalogue/products/"))
        .map(([, text]) => JSON.parse(text).rows.length);

    assert.deepEqual(rowCounts, [500, 500, 500, 500, 500, 100]);
});

test("a change rewrites only its own chunk, its summary and the cursor", async context => {
    const { shop, products, till } = await setUpLargeCatalogue(context);
    await shop.admin.patch(`/products/${products[0].id}`, { price: "2.00" });
    const setKey = context.mock.method(till.disk, "set");

    await till.catalogue.syncChanges();

    assert.equal(setKey.mock.callCount(), 3);
});

test("the catalogue loads from disk with no connection", async context => {
    const { till } = await setUpLargeCatalogue(context);

    till.disconnect();
    await till.restart();

    assert.equal(till.getView().countProducts(), LARGE_PRODUCT_COUNT);
});

test("an interrupted first download reports its progress", async context => {
    const { till } = await setUpLargeCatalogue(context, dropLaterPages);

    const { isComplete, loadedCount, totalCount } =
        till.catalogue.store.getState();

    assert.deepEqual(
        { isComplete, loadedCount, totalCount },
        { isComplete: false, loadedCount: 2500, totalCount: 2600 },
    );
});

test("an interrupted first download resumes after a restart", async context => {
    const { till } = await setUpLargeCatalogue(context, dropLaterPages);
    till.transport = deliverRequest;
    till.requests = [];

    await till.restart();

    assert.equal(till.requests.length, 1);
    assert.equal(till.getView().countProducts(), LARGE_PRODUCT_COUNT);
});

test("a product renamed to before a download's position arrives with the next sync", async context => {
    const { shop, products, till } = await setUpLargeCatalogue(
        context,
        dropLaterPages,
    );
    const { id } = products.find(
        product => !till.getView().getProduct(product.id),
    );
    await shop.admin.patch(`/products/${id}`, { name: "Apple" });
    till.transport = deliverRequest;
    await till.catalogue.syncChanges();

    await till.catalogue.syncChanges();

    assert.equal(till.getView().getProduct(id).name, "Apple");
});

test("a transaction that commits after a later one is not skipped", async context => {
    const { shop, product, till } = await setUpSellingTill(context, server);

    await server.db.runTransaction(async tx => {
        await tx.execute(
            sql`update products set price = 55 where id = ${product.id}`,
        );
        await shop.addProduct();
        await till.catalogue.syncChanges();
        assert.equal(till.getView().countProducts(), 2);
    });
    await till.catalogue.syncChanges();

    assert.equal(till.getView().getProduct(product.id).price, "55.00");
});

test("a change whose write failed reaches the disk with the next sync", async context => {
    const { shop, product, till } = await setUpSellingTill(context, server);
    await shop.addStock(product, 5);
    till.isDiskFull = true;
    assert.equal(await till.catalogue.syncChanges(), false);

    till.isDiskFull = false;
    await till.catalogue.syncChanges();
    till.disconnect();
    await till.restart();

    assert.equal(till.getView().getStock(product.id).quantity, "105.000");
});

test("a deleted product leaves search and scanning", async context => {
    const { shop, till } = await setUpSellingTill(context, server);
    const product = await shop.addProduct({
        name: "Candle",
        barcode: "4006381333931",
        quantity: 0,
    });
    await till.catalogue.syncChanges();

    await shop.admin.delete(`/products/${product.id}`);
    await till.catalogue.syncChanges();

    const view = till.getView();
    assert.deepEqual(view.searchProducts({ text: "candle" }), []);
    assert.deepEqual(view.searchProducts({ archived: true }), []);
    assert.equal(view.findProductByCode("4006381333931"), null);
});

test("a deleted customer's details leave the disk", async context => {
    const { shop, till } = await setUpSellingTill(context, server);
    const customer = await shop.addCustomer({ name: "Harbour Bakery" });
    await till.catalogue.syncChanges();
    assert.match(readDiskText(till), /Harbour Bakery/);

    await shop.admin.delete(`/customers/${customer.id}`);
    await till.catalogue.syncChanges();

    assert.doesNotMatch(readDiskText(till), /harbour/i);
});

test("a change of user clears the catalogue and keeps the queue", async context => {
    const { shop, till, sellCartOffline } = await setUpSellingTill(
        context,
        server,
    );
    const receipt = await sellCartOffline();

    await till.signIn(shop.clerk);

    assert.equal(till.getView().countProducts(), 0);
    assert.deepEqual([...till.disk.keys()], [`queue/${receipt.id}`]);
});

test("a scope with no branch clears the catalogue and downloads nothing", async context => {
    const { shop, till } = await setUpSellingTill(context, server);
    till.requests = [];

    await till.catalogue.setScope(shop.driver.user.id, null);

    assert.equal(till.disk.size, 0);
    assert.deepEqual(till.requests, []);
});

test("a reply for the previous user does not reach the next user's catalogue", async context => {
    const { shop, till } = await setUpSellingTill(context, server);
    await shop.addCustomer({ name: "Harbour Bakery" });
    till.transport = config => {
        till.transport = deliverRequest;
        till.signIn(shop.clerk);
        return deliverRequest(config);
    };

    await till.catalogue.syncChanges();
    await till.catalogue.syncChanges();

    assert.deepEqual(till.getView().searchCustomers({}), []);
    assert.doesNotMatch(readDiskText(till), /harbour/i);
});

test("the catalogue holds no cost, even for a manager", async context => {
    const { shop, till } = await setUpSellingTill(context, server);
    await shop.addProduct({ price: "987.65", cost: "432.19" });

    await till.signIn(shop.manager);

    assert.match(readDiskText(till), /987\.65/);
    assert.doesNotMatch(readDiskText(till), /432\.19|cost"/i);
});
