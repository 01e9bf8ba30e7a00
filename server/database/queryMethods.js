import { buildRecord } from "../../rules/collections.js";
import { toFieldName } from "./naming.js";

/** `queryRows` and `queryRow` give camelCase fields; `execute` gives the row count. */
export const createQueryMethods = runQuery => {
    const queryRows = async ({ name, text, values }) => {
        const result = await runQuery({ name, text, values, rowMode: "array" });
        const fieldNames = result.fields.map(column =>
            toFieldName(column.name),
        );
        return result.rows.map(cells => buildRecord(fieldNames, cells));
    };
    return {
        queryRows,
        queryRow: async query => (await queryRows(query))[0] ?? null,
        execute: async ({ name, text, values }) =>
            (await runQuery({ name, text, values })).rowCount,
    };
};
