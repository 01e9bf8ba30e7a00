import { createUnreadableError } from "../errors.js";
import { shortenText } from "../problemLog.js";
import { isFilled } from "./cells.js";
import { readCsvRows } from "./csvFile.js";
import { findHeaderIndex, HEADER_SEARCH_ROW_COUNT } from "./headerRow.js";
import { MAX_HEADER_LENGTH } from "./headers.js";
import {
    assertColumnCount,
    assertRowCount,
    MAX_COLUMN_COUNT,
} from "./tableLimits.js";

const ZIP_SIGNATURE = Buffer.from("PK\x03\x04");
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

const isWorkbook = bytes =>
    bytes.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);

const readFilledRows = async (bytes, job) => {
    const rows = [];
    const collectRow = (cells, rowNumber) => {
        if (cells.some(cell => LETTER_OR_DIGIT.test(cell))) {
            const width = cells.findLastIndex(isFilled) + 1;
            rows.push({ rowNumber, cells, width });
            assertColumnCount(width);
            // The rows so far may include titles and the header.
            assertRowCount(rows.length - HEADER_SEARCH_ROW_COUNT);
        }
    };
    if (isWorkbook(bytes)) {
        // Loaded on demand, as the workbook libraries lengthen every worker's start-up.
        const { readWorkbookRows } = await import("./workbookFile.js");
        return {
            rows,
            notices: await readWorkbookRows(bytes, job, collectRow),
        };
    }
    return {
        rows,
        notices: bytes.length > 0 ? readCsvRows(bytes, job, collectRow) : [],
    };
};

/** Gives each column that has a header or a value a unique header, and its first value as an example. */
const describeColumns = (headerCells, rows) => {
    const columns = [];
    headerCells.slice(0, MAX_COLUMN_COUNT).forEach((cell, index) => {
        const example = rows.find(({ cells }) => isFilled(cells[index]))?.cells[
            index
        ];
        const title =
            String(cell).slice(0, MAX_HEADER_LENGTH) || `Column ${index + 1}`;
        const isRepeated = columns.some(({ header }) => header === title);
        if (isFilled(cell) || isFilled(example)) {
            columns.push({
                index,
                header: isRepeated ? `${title} (column ${index + 1})` : title,
                example: shortenText(String(example ?? "")),
            });
        }
    });
    return columns;
};

/** Reads a CSV or XLSX file as `{columns, rows, width, notices}`, without its titles, blank rows and ruled lines. */
export const readTable = async (bytes, job) => {
    const { rows: filledRows, notices } = await readFilledRows(bytes, job);
    if (filledRows.length === 0) {
        throw createUnreadableError("This file is empty.");
    }
    const headerIndex = findHeaderIndex(filledRows, job);
    const headerCells =
        filledRows[headerIndex]?.cells ??
        Array(
            filledRows.reduce((widest, row) => Math.max(widest, row.width), 0),
        ).fill("");
    const isHeaderRepeat = ({ cells }) =>
        headerCells.every((cell, index) => cell === cells[index]);
    const rows = filledRows
        .slice(headerIndex + 1)
        .filter(row => !isHeaderRepeat(row));
    assertRowCount(rows.length);
    return {
        columns: describeColumns(headerCells, rows),
        rows,
        width: headerCells.length,
        notices,
    };
};
