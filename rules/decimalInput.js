import Big from "big.js";

const POINT_DECIMAL = /^(\d+\.?\d*|\.\d+)$/;
const COMMA_DECIMAL = /^(\d+,\d*|,\d+)$/;
const AMBIGUOUS_COMMA = /^[1-9]\d{0,2},\d{3}$/;
const GROUPED_POINT_DECIMAL =
    /^[1-9]\d{0,2}([,\s']\d{2,3})*[,\s']\d{3}(\.\d*)?$/;
const GROUPED_COMMA_DECIMAL = /^[1-9]\d{0,2}([.\s']\d{3})+(,\d*)?$/;
const MAX_INPUT_LENGTH = 40;

const splitSign = text => {
    const signed = text.replace(/^\s*\p{Sc}|\p{Sc}\s*$/u, "").trim();
    return {
        isNegative: /^[-−]/.test(signed),
        digits: signed.replace(/^[-−+]/, ""),
    };
};

const removeSeparators = digits => {
    if (POINT_DECIMAL.test(digits)) {
        return digits;
    }
    if (GROUPED_POINT_DECIMAL.test(digits)) {
        return digits.replace(/[^\d.]/g, "");
    }
    if (COMMA_DECIMAL.test(digits) || GROUPED_COMMA_DECIMAL.test(digits)) {
        return digits.replace(/[^\d,]/g, "").replace(",", ".");
    }
    return null;
};

/** True for text such as "1,250", which reads as both 1250 and 1.25. */
export const isAmbiguousDecimal = text =>
    AMBIGUOUS_COMMA.test(splitSign(text).digits);

/**
 * Parses a typed number with either decimal mark and optional digit grouping.
 * Returns a Big, or null if `text` is unreadable or ambiguous.
 */
export const parseDecimalInput = text => {
    if (text.length > MAX_INPUT_LENGTH) {
        return null;
    }
    if (POINT_DECIMAL.test(text)) {
        return Big(text);
    }
    const { isNegative, digits } = splitSign(text);
    const plainDigits = AMBIGUOUS_COMMA.test(digits)
        ? null
        : removeSeparators(digits);
    if (plainDigits === null) {
        return null;
    }
    return isNegative ? Big(plainDigits).neg() : Big(plainDigits);
};
