import sql, { empty, join, raw } from "sql-template-tag";
import { splitSearchTerms } from "../../rules/text.js";
import { toColumnName, toStatementName } from "./naming.js";

/** Names a hot statement so that each connection parses and plans it once. */
export const prepareStatement = ({ text, values }) => ({
    name: toStatementName(text),
    text,
    values,
});

/** Builds a row source with the column types of `table` from camelCase records, in one parameter. */
export const buildRecordSet = (table, records) => {
    const rows = records.map(record => {
        const row = {};
        for (const fieldName of Object.keys(record)) {
            row[toColumnName(fieldName)] = record[fieldName];
        }
        return row;
    });
    return sql`json_populate_recordset(null::${raw(table)}, ${JSON.stringify(rows)})`;
};

/** Sets the fields of `changes` that are not undefined on the row with this `id`. */
export const updateRow = async (db, table, id, changes) => {
    const assignments = Object.entries(changes)
        .filter(([, value]) => value !== undefined)
        .map(
            ([fieldName, value]) =>
                sql`${raw(toColumnName(fieldName))} = ${value}`,
        );
    if (assignments.length > 0) {
        await db.execute(
            sql`update ${raw(table)} set ${join(assignments)} where id = ${id}`,
        );
    }
};

/** Builds `and column = value`, or nothing when `value` is absent. */
export const buildOptionalFilter = (column, value) =>
    value === undefined || value === null
        ? empty
        : sql`and ${raw(column)} = ${value}`;

/** Builds a condition that `column` contains every word of `searchText`, in any order. */
export const buildSearchCondition = (column, searchText) => {
    const patterns = splitSearchTerms(searchText ?? "").map(
        term => `%${term.replace(/[\\%_]/g, "\\$&")}%`,
    );
    return patterns.length > 0
        ? sql`${raw(column)} like all (${patterns})`
        : sql`true`;
};

/** Serializes the transactions that pass the same `key`, until they end. */
export const acquireAdvisoryLock = (tx, key) =>
    tx.execute(
        prepareStatement(
            sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`,
        ),
    );
