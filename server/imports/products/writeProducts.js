import { splitIntoBatches } from "../../../rules/collections.js";
import { DEFAULT_UNIT } from "../../../rules/products.js";
import { isLowStock } from "../../../rules/stock.js";
import { buildProductKeys } from "../../catalogue/products.js";
import { insertRows } from "../../database/inserts.js";
import { setMinimumQuantities } from "../../stock/minimums.js";
import { moveStock } from "../../stock/moveStock.js";
import { BATCH_SIZE, insertInBatches } from "../batches.js";
import { applyChanges } from "../bulkUpdate.js";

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

const buildProductRow = ({ id, record }) => ({
    id,
    sku: record.sku,
    name: record.name,
    price: record.price,
    barcode: record.barcode ?? null,
    category: record.category ?? null,
    unit: record.unit ?? DEFAULT_UNIT,
    cost: record.cost ?? 0,
    taxRate: record.taxRate ?? 0,
    archived: record.archived ?? false,
    ...buildProductKeys(record),
});

const writeStock = async (tx, { user, branchId }, entries) => {
    // moveStock creates a new product's level with its minimum, in one write.
    const minimumEntries = entries.filter(
        entry => !(entry.isNew && entry.opensStock),
    );
    if (minimumEntries.some(entry => entry.changesMinimum)) {
        // Passing unchanged minimums too takes all the stock locks in one ordered pass.
        await setMinimumQuantities(
            tx,
            user,
            branchId,
            minimumEntries.map(({ id, minQuantity }) => ({
                productId: id,
                minQuantity,
            })),
        );
    }
    const changes = entries
        .filter(entry => entry.opensStock)
        .map(({ id, record, minQuantity }) => ({
            productId: id,
            branchId,
            type: "in",
            quantity: record.quantity,
            reason: "Opening stock",
            initialMinimum: minQuantity,
        }));
    if (changes.length > 0) {
        await moveStock(tx, user, {
            changes,
            onShortage: "allow",
            summarizeAlerts: true,
        });
    }
};

const changesStock = entry => entry.opensStock || entry.changesMinimum;

const opensLow = ({ opensStock, record, minQuantity }) =>
    opensStock && isLowStock({ quantity: record.quantity, minQuantity });

/**
 * Decides when an entry's stock is written:
 * - "insert": with its new product, which no other transaction can see or lock.
 * - "final": in the main transaction's last step, which sends the one low-stock summary.
 * - "deferred": after it, in batches, because sales wait for the stock rows of products on sale.
 */
const chooseStockStep = (entry, defersMinimums) => {
    if (!changesStock(entry)) {
        return null;
    }
    if (entry.isNew && !opensLow(entry)) {
        return "insert";
    }
    return entry.hasMovements && defersMinimums ? "deferred" : "final";
};

/** One transaction writes everything, except minimums that would keep sales waiting. */
export const buildProductTransactions = (job, entries) => {
    const { orgId } = job.user;
    const defersMinimums =
        entries.filter(entry => chooseStockStep(entry, false) === "final")
            .length > BATCH_SIZE;
    const filterByStep = (step, candidates) =>
        candidates.filter(
            entry => chooseStockStep(entry, defersMinimums) === step,
        );
    const newEntries = entries.filter(entry => entry.isNew);
    const changedEntries = entries.filter(
        entry => !entry.isNew && entry.isChanged,
    );

    const writeCatalogue = async tx => {
        const lockedEntries = await applyChanges(
            tx,
            PRODUCT_TABLE,
            changedEntries,
        );
        await insertInBatches(tx, newEntries, async batch => {
            await insertRows(tx, "products", batch.map(buildProductRow), {
                orgId,
            });
            await writeStock(tx, job, filterByStep("insert", batch));
        });
        await writeStock(
            tx,
            job,
            filterByStep("final", [...newEntries, ...lockedEntries]),
        );
        tx.queueSignal({ topic: "catalogue", orgId });
    };
    return [
        writeCatalogue,
        ...splitIntoBatches(
            filterByStep("deferred", changedEntries),
            BATCH_SIZE,
        ).map(batch => tx => writeStock(tx, job, batch)),
    ];
};
