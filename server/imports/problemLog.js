import { MAX_LISTED_PROBLEM_COUNT } from "../../rules/imports.js";

const MAX_EXCERPT_LENGTH = 40;

export const shortenText = text =>
    text.length > MAX_EXCERPT_LENGTH
        ? `${text.slice(0, MAX_EXCERPT_LENGTH)}…`
        : text;

export const quoteText = text => `“${shortenText(text)}”`;

/** Collects the problems of a file's rows. `columns` maps each field to its header. */
export const createProblemLog = columns => {
    const skippedRows = new Map();
    const cellProblems = [];
    const buildProblem = ({ rowNumber }, fieldName, message, skipped) => ({
        row: rowNumber,
        column: columns[fieldName] ?? null,
        message,
        skipped,
    });
    /** Lists a problem in a row that is still imported. */
    const reportCell = (row, fieldName, message) => {
        cellProblems.push(buildProblem(row, fieldName, message, false));
    };
    return {
        skipRow: (row, fieldName, reason) => {
            skippedRows.set(
                row.rowNumber,
                buildProblem(row, fieldName, reason, true),
            );
        },

        reportCell,

        dropValue: (row, fieldName, reason) =>
            reportCell(row, fieldName, `${reason} It is left off.`),

        /** A skipped row is listed once, and ahead of other problems when the list is truncated. */
        summarize: () => {
            const problems = [
                ...skippedRows.values(),
                ...cellProblems.filter(({ row }) => !skippedRows.has(row)),
            ];
            return {
                skipped: skippedRows.size,
                problemCount: problems.length,
                problems: problems
                    .slice(0, MAX_LISTED_PROBLEM_COUNT)
                    .sort((left, right) => left.row - right.row),
            };
        },
    };
};
