import { countFilledCells } from "./cells.js";
import { matchHeaders } from "./headers.js";
import { isNumber } from "./numbers.js";
import { MAX_COLUMN_COUNT } from "./tableLimits.js";

export const HEADER_SEARCH_ROW_COUNT = 50;
const MIN_HEADER_WIDTH_RATIO = 0.75;

/** Counts the fields that `cells` name, by the header table or by the user's choice of `columns`. */
export const countRecognisedFields = (cells, { kind, columns = {} }) => {
    const headers = cells.slice(0, MAX_COLUMN_COUNT).map(String);
    const matchedIndexes = Object.values(matchHeaders(headers, kind)).map(
        ([index]) => index,
    );
    const chosenIndexes = Object.values(columns)
        .filter(header => header && headers.includes(header))
        .map(header => headers.indexOf(header));
    return new Set([...matchedIndexes, ...chosenIndexes]).size;
};

/** Returns the index of the header among `rows`, below any titles, or -1 if the file has none. */
export const findHeaderIndex = (rows, job) => {
    const topRows = rows
        .slice(0, HEADER_SEARCH_ROW_COUNT)
        .map(row => row.cells);
    const fieldCounts = topRows.map(cells => countRecognisedFields(cells, job));
    const highestFieldCount = Math.max(...fieldCounts);
    if (highestFieldCount > 1) {
        return fieldCounts.indexOf(highestFieldCount);
    }

    // In an unknown language, the header is the first row as wide as the data, unless it holds a number.
    const widths = topRows.map(countFilledCells);
    const medianWidth = widths.toSorted((left, right) => left - right)[
        Math.floor(widths.length / 2)
    ];
    if (medianWidth === 1 && highestFieldCount === 1) {
        return fieldCounts.indexOf(1);
    }
    const index = widths.findIndex(
        width => width >= medianWidth * MIN_HEADER_WIDTH_RATIO,
    );
    return fieldCounts[index] === 0 && topRows[index].some(isNumber)
        ? -1
        : index;
};
