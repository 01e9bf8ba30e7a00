import { Readable } from "node:stream";
import sql from "sql-template-tag";
import { splitIntoBatches } from "../../../rules/collections.js";
import { getScopedBranchIds } from "../../http/access.js";
import { CSV_BATCH_SIZE } from "../../http/csv.js";

// Codes that a spreadsheet would strip of leading zeros, or show as 7.5E+12, and those that look protected already.
const FRAGILE_CODE = /^(0\d+|\d{12,}|\d[\d.,]*e\+?\d+|'+\d[\d.,e+]*)$/i;

export const EXPORT_COLUMNS = {
    sku: "SKU",
    name: "Name",
    barcode: "Barcode",
    category: "Category",
    unit: "Unit",
    price: "Price",
    cost: "Cost",
    taxRate: "Tax rate",
    quantity: "Stock",
    minQuantity: "Minimum stock",
    archived: "Archived",
};

const protectCode = code => (FRAGILE_CODE.test(code) ? `'${code}` : code);

// The importer refuses to guess whether a bare 0.5 is 0.5% or 50%.
const formatTaxRate = rate => (rate > 0 && rate < 1 ? `${rate}%` : rate);

const buildExportQuery = (user, query, productIds) => sql`
    select sku, name, barcode, category, unit, price, cost, trim_scale(tax_rate) as tax_rate, level.*, archived
    from products, lateral (
        select trim_scale(coalesce(sum(quantity), 0)) as quantity,
            trim_scale(coalesce(sum(min_quantity), 0)) as min_quantity
        from stock
        where product_id = products.id and branch_id = any (${getScopedBranchIds(user, query)})
    ) as level
    where id = any (${productIds})
    order by name, id`;

const loadBatches = async function* (db, user, query) {
    const { productIds } = await db.queryRow(sql`
        select coalesce(json_agg(id order by name, id), '[]') as product_ids
        from products
        where org_id = ${user.orgId} and not deleted`);
    for (const batch of splitIntoBatches(productIds, CSV_BATCH_SIZE)) {
        const products = await db.queryRows(
            buildExportQuery(user, query, batch),
        );
        yield products.map(product => ({
            ...product,
            sku: protectCode(product.sku),
            barcode: protectCode(product.barcode),
            taxRate: formatTaxRate(product.taxRate),
            archived: product.archived ? "Yes" : "No",
        }));
    }
};

/** Streams every product with its stock. PostgreSQL reads the next batch while one is formatted. */
export const streamExportBatches = (db, user, query) =>
    Readable.from(loadBatches(db, user, query), { highWaterMark: 2 });
