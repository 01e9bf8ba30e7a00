import { createStore } from "zustand/vanilla";
import { isLowStock } from "../../rules/stock.js";
import { createCatalogueView } from "./catalogueView.js";
import { createChunkedTable } from "./chunkedTable.js";
import { coalesceCalls, createSerialExecutor } from "./concurrency.js";

const KEY_PREFIX = "catalogue/";
const MANIFEST_KEY = `${KEY_PREFIX}manifest`;
const TABLE_NAMES = ["products", "stock", "promotions", "customers"];
const EMPTY_MANIFEST = {
    scopeKey: null,
    cursor: null,
    generation: 0,
    isComplete: false,
    loadedCount: 0,
    totalCount: null,
};

const getTablePrefix = tableName => `${KEY_PREFIX}${tableName}/`;

const createTables = (chunksByTable = []) =>
    Object.fromEntries(
        TABLE_NAMES.map((name, index) => [
            name,
            createChunkedTable(getTablePrefix(name), chunksByTable[index]),
        ]),
    );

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
            rows.map(row => ({
                generation,
                low: name === "stock" ? isLowStock(row) : undefined,
                ...row,
            })),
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
        tables: createTables(),
        manifest: { ...EMPTY_MANIFEST, scopeKey },
    });
    let activeCache = createCache(null, null);

    const buildState = () => ({
        ...activeCache.manifest,
        view: createCatalogueView(activeCache.tables),
        error: null,
    });
    const store = createStore(buildState);
    const runSerially = createSerialExecutor();

    const loadCache = async cache => {
        const storedManifest = await storage.readValue(MANIFEST_KEY);
        if (storedManifest?.scopeKey === cache.manifest.scopeKey) {
            cache.tables = createTables(
                await Promise.all(
                    TABLE_NAMES.map(name =>
                        storage.readByPrefix(getTablePrefix(name)),
                    ),
                ),
            );
            cache.manifest = storedManifest;
        } else {
            await storage.removeValue(MANIFEST_KEY);
            await storage.removeByPrefix(KEY_PREFIX);
        }
        cache.isLoaded = true;
        store.setState(buildState());
    };

    // The chunks and the cursor are written atomically; after a failure they stay dirty.
    const saveCache = async ({ tables, manifest }) => {
        const chunks = Object.values(tables).flatMap(table =>
            table.listDirtyChunks(),
        );
        await storage.writeValues({
            ...Object.fromEntries(chunks),
            [MANIFEST_KEY]: manifest,
        });
        Object.values(tables).forEach(table => table.markSaved());
    };

    const updateCache = async cache => {
        if (!cache.isLoaded) {
            await loadCache(cache);
        }
        let hasMore = Boolean(cache.branchId);
        while (hasMore && cache === activeCache) {
            const page = await api.getCatalogueChanges({
                branchId: cache.branchId,
                cursor: cache.manifest.cursor,
            });
            cache.manifest = applyPage(cache, page);
            store.setState(buildState());
            await saveCache(cache);
            hasMore = page.hasMore;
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
