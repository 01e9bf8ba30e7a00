import assert from "node:assert/strict";
import { test } from "node:test";
import { settlePayments, suggestCashAmounts } from "../../rules/payments.js";

const cash = { method: "cash", amount: "50.00" };
const card = { method: "card", amount: "80.00" };

for (const tenders of [
    [cash, card],
    [card, cash],
]) {
    test(`only cash gives change, with ${tenders[0].method} entered first`, () => {
        assert.deepEqual(settlePayments("100.00", tenders), {
            change: "30.00",
            payments: [
                { method: "cash", tendered: "50.00", amount: "20.00" },
                { method: "card", tendered: "80.00", amount: "80.00" },
            ],
        });
    });
}

test("a card payment above the total is refused", () => {
    assert.throws(
        () => settlePayments("100.00", [{ method: "card", amount: "120.00" }]),
        { code: "payment_exceeds_total" },
    );
});

test("a short payment names what is missing", () => {
    assert.throws(() => settlePayments("100.00", [card]), /20\.00 short/);
});

test("a total of 0.00 settles with no payment", () => {
    assert.deepEqual(settlePayments("0.00", []), {
        payments: [],
        change: "0.00",
    });
});

test("quick cash amounts are the next round figures", () => {
    assert.deepEqual(suggestCashAmounts("24.80"), ["25.00", "30.00", "40.00"]);
});
