import { object } from "yup";
import { defineQuantity } from "./decimalFields.js";
import {
    branchIdSchema,
    branchPageQuerySchema,
    defineChoice,
    defineId,
    defineReason,
    requireField,
} from "./fields.js";

const signedQuantityField = requireField(defineQuantity("Quantity", "nonZero"));

export const movementSchema = object({
    id: defineId("Movement"),
    productId: requireField(defineId("Product")),
    branchId: requireField(defineId("Branch")),
    type: requireField(defineChoice("Type", ["in", "out", "adjust"])),
    quantity: requireField(defineQuantity("Quantity")).when("type", {
        is: "adjust",
        then: () => signedQuantityField,
    }),
    reason: defineReason(),
});

export const movementQuerySchema = branchPageQuerySchema.shape({
    productId: defineId("Product"),
});

export const countLineSchema = object({
    branchId: requireField(defineId("Branch")),
    productId: requireField(defineId("Product")),
    countedQty: requireField(defineQuantity("Counted quantity", "nonNegative")),
});

export const countSchema = branchIdSchema.shape({ id: defineId("Count") });
