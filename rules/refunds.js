import Big from "big.js";
import { RuleError } from "./errors.js";
import { formatQuantity } from "./format.js";
import {
    calculateCumulativeShare,
    getMaximum,
    getMinimum,
    toMoney,
} from "./money.js";
import { sumPaymentsByMethod } from "./payments.js";

export const getReturnableQuantity = line =>
    Big(line.qty).minus(line.returnedQty);

/**
 * Returns the part of `amount` (the line's total, tax or cost) that belongs to the next
 * `qty` units returned, so that returning every unit gives back exactly `amount`.
 */
export const calculateRefundShare = (amount, line, qty) => {
    const returnableQuantity = getReturnableQuantity(line);
    if (returnableQuantity.lt(qty)) {
        throw new RuleError(
            "return_exceeds_sale",
            `Only ${formatQuantity(returnableQuantity)} of ${line.name} can still be returned.`,
        );
    }
    const refundedBefore = calculateCumulativeShare(
        amount,
        line.returnedQty,
        line.qty,
    );
    const refundedAfter = calculateCumulativeShare(
        amount,
        Big(line.returnedQty).plus(qty),
        line.qty,
    );
    return toMoney(refundedAfter.minus(refundedBefore));
};

/** Splits a refund into `{method, amount}`: the account first, then the rest by `method`. */
export const splitRefund = (sale, total, method) => {
    const earlierRefunds = sale.returns.flatMap(
        saleReturn => saleReturn.refunds,
    );
    const stillOnAccount = sumPaymentsByMethod(sale.payments, "account").minus(
        sumPaymentsByMethod(earlierRefunds, "account"),
    );
    const accountAmount =
        method === "account"
            ? total
            : getMinimum(total, getMaximum(stillOnAccount, 0));
    return [
        { method: "account", amount: toMoney(accountAmount) },
        { method, amount: toMoney(Big(total).minus(accountAmount)) },
    ].filter(({ amount }) => Big(amount).gt(0));
};

/** Returns why `sale` cannot be voided, or null if it can. */
export const findVoidObstacle = sale => {
    if (sale.status !== "completed") {
        return "Only a completed sale can be voided.";
    }
    if (sale.shiftStatus !== "open") {
        return "This sale's shift is closed. Make a return instead.";
    }
    return sale.returns.length > 0
        ? "Part of this sale was returned. Return the rest instead."
        : null;
};
