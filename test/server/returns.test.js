import assert from "node:assert/strict";
import { beforeEach, describe, test } from "node:test";
import {
    assertBooksBalance,
    assertFields,
    assertRecords,
    countSuccesses,
} from "../support/assertions.js";
import { setUpTestServer } from "../support/testServer.js";
import { buildLine, createTestShop } from "../support/testShop.js";

const server = await setUpTestServer();
let shop, product, shift;

beforeEach(async () => {
    shop = await createTestShop(server);
    product = await shop.addProduct({ price: "10.00", quantity: 10 });
    shift = await shop.openShift();
});

const postVoid = (sale, client = shop.manager, fields) =>
    client.post(`/sales/${sale.id}/void`, { reason: "Rung twice", ...fields });
const postReturn = (sale, line, fields) =>
    shop.manager.post(`/sales/${sale.id}/returns`, {
        shiftId: shift.id,
        method: "cash",
        reason: "Unwanted",
        lines: [
            { lineId: sale.lines.at(-1).id, qty: "1", restock: true, ...line },
        ],
        ...fields,
    });
const sellThree = fields => shift.sell([buildLine(product, 3)], fields);

describe("a void", () => {
    test("undoes the stock, the account and the drawer", async () => {
        const customer = await shop.addCustomer();
        await postVoid(
            await sellThree({
                customerId: customer.id,
                payments: [
                    { method: "account", amount: "10.00" },
                    { method: "cash", amount: "50.00" },
                ],
            }),
        );
        assert.equal((await shop.getStock(product)).quantity, 10);
        assert.equal(await shop.getBalance(customer), "0.00");
        assertFields(await shift.close(), {
            expectedCash: "500.00",
            salesTotal: "0.00",
            changeGiven: "0.00",
        });
    });

    test("needs a manager's authorization on a cashier's phone", async () => {
        const sale = await sellThree();
        await assert.rejects(postVoid(sale, shop.cashier), { status: 403 });
        assert.equal(
            (
                await postVoid(sale, shop.cashier, {
                    manager: shop.manager.credentials,
                })
            ).status,
            "voided",
        );
    });

    test("happens once when sent twice at once", async () => {
        const sale = await sellThree();
        assert.equal(await countSuccesses([postVoid(sale), postVoid(sale)]), 1);
    });

    test("is refused once the shift is closed", async () => {
        const sale = await sellThree();
        await shift.close();
        await assert.rejects(postVoid(sale), { status: 409 });
    });

    test("is refused after a return", async () => {
        const sale = await sellThree();
        await postReturn(sale);
        await assert.rejects(postVoid(sale), { status: 409 });
    });

    test("is flagged with its reason", async () => {
        await postVoid(await sellThree());
        assertRecords(await shop.listFlags(), [
            { kind: "void", amount: "30.00", message: "Rung twice" },
        ]);
    });
});

describe("a return", () => {
    test("refunds what was paid after the cart discount", async () => {
        const lines = [
            buildLine(await shop.addProduct({ price: "60.00" })),
            buildLine(await shop.addProduct({ price: "40.00" })),
        ];
        const sale = await shift.sell(lines, {
            discount: { kind: "fixed", value: "15.00" },
        });
        assert.equal((await postReturn(sale)).total, "34.00");
    });

    test("made unit by unit adds up to the line", async () => {
        const sale = await sellThree({
            discount: { kind: "fixed", value: "1.00" },
        });
        const returns = [
            await postReturn(sale),
            await postReturn(sale),
            await postReturn(sale),
        ];
        assert.deepEqual(
            returns.map(({ total }) => total),
            ["9.67", "9.66", "9.67"],
        );
    });

    test("never exceeds what was sold, even at once", async () => {
        const sale = await sellThree();
        assert.equal(
            await countSuccesses([
                postReturn(sale, { qty: "2" }),
                postReturn(sale, { qty: "2" }),
            ]),
            1,
        );
    });

    test("sent twice restocks once", async () => {
        const sale = await sellThree();
        const { id } = await postReturn(sale);
        await postReturn(sale, {}, { id });
        assert.equal((await shop.getStock(product)).quantity, 8);
    });

    test("written off leaves stock as it was", async () => {
        await postReturn(await sellThree(), { restock: false });
        assert.equal((await shop.getStock(product)).quantity, 7);
    });

    test("comes out of the drawer of the shift that pays it", async () => {
        const sale = await sellThree();
        await shift.close();
        shift = await shop.openShift();
        await postReturn(sale);
        assertFields(await shift.close(), {
            expectedCash: "490.00",
            salesTotal: "0.00",
        });
    });

    test("goes to the account first", async () => {
        const customer = await shop.addCustomer();
        const sale = await sellThree({
            customerId: customer.id,
            payments: [
                { method: "account", amount: "15.00" },
                { method: "cash", amount: "15.00" },
            ],
        });
        await postReturn(sale);
        assert.deepEqual((await postReturn(sale)).refunds, [
            { method: "account", amount: "5.00" },
            { method: "cash", amount: "5.00" },
        ]);
        assert.equal(await shop.getBalance(customer), "0.00");
    });

    test("of a voided sale is refused", async () => {
        await assert.rejects(postReturn(await postVoid(await sellThree())), {
            status: 409,
        });
    });
});

test("the books balance after these voids and returns", () =>
    assertBooksBalance(server));
