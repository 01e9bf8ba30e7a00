// Keeps each stored value far below the 2 MB that Android can read back.
const CHUNK_ROW_COUNT = 500;
const CHUNK_INDEX_DIGITS = 5;

/** An in-memory table of rows with an `id`, stored in chunks so that a change rewrites only its own. */
export const createChunkedTable = (keyPrefix, storedChunks = []) => {
    // A removed row leaves null behind, so every other row keeps its chunk.
    const rows = storedChunks.flat();
    const indexById = new Map();
    rows.forEach((row, index) => row && indexById.set(row.id, index));
    const dirtyChunkIndexes = new Set();
    const derivedValues = new Map();

    const setRow = (index, row) => {
        rows[index] = row;
        dirtyChunkIndexes.add(Math.floor(index / CHUNK_ROW_COUNT));
    };

    return {
        getRow: id => rows[indexById.get(id)] ?? null,

        upsertRows: changedRows => {
            for (const row of changedRows) {
                const index = indexById.get(row.id) ?? rows.length;
                indexById.set(row.id, index);
                setRow(index, row);
            }
            if (changedRows.length > 0) {
                derivedValues.clear();
            }
        },

        removeRows: shouldRemove => {
            rows.forEach(
                (row, index) => row && shouldRemove(row) && setRow(index, null),
            );
            derivedValues.clear();
        },

        /** Returns `deriveValue(rows)`, cached until the table changes. */
        getDerived: deriveValue => {
            if (!derivedValues.has(deriveValue)) {
                derivedValues.set(
                    deriveValue,
                    deriveValue(rows.filter(row => row && !row.deleted)),
                );
            }
            return derivedValues.get(deriveValue);
        },

        listDirtyChunks: () =>
            [...dirtyChunkIndexes].map(chunkIndex => [
                keyPrefix +
                    String(chunkIndex).padStart(CHUNK_INDEX_DIGITS, "0"),
                rows.slice(
                    chunkIndex * CHUNK_ROW_COUNT,
                    (chunkIndex + 1) * CHUNK_ROW_COUNT,
                ),
            ]),

        markSaved: () => dirtyChunkIndexes.clear(),
    };
};
