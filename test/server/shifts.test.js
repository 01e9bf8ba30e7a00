import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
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
    product = await shop.addProduct({ price: "180.00" });
    shift = await shop.openShift();
});

const sellFor = payments => shift.sell([buildLine(product)], { payments });
const moveCash = (type, amount, fields) =>
    shop.cashier.post(`/shifts/${shift.id}/cash-movements`, {
        type,
        amount,
        reason: "Petty cash",
        ...fields,
    });
const collectDebt = async (method, amount) => {
    const customer = await shop.addCustomer({ balance: "1000.00" });
    await shop.cashier.post(`/customers/${customer.id}/payments`, {
        branchId: shop.branchId,
        method,
        amount,
    });
};

test("expected cash takes change off once and includes debts paid in cash", async () => {
    await sellFor([{ method: "cash", amount: "200.00" }]);
    await collectDebt("cash", "300.00");
    assertFields(await shift.close("980.00"), {
        expectedCash: "980.00",
        salesTotal: "180.00",
        difference: "0.00",
    });
});

test("totals by method are net of change", async () => {
    await sellFor([
        { method: "cash", amount: "150.00" },
        { method: "card", amount: "80.00" },
    ]);
    assert.deepEqual((await shift.close()).totals, {
        cash: "100.00",
        card: "80.00",
        transfer: "0.00",
        account: "0.00",
    });
});

test("cash in and cash out move the expected cash", async () => {
    await moveCash("cash_in", "20.00");
    await moveCash("cash_out", "50.00");
    assert.equal((await shift.close()).expectedCash, "470.00");
});

test("a cash movement sent twice counts once", async () => {
    const { id } = await moveCash("cash_in", "20.00");
    await moveCash("cash_in", "20.00", { id });
    assert.equal((await shift.close()).expectedCash, "520.00");
});

test("a cashier cannot see the expected cash before closing", async () => {
    assertFields(await shop.cashier.get(`/shifts/${shift.id}`), {
        expectedCash: null,
        totals: undefined,
    });
});

test("a user has one open shift at a branch", async () => {
    await assert.rejects(shop.openShift(), {
        status: 409,
        message: /already have an open shift/,
    });
});

test("a closed shift cannot be closed again or take cash", async () => {
    await shift.close();
    await assert.rejects(shift.close("1.00"), { code: "shift_closed" });
    await assert.rejects(moveCash("cash_in", "1.00"), { code: "shift_closed" });
});

test("a manager can close a cashier's shift", async () => {
    assertFields(
        await shop.manager.post(`/shifts/${shift.id}/close`, {
            countedCash: "500.00",
        }),
        { status: "closed", closedBy: shop.manager.user.id },
    );
});

test("a cashier cannot close a colleague's shift", async () => {
    const colleague = await shop.addUser("cashier");
    await assert.rejects(
        colleague.post(`/shifts/${shift.id}/close`, { countedCash: "500.00" }),
        { status: 403 },
    );
});

test("a sale racing the close is either in the summary or refused", async () => {
    const sellBatch = () =>
        Array.from({ length: 8 }, () => shift.sell([buildLine(product)]));
    const [earlyCount, summary, lateCount] = await Promise.all([
        countSuccesses(sellBatch()),
        shift.close(),
        countSuccesses(sellBatch()),
    ]);
    assert.equal(summary.saleCount, earlyCount + lateCount);
});

describe("the closing flag", () => {
    test("is not raised for a balanced shift", async () => {
        await shift.close();
        assert.deepEqual(await shop.listFlags(), []);
    });

    test("is one entry for a difference and a cash-out together", async () => {
        await moveCash("cash_out", "50.00");
        await shift.close("440.00");
        assertRecords(await shop.listFlags(), [
            {
                refId: shift.id,
                amount: "-10.00",
                message:
                    "The drawer was $10.00 short. $50.00 was taken out in cash.",
            },
        ]);
    });

    test("is raised for a cashier's non-cash debt payment", async () => {
        await collectDebt("transfer", "40.00");
        await shift.close();
        assertRecords(await shop.listFlags(), [{ kind: "shift_review" }]);
    });

    test("is raised when another installation closes the shift", async () => {
        await shop.cashier.post(`/shifts/${shift.id}/close`, {
            countedCash: "500.00",
            installationId: randomUUID(),
        });
        assert.match((await shop.listFlags())[0].message, /another phone/);
    });

    test("leaves the open list once it is marked as seen, and keeps its note", async () => {
        await shift.close("499.00");
        const [flag] = await shop.listFlags();
        await shop.manager.post(`/flags/${flag.id}/seen`, {
            note: "Recounted",
        });
        assert.deepEqual(await shop.listFlags(), []);
        assertRecords((await shop.manager.get("/flags?seen=true")).items, [
            { id: flag.id, note: "Recounted" },
        ]);
    });
});

test("the books balance after these shifts", () => assertBooksBalance(server));
