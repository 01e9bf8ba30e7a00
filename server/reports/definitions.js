import { AGEING_BUCKETS } from "../../rules/credit.js";
import { sumMoney } from "../../rules/money.js";
import { loadReceivablesAgeing } from "./ageing.js";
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

const createLoader =
    (listRows, summarizeRows) =>
    async (...reportArguments) => {
        const rows = await listRows(...reportArguments);
        return { rows, summary: summarizeRows?.(rows) };
    };

/**
 * `loadReport(db, user, query, rowLimit)` gives `{rows, summary}`. It may stop at `rowLimit` rows, but
 * the summary covers all. A report that is not `isPaged` returns every row. `columns` are for the CSV.
 */
export const REPORTS = {
    overview: {
        title: "Net sales, discounts, returns, tax and margin by branch",
        loadReport: createLoader(listBranchTotals, summarizeBranchTotals),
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
        loadReport: createLoader(listSalesByDay, sumField("total")),
        columns: { day: "Day", total: "Net sales", count: "Sales" },
    },
    "top-products": {
        title: "Products by net sales",
        loadReport: createLoader(listTopProducts),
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
        loadReport: createLoader(listPaymentMethodTotals, sumField("total")),
        columns: { method: "Method", total: "Total" },
    },
    "shift-differences": {
        title: "Counted against expected cash for each closed shift",
        loadReport: createLoader(listShiftDifferences, sumField("difference")),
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
        loadReport: loadReceivablesAgeing,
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
        loadReport: createLoader(listStockValues, sumField("total")),
        columns: { name: "Branch", total: "Stock at cost" },
    },
};
