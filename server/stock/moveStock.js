import Big from "big.js";
import sql from "sql-template-tag";
import { indexRecords } from "../../rules/collections.js";
import { ZERO } from "../../rules/money.js";
import {
    createShortageError,
    getAvailableQuantity,
} from "../../rules/stock.js";
import { createOrderedId } from "../database/ids.js";
import { buildInsert, queueRows } from "../database/inserts.js";
import { prepareStatement } from "../database/statements.js";
import { alertLowStock } from "./lowStock.js";

const getLevelKey = ({ productId, branchId }) => `${productId} ${branchId}`;

const parseChange = change => ({
    levelKey: getLevelKey(change),
    id: change.id,
    productId: change.productId,
    branchId: change.branchId,
    type: change.type,
    reason: change.reason,
    quantity: Big(change.quantity ?? ZERO),
    reserved: Big(change.reserved ?? ZERO),
    initialMinimum: change.initialMinimum ?? 0,
});

const sumChangesByLevel = changes => {
    const netChanges = new Map();
    for (const change of changes) {
        const previous = netChanges.get(change.levelKey);
        netChanges.set(
            change.levelKey,
            previous
                ? {
                      ...change,
                      quantity: change.quantity.plus(previous.quantity),
                      reserved: change.reserved.plus(previous.reserved),
                  }
                : change,
        );
    }
    return netChanges;
};

/** Applies `changes` and returns the new levels. The ORDER BY fixes the order of the row locks. */
const updateLevels = async (tx, changes) => {
    const netChanges = sumChangesByLevel(changes);
    const rows = [...netChanges.values()].map(change => ({
        productId: change.productId,
        branchId: change.branchId,
        quantity: change.quantity,
        reserved: change.reserved,
        minQuantity: change.initialMinimum,
    }));
    const levels = await tx.beforeInserts.queryRows(
        prepareStatement(sql`
            ${buildInsert("stock", rows, { updatedAt: tx.now })} order by 1, 2
            on conflict (product_id, branch_id) do update
            set quantity = stock.quantity + excluded.quantity,
                reserved = stock.reserved + excluded.reserved,
                updated_at = excluded.updated_at
            returning product_id, branch_id, quantity, reserved, min_quantity, counted_at, low_alert_day`),
    );
    for (const level of levels) {
        level.quantity = Big(level.quantity);
        level.netChange = netChanges.get(getLevelKey(level));
        level.key = level.netChange.levelKey;
    }
    return levels;
};

const assertStockAvailable = async (tx, levels) => {
    const shortLevel = levels.find(
        level =>
            getAvailableQuantity(level).lt(ZERO) &&
            getAvailableQuantity(level.netChange).lt(0),
    );
    if (shortLevel) {
        const { name } = await tx.queryRow(
            sql`select name from products where id = ${shortLevel.productId}`,
        );
        throw createShortageError(
            name,
            getAvailableQuantity(shortLevel).minus(
                getAvailableQuantity(shortLevel.netChange),
            ),
        );
    }
};

const findCorrection = (
    { productId, branchId, quantity, countedAt, netChange },
    occurredAt,
) => {
    if (netChange.quantity.gte(0)) {
        return null;
    }
    const correction = { productId, branchId, type: "adjust" };
    if (occurredAt && countedAt > occurredAt) {
        return {
            ...correction,
            quantity: netChange.quantity.neg(),
            reason: "Already taken off by a count",
        };
    }
    if (quantity.lt(0)) {
        return {
            ...correction,
            quantity: quantity.neg(),
            reason: "More left than was on record",
            isShortage: true,
        };
    }
    return null;
};

// Works backwards from the final levels to the quantity after each movement.
const buildMovementRows = (movements, levels) => {
    const quantities = new Map(
        levels.map(level => [level.key, level.quantity]),
    );
    return movements
        .toReversed()
        .map(
            ({ levelKey, id, productId, branchId, type, reason, quantity }) => {
                const quantityAfter = quantities.get(levelKey);
                quantities.set(levelKey, quantityAfter.minus(quantity));
                return {
                    id: id ?? createOrderedId(),
                    productId,
                    branchId,
                    type,
                    reason,
                    quantity,
                    quantityAfter,
                };
            },
        )
        .reverse();
};

const mergeLevels = levels => [...indexRecords(levels, "key").values()];

/**
 * The only writer of stock levels and movements. Call it once per transaction, after any
 * shift, sale, order, product or customer lock.
 *
 * Each of `changes` is `{productId, branchId}` with a movement (`type`, signed `quantity`,
 * `reason?`, `id?`), a signed change of `reserved`, or both. `initialMinimum` is the minimum
 * of a level that the change creates.
 *
 * `onShortage` is "refuse" (409 past what is available), "adjust" (an adjustment goes in
 * first, so stock stops at 0) or "allow". `occurredAt` backdates an offline sale.
 * `summarizeAlerts` sends one low-stock notification for all products.
 *
 * Returns the adjustments that covered a shortage.
 */
export const moveStock = async (
    tx,
    user,
    {
        changes,
        refId = null,
        onShortage = "refuse",
        occurredAt,
        summarizeAlerts,
    },
) => {
    let appliedChanges = changes.map(parseChange);
    let levels = await updateLevels(tx, appliedChanges);
    if (onShortage === "refuse") {
        await assertStockAvailable(tx, levels);
    }

    const corrections =
        onShortage === "adjust"
            ? levels
                  .map(level => findCorrection(level, occurredAt))
                  .filter(Boolean)
            : [];
    if (corrections.length > 0) {
        const adjustments = corrections.map(parseChange);
        levels = mergeLevels([
            ...levels,
            ...(await updateLevels(tx, adjustments)),
        ]);
        appliedChanges = [...adjustments, ...appliedChanges];
    }

    const movements = appliedChanges.filter(
        ({ type, quantity }) => type && !quantity.eq(ZERO),
    );
    const movedKeys = new Set(movements.map(({ levelKey }) => levelKey));
    const movedLevels = levels.filter(({ key }) => movedKeys.has(key));
    queueRows(tx, "stock_movements", buildMovementRows(movements, levels), {
        refId,
        userId: user.id,
        createdAt: occurredAt ?? tx.now,
    });
    await alertLowStock(tx, user, movedLevels, { summarizeAlerts });

    for (const branchId of new Set(levels.map(level => level.branchId))) {
        tx.queueSignal({ topic: "catalogue", orgId: user.orgId, branchId });
    }
    return corrections.filter(({ isShortage }) => isShortage);
};
