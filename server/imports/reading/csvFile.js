import iconv from "iconv-lite";
import { chardet } from "jschardet";
import Papa from "papaparse";
import { createUnreadableError } from "../errors.js";
import { quoteText } from "../problemLog.js";
import { cleanText } from "./cells.js";
import { countRecognisedFields, HEADER_SEARCH_ROW_COUNT } from "./headerRow.js";

const ENCODINGS = ["utf-8", "utf-16", "utf-16-le", "utf-16-be", "cp1252"];
// The comma is last because, as a decimal mark, it also splits the rows of other formats evenly.
const DELIMITERS = ["\t", ";", "|", ","];
const MAX_WORD_LENGTH = 20;
const SAMPLE_LENGTH = 64 * 1024;

const detectEncoding = bytes => {
    const { encoding } = chardet.detect(bytes, {
        includeEncodings: ENCODINGS,
        maxBytes: bytes.length,
    });
    if (!encoding) {
        throw createUnreadableError();
    }
    return encoding;
};

// Detection tells legacy code pages apart too unreliably, so the user checks the reading.
const describeAssumedEncoding = (text, encoding) => {
    const index = encoding === "Windows-1252" ? text.search(/\P{ASCII}/u) : -1;
    if (index === -1) {
        return [];
    }
    const [example] = text
        .slice(Math.max(index - MAX_WORD_LENGTH, 0), index + MAX_WORD_LENGTH)
        .match(/\w*\P{ASCII}+\p{L}*/u);
    return [
        `This file does not say which alphabet it uses, so it is read as Western European. If ${quoteText(example)} looks wrong, save the file as CSV UTF-8 or XLSX and choose it again.`,
    ];
};

const scoreDelimiter = (sample, delimiter, job) => {
    const rows = Papa.parse(sample, { delimiter, skipEmptyLines: "greedy" })
        .data.slice(0, HEADER_SEARCH_ROW_COUNT)
        .filter(cells => cells.length > 1);
    return {
        delimiter,
        fieldCount: Math.max(
            0,
            ...rows.map(cells =>
                countRecognisedFields(cells.map(cleanText), job),
            ),
        ),
        splitRowCount: rows.length,
    };
};

/** Picks the delimiter that reveals the most known headers, and among equals splits the most rows. */
const chooseDelimiter = (text, job) =>
    DELIMITERS.map(delimiter =>
        scoreDelimiter(text.slice(0, SAMPLE_LENGTH), delimiter, job),
    ).sort(
        (left, right) =>
            right.fieldCount - left.fieldCount ||
            right.splitRowCount - left.splitRowCount,
    )[0].delimiter;

/** Calls `onRow(cells, rowNumber)` for each row, numbered as a spreadsheet would show it. Returns notices about the encoding. */
export const readCsvRows = (bytes, job, onRow) => {
    const encoding = detectEncoding(bytes);
    const text = iconv.decode(bytes, encoding).replace(/\r\n?/g, "\n");
    let rowNumber = 0;
    Papa.parse(text, {
        delimiter: chooseDelimiter(text, job),
        newline: "\n",
        // Fast mode splits the whole text before the first row, and so before the row limit.
        fastMode: false,
        step: ({ data, errors }) => {
            rowNumber += 1;
            if (errors.length > 0) {
                throw createUnreadableError(
                    `Row ${rowNumber} has a cell that starts with a quotation mark (") and does not end with one. Correct it and try again.`,
                );
            }
            onRow(data.map(cleanText), rowNumber);
        },
    });
    return describeAssumedEncoding(text, encoding);
};
