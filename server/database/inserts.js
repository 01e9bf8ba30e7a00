import Big from "big.js";
import { Sql } from "sql-template-tag";
import { toColumnName } from "./naming.js";
import { prepareStatement } from "./statements.js";

const templatesBySignature = new Map();

// coalesce gives the parameter its column's array type.
const buildColumnSource = (table, fieldName) =>
    `unnest(coalesce(?, array[(null::${table}).${toColumnName(fieldName)}]))`;

const getTemplate = (table, arrayNames, scalarNames) => {
    const signature = `${table} ${arrayNames} ${scalarNames}`;
    if (!templatesBySignature.has(signature)) {
        const columns = [...arrayNames, ...scalarNames].map(toColumnName);
        const sources = [
            ...arrayNames.map(name => buildColumnSource(table, name)),
            ...scalarNames.map(() => "?"),
        ];
        templatesBySignature.set(
            signature,
            `insert into ${table} (${columns}) select ${sources}`.split("?"),
        );
    }
    return templatesBySignature.get(signature);
};

const toParameter = value => (value instanceof Big ? value.toFixed() : value);

/**
 * Builds an insert of camelCase `records`, which all get `sharedFields` too. The first record
 * decides the columns. Each column is one parameter, so the text is the same for any row count.
 */
export const buildInsert = (table, records, sharedFields = {}) => {
    const fieldNames = Object.keys(records[0]);
    return new Sql(getTemplate(table, fieldNames, Object.keys(sharedFields)), [
        ...fieldNames.map(name =>
            records.map(record => toParameter(record[name])),
        ),
        ...Object.values(sharedFields).map(toParameter),
    ]);
};

export const buildRowInsert = (table, record) =>
    buildInsert(table, [{}], record);

export const insertRow = (db, table, record) =>
    db.execute(prepareStatement(buildRowInsert(table, record)));

export const insertRows = async (db, table, records, sharedFields) => {
    if (records.length > 0) {
        await db.execute(
            prepareStatement(buildInsert(table, records, sharedFields)),
        );
    }
};

/** Like insertRow, without a round trip of its own. A failure fails the transaction. */
export const queueRow = (tx, table, record) =>
    tx.queueInsert(buildRowInsert(table, record));

export const queueRows = (tx, table, records, sharedFields) => {
    if (records.length > 0) {
        tx.queueInsert(buildInsert(table, records, sharedFields));
    }
};
