import assert from "node:assert/strict";
import { test } from "node:test";
import { findBreaches } from "../../server/books/findBreaches.js";
import { rollUpAllTotals } from "../../server/reports/rollup.js";
import { runScript } from "../support/serverProcess.js";
import { setUpTestServer } from "../support/testServer.js";
import {
    buildAccountPayment,
    buildLine,
    createTestShop,
} from "../support/testShop.js";

const server = await setUpTestServer();
const shop = await createTestShop(server);
const product = await shop.addProduct();
const shift = await shop.openShift();
const sale = await shift.sell(
    [buildLine(product, 2)],
    buildAccountPayment(await shop.addCustomer(), "200.00"),
);
await shop.manager.post(`/sales/${sale.id}/returns`, {
    shiftId: shift.id,
    method: "cash",
    reason: "Unwanted",
    lines: [{ lineId: sale.lines[0].id, qty: "1", restock: true }],
});
await shift.close();
const order = await shop.admin.post("/orders", {
    kind: "transfer",
    fromBranchId: shop.branchId,
    toBranchId: shop.otherBranchId,
    lines: [{ productId: product.id, qtyOrdered: "5" }],
});
await shop.admin.post(`/orders/${order.id}/send`);
await shop.admin.post(`/orders/${order.id}/receive`, {
    lines: [{ productId: product.id, qtyReceived: "4" }],
    shortfall: "lost",
});
await rollUpAllTotals(server);

const runBooksCheck = () =>
    runScript("server/commands/checkBooks.js", {
        DATABASE_URL: server.databaseUrl,
    });

/** Runs `callback` while every row of `table` has 5 added to `columns`. */
const runWithCorruption = async (table, columns, callback) => {
    const addAmount = amount =>
        server.db.pool.query(`
            alter table ${table} disable trigger user;
            update ${table} set ${columns.map(column => `${column} = ${column} + ${amount}`).join()};
            alter table ${table} enable trigger user`);
    await addAmount(5);
    return callback().finally(() => addAmount(-5));
};

test("the command exits with 0 on sound books", async () => {
    assert.deepEqual(await runBooksCheck(), {
        exitCode: 0,
        output: "The books balance.\n",
    });
});

test("the command exits with 1 and names the breach and its record", async () => {
    const { exitCode, output } = await runWithCorruption(
        "stock",
        ["quantity"],
        runBooksCheck,
    );
    assert.equal(exitCode, 1);
    assert.match(
        output,
        new RegExp(`stock equals its movements.*${product.id}`),
    );
});

const corruptions = {
    "reserved stock equals waiting sales and sent transfers": [
        "stock",
        "reserved",
    ],
    "a sale's lines equal its total": ["sale_lines", "subtotal", "total"],
    "a sale's payments equal its total": ["payments", "amount", "tendered"],
    "a sale moved the stock that it sold": ["sale_lines", "qty"],
    "a closed shift's figures can be rebuilt": ["shifts", "opening_float"],
    "a balance equals its ledger": ["customers", "balance"],
    "a ledger equals account charges less debt payments": [
        "payments",
        "amount",
        "tendered",
    ],
    "a return's lines equal its total": ["return_lines", "total"],
    "a return's refunds equal its total": ["returns", "total"],
    "no more is returned than was sold": ["return_lines", "qty"],
    "sent equals received plus lost plus returned": [
        "order_lines",
        "qty_ordered",
    ],
    "daily totals equal sales less returns": ["daily_sales", "total"],
    "daily payment totals equal daily sales": ["daily_payments", "total"],
    "product totals equal daily sales": ["product_totals", "total"],
};
for (const [expectedInvariant, [table, ...columns]] of Object.entries(
    corruptions,
)) {
    test(`a breach of "${expectedInvariant}" is found`, async () => {
        const breaches = await runWithCorruption(table, columns, () =>
            findBreaches(server.db),
        );
        assert.ok(
            breaches.some(({ invariant }) => invariant === expectedInvariant),
        );
    });
}

for (const table of [
    "stock_movements",
    "payments",
    "ledger_entries",
    "shifts",
]) {
    test(`PostgreSQL refuses to delete from ${table}`, () =>
        assert.rejects(
            server.db.pool.query(`delete from ${table}`),
            /not allowed/,
        ));
}
