import { object } from "yup";
import { defineMoney } from "./decimalFields.js";
import {
    branchPageQuerySchema,
    defineChoice,
    defineId,
    defineReason,
    requireField,
} from "./fields.js";

export const openShiftSchema = object({
    id: defineId("Shift"),
    branchId: requireField(defineId("Branch")),
    openingFloat: requireField(defineMoney("Opening float")),
    installationId: defineId("Installation"),
});

export const cashMovementSchema = object({
    id: defineId("Cash movement"),
    type: requireField(defineChoice("Type", ["cash_in", "cash_out"])),
    amount: requireField(defineMoney("Amount", "positive")),
    reason: requireField(defineReason()),
});

export const closeShiftSchema = object({
    countedCash: requireField(defineMoney("Counted cash")),
    installationId: defineId("Installation"),
});

export const shiftQuerySchema = branchPageQuerySchema.shape({
    status: defineChoice("Status", ["open", "closed"]),
    userId: defineId("User"),
});
