import Big from "big.js";
import { mixed } from "yup";
import { isAmbiguousDecimal, parseDecimalInput } from "../decimalInput.js";
import { MAX_MONEY, MAX_QUANTITY } from "../limits.js";
import { MONEY_SCALE, QUANTITY_SCALE, ZERO } from "../money.js";

const SIGN_RULES = {
    any: { isValid: () => true },
    nonNegative: {
        isValid: value => value.gte(ZERO),
        requirement: "cannot be negative",
    },
    positive: {
        isValid: value => value.gt(ZERO),
        requirement: "must be more than 0",
    },
    nonZero: { isValid: value => !value.eq(ZERO), requirement: "cannot be 0" },
};

const parseValue = value =>
    typeof value === "string" || typeof value === "number"
        ? parseDecimalInput(String(value))
        : null;

const fitsScale = (decimal, scale) =>
    decimal.round(scale, Big.roundDown).eq(decimal);

const describeUnreadableValue = value =>
    typeof value === "string" && isAmbiguousDecimal(value)
        ? `could be read two ways: type ${value.replace(",", "")} or ${value.replace(",", ".")}`
        : "must be a number";

const findRangeViolation = (decimal, { scale, max, sign }) => {
    if (!SIGN_RULES[sign].isValid(decimal)) {
        return SIGN_RULES[sign].requirement;
    }
    if (!fitsScale(decimal, scale)) {
        return `can have at most ${scale} decimals`;
    }
    return decimal.abs().gt(max) ? `cannot be more than ${max}` : null;
};

const findViolation = (value, constraints) => {
    const decimal = parseValue(value);
    return decimal
        ? findRangeViolation(decimal, constraints)
        : describeUnreadableValue(value);
};

const parseValidDecimal = (value, constraints) => {
    const decimal = parseValue(value);
    return decimal && !findRangeViolation(decimal, constraints)
        ? decimal.toFixed(constraints.scale)
        : undefined;
};

/** Casts typed text to a decimal string with exactly `scale` decimals; blank becomes null. */
const defineDecimal = (label, constraints) =>
    mixed()
        .label(label)
        .meta({
            jsonSchema: { type: "string", format: "decimal" },
            parseValid: value => parseValidDecimal(value, constraints),
        })
        .nullable()
        .transform(value => {
            if (typeof value === "string" && value.trim() === "") {
                return null;
            }
            const decimal = parseValue(value);
            return decimal && fitsScale(decimal, constraints.scale)
                ? decimal.toFixed(constraints.scale)
                : value;
        })
        .test({
            skipAbsent: true,
            test: (value, context) => {
                const violation = findViolation(value, constraints);
                return (
                    !violation ||
                    context.createError({
                        message: () => `${label} ${violation}.`,
                    })
                );
            },
        });

export const defineMoney = (label, sign = "nonNegative") =>
    defineDecimal(label, { scale: MONEY_SCALE, max: Big(MAX_MONEY), sign });

export const defineQuantity = (label, sign = "positive") =>
    defineDecimal(label, {
        scale: QUANTITY_SCALE,
        max: Big(MAX_QUANTITY),
        sign,
    });

export const defineTaxRate = label =>
    defineDecimal(label, { scale: 3, max: Big(100), sign: "nonNegative" });

export const definePercent = label =>
    defineDecimal(label, { scale: 2, max: Big(100), sign: "positive" });
