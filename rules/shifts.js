import Big from "big.js";
import { sumMoney, toMoney } from "./money.js";
import { PAYMENT_METHODS, sumPaymentsByMethod } from "./payments.js";

const sumByMethod = payments =>
    Object.fromEntries(
        PAYMENT_METHODS.map(method => [
            method,
            toMoney(sumPaymentsByMethod(payments, method)),
        ]),
    );

/**
 * Builds a shift's figures from its payments (`{kind, method, amount, tendered}`, negative
 * for money paid out) and cash movements (`{type, amount}`). A void cancels its sale.
 */
export const summarizeShift = ({ openingFloat, payments, cashMovements }) => {
    const filterByKind = (...kinds) =>
        payments.filter(({ kind }) => kinds.includes(kind));
    const sumCashMovements = type =>
        sumMoney(
            cashMovements.filter(movement => movement.type === type),
            "amount",
        );

    const salePayments = filterByKind("sale", "void");
    const totals = sumByMethod(salePayments);
    const debtPayments = sumByMethod(filterByKind("debt"));
    const refunds = sumByMethod(
        filterByKind("refund").map(({ method, amount }) => ({
            method,
            amount: Big(amount).neg(),
        })),
    );
    const cashTendered = sumMoney(
        salePayments.filter(({ method }) => method === "cash"),
        "tendered",
    );
    const cashIn = sumCashMovements("cash_in");
    const cashOut = sumCashMovements("cash_out");

    return {
        salesTotal: sumMoney(salePayments, "amount"),
        totals,
        debtPayments,
        refunds,
        cashTendered,
        changeGiven: toMoney(Big(cashTendered).minus(totals.cash)),
        cashIn,
        cashOut,
        expectedCash: toMoney(
            Big(openingFloat)
                .plus(totals.cash)
                .plus(debtPayments.cash)
                .minus(refunds.cash)
                .plus(cashIn)
                .minus(cashOut),
        ),
    };
};
