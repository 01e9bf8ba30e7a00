import { array, boolean, mixed, number, object, string } from "yup";
import {
    MAX_NAME_LENGTH,
    MAX_PAGE_SIZE,
    MAX_REASON_LENGTH,
} from "../limits.js";

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const DAY_PATTERN = /^[12]\d{3}-\d{2}-\d{2}$/;
const TIME_PATTERN =
    /^T\d{2}:\d{2}(:\d{2}(\.\d{1,9})?)?(Z|[+-](0\d|1[0-4]):\d{2})$/;
const DAY_LENGTH = "YYYY-MM-DD".length;
const DEFAULT_PAGE_SIZE = 100;
const MAX_CURSOR_LENGTH = 8000;

const convertBlankToNull = value => (value === "" ? null : value);

// Date rolls 30 February over into March, so the parsed day is compared with the input.
const isCalendarDay = text =>
    DAY_PATTERN.test(text) &&
    new Date(text).toJSON()?.slice(0, DAY_LENGTH) === text;

const isTimestamp = text =>
    isCalendarDay(text.slice(0, DAY_LENGTH)) &&
    TIME_PATTERN.test(text.slice(DAY_LENGTH)) &&
    !Number.isNaN(Date.parse(text));

/** Marks `field` as required, with a message that names its label. */
export const requireField = field =>
    field.required(({ label }) => `${label} is required.`);

// yup's default type error quotes the rejected value, which may be a password.
export const defineString = label =>
    string().label(label).typeError(`${label} must be text.`);

/** Trimmed text; blank becomes null. */
export const defineText = (label, maxLength = MAX_NAME_LENGTH) =>
    defineString(label)
        .transform(value =>
            typeof value === "string"
                ? convertBlankToNull(value.trim())
                : value,
        )
        .nullable()
        .max(maxLength, `${label} can have at most ${maxLength} characters.`)
        // PostgreSQL stores neither NUL nor an unpaired surrogate.
        .matches(
            /^[^\0\p{Cs}]*$/u,
            `${label} has a character that cannot be saved.`,
        );

export const defineReason = () => defineText("Reason", MAX_REASON_LENGTH);

const castId = value =>
    typeof value === "string" ? value.toLowerCase() : value;

const parseValidId = value =>
    typeof value === "string" && UUID_PATTERN.test(value) ? value : undefined;

export const defineId = label =>
    defineString(label)
        .meta({ parseValid: parseValidId })
        .transform(castId)
        .nullable()
        .matches(UUID_PATTERN, `${label} is not a valid id.`);

export const defineChoice = (label, choices) =>
    mixed()
        .label(label)
        .meta({ parseValid: value => choices.find(choice => choice === value) })
        .oneOf(choices, `${label} must be one of: ${choices.join(", ")}.`);

export const defineBoolean = label =>
    boolean().label(label).typeError(`${label} must be true or false.`);

export const defineInteger = (label, { min, max }) => {
    const message = `${label} must be a whole number from ${min} to ${max}.`;
    return number()
        .label(label)
        .typeError(message)
        .integer(message)
        .min(min, message)
        .max(max, message);
};

/** A calendar day as `YYYY-MM-DD`. */
export const defineDay = label =>
    defineString(label).test({
        message: `${label} must be a date such as 2027-01-31.`,
        skipAbsent: true,
        test: isCalendarDay,
    });

/** An ISO 8601 instant with a UTC offset. The value stays a string. */
export const defineTimestamp = label =>
    defineString(label)
        .nullable()
        .test({
            message: `${label} must be a time such as 2027-01-31T09:30:00Z.`,
            skipAbsent: true,
            test: isTimestamp,
        });

/** A nested object that stays undefined when absent. */
export const defineObject = (label, shape) =>
    object(shape)
        .label(label)
        .typeError(`${label} is not in the expected form.`)
        .default(undefined);

export const defineList = (label, itemSchema, maxLength) =>
    array(itemSchema)
        .label(label)
        .typeError(`${label} must be a list.`)
        // yup casts every item before it checks the length; truncating keeps the refusal quick.
        .transform(value =>
            Array.isArray(value) ? value.slice(0, maxLength + 1) : value,
        )
        .max(
            maxLength,
            `${label} can have at most ${maxLength.toLocaleString("en-US")} entries.`,
        );

export const pageQuerySchema = object({
    limit: defineInteger("Limit", { min: 1, max: MAX_PAGE_SIZE }).default(
        DEFAULT_PAGE_SIZE,
    ),
    cursor: defineText("Cursor", MAX_CURSOR_LENGTH),
});

export const branchPageQuerySchema = pageQuerySchema.shape({
    branchId: defineId("Branch"),
});

export const branchIdSchema = object({
    branchId: requireField(defineId("Branch")),
});

/** For a field that does not apply to the chosen kind: any value casts to null. */
export const ignoredField = mixed()
    .nullable()
    .default(null)
    .transform(() => null);
