import { object } from "yup";
import {
    defineObject,
    defineString,
    defineText,
    requireField,
} from "./fields.js";

const MAX_EMAIL_LENGTH = 254;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;

export const defineEmail = () =>
    defineText("Email", MAX_EMAIL_LENGTH)
        .transform(value =>
            typeof value === "string" ? value.toLowerCase() : value,
        )
        .email("Enter a valid email address.");

const definePassword = (label = "Password") =>
    defineString(label).max(
        MAX_PASSWORD_LENGTH,
        `${label} can have at most ${MAX_PASSWORD_LENGTH} characters.`,
    );

export const defineNewPassword = (label = "Password") =>
    definePassword(label).min(
        MIN_PASSWORD_LENGTH,
        `${label} needs at least ${MIN_PASSWORD_LENGTH} characters.`,
    );

export const credentialsSchema = object({
    email: requireField(defineEmail()),
    password: requireField(definePassword()),
});

/** The optional `manager` field with which a manager authorizes one action on a cashier's phone. */
const managerCredentialsField = defineObject(
    "Manager",
    credentialsSchema.fields,
).nullable();

export const managerAuthorizationSchema = object({
    manager: managerCredentialsField,
});

export const passwordChangeSchema = object({
    currentPassword: requireField(definePassword("Current password")),
    password: requireField(defineNewPassword("New password")),
});

export const resetRequestSchema = credentialsSchema.pick(["email"]);

export const passwordResetSchema = resetRequestSchema.shape({
    code: requireField(defineText("Code")),
    password: requireField(defineNewPassword("New password")),
});
