import { stringify } from "csv-stringify/sync";

const NEGATIVE_NUMBER = /^-\d+\.\d+$/;

/**
 * Sends `records` as a CSV download; `columns` maps each field to its header. The byte order
 * mark makes spreadsheets read accents, and text that would start a formula is escaped.
 */
export const sendCsv = (reply, { fileName, columns, records }) =>
    reply
        .type("text/csv; charset=utf-8")
        .header("content-disposition", `attachment; filename="${fileName}.csv"`)
        .send(
            stringify(records, {
                columns,
                header: true,
                bom: true,
                escape_formulas: true,
                cast: {
                    string: value =>
                        NEGATIVE_NUMBER.test(value)
                            ? { value, escape_formulas: false }
                            : value,
                },
            }),
        );
