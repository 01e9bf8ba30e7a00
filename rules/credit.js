import { RuleError } from "./errors.js";
import { formatMoney } from "./format.js";
import { getMaximum } from "./money.js";
import { sumPaymentsByMethod } from "./payments.js";

export const APPROVAL_TIMEOUT_MINUTES = 30;

/** Returns how far the account part of `payments` takes `customer` past the limit, or 0. */
export const calculateAmountOverLimit = (customer, payments) => {
    const charge = sumPaymentsByMethod(payments, "account");
    if (charge.eq(0)) {
        return charge;
    }
    if (!customer) {
        throw new RuleError(
            "customer_required",
            "Choose a customer to sell on account.",
        );
    }
    return getMaximum(
        charge.plus(customer.balance).minus(customer.creditLimit),
        0,
    );
};

export const APPROVAL_OUTCOME_MESSAGES = {
    rejected: "A manager turned it down. Nothing was charged.",
    withdrawn: "It was withdrawn. Nothing was charged.",
    expired: `Nobody answered within ${APPROVAL_TIMEOUT_MINUTES} minutes. Nothing was charged.`,
};

/** Tells the cashier what part of an approved sale is paid at the till. */
export const describeAmountsToCollect = (sale, currency) => {
    const amounts = sale.payments
        .filter(({ method }) => method !== "account")
        .map(
            ({ method, amount }) =>
                `${formatMoney(amount, currency)} by ${method}`,
        );
    return amounts.length > 0
        ? `Collect ${amounts.join(" and ")}.`
        : "There is nothing to collect.";
};

export const AGEING_BUCKETS = {
    "0-30": "0 to 30 days",
    "31-60": "31 to 60 days",
    "61-90": "61 to 90 days",
    "90+": "Over 90 days",
};
