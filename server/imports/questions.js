import { IMPORT_FIELDS } from "../../rules/imports.js";
import { quoteText } from "./problemLog.js";

// A question's `options` each hold, as `answer`, the query parameters that settle it.

/** Without `headers` there are no options, and the answer can be any of the file's columns. */
export const buildColumnQuestion = (importKind, field, headers = []) => ({
    kind: "column",
    field,
    message: `Which column holds the ${IMPORT_FIELDS[importKind][field].label.toLowerCase()}?`,
    options: headers.map(header => ({
        label: header,
        answer: { columns: { [field]: header } },
    })),
});

/** Asks which of `notation`'s two formats the ambiguous `text` is written in. */
export const buildFormatQuestion = (
    notation,
    { field, header, rowNumber, text },
) => ({
    kind: notation.parameter,
    field,
    message: `Row ${rowNumber} has ${quoteText(text)} under ${quoteText(header)}. What does it mean?`,
    options: notation.formats.map(format => ({
        label: notation.describeReading(text, format),
        answer: { [notation.parameter]: format },
    })),
});

export const CREDIT_PERMISSION_QUESTION = {
    kind: "permission",
    field: "creditLimit",
    message:
        "Only an administrator can import credit limits and opening balances.",
    options: [
        {
            label: "Leave them out",
            answer: {
                columns: {
                    creditLimit: null,
                    balance: null,
                    balanceDate: null,
                },
            },
        },
    ],
};
