import { readSheet } from "read-excel-file/node";
import { Parse } from "unzipper-esm";
import { MAX_IMPORT_UNPACKED_BYTES, MEGABYTE } from "../../../rules/imports.js";
import { createTooLargeError, createUnreadableError } from "../errors.js";
import { cleanText } from "./cells.js";

// A spreadsheet keeps 15 significant digits; any beyond them are binary rounding noise.
const SIGNIFICANT_DIGIT_COUNT = 15;

// An archive can misstate its sizes, so the entries are inflated and counted, but not kept.
const assertUnpackedSize = bytes =>
    new Promise((resolve, reject) => {
        const archive = Parse();
        const rejectAsUnreadable = () => reject(createUnreadableError());
        let unpackedBytes = 0;
        const countChunk = chunk => {
            unpackedBytes += chunk.length;
            if (unpackedBytes > MAX_IMPORT_UNPACKED_BYTES) {
                reject(
                    createTooLargeError(
                        `A workbook can be at most ${MAX_IMPORT_UNPACKED_BYTES / MEGABYTE} MB unpacked. Split it, or save it as CSV.`,
                    ),
                );
                archive.destroy();
            }
        };
        archive
            .on("entry", entry =>
                entry.on("data", countChunk).on("error", rejectAsUnreadable),
            )
            .on("error", rejectAsUnreadable)
            .on("close", resolve)
            .end(bytes);
    });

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
    await assertUnpackedSize(bytes);
    const rows = await readSheet(bytes).catch(() => {
        throw createUnreadableError();
    });
    rows.forEach((values, index) => onRow(values.map(convertCell), index + 1));
};
