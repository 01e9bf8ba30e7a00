import { hash } from "node:crypto";
import { indexRecords } from "../../../rules/collections.js";
import { normalizeBarcode, normalizeSku } from "../../../rules/products.js";
import { foldSearchText } from "../../../rules/text.js";
import { canonicalizeName, findNameProblem } from "../planning.js";
import { quoteText } from "../problemLog.js";

const SKU_PREFIX_LENGTH = 4;
const SKU_DIGEST_LENGTH = 12;

/** A short SKU that depends on the whole name, but not on how it was typed. */
const generateSku = name => {
    const canonicalName = canonicalizeName(name);
    const prefix = foldSearchText(canonicalName)
        .replace(/[^a-z\d]/g, "")
        .slice(0, SKU_PREFIX_LENGTH);
    const digest = hash("sha256", canonicalName).slice(0, SKU_DIGEST_LENGTH);
    return `${prefix || "item"}-${digest}`.toUpperCase();
};

/** Lists every SKU key and barcode key under which matchProducts may look for a row's stored product. */
export const listLookupKeys = rows => ({
    skuKeys: rows
        .flatMap(
            ({ values: { sku, barcode, name } }) =>
                sku ?? [barcode, name && generateSku(name)],
        )
        .filter(Boolean)
        .map(normalizeSku),
    barcodeKeys: rows
        .map(({ values }) => values.barcode)
        .filter(Boolean)
        .map(normalizeBarcode),
});

/**
 * Gives each importable row its SKU and barcode, and finds the stored product that it updates.
 * Returns `{record, storedProduct}` for each; other rows are logged as skipped.
 */
export const matchProducts = (rows, storedProducts, problemLog) => {
    const storedBySku = indexRecords(storedProducts, "skuKey");
    const storedByBarcode = indexRecords(storedProducts, "barcodeKey");
    const rowNumbersBySku = new Map();
    const rowNumbersByBarcode = new Map();

    const findBarcodeConflict = (barcodeKey, sku) => {
        if (rowNumbersByBarcode.has(barcodeKey)) {
            return `is already on row ${rowNumbersByBarcode.get(barcodeKey)}`;
        }
        const owner = storedByBarcode.get(barcodeKey);
        return owner && sku && owner.skuKey !== normalizeSku(sku)
            ? `belongs to ${quoteText(owner.name)}`
            : null;
    };

    const resolveCodes = row => {
        const { sku, barcode, name } = row.values;
        const barcodeKey = barcode && normalizeBarcode(barcode);
        const conflict = barcode && findBarcodeConflict(barcodeKey, sku);
        if (conflict) {
            problemLog.dropValue(
                row,
                "barcode",
                `Barcode ${quoteText(barcode)} ${conflict}.`,
            );
        }
        if (!barcode || conflict) {
            return { sku: sku ?? (name && generateSku(name)) };
        }
        const owner = storedByBarcode.get(barcodeKey);
        return {
            sku: sku ?? owner?.sku ?? barcode,
            barcode: owner?.barcode ?? barcode,
            barcodeKey,
        };
    };

    const matches = [];
    for (const row of rows) {
        const { values, errors, rowNumber } = row;
        const { sku, barcode, barcodeKey } = resolveCodes(row);
        const skuKey = sku && normalizeSku(sku);
        const storedProduct = storedBySku.get(skuKey);
        const name = values.name ?? storedProduct?.name;
        const nameProblem = errors.name ?? findNameProblem(name);
        if (nameProblem) {
            problemLog.skipRow(row, "name", nameProblem);
        } else if (values.price === undefined) {
            problemLog.skipRow(
                row,
                "price",
                errors.price ?? "Price is missing.",
            );
        } else if (rowNumbersBySku.has(skuKey)) {
            const subject = values.sku
                ? `SKU ${quoteText(sku)}`
                : quoteText(name);
            problemLog.skipRow(
                row,
                values.sku ? "sku" : "name",
                `${subject} is already on row ${rowNumbersBySku.get(skuKey)}.`,
            );
        } else {
            rowNumbersBySku.set(skuKey, rowNumber);
            rowNumbersByBarcode.set(barcodeKey, rowNumber);
            matches.push({
                record: Object.assign(values, { name, sku, barcode }),
                storedProduct,
            });
        }
    }
    return matches;
};
