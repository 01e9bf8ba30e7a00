import { object } from "yup";
import {
    MAX_JSON_BYTES,
    MAX_LINE_COUNT,
    MAX_PAYMENT_COUNT,
} from "../limits.js";
import { PAYMENT_METHODS } from "../payments.js";
import { managerAuthorizationSchema } from "./auth.js";
import { defineMoney, defineQuantity } from "./decimalFields.js";
import {
    branchPageQuerySchema,
    defineBoolean,
    defineChoice,
    defineId,
    defineList,
    defineObject,
    defineReason,
    defineText,
    defineTimestamp,
    requireField,
} from "./fields.js";
import { buildParser } from "./parseInput.js";

const discountSchema = defineObject("Discount", {
    kind: requireField(defineChoice("Discount kind", ["percent", "fixed"])),
    value: requireField(defineMoney("Discount")),
}).nullable();

const saleLineSchema = defineObject("Line", {
    productId: requireField(defineId("Product")),
    qty: requireField(defineQuantity("Quantity")),
    unitPrice: requireField(defineMoney("Price")),
    discount: discountSchema,
    promotionId: defineId("Promotion"),
});

const tenderSchema = defineObject("Payment", {
    method: requireField(defineChoice("Payment method", PAYMENT_METHODS)),
    amount: requireField(defineMoney("Amount")),
});

export const saleSchema = object({
    id: requireField(defineId("Sale id")),
    branchId: requireField(defineId("Branch")),
    shiftId: defineId("Shift").required("Open a shift before selling."),
    customerId: defineId("Customer"),
    lines: requireField(
        defineList("Lines", requireField(saleLineSchema), MAX_LINE_COUNT),
    ).min(1, "A sale needs at least one product."),
    discount: discountSchema,
    payments: defineList(
        "Payments",
        requireField(tenderSchema),
        MAX_PAYMENT_COUNT,
    ).default(() => []),
    createdAt: defineTimestamp("Time of sale"),
    offline: defineBoolean("Offline"),
    requestApproval: defineBoolean("Request approval"),
});

export const parseSale = buildParser(saleSchema);

export const saleQuerySchema = branchPageQuerySchema.shape({
    q: defineText("Search"),
    shiftId: defineId("Shift"),
    status: defineChoice("Status", [
        "pending_approval",
        "completed",
        "rejected",
        "voided",
    ]),
});

/** `sale` is JSON text, because a sale refused as malformed must still be reportable. */
export const refusedSaleSchema = object({
    id: requireField(defineId("Sale id")),
    branchId: requireField(defineId("Branch")),
    shiftId: defineId("Shift"),
    customerId: saleSchema.fields.customerId,
    createdAt: saleSchema.fields.createdAt,
    total: requireField(defineMoney("Total")),
    reason: requireField(defineReason()),
    description: requireField(defineText("Description", MAX_JSON_BYTES)),
    sale: requireField(defineText("Sale", MAX_JSON_BYTES)),
});

export const voidSchema = managerAuthorizationSchema.shape({
    reason: requireField(defineReason()),
});

const returnLineSchema = defineObject("Line", {
    lineId: requireField(defineId("Line")),
    qty: requireField(defineQuantity("Quantity")),
    restock: requireField(defineBoolean("Restock")),
});

export const returnSchema = voidSchema.shape({
    id: defineId("Return"),
    shiftId: requireField(defineId("Shift")),
    method: requireField(defineChoice("Refund method", PAYMENT_METHODS)),
    lines: requireField(
        defineList("Lines", requireField(returnLineSchema), MAX_LINE_COUNT),
    ).min(1, "Choose at least one product to return."),
});

/** The till's discount form; a blank value means no discount. */
export const discountFormSchema = object({
    kind: discountSchema.fields.kind,
    value: defineMoney("Discount"),
});

export const cartLineFormSchema = discountFormSchema.shape({
    qty: saleLineSchema.fields.qty,
});

/** The return form lists every line of the sale; a blank quantity leaves the line out. */
export const returnFormSchema = returnSchema.omit(["shiftId"]).shape({
    lines: defineList(
        "Lines",
        returnLineSchema.shape({
            qty: defineQuantity("Quantity", "nonNegative"),
        }),
        MAX_LINE_COUNT,
    ),
});
