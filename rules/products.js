import { buildSearchText } from "./text.js";

export const DEFAULT_UNIT = "each";

/** Returns the comparison key of a barcode: UPC-A and its zero-padded EAN-13 form are equal. */
export const normalizeBarcode = barcode =>
    /^\d{12}$/.test(barcode) ? `0${barcode}` : barcode;

export const normalizeSku = sku => sku.toLowerCase();

export const buildProductSearchText = ({ name, sku, barcode }) =>
    buildSearchText([name, sku, barcode && normalizeBarcode(barcode)]);
