import { Readable } from "node:stream";
import { setImmediate } from "node:timers/promises";
import { stringify } from "csv-stringify/sync";

// Few enough rows that formatting them holds up no sale.
export const CSV_BATCH_SIZE = 1000;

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

const formatBatches = async function* (columns, batches) {
    const options = {
        columns,
        escape_formulas: true,
        cast: { string: escapeText },
    };
    // The header waits for the first batch, so a failure to read that one still gets an error status.
    let header = stringify([], { ...options, header: true, bom: true });
    for await (const records of batches) {
        yield header + stringify(records, options);
        header = "";
        await setImmediate();
    }
    yield header;
};

/**
 * Sends `batches`, an iterable or stream of record arrays, as a CSV download; `columns` maps each field to its
 * header. The byte order mark makes spreadsheets read accents, and text that would start a formula is escaped.
 */
export const sendCsv = (reply, { fileName, columns, batches }) =>
    reply
        .type("text/csv; charset=utf-8")
        .header("content-disposition", `attachment; filename="${fileName}.csv"`)
        .send(
            Readable.from(formatBatches(columns, batches), {
                objectMode: false,
            }),
        );
