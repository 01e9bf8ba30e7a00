import { createChunk } from "./chunk.js";
import { createDerivedValues } from "./derivedValues.js";

// Keeps each stored value far below the 2 MB that Android can read back.
export const CHUNK_ROW_COUNT = 500;

/**
 * A table of rows with an `id`, in chunks. A change rewrites and reindexes only its own chunk,
 * and a query parses only those of `storedChunks` (`{text, summary}`) that can hold its answer.
 */
export const createChunkedTable = (storedChunks = []) => {
    const chunks = [];
    const positionsById = new Map();
    const dirtyChunkIndexes = new Set();
    const derivedValues = createDerivedValues(() => chunks);

    const addChunk = storedChunk => {
        const startPosition = chunks.length * CHUNK_ROW_COUNT;
        const registerRows = rows =>
            rows.forEach(
                (row, index) =>
                    row && positionsById.set(row.id, startPosition + index),
            );
        chunks.push(createChunk(storedChunk, registerRows));
    };
    storedChunks.forEach(addChunk);
    let unparsedChunks = [...chunks];

    const findPosition = id => {
        if (unparsedChunks.length > 0 && !positionsById.has(id)) {
            unparsedChunks = unparsedChunks.filter(chunk => !chunk.isParsed());
            unparsedChunks
                .filter(chunk => {
                    const { minId, maxId } = chunk.getSummary();
                    return minId <= id && id <= maxId && chunk.mayContain(id);
                })
                .forEach(chunk => chunk.getRows());
        }
        return positionsById.get(id);
    };

    const allocatePosition = () => {
        if (
            chunks.length === 0 ||
            chunks.at(-1).getRows().length === CHUNK_ROW_COUNT
        ) {
            addChunk({});
        }
        return (
            (chunks.length - 1) * CHUNK_ROW_COUNT +
            chunks.at(-1).getRows().length
        );
    };

    const getChunkIndex = position => Math.floor(position / CHUNK_ROW_COUNT);

    const setRow = (position, row) => {
        chunks[getChunkIndex(position)].setRow(position % CHUNK_ROW_COUNT, row);
        dirtyChunkIndexes.add(getChunkIndex(position));
        derivedValues.clearValues();
    };

    const listRows = () =>
        chunks.flatMap(chunk => chunk.getRows()).filter(Boolean);

    return {
        chunks,
        listRows,
        /** Returns `deriveValue(chunks)`, cached until a row changes. */
        getDerived: derivedValues.getValue,

        getRow: id => {
            const position = id ? findPosition(id) : undefined;
            return position === undefined
                ? null
                : chunks[getChunkIndex(position)].getRows()[
                      position % CHUNK_ROW_COUNT
                  ];
        },

        upsertRows: rows => {
            for (const row of rows) {
                const position = findPosition(row.id) ?? allocatePosition();
                positionsById.set(row.id, position);
                setRow(position, row);
            }
        },

        removeRows: shouldRemove =>
            listRows()
                .filter(shouldRemove)
                .forEach(({ id }) => setRow(positionsById.get(id), null)),

        listDirtyChunkIndexes: () => [...dirtyChunkIndexes],
        markSaved: () => dirtyChunkIndexes.clear(),
    };
};
