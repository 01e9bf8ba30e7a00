import { IMPORT_FIELDS } from "../../../rules/imports.js";
import { HttpError } from "../../http/errors.js";
import { quoteText } from "../problemLog.js";
import { buildColumnQuestion } from "../questions.js";
import { isFilled } from "./cells.js";
import { matchHeaders, normalizeHeader } from "./headers.js";
import { isNumber } from "./numbers.js";

const CODE_HEADERS = ["code", "codigo", "cod"];
const PRINTED_BARCODE = /^\d{8,14}$/;

/** Keeps the `columns` that satisfy `predicate`, or all of them if none does. */
const preferColumns = (columns, predicate) =>
    columns.some(predicate) ? columns.filter(predicate) : columns;

const findChosenColumn = (table, header) => {
    const column =
        table.columns.find(candidate => candidate.header === header) ??
        table.columns.find(
            candidate =>
                candidate.header.toLowerCase() === header.trim().toLowerCase(),
        );
    if (!column) {
        throw new HttpError(
            400,
            "unknown_column",
            `This file has no column named ${quoteText(header)}.`,
        );
    }
    return column;
};

const holdsBarcodes = ({ header, index }, rows) => {
    if (!CODE_HEADERS.includes(normalizeHeader(header))) {
        return false;
    }
    const codes = rows.map(({ cells }) => cells[index]).filter(isFilled);
    return (
        codes.filter(code => PRINTED_BARCODE.test(code)).length >
        codes.length / 2
    );
};

/** Returns the columns that each field's best-matching header names point to. */
const recogniseColumns = ({ columns, rows }, kind) => {
    const matches = matchHeaders(
        columns.map(column => column.header),
        kind,
    );
    const hasValues = column => isFilled(column.example);
    const candidates = {};
    for (const [field, indexes] of Object.entries(matches)) {
        candidates[field] = preferColumns(
            indexes.map(index => columns[index]),
            hasValues,
        );
    }
    if (candidates.price) {
        // Any header with the word "price" matches, so costs and text columns are ruled out.
        candidates.price = preferColumns(
            candidates.price.filter(
                column => !candidates.cost?.includes(column),
            ),
            ({ index }) => rows.some(({ cells }) => isNumber(cells[index])),
        );
    }
    if (candidates.sku) {
        candidates.barcode ??= candidates.sku.filter(column =>
            holdsBarcodes(column, rows),
        );
    }
    return candidates;
};

/** A column that the user chose for one field is no longer recognised as another. */
const applyChoices = (candidates, table, choices) => {
    const chosen = Object.entries(choices).map(([field, header]) => [
        field,
        header ? [findChosenColumn(table, header)] : [],
    ]);
    const reassignedColumns = chosen.flatMap(([field, columns]) =>
        columns.filter(column => !candidates[field]?.includes(column)),
    );
    const remaining = Object.entries(candidates).map(([field, columns]) => [
        field,
        columns.filter(column => !reassignedColumns.includes(column)),
    ]);
    return Object.fromEntries([...remaining, ...chosen]);
};

/**
 * Decides which column fills each field: `columns` holds their headers and `indexes` their
 * positions. Doubt over a required field is a question; over an optional one, a notice.
 */
export const mapColumns = (table, { kind, columns: choices = {} }) => {
    const candidates = applyChoices(
        recogniseColumns(table, kind),
        table,
        choices,
    );
    const indexes = Object.fromEntries(
        Object.entries(candidates)
            .filter(([, columns]) => columns.length === 1)
            .map(([field, [column]]) => [field, column.index]),
    );
    // Codes and prices alone can update stored products; the plan asks for names if none matches.
    const isPriceList =
        "price" in indexes && ("sku" in indexes || "barcode" in indexes);

    const mapping = { indexes, columns: {}, questions: [], notices: [] };
    for (const [field, { label, isRequired }] of Object.entries(
        IMPORT_FIELDS[kind],
    )) {
        const headers = (candidates[field] ?? []).map(column => column.header);
        if (headers.length === 1) {
            mapping.columns[field] = headers[0];
        } else if (isRequired && (headers.length > 1 || !isPriceList)) {
            mapping.questions.push(buildColumnQuestion(kind, field, headers));
        } else if (headers.length > 1) {
            mapping.notices.push(
                `${label} could be ${headers.map(quoteText).join(" or ")}. It is left out unless you choose its column.`,
            );
        }
    }
    return mapping;
};
