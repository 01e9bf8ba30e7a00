import Big from "big.js";
import {
    MAX_MONEY,
    MAX_NAME_LENGTH,
    MAX_QUANTITY,
} from "../../../rules/limits.js";
import { MONEY_SCALE, QUANTITY_SCALE, ZERO } from "../../../rules/money.js";
import { foldSearchText } from "../../../rules/text.js";
import { unescapeCsvText } from "../../http/csv.js";
import { DATE_NOTATION, parseDay } from "./dates.js";
import { NUMBER_NOTATION, parseNumber } from "./numbers.js";

const SCIENTIFIC_NOTATION = /^\d([.,]\d+e\+?|e\+)\d+$/i;
// A spreadsheet replaces every digit after the fifteenth with 0.
const MAX_EXACT_NUMBER = 1e15;
const TRUE_WORDS = /^(y|yes|true|1|x|s|si|verdadero|archived|archivado)$/;
const FALSE_WORDS = /^(n|no|false|0|falso|active|activo|draft|unlisted)$/;

const readText = text =>
    text.length > MAX_NAME_LENGTH
        ? { problem: `has more than ${MAX_NAME_LENGTH} characters` }
        : { value: text };

const readCode = cell => {
    const text = String(cell);
    const isRuined =
        typeof cell === "number"
            ? cell >= MAX_EXACT_NUMBER
            : SCIENTIFIC_NOTATION.test(text);
    // '0042 and ="0042" are the usual ways to stop a spreadsheet from dropping zeros.
    return isRuined
        ? { problem: "lost its last digits in a spreadsheet" }
        : readText(
              unescapeCsvText(
                  text.replace(/^'('*\d[\d.,e+]*)$|^="(.+)"$/i, "$1$2"),
              ),
          );
};

const createDecimalReader =
    ({ scale, max, allowsNegative }) =>
    (cell, decimalMark) => {
        const number = parseNumber(cell, decimalMark);
        if (!number) {
            return { problem: "is not a number" };
        }
        if (number.lt(ZERO) && !allowsNegative) {
            return { problem: "is negative" };
        }
        const rounded = number.round(scale, Big.roundHalfUp);
        if (rounded.abs().gt(max)) {
            return { problem: `is more than ${max}` };
        }
        const value = rounded.toFixed(scale);
        return rounded.eq(number)
            ? { value }
            : { value, problem: `is rounded to ${value}` };
    };

const MONEY_RANGE = { scale: MONEY_SCALE, max: Big(MAX_MONEY) };
const readRate = createDecimalReader({ scale: 3, max: Big(100) });

const readPercent = (cell, decimalMark) => {
    if (String(cell).endsWith("%")) {
        return readRate(cell.slice(0, -1).trim(), decimalMark);
    }
    // A spreadsheet stores 16% as 0.16.
    const reading = readRate(cell, decimalMark);
    return reading.value > 0 && reading.value < 1
        ? {
              problem: `could be ${Big(reading.value)}% or ${Big(reading.value).times(100)}%`,
          }
        : reading;
};

const readBoolean = cell => {
    const word = foldSearchText(String(cell));
    return TRUE_WORDS.test(word) || FALSE_WORDS.test(word)
        ? { value: TRUE_WORDS.test(word) }
        : { problem: "is not yes or no" };
};

const readDay = (cell, dateOrder) => {
    const value = parseDay(String(cell), dateOrder);
    return value ? { value } : { problem: "is not a date such as 2027-01-31" };
};

/**
 * For each field type, `readCell(cell, format)` returns a `value` in its stored form, a `problem`
 * that completes a sentence about the cell, or both. `notation` resolves `format`.
 */
export const CELL_READERS = {
    text: { readCell: cell => readText(unescapeCsvText(String(cell))) },
    option: { readCell: cell => readText(String(cell)) },
    code: { readCell: readCode },
    boolean: { readCell: readBoolean },
    day: { readCell: readDay, notation: DATE_NOTATION },
    percent: { readCell: readPercent, notation: NUMBER_NOTATION },
    money: {
        readCell: createDecimalReader(MONEY_RANGE),
        notation: NUMBER_NOTATION,
    },
    signedMoney: {
        readCell: createDecimalReader({ ...MONEY_RANGE, allowsNegative: true }),
        notation: NUMBER_NOTATION,
    },
    quantity: {
        readCell: createDecimalReader({
            scale: QUANTITY_SCALE,
            max: Big(MAX_QUANTITY),
        }),
        notation: NUMBER_NOTATION,
    },
};
