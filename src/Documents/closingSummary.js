import Big from "big.js";
import {
    PAYMENT_METHOD_LABELS,
    PAYMENT_METHODS,
} from "../../rules/payments.js";
import { formatDateTime, toDay } from "../Config/dates.js";
import { formatAmountRows } from "../Config/labels.js";
import { renderPage, renderTable } from "./page.js";

const listMethodRows = (amountsByMethod, { isOptional }) =>
    PAYMENT_METHODS.map(method => ({
        label: PAYMENT_METHOD_LABELS[method],
        amount: amountsByMethod[method],
        isOptional,
    }));

/** A closed shift's figures as `{title, rows}`, for its screen and its document. */
export const listSummarySections = (shift, formatMoney) =>
    Object.entries({
        "Cash drawer": [
            { label: "Opening float", amount: shift.openingFloat },
            { label: "Cash taken", amount: shift.cashTendered },
            {
                label: "Change given",
                amount: Big(shift.changeGiven).neg(),
                isOptional: true,
            },
            {
                label: "Debts paid in cash",
                amount: shift.debtPayments.cash,
                isOptional: true,
            },
            {
                label: "Cash refunds",
                amount: Big(shift.refunds.cash).neg(),
                isOptional: true,
            },
            { label: "Cash in", amount: shift.cashIn, isOptional: true },
            {
                label: "Cash out",
                amount: Big(shift.cashOut).neg(),
                isOptional: true,
            },
            { label: "Expected", amount: shift.expectedCash, isTotal: true },
            { label: "Counted", amount: shift.countedCash, isTotal: true },
        ],
        "Sales by payment method": [
            ...listMethodRows(shift.totals, { isOptional: false }),
            { label: "Total sales", amount: shift.salesTotal, isTotal: true },
        ],
        "Debts collected": listMethodRows(shift.debtPayments, {
            isOptional: true,
        }),
        Refunds: listMethodRows(shift.refunds, { isOptional: true }),
    })
        .map(([title, rows]) => ({
            title,
            rows: formatAmountRows(formatMoney, rows),
        }))
        .filter(({ rows }) => rows.length > 0);

export const buildClosingSummary = (
    shift,
    { organization, formatMoney, getBranchName },
) => ({
    fileName: `closing-summary-${toDay(shift.closedAt)}`,
    html: renderPage({
        title: "Closing summary",
        organizationName: organization.name,
        facts: {
            Branch: getBranchName(shift.branchId),
            Opened: `${formatDateTime(shift.openedAt)} by ${shift.userName}`,
            Closed: `${formatDateTime(shift.closedAt)} by ${shift.closedByName}`,
            Difference: formatMoney(shift.difference),
            "Late sales, not included": shift.lateSales
                .map(sale => formatMoney(sale.total))
                .join(", "),
        },
        sections: listSummarySections(shift, formatMoney).map(
            ({ title, rows }) =>
                renderTable(
                    [
                        { title, getValue: row => row.label },
                        {
                            title: "Amount",
                            getValue: row => row.value,
                            isNumber: true,
                        },
                    ],
                    rows,
                ),
        ),
    }),
});
