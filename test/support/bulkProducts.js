import { randomUUID } from "node:crypto";
import { buildProductKeys } from "../../server/catalogue/products.js";
import { insertRows } from "../../server/database/inserts.js";

/** Inserts `productCount` products at 1.00, with no stock, in one statement, and returns them. */
export const insertBulkProducts = async (db, orgId, productCount) => {
    const products = Array.from({ length: productCount }, (_, index) => ({
        id: randomUUID(),
        orgId,
        sku: `BULK-${index}`,
        name: `Bulk product ${index}`,
        unit: "each",
        price: "1.00",
        cost: "0.50",
    }));
    await insertRows(
        db,
        "products",
        products.map(product => ({ ...product, ...buildProductKeys(product) })),
    );
    return products;
};
