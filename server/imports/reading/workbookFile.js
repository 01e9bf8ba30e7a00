import readXlsxFile from "read-excel-file/node";
import { createUnreadableError } from "../errors.js";
import { quoteText } from "../problemLog.js";
import { cleanText } from "./cells.js";
import { countRecognisedFields, HEADER_SEARCH_ROW_COUNT } from "./headerRow.js";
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

/** Passes over cover pages: picks the first sheet with known headers, or else the longest. */
const chooseSheet = (sheets, job) =>
    sheets.find(({ data }) =>
        data
            .slice(0, HEADER_SEARCH_ROW_COUNT)
            .some(
                values =>
                    countRecognisedFields(values.map(convertCell), job) > 1,
            ),
    ) ??
    sheets.toSorted((left, right) => right.data.length - left.data.length)[0];

/** Calls `onRow(cells, rowNumber)` for each row of one sheet. Returns notices about the choice. */
export const readWorkbookRows = async (bytes, job, onRow) => {
    await assertWorkbookWithinLimits(bytes);
    const allSheets = await readXlsxFile(bytes).catch(() => {
        throw createUnreadableError();
    });
    const sheets = allSheets.filter(({ data }) => data.length > 0);
    const chosenSheet = chooseSheet(sheets, job);
    chosenSheet?.data.forEach((values, index) =>
        onRow(values.map(convertCell), index + 1),
    );
    return sheets.length > 1
        ? [
              `Only the sheet ${quoteText(chosenSheet.sheet)} is read. To import another, save it as its own file.`,
          ]
        : [];
};
