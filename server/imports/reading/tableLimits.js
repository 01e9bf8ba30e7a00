import { formatCount } from "../../../rules/format.js";
import { MAX_IMPORT_ROW_COUNT } from "../../../rules/imports.js";
import { createTooLargeError } from "../errors.js";

export const MAX_COLUMN_COUNT = 1000;

const assertWithinLimit = (count, limit, noun) => {
    if (count > limit) {
        throw createTooLargeError(
            `A file can have at most ${formatCount(limit, noun)}. Split it and import each part.`,
        );
    }
};

export const assertRowCount = rowCount =>
    assertWithinLimit(rowCount, MAX_IMPORT_ROW_COUNT, "row");

export const assertColumnCount = columnCount =>
    assertWithinLimit(columnCount, MAX_COLUMN_COUNT, "column");
