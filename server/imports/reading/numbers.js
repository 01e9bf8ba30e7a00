import Big from "big.js";
import { parseDecimalInput } from "../../../rules/decimalInput.js";

const MAX_NUMBER_LENGTH = 40;
const PLAIN_NUMBER = /^\d[\d.,]*$/;
const AMBIGUOUS_NUMBER = /^-?[1-9]\d{0,2}[.,]\d{3}$/;
const EXPONENT_NUMBER = /^-?\d([.,]\d+)?e[+-]\d{1,2}$/i;
const CURRENCY = `[a-z]{0,3}\\p{Sc}|${Intl.supportedValuesOf("currency").join("|")}|(?:kr|rs|bs|fr|s/)\\.?|zł|kč|rp|rm`;
const LEADING_CURRENCY = new RegExp(`^([-(]?)\\s*(?:${CURRENCY})\\s*`, "iu");
const TRAILING_CURRENCY = new RegExp(
    `\\s*(?:${CURRENCY}|euros?|pesos)(\\)?)$`,
    "iu",
);

/** Reduces text such as "(US$ 1,250.00)" to its sign, digits and separators. */
const stripDecoration = text =>
    PLAIN_NUMBER.test(text) || text.length > MAX_NUMBER_LENGTH
        ? text
        : text
              .normalize("NFKC")
              .replace(/^'/, "")
              .replace(/[−–]/g, "-")
              .replaceAll("’", "'")
              .replace(LEADING_CURRENCY, "$1")
              .replace(TRAILING_CURRENCY, "$1")
              .replace(/([.,])-+$/, (_match, mark) => `${mark}00`)
              .replace(/^\((.+)\)$|^(.+)-$/, "-$1$2");

/** Returns the cell as a Big, or null. `decimalMark` matters only to text such as "1.250". */
export const parseNumber = (cell, decimalMark) => {
    if (typeof cell === "number") {
        return Number.isFinite(cell) ? Big(cell) : null;
    }
    const text = stripDecoration(cell);
    if (EXPONENT_NUMBER.test(text)) {
        return Big(text.replace(",", "."));
    }
    return AMBIGUOUS_NUMBER.test(text)
        ? Big(text.replace(/[.,]/, mark => (mark === decimalMark ? "." : "")))
        : parseDecimalInput(text);
};

export const isNumber = cell => parseNumber(cell ?? "") !== null;

const findDecimalMark = text => {
    const marks = stripDecoration(text).match(/[.,]/g);
    if (!marks || !isNumber(text)) {
        return null;
    }
    const lastMark = marks.at(-1);
    const isGroupSeparator = marks.at(-2) === lastMark;
    const otherMark = lastMark === "." ? "," : ".";
    return isGroupSeparator ? otherMark : lastMark;
};

/** The two ways to write a number. See formats.js. */
export const NUMBER_NOTATION = {
    parameter: "decimalMark",
    formats: [".", ","],
    isAmbiguous: text => AMBIGUOUS_NUMBER.test(stripDecoration(text)),
    findFormat: findDecimalMark,
    describeReading: (text, decimalMark) => {
        const number = parseNumber(text, decimalMark);
        return `${number} (${number.abs().lt(1000) ? "decimals" : "thousands"})`;
    },
};
