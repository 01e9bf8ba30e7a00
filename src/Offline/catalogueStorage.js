import { splitIntoBatches } from "../../rules/collections.js";
import { packRows, summarizeRows } from "./chunk.js";
import { CHUNK_ROW_COUNT, createChunkedTable } from "./chunkedTable.js";
import { sortByName } from "./searchIndex.js";

const FORMAT_VERSION = 2;
const KEY_PREFIX = "catalogue/";
const MANIFEST_KEY = `${KEY_PREFIX}manifest`;
const TABLE_NAMES = ["products", "stock", "promotions", "customers"];
const CHUNK_INDEX_DIGITS = 5;

const getRowsPrefix = tableName => `${KEY_PREFIX}${tableName}/`;
const getSummaryPrefix = tableName => `${KEY_PREFIX}summaries/${tableName}/`;

const buildChunkEntries = (tableName, chunkIndex, { rows, summary }) => {
    const suffix = String(chunkIndex).padStart(CHUNK_INDEX_DIGITS, "0");
    return [
        [getRowsPrefix(tableName) + suffix, packRows(rows)],
        [getSummaryPrefix(tableName) + suffix, summary],
    ];
};

const writeEntries = (storage, entries, manifest) =>
    storage.writeValues({
        ...Object.fromEntries(entries),
        [MANIFEST_KEY]: { ...manifest, formatVersion: FORMAT_VERSION },
    });

// Version 1 has no summaries, and holds its rows as objects in id order.
const migrateVersion1 = async (storage, manifest) => {
    const entries = [];
    for (const tableName of TABLE_NAMES) {
        const slots = (
            await storage.readByPrefix(getRowsPrefix(tableName))
        ).flat();
        const sortedSlots = [
            ...sortByName(slots.filter(row => row?.searchText)),
            ...slots.filter(row => !row?.searchText),
        ];
        entries.push(
            ...splitIntoBatches(sortedSlots, CHUNK_ROW_COUNT).flatMap(
                (rows, index) =>
                    buildChunkEntries(tableName, index, {
                        rows,
                        summary: summarizeRows(rows),
                    }),
            ),
        );
    }
    await writeEntries(storage, entries, manifest);
};

const loadTable = async (storage, tableName) => {
    const [texts, summaries] = await Promise.all([
        storage.readTextsByPrefix(getRowsPrefix(tableName)),
        storage.readByPrefix(getSummaryPrefix(tableName)),
    ]);
    return createChunkedTable(
        texts.map((text, index) => ({ text, summary: summaries[index] })),
    );
};

export const createEmptyTables = () =>
    Object.fromEntries(TABLE_NAMES.map(name => [name, createChunkedTable()]));

/** Resolves to the stored `{tables, manifest}` of `scopeKey`, or to null after removing any other scope's. */
export const loadCatalogue = async (storage, scopeKey) => {
    const manifest = await storage.readValue(MANIFEST_KEY);
    if (manifest?.scopeKey !== scopeKey) {
        await storage.removeValue(MANIFEST_KEY);
        await storage.removeByPrefix(KEY_PREFIX);
        return null;
    }
    if (!manifest.formatVersion) {
        await migrateVersion1(storage, manifest);
    }
    const tableEntries = await Promise.all(
        TABLE_NAMES.map(async name => [name, await loadTable(storage, name)]),
    );
    return { tables: Object.fromEntries(tableEntries), manifest };
};

/** Writes the changed chunks and the manifest atomically. After a failure the chunks stay dirty. */
export const saveCatalogue = async (storage, { tables, manifest }) => {
    const entries = Object.entries(tables).flatMap(([name, table]) =>
        table.listDirtyChunkIndexes().flatMap(index =>
            buildChunkEntries(name, index, {
                rows: table.chunks[index].getRows(),
                summary: table.chunks[index].getSummary(),
            }),
        ),
    );
    await writeEntries(storage, entries, manifest);
    Object.values(tables).forEach(table => table.markSaved());
};
