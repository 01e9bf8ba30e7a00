import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { toMoney } from "../../rules/money.js";
import { createCatalogueView } from "../../src/Offline/catalogueView.js";
import {
    applyQueuedSales,
    quoteCart,
    reviewPayment,
} from "../../src/Offline/checkout.js";
import { packRows } from "../../src/Offline/chunk.js";
import { createChunkedTable } from "../../src/Offline/chunkedTable.js";
import { assertFields } from "../support/assertions.js";
import { buildAccountPayment, buildLine } from "../support/testShop.js";

const product = {
    id: randomUUID(),
    name: "Tea",
    unit: "each",
    price: "10.00",
    taxRate: "0",
};
const customer = {
    id: randomUUID(),
    name: "Corner Café",
    balance: "50.00",
    creditLimit: "100.00",
};
const cashier = { role: "cashier" };
const buildTable = rows =>
    createChunkedTable([{ text: JSON.stringify(packRows(rows)) }]);
const view = createCatalogueView({
    products: buildTable([product]),
    customers: buildTable([customer]),
    stock: buildTable([
        {
            id: product.id,
            quantity: "6.000",
            reserved: "1.000",
            minQuantity: "3.000",
            low: false,
        },
    ]),
    promotions: buildTable([]),
});
const queuedSale = {
    state: "waiting",
    sale: {
        lines: [buildLine(product, 3)],
        ...buildAccountPayment(customer, "30.00"),
    },
};
const viewWithQueue = applyQueuedSales(view, [queuedSale]);

const quoteQuantity = (qty, discount = null) =>
    quoteCart(
        { lines: [{ product, qty }], discount },
        viewWithQueue,
        new Date(),
    );

test("stock and its low badge allow for queued sales", () => {
    assertFields(viewWithQueue.getStock(product.id), {
        quantity: "3.000",
        low: true,
    });
});

test("a cart cannot take more than on hand less reserved and queued", () => {
    assert.equal(quoteQuantity("2").error, undefined);
    assert.equal(
        quoteQuantity("3").error.message,
        "Not enough stock of Tea: 2 available.",
    );
});

test("credit is the cached limit less queued charges", () => {
    const reviewCharge = total =>
        reviewPayment({
            quote: { total },
            tenders: [{ method: "account", amount: total }],
            customer: viewWithQueue.getCustomer(customer.id),
            user: cashier,
        });
    assert.equal(toMoney(reviewCharge("20.00").amountOver), "0.00");
    assert.equal(reviewCharge("20.01").needsApproval, true);
});

test("a discount that no longer fits blocks the cart instead of being dropped", () => {
    assert.equal(
        quoteQuantity("1", { kind: "fixed", value: "15.00" }).error.code,
        "discount_exceeds_amount",
    );
});

test("the low count allows for queued sales", () => {
    assert.deepEqual(
        [view.countLowProducts(), viewWithQueue.countLowProducts()],
        [0, 1],
    );
});
