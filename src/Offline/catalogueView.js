import { toQuantity } from "../../rules/money.js";
import { normalizeBarcode, normalizeSku } from "../../rules/products.js";
import { buildSearchIndex } from "./searchIndex.js";

const ZERO = toQuantity(0);
const NO_STOCK = {
    quantity: ZERO,
    reserved: ZERO,
    minQuantity: ZERO,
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

const collectCategories = products =>
    [...new Set(filterActive(products).map(product => product.category))]
        .filter(Boolean)
        .sort();

const searchTable = (
    table,
    { text = "", archived = false, limit },
    matchesFilter = () => true,
) =>
    table.getDerived(buildSearchIndex)(text, {
        limit,
        isIncluded: row => row.archived === archived && matchesFilter(row),
    });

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
        listPromotions: () => promotions.getDerived(Array.from),
        countProducts: () => products.getDerived(filterActive).length,
        countLowProducts: () =>
            products.getDerived(filterActive).filter(isProductLow).length,
        searchCustomers: filter => searchTable(customers, filter),

        searchProducts: ({ category, lowOnly, ...filter }) =>
            searchTable(
                products,
                filter,
                product =>
                    (!category || product.category === category) &&
                    (!lowOnly || isProductLow(product)),
            ),

        findProductByCode: code => {
            const { byBarcode, bySku } = products.getDerived(indexByCode);
            return (
                byBarcode.get(normalizeBarcode(code)) ??
                bySku.get(normalizeSku(code)) ??
                null
            );
        },
    };
};
