import { object } from "yup";
import { ROLES } from "../permissions.js";
import { defineEmail, defineNewPassword } from "./auth.js";
import {
    defineBoolean,
    defineChoice,
    defineId,
    defineList,
    defineText,
    requireField,
} from "./fields.js";

const MAX_BRANCH_COUNT = 500;

export const organizationSchema = object({
    name: requireField(defineText("Name")),
    currency: requireField(defineText("Currency"))
        .transform(value =>
            typeof value === "string" ? value.toUpperCase() : value,
        )
        .matches(
            /^[A-Z]{3}$/,
            "Currency must be a three-letter code such as USD.",
        ),
    timeZone: requireField(defineText("Time zone")),
});

export const branchSchema = object({
    id: defineId("Branch"),
    name: requireField(defineText("Name")),
});

export const userSchema = object({
    id: defineId("User"),
    name: requireField(defineText("Name")),
    email: requireField(defineEmail()),
    password: requireField(defineNewPassword()),
    role: requireField(defineChoice("Role", ROLES)),
    branchIds: requireField(
        defineList(
            "Branches",
            requireField(defineId("Branch")),
            MAX_BRANCH_COUNT,
        ),
    ).min(1, "Choose at least one branch."),
    disabled: defineBoolean("Disabled"),
});

export const userChangesSchema = userSchema.omit(["id"]).partial();

export const branchChangesSchema = branchSchema
    .omit(["id"])
    .partial()
    .shape({ active: defineBoolean("Active") });

export const deletionRequestSchema = object({ id: defineId("Request") });

/** When editing a user, a blank password keeps the current one. */
export const userEditFormSchema = userSchema.shape({
    password: defineNewPassword("New password").transform(
        password => password || undefined,
    ),
});
