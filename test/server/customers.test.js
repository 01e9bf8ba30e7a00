import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { beforeEach, test } from "node:test";
import sql from "sql-template-tag";
import { insertRows } from "../../server/database/inserts.js";
import {
    assertBooksBalance,
    assertFields,
    assertRecords,
} from "../support/assertions.js";
import { setUpTestServer } from "../support/testServer.js";
import { buildLine, createTestShop } from "../support/testShop.js";

const server = await setUpTestServer();
let shop, customer;

beforeEach(async () => {
    shop = await createTestShop(server);
    customer = await shop.addCustomer({
        balance: "1100.00",
        phone: "202 555 0100",
    });
});

const payDebt = (amount, fields) =>
    shop.cashier.post(`/customers/${customer.id}/payments`, {
        branchId: shop.branchId,
        method: "cash",
        amount,
        ...fields,
    });

test("a payment adds a ledger entry with the running balance", async () => {
    await payDebt("300.00");
    assertRecords(
        (await shop.cashier.get(`/customers/${customer.id}/ledger`)).items,
        [
            { type: "payment", amount: "300.00", balanceAfter: "800.00" },
            { type: "charge", amount: "1100.00", balanceAfter: "1100.00" },
        ],
    );
});

test("a payment sent twice at once counts once", async () => {
    const id = randomUUID();
    await Promise.all([payDebt("300.00", { id }), payDebt("300.00", { id })]);
    assert.equal(await shop.getBalance(customer), "800.00");
});

test("an overpayment needs confirming", async () => {
    await assert.rejects(payDebt("1200.00"), {
        status: 409,
        code: "overpayment",
    });
    assert.equal(
        (await payDebt("1200.00", { confirmOverpayment: true })).balance,
        "-100.00",
    );
});

test("cash taken with no shift is recorded and flagged", async () => {
    await payDebt("300.00");
    assertRecords(await shop.listFlags(), [
        { kind: "cash_without_shift", amount: "300.00" },
    ]);
});

test("a cashier adds a customer with a limit of 0", async () => {
    assertFields(
        await shop.cashier.post("/customers", { name: "Rowing Club" }),
        { creditLimit: "0.00", balance: "0.00" },
    );
});

test("a manager cannot set a limit", async () => {
    await assert.rejects(
        shop.manager.post("/customers", {
            name: "Rowing Club",
            creditLimit: "1.00",
        }),
        { status: 403 },
    );
    await assert.rejects(
        shop.manager.patch(`/customers/${customer.id}`, {
            creditLimit: "5000.00",
        }),
        { status: 403 },
    );
});

test("a balance cannot be set through an edit", async () => {
    assert.equal(
        (
            await shop.admin.patch(`/customers/${customer.id}`, {
                balance: "0.00",
            })
        ).balance,
        "1100.00",
    );
});

test("a debtor can be archived but not deleted", async () => {
    await assert.rejects(shop.manager.delete(`/customers/${customer.id}`), {
        code: "balance_not_zero",
    });
    assertFields(
        await shop.manager.patch(`/customers/${customer.id}`, {
            archived: true,
        }),
        { archived: true, phone: "202 555 0100" },
    );
});

test("deleting a customer erases their details and keeps their sales", async () => {
    await payDebt("1100.00");
    const shift = await shop.openShift();
    const sale = await shift.sell([buildLine(await shop.addProduct())], {
        customerId: customer.id,
    });
    await shop.manager.delete(`/customers/${customer.id}`);
    assertFields(await shop.manager.get(`/sales/${sale.id}`), {
        total: "100.00",
        customerName: "Deleted customer",
    });
    assertFields(
        await server.db.queryRow(
            sql`select * from customers where id = ${customer.id}`,
        ),
        { phone: null, searchText: "" },
    );
});

test("the books balance after these payments", () =>
    assertBooksBalance(server));

test("a sales search that matches over 1,000 customers lists only their sales", async () => {
    const largeShop = await createTestShop(server);
    const members = Array.from({ length: 1001 }, (_, index) => ({
        id: randomUUID(),
        name: `Member ${index}`,
        searchText: `member ${index}`,
    }));
    await insertRows(server.db, "customers", members, {
        orgId: largeShop.orgId,
    });
    const lines = [buildLine(await largeShop.addProduct())];
    const { sell } = await largeShop.openShift();
    await sell(lines);
    await sell(lines, { customerId: (await largeShop.addCustomer()).id });
    await sell(lines, { customerId: members.at(-1).id });

    const { items } = await largeShop.admin.get("/sales?q=member");

    assertRecords(items, [{ customerName: "Member 1000" }]);
});
