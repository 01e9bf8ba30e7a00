import { IMPORT_FIELDS } from "../../../rules/imports.js";
import { quoteText } from "../problemLog.js";
import { CELL_READERS } from "./cellReaders.js";
import { countFilledCells, isFilled } from "./cells.js";
import { DATE_NOTATION } from "./dates.js";
import { resolveFormats } from "./formats.js";
import { NUMBER_NOTATION } from "./numbers.js";

const TOTAL_LABEL =
    /^(sub-? ?|grand |gran |suma )?total(s|es| general)?\s*:?$/i;
const FOOTNOTE_START =
    /^([*†]|(not[ae]s?|source|fuente)\s*:|(page|p[aá]gina) \d|(exported|generated|printed|exportado|generado|impreso) (on|by|from|el|por|desde|\d))/i;
// Such as a variant's handle: read as text, and never reported.
const HELPER_FIELD = { type: "text", isHelper: true };

const describeFields = ({ indexes, columns }, kind) =>
    Object.entries(indexes).map(([field, index]) => {
        const definition = IMPORT_FIELDS[kind][field] ?? HELPER_FIELD;
        return {
            ...definition,
            ...CELL_READERS[definition.type],
            field,
            index,
            header: columns[field],
        };
    });

const isFootnote = ({ cells }) =>
    FOOTNOTE_START.test(cells.find(isFilled)) && countFilledCells(cells) === 1;

const readRow = ({ rowNumber, cells }, fields, formats, problemLog) => {
    const row = { rowNumber, values: {}, errors: {} };
    for (const { field, index, label, readCell, isHelper } of fields) {
        const cell = cells[index];
        const { value, problem } = isFilled(cell)
            ? readCell(cell, formats[field])
            : {};
        row.values[field] = value;
        if (problem && !isHelper) {
            const reason = `${label} ${quoteText(String(cell))} ${problem}.`;
            if (value === undefined) {
                row.errors[field] = reason;
                problemLog.dropValue(row, field, reason);
            } else {
                problemLog.reportCell(row, field, reason);
            }
        }
    }
    return row;
};

/**
 * Reads the table's rows as `{rowNumber, values, errors}`, by field. The value of a blank or
 * unreadable cell is undefined. While `questions` about columns or formats are open, there are no rows.
 */
export const readRows = (table, mapping, job, problemLog) => {
    const fields = describeFields(mapping, job.kind);
    const resolutions = [NUMBER_NOTATION, DATE_NOTATION].map(notation =>
        resolveFormats(
            notation,
            table.rows,
            fields.filter(field => field.notation === notation),
            job[notation.parameter],
        ),
    );
    const questions = [
        ...mapping.questions,
        ...resolutions.map(({ question }) => question).filter(Boolean),
    ];
    if (questions.length > 0) {
        return { questions };
    }

    const formats = Object.assign(
        {},
        ...resolutions.map(resolution => resolution.formats),
    );
    const isTotalRow = ({ values }) =>
        TOTAL_LABEL.test(values.name) &&
        !fields.some(
            ({ field, isIdentifier }) => isIdentifier && values[field],
        );
    // Some programs end every row, but not the header, with a separator.
    const usualCellCount = table.rows.every(
        ({ cells }) => cells.length > table.width,
    )
        ? table.width + 1
        : table.width;
    const lastRecordRow = table.rows.findLast(row => !isFootnote(row));
    const rows = [];
    for (const tableRow of table.rows) {
        const row = readRow(tableRow, fields, formats, problemLog);
        if (tableRow.width > table.width) {
            problemLog.skipRow(
                row,
                null,
                "This row has more cells than the header. A value that contains the separator needs quotation marks.",
            );
        } else if (isTotalRow(row)) {
            problemLog.skipRow(row, "name", "This row is a total.");
        } else if (row.rowNumber > lastRecordRow?.rowNumber) {
            problemLog.skipRow(row, null, "This row is a footnote.");
        } else {
            rows.push(row);
        }
        if (tableRow.cells.length > usualCellCount) {
            problemLog.reportCell(
                row,
                null,
                "This row has more separators than the others. Check that its values are in the right columns.",
            );
        }
    }
    return { questions, rows };
};
