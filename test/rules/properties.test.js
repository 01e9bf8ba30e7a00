import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { parseDecimalInput } from "../../rules/decimalInput.js";
import { toMoney } from "../../rules/money.js";
import { PAYMENT_METHODS, settlePayments } from "../../rules/payments.js";
import { priceCart } from "../../rules/pricing.js";
import { calculateRefundShare } from "../../rules/refunds.js";

fc.configureGlobal({ seed: 20270108, numRuns: 300 });

// The expected values use integer cents, so they share no arithmetic with the rules.
const toCents = amount => BigInt(amount.replace(".", ""));
const formatCents = cents =>
    `${BigInt(cents) / 100n}.${String(BigInt(cents) % 100n).padStart(2, "0")}`;
const sumCents = amounts =>
    amounts.reduce((sum, amount) => sum + toCents(amount), 0n);
const divideHalfUp = (dividend, divisor) =>
    (2n * dividend + divisor) / (2n * divisor);

const moneyArbitrary = fc.integer({ min: 0, max: 5_000_000 }).map(formatCents);
const quantityArbitrary = fc
    .integer({ min: 1, max: 50_000 })
    .map(thousandths => (thousandths / 1000).toFixed(3));
const percentArbitrary = fc.option(
    fc.record({
        kind: fc.constant("percent"),
        value: fc.integer({ min: 0, max: 100 }),
    }),
);
const cartArbitrary = fc.record({
    lines: fc.array(
        fc.record({
            qty: quantityArbitrary,
            unitPrice: moneyArbitrary,
            promotion: percentArbitrary,
            discount: percentArbitrary,
        }),
        { minLength: 1 },
    ),
    discount: percentArbitrary,
});

test("a cart's total equals the same steps in integer cents", () => {
    const subtractPercent = (cents, discount) =>
        cents - divideHalfUp(cents * BigInt(discount?.value ?? 0), 100n);
    fc.assert(
        fc.property(cartArbitrary, cart => {
            const lineCents = cart.lines.map(
                ({ qty, unitPrice, promotion, discount }) =>
                    subtractPercent(
                        subtractPercent(
                            divideHalfUp(
                                toCents(qty) * toCents(unitPrice),
                                1000n,
                            ),
                            promotion,
                        ),
                        discount,
                    ),
            );
            const expectedCents = subtractPercent(
                lineCents.reduce((sum, cents) => sum + cents),
                cart.discount,
            );
            assert.equal(priceCart(cart).total, formatCents(expectedCents));
        }),
    );
});

test("a cart's lines add up to its total, and none is negative", () => {
    fc.assert(
        fc.property(cartArbitrary, cart => {
            const { lines, total } = priceCart(cart);
            assert.equal(
                sumCents(lines.map(line => line.total)),
                toCents(total),
            );
            assert.ok(lines.every(line => toCents(line.total) >= 0n));
        }),
    );
});

test("a settlement applies exactly the total and returns the rest from cash", () => {
    const tenderArbitrary = fc.record({
        method: fc.constantFrom(...PAYMENT_METHODS),
        amount: moneyArbitrary,
    });
    fc.assert(
        fc.property(
            fc.array(tenderArbitrary),
            moneyArbitrary,
            (exactTenders, extraCash) => {
                const total = formatCents(
                    sumCents(exactTenders.map(({ amount }) => amount)),
                );
                const { payments, change } = settlePayments(total, [
                    { method: "cash", amount: extraCash },
                    ...exactTenders,
                ]);
                assert.equal(
                    sumCents(payments.map(({ amount }) => amount)),
                    toCents(total),
                );
                assert.equal(change, extraCash);
            },
        ),
    );
});

test("returning a line in any parts refunds exactly what was paid", () => {
    fc.assert(
        fc.property(
            moneyArbitrary,
            fc.array(fc.integer({ min: 1, max: 50 }), { minLength: 1 }),
            (total, parts) => {
                const sumParts = endIndex =>
                    parts
                        .slice(0, endIndex)
                        .reduce((sum, part) => sum + part, 0);
                const refunds = parts.map((part, index) =>
                    calculateRefundShare(
                        total,
                        {
                            qty: sumParts(parts.length),
                            returnedQty: sumParts(index),
                        },
                        part,
                    ),
                );
                assert.equal(sumCents(refunds), toCents(total));
            },
        ),
    );
});

test("an amount reads the same in each locale's spelling", () => {
    fc.assert(
        fc.property(
            fc.integer({ min: 0 }),
            fc.constantFrom("en-US", "en-IN", "de-DE", "es-AR", "fr-FR"),
            fc.boolean(),
            (cents, locale, useGrouping) => {
                const text = (cents / 100).toLocaleString(locale, {
                    minimumFractionDigits: 2,
                    useGrouping,
                });
                assert.equal(
                    toMoney(parseDecimalInput(text)),
                    formatCents(cents),
                );
            },
        ),
    );
});
