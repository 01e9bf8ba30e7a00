import { toQuantity } from "../../rules/money.js";
import { normalizeBarcode, normalizeSku } from "../../rules/products.js";
import { foldSearchText } from "../../rules/text.js";
import { buildSearchIndex, searchTable } from "./searchIndex.js";

const ZERO_QUANTITY = toQuantity(0);
const NO_STOCK = {
    quantity: ZERO_QUANTITY,
    reserved: ZERO_QUANTITY,
    minQuantity: ZERO_QUANTITY,
    low: true,
};

const indexByCode = products => {
    const byBarcode = new Map();
    const bySku = new Map();
    for (const product of products) {
        bySku.set(normalizeSku(product.sku), product);
        if (product.barcode) {
            byBarcode.set(normalizeBarcode(product.barcode), product);
        }
    }
    return { byBarcode, bySku };
};

const filterActive = rows => rows.filter(row => !row.archived);

const collectCategories = chunks =>
    [...new Set(chunks.flatMap(chunk => chunk.getSummary().categories))].sort();

/** The indexes that the view derives from each chunk of a table. */
export const INDEX_BUILDERS = {
    products: [indexByCode, buildSearchIndex],
    customers: [buildSearchIndex],
};

const searchRecords = (
    table,
    { text = "", archived = false, limit },
    matchesFilter = () => true,
) =>
    searchTable(table, {
        text,
        limit,
        isIncluded: row => row.archived === archived && matchesFilter(row),
    });

const findProductByCode = (products, code) => {
    // A product's searchText holds its SKU and both forms of its barcode.
    const foldedCode = foldSearchText(code);
    const isCandidate = chunk =>
        chunk.hasDerived(indexByCode) ||
        (chunk.mayContain(foldedCode) &&
            chunk.getRows().some(row => row?.searchText.includes(foldedCode)));
    const indexes = products.chunks
        .filter(isCandidate)
        .map(chunk => chunk.getDerived(indexByCode));
    const findProduct = (indexName, key) =>
        indexes.map(index => index[indexName].get(key)).find(Boolean);
    return (
        findProduct("byBarcode", normalizeBarcode(code)) ??
        findProduct("bySku", normalizeSku(code)) ??
        null
    );
};

const sumOverChunks = (table, countRows) =>
    table.chunks.reduce((sum, chunk) => sum + countRows(chunk), 0);

/** Read-only queries over the cached tables. None of them waits for the network. */
export const createCatalogueView = (
    tables,
    getStock = productId => tables.stock.getRow(productId) ?? NO_STOCK,
) => {
    const { products, promotions, customers } = tables;
    const isProductLow = product => getStock(product.id).low;

    return {
        getProduct: products.getRow,
        getCustomer: customers.getRow,
        getStock,
        replaceStock: getOtherStock =>
            createCatalogueView(tables, getOtherStock),
        listCategories: () => products.getDerived(collectCategories),
        listPromotions: promotions.listRows,
        countProducts: () =>
            sumOverChunks(products, chunk => chunk.getSummary().activeCount),
        countLowProducts: () =>
            sumOverChunks(
                products,
                chunk =>
                    chunk.getDerived(filterActive).filter(isProductLow).length,
            ),
        searchCustomers: filter => searchRecords(customers, filter),

        searchProducts: ({ category, lowOnly, ...filter }) =>
            searchRecords(
                products,
                filter,
                product =>
                    (!category || product.category === category) &&
                    (!lowOnly || isProductLow(product)),
            ),

        findProductByCode: code => findProductByCode(products, code),
    };
};
