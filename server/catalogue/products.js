import sql from "sql-template-tag";
import { RuleError } from "../../rules/errors.js";
import {
    buildProductSearchText,
    normalizeBarcode,
    normalizeSku,
} from "../../rules/products.js";
import { insertRow } from "../database/inserts.js";
import { updateRow } from "../database/statements.js";
import { requireRecord } from "../http/errors.js";

/** The columns derived from a product's name, SKU and barcode. */
export const buildProductKeys = product => ({
    skuKey: normalizeSku(product.sku),
    barcodeKey: product.barcode ? normalizeBarcode(product.barcode) : null,
    searchText: buildProductSearchText(product),
});

/** Returns the organization's products or refuses with 404. The default lock only blocks deletion. */
export const lockProducts = async (
    tx,
    user,
    productIds,
    lockClause = sql`for key share`,
) => {
    const products = await tx.queryRows(sql`
        select * from products
        where id = any (${productIds}) and org_id = ${user.orgId} and not deleted
        order by id ${lockClause}`);
    requireRecord(products.length === new Set(productIds).size, "product");
    return products;
};

export const createProduct = async (tx, user, product) => {
    await insertRow(tx, "products", {
        ...product,
        ...buildProductKeys(product),
        taxRate: product.taxRate ?? 0,
        orgId: user.orgId,
    });
    tx.queueSignal({ topic: "catalogue", orgId: user.orgId });
};

export const updateProduct = async (tx, user, productId, changes) => {
    const [storedProduct] = await lockProducts(
        tx,
        user,
        [productId],
        sql`for no key update`,
    );
    const product = { ...storedProduct, ...changes };
    await updateRow(tx, "products", productId, {
        ...changes,
        ...buildProductKeys(product),
        taxRate: product.taxRate ?? 0,
    });
    tx.queueSignal({ topic: "catalogue", orgId: user.orgId });
};

export const hasProductHistory = async (db, productId) => {
    const { hasHistory } = await db.queryRow(sql`
        select exists (select from stock_movements where product_id = ${productId})
            or exists (select from order_lines where product_id = ${productId}) as has_history`);
    return hasHistory;
};

export const deleteProduct = async (tx, user, productId) => {
    await lockProducts(tx, user, [productId], sql`for update`);
    await tx.execute(
        sql`delete from count_lines where product_id = ${productId} and count_id is null`,
    );
    if (await hasProductHistory(tx, productId)) {
        throw new RuleError(
            "product_in_use",
            "This product has movements or orders. Archive it instead.",
        );
    }
    await updateProduct(tx, user, productId, { archived: true, deleted: true });
};
