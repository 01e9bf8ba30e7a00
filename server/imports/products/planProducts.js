import sql, { empty } from "sql-template-tag";
import { formatCount } from "../../../rules/format.js";
import { toQuantity } from "../../../rules/money.js";
import { assertBranchChosen, findChanges } from "../planning.js";
import { buildColumnQuestion } from "../questions.js";
import { listLookupKeys, matchProducts } from "./matchProducts.js";
import { resolveVariants } from "./variants.js";
import { buildProductTransactions, UPDATABLE_FIELDS } from "./writeProducts.js";

const ZERO_QUANTITY = toQuantity(0);

// Past this many rows, reading the whole catalogue is about as fast as looking each one up.
const MAX_LOOKUP_ROW_COUNT = 20_000;

const buildLookupFilter = rows => {
    if (rows.length > MAX_LOOKUP_ROW_COUNT) {
        return empty;
    }
    const { skuKeys, barcodeKeys } = listLookupKeys(rows);
    return sql`and (sku_key = any (${skuKeys}) or barcode_key = any (${barcodeKeys}))`;
};

const loadStoredProducts = (db, { user, branchId }, rows) =>
    db.queryRows(sql`
        select id, sku, sku_key, barcode, barcode_key, name, category, unit, price, cost, tax_rate, archived,
            quantity, min_quantity,
            coalesce(quantity <> 0, false) or exists (
                select from stock_movements where product_id = products.id and branch_id = ${branchId} offset 0
            ) as has_movements
        from products
        left join stock on product_id = products.id and branch_id = ${branchId}
        where org_id = ${user.orgId} and not deleted ${buildLookupFilter(rows)}`);

const buildEntry = ({ record, storedProduct }) => {
    const storedMinimum = storedProduct?.minQuantity ?? ZERO_QUANTITY;
    const { quantity = ZERO_QUANTITY, minQuantity = storedMinimum } = record;
    const changes =
        storedProduct && findChanges(storedProduct, record, UPDATABLE_FIELDS);
    const hasMovements = Boolean(storedProduct?.hasMovements);
    // Opening stock is a product's first movement at the branch, so a repeat never adds it again.
    const opensStock = !hasMovements && quantity !== ZERO_QUANTITY;
    const changesMinimum = minQuantity !== storedMinimum;
    return {
        id: storedProduct?.id,
        record,
        changes,
        minQuantity,
        hasMovements,
        opensStock,
        changesMinimum,
        isNew: !storedProduct,
        isChanged: Boolean(changes) || opensStock || changesMinimum,
    };
};

const describeIgnoredStock = matches => {
    const ignoredCount = matches.filter(
        ({ record, storedProduct }) =>
            storedProduct?.hasMovements &&
            findChanges(storedProduct, record, ["quantity"]),
    ).length;
    return ignoredCount > 0
        ? [
              `The file has another quantity for ${formatCount(ignoredCount, "product")} already stocked at this branch. That stock stays as it is; a stock count can change it.`,
          ]
        : [];
};

export const planProductImport = async (
    db,
    job,
    { rows, columns, problemLog },
) => {
    const productRows = resolveVariants(rows);
    const matches = matchProducts(
        productRows,
        await loadStoredProducts(db, job, productRows),
        problemLog,
    );
    const entries = matches.map(buildEntry);
    if (entries.some(entry => entry.opensStock || entry.changesMinimum)) {
        assertBranchChosen(job.branchId, "stock");
    }
    const needsNames = !columns.name && entries.length === 0;
    return {
        entries,
        questions: needsNames ? [buildColumnQuestion(job.kind, "name")] : [],
        notices: describeIgnoredStock(matches),
        transactions: buildProductTransactions(job, entries),
    };
};
