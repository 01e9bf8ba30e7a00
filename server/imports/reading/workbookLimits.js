import { Parse } from "unzipper-esm";
import { MAX_IMPORT_UNPACKED_BYTES, MEGABYTE } from "../../../rules/imports.js";
import { HttpError } from "../../http/errors.js";
import { createTooLargeError, createUnreadableError } from "../errors.js";
import { HEADER_SEARCH_ROW_COUNT } from "./headerRow.js";
import { assertRowCount } from "./tableLimits.js";

const CELL_VALUE_TAG = /<(v|is)>/;

// A lower bound, as a row that spans two chunks can be missed.
const countFilledRows = chunk =>
    chunk
        .toString("latin1")
        .split("</row>")
        .slice(0, -1)
        .filter(rowXml => CELL_VALUE_TAG.test(rowXml)).length;

/**
 * Refuses an oversized workbook before it is loaded. An archive can misstate its sizes, so the
 * entries are inflated and measured, but not kept.
 */
export const assertWorkbookWithinLimits = bytes => {
    let unpackedBytes = 0;
    const measureEntry = async entry => {
        let rowCount = 0;
        for await (const chunk of entry) {
            unpackedBytes += chunk.length;
            rowCount += countFilledRows(chunk);
            assertRowCount(rowCount - HEADER_SEARCH_ROW_COUNT);
            if (unpackedBytes > MAX_IMPORT_UNPACKED_BYTES) {
                throw createTooLargeError(
                    `A workbook can be at most ${MAX_IMPORT_UNPACKED_BYTES / MEGABYTE} MB unpacked. Split it, or save it as CSV.`,
                );
            }
        }
    };
    return new Promise((resolve, reject) => {
        Parse()
            .on("entry", entry => measureEntry(entry).catch(reject))
            .on("error", reject)
            .on("close", resolve)
            .end(bytes);
    }).catch(error => {
        throw error instanceof HttpError ? error : createUnreadableError();
    });
};
