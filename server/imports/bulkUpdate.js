import sql, { raw } from "sql-template-tag";
import { indexRecords } from "../../rules/collections.js";
import { toColumnName } from "../database/naming.js";
import { buildRecordSet } from "../database/statements.js";
import { writeInBatches } from "./batches.js";

const joinColumnNames = (fieldNames, prefix = "") =>
    raw(fieldNames.map(name => prefix + toColumnName(name)).join(", "));

const updateBatch = async (
    tx,
    { table, fieldNames, deriveFields },
    entries,
) => {
    const entriesById = indexRecords(entries, "id");
    const lockedRows = await tx.queryRows(sql`
        select id, ${joinColumnNames(fieldNames)} from ${raw(table)}
        where id = any (${[...entriesById.keys()]}) and not deleted
        order by id for no key update`);
    const rows = lockedRows
        .filter(({ id }) => entriesById.get(id).changes)
        .map(lockedRow => {
            const row = {
                ...lockedRow,
                ...entriesById.get(lockedRow.id).changes,
            };
            return Object.assign(row, deriveFields(row));
        });
    if (rows.length > 0) {
        const updatedNames = Object.keys(rows[0]).filter(name => name !== "id");
        await tx.execute(sql`
            update ${raw(table)} as target
            set (${joinColumnNames(updatedNames)}) = (${joinColumnNames(updatedNames, "source.")})
            from ${buildRecordSet(table, rows)} as source
            where target.id = source.id and target.id = any (${rows.map(({ id }) => id)})`);
    }
    return lockedRows.map(({ id }) => entriesById.get(id));
};

/**
 * Applies each of `entries` (`{id, changes}`) to its row of `table`. The rows are locked in id order
 * and read again, so an edit or deletion since the plan stands. `deriveFields` gives the derived
 * columns. Returns the entries whose rows still exist.
 */
export const applyChanges = async (tx, tableDefinition, entries) => {
    const sortedEntries = entries.toSorted((left, right) =>
        left.id < right.id ? -1 : 1,
    );
    const lockedBatches = await writeInBatches(tx, sortedEntries, batch =>
        updateBatch(tx, tableDefinition, batch),
    );
    return lockedBatches.flat();
};
