import { object } from "yup";
import { IMMEDIATE_PAYMENT_METHODS } from "../payments.js";
import { defineMoney } from "./decimalFields.js";
import {
    branchIdSchema,
    defineBoolean,
    defineChoice,
    defineId,
    defineText,
    pageQuerySchema,
    requireField,
} from "./fields.js";

export const customerSchema = object({
    id: defineId("Customer"),
    name: requireField(defineText("Name")),
    phone: defineText("Phone"),
    taxId: defineText("Tax ID"),
    creditLimit: defineMoney("Credit limit"),
    archived: defineBoolean("Archived"),
});

export const customerChangesSchema = customerSchema.omit(["id"]).partial();

export const customerQuerySchema = pageQuerySchema.shape({
    q: defineText("Search"),
});

export const debtPaymentSchema = branchIdSchema.shape({
    id: defineId("Payment"),
    method: requireField(
        defineChoice("Payment method", IMMEDIATE_PAYMENT_METHODS),
    ),
    amount: requireField(defineMoney("Amount", "positive")),
    confirmOverpayment: defineBoolean("Confirm overpayment"),
});
