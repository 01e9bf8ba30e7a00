import { randomUUID } from "node:crypto";
import Big from "big.js";
import sql from "sql-template-tag";
import { toQuantity } from "../../rules/money.js";
import {
    createShortageError,
    getAvailableQuantity,
} from "../../rules/stock.js";
import { prepareStatement, queueRows } from "../database/statements.js";
import { alertLowStock } from "./lowStock.js";

const getLevelKey = ({ productId, branchId }) => `${productId} ${branchId}`;

const sumChangesByLevel = changes => {
    const netChanges = new Map();
    for (const change of changes) {
        const { productId, branchId, quantity = 0, reserved = 0 } = change;
        const previous = netChanges.get(getLevelKey(change));
        netChanges.set(getLevelKey(change), {
            productId,
            branchId,
            quantity: Big(quantity).plus(previous?.quantity ?? 0),
            reserved: Big(reserved).plus(previous?.reserved ?? 0),
            initialMinimum: change.initialMinimum ?? 0,
        });
    }
    return netChanges;
};

/** Applies `changes` and returns the new levels. The ORDER BY fixes the order of the row locks. */
const updateLevels = async (tx, changes) => {
    const netChanges = sumChangesByLevel(changes);
    const rows = [...netChanges.values()];
    const levels = await tx.queryRows(
        prepareStatement(sql`
            insert into stock (product_id, branch_id, quantity, reserved, min_quantity, updated_at)
            select *, ${tx.now}::timestamptz
            from json_to_recordset(${JSON.stringify(rows)})
                as change ("productId" uuid, "branchId" uuid, quantity numeric, reserved numeric, "initialMinimum" numeric)
            order by 1, 2
            on conflict (product_id, branch_id) do update
            set quantity = stock.quantity + excluded.quantity,
                reserved = stock.reserved + excluded.reserved,
                updated_at = excluded.updated_at
            returning product_id, branch_id, quantity, reserved, min_quantity, counted_at, low_alert_day`),
    );
    return levels.map(level => ({
        netChange: netChanges.get(getLevelKey(level)),
        ...level,
    }));
};

const assertStockAvailable = async (tx, levels) => {
    const shortLevel = levels.find(
        level =>
            getAvailableQuantity(level).lt(0) &&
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
    if (Big(quantity).lt(0)) {
        return {
            ...correction,
            quantity: Big(quantity).neg(),
            reason: "More left than was on record",
            isShortage: true,
        };
    }
    return null;
};

// Works backwards from the final levels to the quantity after each movement.
const buildMovementRows = (movements, levels, sharedFields) => {
    const quantities = new Map(
        levels.map(level => [getLevelKey(level), Big(level.quantity)]),
    );
    return movements
        .toReversed()
        .map(movement => {
            const {
                id = randomUUID(),
                productId,
                branchId,
                type,
                quantity,
                reason = null,
            } = movement;
            const quantityAfter = quantities.get(getLevelKey(movement));
            quantities.set(
                getLevelKey(movement),
                quantityAfter.minus(quantity),
            );
            return {
                id,
                productId,
                branchId,
                type,
                reason,
                quantity: toQuantity(quantity),
                quantityAfter: toQuantity(quantityAfter),
                ...sharedFields,
            };
        })
        .reverse();
};

const mergeLevels = levels => [
    ...new Map(levels.map(level => [getLevelKey(level), level])).values(),
];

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
    let levels = await updateLevels(tx, changes);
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
        levels = mergeLevels([
            ...levels,
            ...(await updateLevels(tx, corrections)),
        ]);
    }

    const movements = [...corrections, ...changes].filter(
        ({ type, quantity }) => type && !Big(quantity).eq(0),
    );
    const movedKeys = new Set(movements.map(getLevelKey));
    const movedLevels = levels.filter(level =>
        movedKeys.has(getLevelKey(level)),
    );
    const sharedFields = {
        refId,
        userId: user.id,
        createdAt: occurredAt ?? tx.now,
    };
    queueRows(
        tx,
        "stock_movements",
        buildMovementRows(movements, levels, sharedFields),
    );
    await alertLowStock(tx, user, movedLevels, { summarizeAlerts });

    for (const branchId of new Set(levels.map(level => level.branchId))) {
        tx.queueSignal({ topic: "catalogue", orgId: user.orgId, branchId });
    }
    return corrections.filter(({ isShortage }) => isShortage);
};
