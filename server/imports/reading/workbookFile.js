import { readSheet } from "read-excel-file/node";
import { createUnreadableError } from "../errors.js";
import { cleanText } from "./cells.js";
import { assertWorkbookWithinLimits } from "./workbookLimits.js";

// A spreadsheet keeps 15 significant digits; any beyond them are binary rounding noise.
const SIGNIFICANT_DIGIT_COUNT = 15;

const convertCell = value => {
    if (typeof value === "number") {
        return Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT));
    }
    if (value instanceof Date) {
        return value.toJSON()?.split("T")[0] ?? "";
    }
    return value === null ? "" : cleanText(String(value));
};

/** Calls `onRow(cells, rowNumber)` for each row of the workbook's first sheet. */
export const readWorkbookRows = async (bytes, onRow) => {
    await assertWorkbookWithinLimits(bytes);
    const rows = await readSheet(bytes).catch(() => {
        throw createUnreadableError();
    });
    rows.forEach((values, index) => onRow(values.map(convertCell), index + 1));
};
