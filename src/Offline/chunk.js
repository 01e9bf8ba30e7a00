import { buildRecord } from "../../rules/collections.js";
import { createDerivedValues } from "./derivedValues.js";

const findMinimum = texts =>
    texts.reduce(
        (minimum, text) => (text < minimum ? text : minimum),
        texts[0],
    );

const findMaximum = texts =>
    texts.reduce(
        (maximum, text) => (text > maximum ? text : maximum),
        texts[0],
    );

/** What a query needs in order to skip a chunk, or to answer without parsing it. */
export const summarizeRows = slots => {
    const rows = slots.filter(Boolean);
    const ids = rows.map(row => row.id);
    const activeRows = rows.filter(row => !row.archived);
    return {
        minId: findMinimum(ids),
        maxId: findMaximum(ids),
        minSearchText: findMinimum(rows.map(row => row.searchText)) ?? "",
        activeCount: activeRows.length,
        categories: [...new Set(activeRows.map(row => row.category))].filter(
            Boolean,
        ),
    };
};

/** The stored form. Naming each field once nearly halves what a start has to read. */
export const packRows = slots => {
    const fieldNames = Object.keys(Object.assign({}, ...slots));
    return {
        fieldNames,
        rows: slots.map(row => row && fieldNames.map(name => row[name])),
    };
};

const unpackRows = ({ fieldNames, rows }) =>
    rows.map(values => values && buildRecord(fieldNames, values));

/**
 * A run of a table's rows that stays JSON `text` until one of them is needed. `onParse(rows)` is
 * called then. A removed row is null, so every other row keeps its position.
 */
export const createChunk = ({ text, summary }, onParse) => {
    const state = { text, summary, rows: null };

    const getRows = () => {
        if (!state.rows) {
            state.rows = state.text ? unpackRows(JSON.parse(state.text)) : [];
            state.text = null;
            onParse(state.rows);
        }
        return state.rows;
    };

    const derivedValues = createDerivedValues(() =>
        getRows().filter(row => row && !row.deleted),
    );

    return {
        getRows,
        isParsed: () => state.rows !== null,
        getSummary: () => (state.summary ??= summarizeRows(getRows())),

        /** False only if no value of any row contains `substring`. It parses nothing. */
        mayContain: substring =>
            state.rows !== null ||
            state.text.includes(JSON.stringify(substring).slice(1, -1)),

        setRow: (index, row) => {
            getRows()[index] = row;
            state.summary = null;
            derivedValues.clearValues();
        },

        /** Returns `deriveValue(rows)` of the rows that are not deleted, cached until one changes. */
        getDerived: derivedValues.getValue,
        hasDerived: derivedValues.hasValue,
    };
};
