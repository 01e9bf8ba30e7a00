import assert from "node:assert/strict";
import { beforeEach, test } from "node:test";
import {
    assertBooksBalance,
    assertFields,
    assertRecords,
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

const sellOffline = (qty, fields) =>
    shift.sell([buildLine(product, qty)], { offline: true, ...fields });

test("a sale that still fits raises no flag", async () => {
    assertFields(await sellOffline(2), { status: "completed", offline: true });
    assert.deepEqual(await shop.listFlags(), []);
});

test("a changed price is kept as charged and flagged with the difference", async () => {
    await shop.manager.patch(`/products/${product.id}`, { price: "110.00" });
    const sale = await sellOffline(2);
    assert.equal(sale.total, "200.00");
    assertRecords(await shop.listFlags(), [
        { kind: "price_changed", amount: "-20.00", refId: sale.id },
    ]);
});

test("an archived product is sold and flagged", async () => {
    await shop.manager.patch(`/products/${product.id}`, { archived: true });
    await sellOffline(1);
    assertRecords(await shop.listFlags(), [{ kind: "product_archived" }]);
});

test("a deleted product is still sold", async () => {
    const deletedProduct = await shop.addProduct({ quantity: 0 });
    await shop.manager.delete(`/products/${deletedProduct.id}`);
    assertFields(
        await shift.sell([buildLine(deletedProduct)], { offline: true }),
        { status: "completed" },
    );
});

test("a charge to a deleted customer stays visible and is flagged", async () => {
    const customer = await shop.addCustomer();
    await shop.manager.delete(`/customers/${customer.id}`);
    await sellOffline(1, buildAccountPayment(customer, "100.00"));
    assert.equal(await shop.getBalance(customer), "100.00");
    assert.ok(
        (await shop.listFlags()).some(
            ({ kind }) => kind === "customer_archived",
        ),
    );
});

test("a discount above the cap is kept and flagged", async () => {
    assert.equal(
        (await sellOffline(1, { discount: { kind: "percent", value: "30" } }))
            .total,
        "70.00",
    );
    assertRecords(await shop.listFlags(), [
        { kind: "discount_above_cap", amount: "30.00" },
    ]);
});

test("missing units are adjusted in first, so stock stops at 0", async () => {
    await sellOffline(13);
    assertRecords(
        (await shop.manager.get(`/movements?productId=${product.id}`)).items,
        [
            { type: "sale", quantity: "-13.000", quantityAfter: "0.000" },
            { type: "adjust", quantity: "3.000", quantityAfter: "13.000" },
            { type: "in" },
        ],
    );
    assertRecords(await shop.listFlags(), [{ kind: "stock_shortage" }]);
});

test("a customer past the limit is charged and flagged", async () => {
    const customer = await shop.addCustomer({ balance: "900.00" });
    await sellOffline(2, buildAccountPayment(customer, "200.00"));
    assert.equal(await shop.getBalance(customer), "1100.00");
    assertRecords(await shop.listFlags(), [
        { kind: "over_credit_limit", amount: "100.00" },
    ]);
});

for (const storedStatus of ["waiting", "rejected"]) {
    test(`a sale already stored as ${storedStatus} is completed and flagged`, async () => {
        const payment = buildAccountPayment(
            await shop.addCustomer({ balance: "900.00" }),
            "200.00",
        );
        const { id, approval } = await shift.sell(
            [buildLine(product, 2)],
            payment,
        );
        if (storedStatus === "rejected") {
            await shop.manager.post(`/approvals/${approval.id}/reject`);
        }
        assertFields(await sellOffline(2, { id, ...payment }), {
            status: "completed",
        });
        assert.deepEqual(await shop.getStock(product), {
            quantity: 8,
            reserved: 0,
        });
        assertRecords(await shop.listFlags(), [
            { kind: "over_credit_limit", refId: id },
        ]);
    });
}

test("a sale for a closed shift is listed as late and leaves the summary as it was", async () => {
    const summary = await shift.close();
    const { id, total, createdAt } = await sellOffline(1);
    assert.deepEqual(await shop.cashier.get(`/shifts/${shift.id}`), {
        ...summary,
        lateSales: [{ id, total, createdAt }],
    });
    assertRecords(await shop.listFlags(), [
        { kind: "late_sale", amount: "100.00" },
    ]);
});

test("a time before the shift opened moves to the opening", async () => {
    assert.equal(
        (await sellOffline(1, { createdAt: "2001-01-01T00:00:00Z" })).createdAt,
        shift.openedAt,
    );
});

test("a time in the future moves to now", async () => {
    const sale = await sellOffline(1, { createdAt: "2099-01-01T00:00:00Z" });
    assert.ok(
        sale.createdAt >= shift.openedAt &&
            new Date(sale.createdAt) <= server.db.now,
    );
});

test("a colleague delivers a dismissed cashier's sale, which stays the cashier's", async () => {
    await shop.admin.patch(`/users/${shop.cashier.user.id}`, {
        disabled: true,
    });
    const colleague = await shop.addUser("cashier");
    const sale = await colleague.post(
        "/sales",
        buildSaleBody(shift, [buildLine(product)], { offline: true }),
    );
    assert.equal(sale.userId, shop.cashier.user.id);
    assertRecords(await shop.listFlags(), [{ kind: "sent_by_colleague" }]);
});

test("a repeat raises no second flag", async () => {
    const { id } = await sellOffline(13);
    await sellOffline(13, { id });
    assert.equal((await shop.listFlags()).length, 1);
});

test("the books balance after these offline sales", () =>
    assertBooksBalance(server));
