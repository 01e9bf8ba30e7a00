import { object } from "yup";
import { MAX_LINE_COUNT } from "../limits.js";
import { ORDER_STATUS_LABELS } from "../orders.js";
import { defineMoney, defineQuantity } from "./decimalFields.js";
import {
    branchPageQuerySchema,
    defineChoice,
    defineId,
    defineList,
    defineObject,
    defineReason,
    defineText,
    ignoredField,
    requireField,
} from "./fields.js";

const defineOrderLines = shape =>
    requireField(
        defineList(
            "Lines",
            requireField(
                defineObject("Line", {
                    productId: requireField(defineId("Product")),
                    ...shape,
                }),
            ),
            MAX_LINE_COUNT,
        ),
    )
        .min(1, "Add at least one product.")
        .test({
            message: "Each product can be on an order only once.",
            skipAbsent: true,
            test: lines =>
                new Set(lines.map(line => line?.productId)).size ===
                lines.length,
        });

export const orderSchema = object({
    id: defineId("Order"),
    kind: requireField(defineChoice("Kind", ["replenishment", "transfer"])),
    fromBranchId: defineId("Source branch").when("kind", {
        is: "transfer",
        then: requireField,
        otherwise: () => ignoredField,
    }),
    supplierName: defineText("Supplier").when("kind", {
        is: "transfer",
        then: () => ignoredField,
    }),
    toBranchId: requireField(defineId("Destination")).test({
        message: "A transfer needs two different branches.",
        skipAbsent: true,
        test: (toBranchId, { parent }) => toBranchId !== parent.fromBranchId,
    }),
    driverId: defineId("Driver"),
    lines: defineOrderLines({
        qtyOrdered: requireField(defineQuantity("Quantity")),
        note: defineReason(),
    }),
});

export const orderQuerySchema = branchPageQuerySchema.shape({
    status: defineChoice("Status", Object.keys(ORDER_STATUS_LABELS)),
});

export const assignmentSchema = object({
    driverId: requireField(defineId("Driver")),
});

export const receivingSchema = object({
    lines: defineOrderLines({
        qtyReceived: requireField(defineQuantity("Received", "nonNegative")),
        unitCost: defineMoney("Unit cost"),
    }),
    shortfall: defineChoice("Shortfall", ["lost", "returned"]).nullable(),
});
