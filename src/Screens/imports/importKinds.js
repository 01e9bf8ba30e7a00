import { formatQuantity } from "../../../rules/format.js";
import { formatDay } from "../../Config/dates.js";

const joinDetails = details => details.filter(Boolean).join(" · ");

/** The wording of each kind of import. `describeSample` gives the ValueRow props of a previewed record. */
export const IMPORT_KINDS = {
    products: {
        title: "Import products",
        noun: "product",
        introduction:
            "Any list with a name and a price on each row will do, and so will an export from Loyverse, Square, Shopify, Lightspeed, WooCommerce or Odoo.",
        branchField: "quantity",
        branchLabel: "Opening stock goes to",
        describeSample: ({ sku, barcode, quantity, price }, formatMoney) => ({
            value: formatMoney(price),
            details: joinDetails([
                sku,
                barcode !== sku && barcode,
                quantity && `Stock ${formatQuantity(quantity)}`,
            ]),
        }),
    },
    customers: {
        title: "Import customers",
        noun: "customer",
        introduction:
            "Any list with a name on each row will do. It can also have phones, tax IDs and, for an administrator, credit limits and dated opening balances.",
        branchField: "balance",
        branchLabel: "Opening balances go to",
        describeSample: (
            { phone, creditLimit, balance, balanceDate },
            formatMoney,
        ) => ({
            value: balance && formatMoney(balance),
            details: joinDetails([
                phone,
                creditLimit && `Limit ${formatMoney(creditLimit)}`,
                balanceDate && `Since ${formatDay(balanceDate)}`,
            ]),
        }),
    },
};
