import { createStore } from "zustand/vanilla";
import { isLowStock } from "../../rules/stock.js";
import {
    createEmptyTables,
    loadCatalogue,
    saveCatalogue,
} from "./catalogueStorage.js";
import { createCatalogueView, INDEX_BUILDERS } from "./catalogueView.js";
import { CHUNK_ROW_COUNT } from "./chunkedTable.js";
import { coalesceCalls, createSerialExecutor } from "./concurrency.js";

const EMPTY_MANIFEST = {
    scopeKey: null,
    cursor: null,
    generation: 0,
    isComplete: false,
    loadedCount: 0,
    totalCount: null,
};

const yieldToEventLoop = () => new Promise(resolve => setTimeout(resolve));

/**
 * Applies a page of changes and returns the new manifest. Rows carry the generation of their
 * full download, so the till keeps selling during one and stale rows are dropped at its end.
 */
const applyPage = ({ tables, manifest }, page) => {
    const next = page.reset
        ? {
              ...manifest,
              generation: manifest.generation + 1,
              loadedCount: 0,
              totalCount: page.totalCount,
          }
        : { ...manifest };
    const { generation } = next;
    for (const [name, rows] of Object.entries(page.tables)) {
        tables[name].upsertRows(
            rows.map(row =>
                name === "stock"
                    ? { generation, low: isLowStock(row), ...row }
                    : { generation, ...row },
            ),
        );
        next.loadedCount += rows.length;
    }
    if (!page.hasMore && next.totalCount !== null) {
        Object.values(tables).forEach(table =>
            table.removeRows(row => row.generation !== generation),
        );
        return {
            ...next,
            cursor: page.cursor,
            isComplete: true,
            totalCount: null,
        };
    }
    return { ...next, cursor: page.cursor };
};

/** The phone's copy of one user's products, branch stock, promotions and customers. */
export const createCatalogue = ({ storage, api }) => {
    const createCache = (scopeKey, branchId) => ({
        branchId,
        tables: createEmptyTables(),
        manifest: { ...EMPTY_MANIFEST, scopeKey },
    });
    let activeCache = createCache(null, null);

    const buildState = () => ({
        ...activeCache.manifest,
        isIndexed: Boolean(activeCache.isIndexed),
        view: createCatalogueView(activeCache.tables),
        error: null,
    });
    const store = createStore(buildState);
    const runSerially = createSerialExecutor();

    // Queries parse and index on demand. Doing it ahead, a chunk at a time, keeps that out of a scan.
    const indexCache = async cache => {
        for (const [name, table] of Object.entries(cache.tables)) {
            const indexBuilders = INDEX_BUILDERS[name] ?? [];
            for (const chunk of table.chunks) {
                const isIndexed =
                    chunk.isParsed() && indexBuilders.every(chunk.hasDerived);
                if (!isIndexed && cache === activeCache) {
                    indexBuilders.forEach(chunk.getDerived);
                    if (chunk.getRows().length === CHUNK_ROW_COUNT) {
                        await yieldToEventLoop();
                    }
                }
            }
        }
    };

    const loadCache = async cache => {
        Object.assign(
            cache,
            await loadCatalogue(storage, cache.manifest.scopeKey),
        );
        store.setState(buildState());
        await indexCache(cache);
        cache.isIndexed = true;
        store.setState(buildState());
    };

    const downloadChanges = async cache => {
        const requestPage = cursor =>
            api.getCatalogueChanges({ branchId: cache.branchId, cursor });
        const storePage = async page => {
            if (page.hasMore) {
                // Lets the next request go out, so that the server works on it meanwhile.
                await yieldToEventLoop();
            }
            cache.manifest = applyPage(cache, page);
            store.setState(buildState());
            await saveCatalogue(storage, cache);
        };

        let nextPage = requestPage(cache.manifest.cursor);
        while (nextPage) {
            const page = await nextPage;
            nextPage =
                page.hasMore && cache === activeCache
                    ? requestPage(page.cursor)
                    : null;
            // Its failure is raised by the await above, unless storing this page fails first.
            nextPage?.catch(() => {});
            await storePage(page);
        }
    };

    const updateCache = async cache => {
        if (!cache.isIndexed) {
            await loadCache(cache);
        }
        if (cache.branchId && cache === activeCache) {
            await downloadChanges(cache);
            indexCache(cache);
        }
    };

    /** Fetches every change since the last sync. Resolves to false, with `error` in the store, on failure. */
    const syncChanges = coalesceCalls(async () => {
        try {
            if (activeCache.manifest.scopeKey) {
                await updateCache(activeCache);
            }
            return true;
        } catch (error) {
            store.setState({ error });
            return false;
        }
    }, runSerially);

    /**
     * Switches to the copy for `scopeKey`, discarding any other on disk. A null `scopeKey` closes
     * the copy and keeps the disk; with a null `branchId` the copy stays empty.
     */
    const setScope = (scopeKey, branchId) => {
        activeCache = createCache(scopeKey, scopeKey && branchId);
        store.setState(buildState());
        return syncChanges();
    };

    return { store, setScope, syncChanges };
};
