import Big from "big.js";
import { RuleError } from "./errors.js";
import { sumDecimals, toMoney } from "./money.js";

export const IMMEDIATE_PAYMENT_METHODS = ["cash", "card", "transfer"];
export const PAYMENT_METHODS = [...IMMEDIATE_PAYMENT_METHODS, "account"];

export const PAYMENT_METHOD_LABELS = {
    cash: "Cash",
    card: "Card",
    transfer: "Transfer",
    account: "Account",
};

const BANKNOTE_MULTIPLIERS = [1, 2, 5];
const CASH_SUGGESTION_COUNT = 3;

export const sumPaymentsByMethod = (payments, method) =>
    sumDecimals(
        payments
            .filter(payment => payment.method === method)
            .map(({ amount }) => amount),
    );

/**
 * Applies `tenders` (`{method, amount}`, as handed over) to `total`. Returns the change
 * and one payment per method used, whose `amount` is `tendered` less any change.
 */
export const settlePayments = (total, tenders) => {
    const change = sumDecimals(tenders.map(({ amount }) => amount)).minus(
        total,
    );
    if (change.lt(0)) {
        throw new RuleError(
            "payment_short",
            `The payments are ${toMoney(change.neg())} short of the total.`,
        );
    }
    if (change.gt(sumPaymentsByMethod(tenders, "cash"))) {
        throw new RuleError(
            "payment_exceeds_total",
            "Only cash gives change. Card, transfer and account cannot be more than the total.",
        );
    }
    const payments = PAYMENT_METHODS.map(method => ({
        method,
        tendered: sumPaymentsByMethod(tenders, method),
    }))
        .filter(({ tendered }) => tendered.gt(0))
        .map(({ method, tendered }) => ({
            method,
            tendered: toMoney(tendered),
            amount: toMoney(
                method === "cash" ? tendered.minus(change) : tendered,
            ),
        }));
    return { payments, change: toMoney(change) };
};

/** Lists the next round amounts above `total` that a customer is likely to hand over. */
export const suggestCashAmounts = total => {
    const amounts = new Set();
    const minDenomination = Big(total).div(10);
    for (
        let magnitude = 1;
        amounts.size < CASH_SUGGESTION_COUNT;
        magnitude *= 10
    ) {
        for (const multiplier of BANKNOTE_MULTIPLIERS) {
            const denomination = Big(magnitude).times(multiplier);
            const noteCount = Big(total)
                .div(denomination)
                .round(0, Big.roundUp);
            const amount = noteCount.eq(0)
                ? denomination
                : noteCount.times(denomination);
            if (denomination.gte(minDenomination) && amount.gt(total)) {
                amounts.add(toMoney(amount));
            }
        }
    }
    return [...amounts]
        .sort((left, right) => Big(left).cmp(right))
        .slice(0, CASH_SUGGESTION_COUNT);
};
