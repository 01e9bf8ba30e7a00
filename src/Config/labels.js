import Big from "big.js";
import { formatQuantity } from "../../rules/format.js";
import { PAYMENT_METHOD_LABELS } from "../../rules/payments.js";
import { DEFAULT_UNIT } from "../../rules/products.js";

export const SALE_STATUS_BADGES = {
    completed: { label: "Completed", tone: "success" },
    pending_approval: { label: "Needs approval", tone: "warning" },
    rejected: { label: "Rejected", tone: "danger" },
    voided: { label: "Voided", tone: "muted" },
};

export const joinDetails = (...details) => details.filter(Boolean).join(" · ");

export const formatQuantityWithUnit = (quantity, unit) =>
    unit === DEFAULT_UNIT
        ? formatQuantity(quantity)
        : `${formatQuantity(quantity)} ${unit}`;

export const formatSignedQuantity = quantity =>
    `${Number(quantity) > 0 ? "+" : ""}${formatQuantity(quantity)}`;

/** Converts `{value: label}` into the `options` of a ChipGroup. */
export const toOptions = labelsByValue =>
    Object.entries(labelsByValue).map(([value, label]) => ({ value, label }));

export const toRecordOptions = records =>
    records.map(({ id, name }) => ({ value: id, label: name }));

/** Describes counted less expected cash as `{label, tone}`. */
export const describeCashDifference = difference => {
    if (Number(difference) === 0) {
        return { label: "Balanced", tone: "success" };
    }
    return Number(difference) < 0
        ? { label: "Short", tone: "danger" }
        : { label: "Over", tone: "warning" };
};

/** Turns `{label, amount, isTotal?, isOptional?}` into ValueRow props. An optional row is left out at 0. */
export const formatAmountRows = (formatMoney, rows) =>
    rows
        .filter(({ amount, isOptional }) => !isOptional || Number(amount) !== 0)
        .map(({ label, amount, isTotal }) => ({
            label,
            value: formatMoney(amount),
            isTotal,
        }));

export const describeDiscount = ({ kind, value }, formatMoney) =>
    `${kind === "percent" ? `${formatQuantity(value)}%` : formatMoney(value)} off`;

/** A stored decimal as a person would type it: "2", not "2.000". */
export const toInputText = decimal => (decimal ? Big(decimal).toFixed() : "");

export const toMethodOptions = methods =>
    methods.map(method => ({
        value: method,
        label: PAYMENT_METHOD_LABELS[method],
    }));
