import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { beforeEach, test } from "node:test";
import {
    assertBooksBalance,
    assertFields,
    assertRecords,
    countSuccesses,
} from "../support/assertions.js";
import { setUpTestServer } from "../support/testServer.js";
import {
    buildAccountPayment,
    buildLine,
    buildSaleBody,
    createTestShop,
} from "../support/testShop.js";

const server = await setUpTestServer();
let shop, product, shift;

beforeEach(async () => {
    shop = await createTestShop(server);
    product = await shop.addProduct({ quantity: 10 });
    shift = await shop.openShift();
});

const TEN_PERCENT = { discount: { kind: "percent", value: "10" } };
const THIRTY_PERCENT = { discount: { kind: "percent", value: "30" } };

test("the server prices a sale and takes its stock", async () => {
    const sale = await shift.sell([buildLine(product, 2)], TEN_PERCENT);
    assertFields(sale, {
        status: "completed",
        subtotal: "200.00",
        discountTotal: "20.00",
        total: "180.00",
        change: "20.00",
    });
    assertRecords(sale.payments, [
        { method: "cash", amount: "180.00", tendered: "200.00" },
    ]);
    assert.equal((await shop.getStock(product)).quantity, 8);
});

test("the reply to a new sale equals the stored record", async () => {
    const sale = await shift.sell(
        [buildLine(product, 2), buildLine(product, "0.5")],
        TEN_PERCENT,
    );
    assert.deepEqual(await shop.cashier.get(`/sales/${sale.id}`), sale);
});

test("one sale sent ten times at once is recorded once", async () => {
    const body = buildSaleBody(shift, [buildLine(product)]);
    const replies = await Promise.all(
        Array.from({ length: 10 }, () =>
            shop.cashier.sendRequest("POST", "/sales", body),
        ),
    );
    assert.deepEqual(replies.map(({ status }) => status).sort(), [
        ...Array(9).fill(200),
        201,
    ]);
    assert.equal((await shop.getStock(product)).quantity, 9);
});

test("tills racing for the last units neither oversell nor deadlock", async () => {
    const lines = [
        buildLine(product),
        buildLine(await shop.addProduct({ quantity: 10 })),
    ];
    const otherShift = await shop.openShift(shop.manager);
    const requests = Array.from({ length: 15 }, () => [
        shift.sell(lines),
        otherShift.sell(lines.toReversed()),
    ]).flat();
    assert.equal(await countSuccesses(requests), 10);
    assert.equal((await shop.getStock(product)).quantity, 0);
});

const refusals = [
    [
        "more than is in stock",
        { status: 409, code: "insufficient_stock" },
        () => shift.sell([buildLine(product, 11)]),
    ],
    [
        "more than is in stock over two lines",
        { status: 409, code: "insufficient_stock" },
        () => shift.sell([buildLine(product, 6), buildLine(product, 6)]),
    ],
    [
        "a stale price",
        { status: 409, code: "price_changed" },
        () => shift.sell([buildLine(product, 1, { unitPrice: "99.00" })]),
    ],
    [
        "a discount above the cap",
        { status: 403, message: /needs a manager/ },
        () => shift.sell([buildLine(product)], THIRTY_PERCENT),
    ],
    [
        "a short payment",
        { status: 409, code: "payment_short" },
        () => shift.sell([buildLine(product)], { payments: [] }),
    ],
    [
        "account credit and no customer",
        { status: 409, code: "customer_required" },
        () =>
            shift.sell([buildLine(product)], buildAccountPayment({}, "100.00")),
    ],
    [
        "a quantity of 0",
        { status: 400 },
        () => shift.sell([buildLine(product, 0)]),
    ],
    [
        "an unknown product",
        { status: 404 },
        () => shift.sell([buildLine({ ...product, id: randomUUID() })]),
    ],
    [
        "a colleague's shift",
        { status: 403 },
        () =>
            shop.manager.post(
                "/sales",
                buildSaleBody(shift, [buildLine(product)]),
            ),
    ],
];
for (const [name, expected, sendSale] of refusals) {
    test(`a sale with ${name} is refused and changes nothing`, async () => {
        await assert.rejects(sendSale(), expected);
        assert.deepEqual(await shop.listSales(), []);
        assert.deepEqual(await shop.getStock(product), {
            quantity: 10,
            reserved: 0,
        });
    });
}

test("a closed shift takes no online sale", async () => {
    await shift.close();
    await assert.rejects(shift.sell([buildLine(product)]), {
        code: "shift_closed",
    });
});

test("an archived product is not sold online", async () => {
    await shop.manager.patch(`/products/${product.id}`, { archived: true });
    await assert.rejects(shift.sell([buildLine(product)]), {
        code: "product_archived",
    });
});

test("a manager may discount above the cap", async () => {
    const managerShift = await shop.openShift(shop.manager);
    assertFields(
        await managerShift.sell([buildLine(product)], THIRTY_PERCENT),
        { status: "completed", total: "70.00" },
    );
});

test("a sale of 0.00 completes with no payment", async () => {
    const sample = await shop.addProduct({ price: "0.00" });
    assertFields(await shift.sell([buildLine(sample)], { payments: [] }), {
        status: "completed",
        payments: [],
    });
});

test("a sale is found by its receipt code in any case", async () => {
    const sale = await shift.sell([buildLine(product)]);
    await shift.sell([buildLine(product)]);
    assertRecords(
        (await shop.cashier.get(`/sales?q=${sale.receiptCode.toLowerCase()}`))
            .items,
        [{ id: sale.id }],
    );
});

test("a sale is found by its customer's name without accents", async () => {
    const sale = await shift.sell([buildLine(product)], {
        customerId: (await shop.addCustomer()).id,
    });
    await shift.sell([buildLine(product)]);
    assertRecords((await shop.cashier.get("/sales?q=CAFE")).items, [
        { id: sale.id },
    ]);
});

test("pages of a list hold each sale once, newest first", async () => {
    const sales = [
        await shift.sell([buildLine(product)]),
        await shift.sell([buildLine(product)]),
        await shift.sell([buildLine(product)]),
    ];
    const firstPage = await shop.admin.get("/sales?limit=2");
    const lastPage = await shop.admin.get(
        `/sales?limit=2&cursor=${firstPage.next}`,
    );
    assertRecords(
        [...firstPage.items, ...lastPage.items],
        sales.toReversed().map(({ id }) => ({ id })),
    );
    assert.equal(lastPage.next, null);
});

test("the books balance after these sales", () => assertBooksBalance(server));
