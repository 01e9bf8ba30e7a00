import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { splitIntoBatches } from "../../rules/collections.js";
import { buildProductSearchText } from "../../rules/products.js";
import { splitSearchTerms } from "../../rules/text.js";
import {
    createEmptyTables,
    loadCatalogue,
    saveCatalogue,
} from "../../src/Offline/catalogueStorage.js";
import { createCatalogueView } from "../../src/Offline/catalogueView.js";
import { createJsonStorage } from "../../src/Offline/jsonStorage.js";
import { createMapStorage } from "../support/mapStorage.js";

const SEED = 20270108;
const WORDS = ["Café", "tea", "RICE", '12"', "a\\b", "oil", "Ñu"];
const MANIFEST = {
    scopeKey: "scope",
    cursor: "cursor",
    generation: 1,
    isComplete: true,
};

const wordsArbitrary = fc
    .array(fc.constantFrom(...WORDS), { maxLength: 3 })
    .map(words => words.join(" "));

const products = fc
    .sample(fc.record({ id: fc.noBias(fc.uuid()), words: wordsArbitrary }), {
        seed: SEED,
        numRuns: 1800,
    })
    .map(({ id, words }, index) => {
        const product = {
            id,
            name: `${words} ${index}`.trim(),
            sku: `É"${index}`,
            barcode: String(100_000_000_000 + index),
            category: `Aisle ${index % 3}`,
            archived: index % 3 === 2,
        };
        return { ...product, searchText: buildProductSearchText(product) };
    });
const sortedProducts = products.toSorted((left, right) =>
    left.searchText < right.searchText ? -1 : 1,
);

const createStorage = () =>
    createJsonStorage(createMapStorage(new Map(), applyWrite => applyWrite()));

const storeProducts = async rows => {
    const storage = createStorage();
    const tables = createEmptyTables();
    tables.products.upsertRows(rows);
    await saveCatalogue(storage, { tables, manifest: MANIFEST });
    return storage;
};

const storeVersion1 = async slots => {
    const storage = createStorage();
    await storage.writeValues({
        "catalogue/manifest": MANIFEST,
        "catalogue/stock/00000": [{ id: products[0].id, quantity: "7.000" }],
        ...Object.fromEntries(
            splitIntoBatches(slots, 500).map((rows, index) => [
                `catalogue/products/0000${index}`,
                rows,
            ]),
        ),
    });
    return storage;
};

const openCatalogue = async storage => {
    const { tables, manifest } = await loadCatalogue(storage, "scope");
    return {
        manifest,
        view: createCatalogueView(tables),
        countParsedChunks: () =>
            tables.products.chunks.filter(chunk => chunk.isParsed()).length,
    };
};

for (const [order, rows] of [
    ["name order", sortedProducts],
    ["no order", products],
]) {
    test(`a search of rows stored in ${order} equals a scan of every row`, async () => {
        const storage = await storeProducts(rows);
        await fc.assert(
            fc.asyncProperty(
                wordsArbitrary,
                fc.constantFrom(1, 40, 600, Infinity),
                async (text, limit) => {
                    const { view } = await openCatalogue(storage);
                    const expectedProducts = sortedProducts.filter(
                        ({ archived, searchText }) =>
                            !archived &&
                            splitSearchTerms(text).every(term =>
                                searchText.includes(term),
                            ),
                    );

                    assert.deepEqual(
                        view.searchProducts({ text, limit }),
                        expectedProducts.slice(0, limit),
                    );
                },
            ),
            { seed: SEED, numRuns: 40 },
        );
    });
}

for (const [key, findProduct] of [
    ["id", (view, { id }) => view.getProduct(id)],
    [
        "SKU in another case",
        (view, { sku }) => view.findProductByCode(sku.toLowerCase()),
    ],
    ["barcode", (view, { barcode }) => view.findProductByCode(barcode)],
    [
        "padded barcode",
        (view, { barcode }) => view.findProductByCode(`0${barcode}`),
    ],
]) {
    test(`finding a product by its ${key} parses only its chunk`, async () => {
        const { view, countParsedChunks } = await openCatalogue(
            await storeProducts(products),
        );

        assert.deepEqual(findProduct(view, products[1234]), products[1234]);
        assert.equal(countParsedChunks(), 1);
    });
}

test("listing the first products parses only the first chunk", async () => {
    const { view, countParsedChunks } = await openCatalogue(
        await storeProducts(sortedProducts),
    );

    view.searchProducts({ limit: 40 });

    assert.equal(countParsedChunks(), 1);
});

test("the categories of active products are known with no chunk parsed", async () => {
    const { view, countParsedChunks } = await openCatalogue(
        await storeProducts(products),
    );

    assert.deepEqual(view.listCategories(), ["Aisle 0", "Aisle 1"]);
    assert.equal(countParsedChunks(), 0);
});

test("a version 1 catalogue opens whole, around the gaps of removed rows", async () => {
    const { view, manifest } = await openCatalogue(
        await storeVersion1([...Array(300).fill(null), ...products]),
    );

    assert.deepEqual(
        view.searchProducts({}),
        sortedProducts.filter(({ archived }) => !archived),
    );
    assert.equal(view.getStock(products[0].id).quantity, "7.000");
    assert.equal(manifest.cursor, "cursor");
});

test("a version 1 catalogue is migrated once", async context => {
    const storage = await storeVersion1(products);
    await openCatalogue(storage);
    const writeValues = context.mock.method(storage, "writeValues");

    await openCatalogue(storage);

    assert.equal(writeValues.mock.callCount(), 0);
});
