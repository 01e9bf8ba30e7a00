import Big from "big.js";
import { sumMoney } from "../../rules/money.js";
import { PAYMENT_METHOD_LABELS } from "../../rules/payments.js";
import { getReceiptCode } from "../../rules/receiptCode.js";
import { formatDateTime } from "../Config/dates.js";
import {
    formatAmountRows,
    formatQuantityWithUnit,
    SALE_STATUS_BADGES,
} from "../Config/labels.js";
import { renderPage, renderTable, renderTotals } from "./page.js";

/** The rows under a sale's lines, on its screen and on its receipt. */
export const listSaleTotals = (sale, formatMoney) =>
    formatAmountRows(formatMoney, [
        { label: "Subtotal", amount: sale.subtotal },
        {
            label: "Discounts",
            amount: Big(sale.discountTotal).neg(),
            isOptional: true,
        },
        { label: "Total", amount: sale.total, isTotal: true },
        { label: "Tax included", amount: sale.taxTotal, isOptional: true },
        ...sale.payments.map(({ method, tendered }) => ({
            label: PAYMENT_METHOD_LABELS[method],
            amount: tendered,
        })),
        { label: "Change", amount: sale.change, isOptional: true },
        {
            label: "Refunded",
            amount: sumMoney(sale.returns, "total"),
            isOptional: true,
        },
    ]);

export const buildReceipt = (
    sale,
    { organization, formatMoney, getBranchName },
) => ({
    fileName: `receipt-${getReceiptCode(sale.id)}`,
    html: renderPage({
        title: `Receipt ${getReceiptCode(sale.id)}`,
        organizationName: organization.name,
        facts: {
            Branch: getBranchName(sale.branchId),
            Date: formatDateTime(sale.createdAt),
            "Served by": sale.userName,
            Customer: sale.customerName,
            Status:
                sale.status !== "completed" &&
                SALE_STATUS_BADGES[sale.status].label,
        },
        sections: [
            renderTable(
                [
                    { title: "Product", getValue: line => line.name },
                    {
                        title: "Quantity",
                        getValue: line =>
                            formatQuantityWithUnit(line.qty, line.unit),
                        isNumber: true,
                    },
                    {
                        title: "Price",
                        getValue: line => formatMoney(line.unitPrice),
                        isNumber: true,
                    },
                    {
                        title: "Amount",
                        getValue: line => formatMoney(line.subtotal),
                        isNumber: true,
                    },
                ],
                sale.lines,
            ),
            renderTotals(listSaleTotals(sale, formatMoney)),
        ],
    }),
});
