import assert from "node:assert/strict";
import { test } from "node:test";
import sql from "sql-template-tag";
import { insertBulkProducts } from "../support/bulkProducts.js";
import { startTestServer } from "../support/testServer.js";
import { createTestShop } from "../support/testShop.js";
import {
    deliverRequest,
    dropRequest,
    startTestTill,
} from "../support/testTill.js";

/**
 * Backs up the products, lets a till download later changes, then restores the backup. As with
 * pg_restore, the restored table is a new relation whose rows keep their old transaction ids.
 */
const setUpRestoredServer = async context => {
    const server = await startTestServer();
    context.after(server.stop);
    const shop = await createTestShop(server);
    const [repricedProduct] = await insertBulkProducts(
        server.db,
        shop.orgId,
        2600,
    );
    await server.db.execute(sql`create table backup as table products`);

    await shop.admin.patch(`/products/${repricedProduct.id}`, {
        price: "9.00",
    });
    const addedProduct = await shop.addProduct({ quantity: 0 });
    const till = await startTestTill(context, {
        serverUrl: server.url,
        client: shop.cashier,
    });

    await server.db.execute(sql`drop table products cascade`);
    await server.db.execute(sql`alter table backup rename to products`);
    return { till, repricedProduct, addedProduct };
};

test("a cursor from before a restore forces a full download", async context => {
    const { till, repricedProduct, addedProduct } =
        await setUpRestoredServer(context);

    await till.catalogue.syncChanges();

    assert.equal(till.getView().getProduct(repricedProduct.id).price, "1.00");
    assert.equal(till.getView().getProduct(addedProduct.id), null);
});

test("the old copy stays in use until the full download ends, across a restart", async context => {
    const { till } = await setUpRestoredServer(context);
    till.transport = config => {
        till.transport = dropRequest;
        return deliverRequest(config);
    };

    await till.catalogue.syncChanges();
    assert.equal(till.getView().countProducts(), 2601);

    till.transport = deliverRequest;
    await till.restart();
    assert.equal(till.getView().countProducts(), 2600);
});
