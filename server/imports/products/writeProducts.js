import { buildProductKeys } from "../../catalogue/products.js";
import { insertRows } from "../../database/statements.js";
import { setMinimumQuantities } from "../../stock/minimums.js";
import { moveStock } from "../../stock/moveStock.js";
import { applyChanges } from "../bulkUpdate.js";
import { LOCK_BATCH_SIZE, splitIntoBatches } from "../planning.js";

export const UPDATABLE_FIELDS = [
    "name",
    "barcode",
    "category",
    "unit",
    "price",
    "cost",
    "taxRate",
    "archived",
];

const PRODUCT_TABLE = {
    table: "products",
    fieldNames: ["sku", ...UPDATABLE_FIELDS],
    deriveFields: buildProductKeys,
};

const buildProductRow = ({ id, record }, orgId) => ({
    id,
    orgId,
    sku: record.sku,
    name: record.name,
    price: record.price,
    barcode: record.barcode ?? null,
    category: record.category ?? null,
    unit: record.unit ?? "each",
    cost: record.cost ?? 0,
    taxRate: record.taxRate ?? 0,
    archived: record.archived ?? false,
    ...buildProductKeys(record),
});

const writeStock = async (tx, { user, branchId }, entries) => {
    if (entries.some(entry => entry.changesMinimum)) {
        // Passing every entry takes all the stock locks in one ordered pass.
        await setMinimumQuantities(
            tx,
            user,
            branchId,
            entries.map(({ id, minQuantity }) => ({
                productId: id,
                minQuantity,
            })),
        );
    }
    const changes = entries
        .filter(entry => entry.opensStock)
        .map(({ id, record }) => ({
            productId: id,
            branchId,
            type: "in",
            quantity: record.quantity,
            reason: "Opening stock",
        }));
    if (changes.length > 0) {
        await moveStock(tx, user, {
            changes,
            onShortage: "allow",
            summarizeAlerts: true,
        });
    }
};

const writeProducts = async (tx, { orgId }, entries) => {
    await applyChanges(
        tx,
        PRODUCT_TABLE,
        entries.filter(entry => entry.changes),
    );
    await insertRows(
        tx,
        "products",
        entries
            .filter(entry => entry.isNew)
            .map(entry => buildProductRow(entry, orgId)),
    );
    tx.queueSignal({ topic: "catalogue", orgId });
};

/**
 * One transaction writes the whole import, with one exception. A sale waits for its products'
 * stock rows, so when many stored rows change, the minimums of products on sale follow in batches.
 */
export const buildProductTransactions = (job, entries) => {
    const stockEntries = entries.filter(
        entry => entry.opensStock || entry.changesMinimum,
    );
    const isDeferred = entry =>
        entry.hasMovements && stockEntries.length > LOCK_BATCH_SIZE;
    return [
        async tx => {
            await writeProducts(tx, job.user, entries);
            await writeStock(
                tx,
                job,
                stockEntries.filter(entry => !isDeferred(entry)),
            );
        },
        ...splitIntoBatches(stockEntries.filter(isDeferred)).map(
            batch => tx => writeStock(tx, job, batch),
        ),
    ];
};
