import { AGEING_BUCKETS } from "../../rules/credit.js";
import { sumMoney } from "../../rules/money.js";
import { listReceivablesAgeing, summarizeAgeing } from "./ageing.js";
import {
    listBranchTotals,
    listPaymentMethodTotals,
    listSalesByDay,
    listShiftDifferences,
    listStockValues,
    summarizeBranchTotals,
} from "./salesReports.js";
import { listTopProducts } from "./topProducts.js";

const sumField = field => rows => ({ total: sumMoney(rows, field) });

/**
 * `listRows(db, user, query, rowLimit)` may stop at `rowLimit` rows only if the report has no
 * `summarize`. A report that is not `isPaged` returns all its rows. `columns` are for the CSV.
 */
export const REPORTS = {
    overview: {
        title: "Net sales, discounts, returns, tax and margin by branch",
        listRows: listBranchTotals,
        summarize: summarizeBranchTotals,
        columns: {
            name: "Branch",
            total: "Net sales",
            previousTotal: "Period before",
            count: "Sales",
            discounts: "Discounts",
            returns: "Returns",
            tax: "Tax",
            cost: "Cost",
            margin: "Gross margin",
        },
    },
    "sales-by-day": {
        title: "Net sales by day",
        listRows: listSalesByDay,
        summarize: sumField("total"),
        columns: { day: "Day", total: "Net sales", count: "Sales" },
    },
    "top-products": {
        title: "Products by net sales",
        listRows: listTopProducts,
        isPaged: true,
        columns: {
            sku: "SKU",
            name: "Product",
            qty: "Quantity",
            total: "Net sales",
        },
    },
    "payment-methods": {
        title: "Net sales by payment method",
        listRows: listPaymentMethodTotals,
        summarize: sumField("total"),
        columns: { method: "Method", total: "Total" },
    },
    "shift-differences": {
        title: "Counted against expected cash for each closed shift",
        listRows: listShiftDifferences,
        summarize: sumField("difference"),
        isPaged: true,
        columns: {
            day: "Day",
            branchName: "Branch",
            userName: "User",
            expectedCash: "Expected",
            countedCash: "Counted",
            difference: "Difference",
        },
    },
    "receivables-ageing": {
        title: "What customers owe, by age",
        listRows: listReceivablesAgeing,
        summarize: summarizeAgeing,
        isPaged: true,
        columns: {
            name: "Customer",
            balance: "Balance",
            ...Object.fromEntries(
                Object.entries(AGEING_BUCKETS).map(([bucket, label]) => [
                    `buckets.${bucket}`,
                    label,
                ]),
            ),
        },
    },
    "stock-value": {
        title: "Current stock at cost by branch",
        listRows: listStockValues,
        summarize: sumField("total"),
        columns: { name: "Branch", total: "Stock at cost" },
    },
};
