import { pipeline } from "node:stream";
import { stringify } from "csv-stringify";

const NEGATIVE_NUMBER = /^-\d+(\.\d+)?$/;
// The first of the apostrophes before a formula's opening character, full-width forms included.
const ESCAPE_PREFIX = /^'(?='*[=+\-@＝＋－＠])/;

const escapeText = text => {
    if (NEGATIVE_NUMBER.test(text)) {
        return { value: text, escape_formulas: false };
    }
    return ESCAPE_PREFIX.test(text) ? `'${text}` : text;
};

/** Reverses the escaping that sendCsv applies to a text cell. */
export const unescapeCsvText = text => text.replace(ESCAPE_PREFIX, "");

/**
 * Sends `records`, an array or async iterable, as a CSV download; `columns` maps each field to its
 * header. The byte order mark makes spreadsheets read accents, and text that would start a formula is escaped.
 */
export const sendCsv = (reply, { fileName, columns, records }) =>
    reply
        .type("text/csv; charset=utf-8")
        .header("content-disposition", `attachment; filename="${fileName}.csv"`)
        .send(
            pipeline(
                records,
                stringify({
                    columns,
                    header: true,
                    bom: true,
                    escape_formulas: true,
                    cast: { string: escapeText },
                }),
                // Fastify handles the error of the stream that it sends.
                () => {},
            ),
        );
