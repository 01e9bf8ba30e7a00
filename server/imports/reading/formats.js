import { buildFormatQuestion } from "../questions.js";

const getOnlyValue = values => (values.size === 1 ? [...values][0] : null);

/** The formats that a column's unambiguous cells are written in. */
const collectFormats = (notation, rows, { index }) => {
    const texts = [...new Set(rows.map(({ cells }) => cells[index]))];
    return new Set(
        texts
            .filter(
                text => typeof text === "string" && !notation.isAmbiguous(text),
            )
            .map(notation.findFormat)
            .filter(Boolean),
    );
};

const inferFormat = (notation, rows, column, columns) => {
    const ownFormats = collectFormats(notation, rows, column);
    return getOnlyValue(
        ownFormats.size > 0
            ? ownFormats
            : new Set(
                  columns.flatMap(other => [
                      ...collectFormats(notation, rows, other),
                  ]),
              ),
    );
};

/**
 * Settles how to read the ambiguous cells of `columns`, which share `notation`: by `chosenFormat`,
 * else by the rest of their column, else by the other columns. Returns `{formats}` by field, or
 * `{question}` if the file does not settle it.
 */
export const resolveFormats = (notation, rows, columns, chosenFormat) => {
    const formats = {};
    for (const column of columns) {
        const { field, index } = column;
        const ambiguousRow = rows.find(
            ({ cells }) =>
                typeof cells[index] === "string" &&
                notation.isAmbiguous(cells[index]),
        );
        if (ambiguousRow) {
            formats[field] =
                chosenFormat ?? inferFormat(notation, rows, column, columns);
            if (!formats[field]) {
                const { rowNumber, cells } = ambiguousRow;
                return {
                    question: buildFormatQuestion(notation, {
                        ...column,
                        rowNumber,
                        text: cells[index],
                    }),
                };
            }
        }
    }
    return { formats };
};
