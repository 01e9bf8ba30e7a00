import Big from "big.js";
import { formatQuantity } from "./format.js";
import { getMaximum, getMinimum, toQuantity } from "./money.js";

export const SALES_WINDOW_DAYS = 28;
const COVER_DAYS = 14;

// The minimum plus COVER_DAYS of sales; a slow seller is still lifted to twice its minimum.
const calculateTargetQuantity = ({ minQuantity, soldQty }) =>
    getMaximum(
        Big(soldQty).times(COVER_DAYS).div(SALES_WINDOW_DAYS),
        minQuantity,
    ).plus(minQuantity);

const calculateSurplus = level =>
    Big(level.available)
        .minus(level.draftOutgoingQty)
        .minus(calculateTargetQuantity(level))
        .round(0, Big.roundDown);

const describeNeed = level =>
    [
        `${formatQuantity(level.available)} available`,
        `minimum ${formatQuantity(level.minQuantity)}`,
        `${formatQuantity(level.soldQty)} sold in ${SALES_WINDOW_DAYS} days`,
        Big(level.incomingQty).gt(0) &&
            `${formatQuantity(level.incomingQty)} already ordered`,
    ]
        .filter(Boolean)
        .join(", ");

/**
 * Suggests `{fromBranchId, qtyOrdered, note}` for one product: transfers from the branches
 * with the largest surplus first, then a supplier order (`fromBranchId` null) for the rest.
 */
export const suggestReplenishment = (level, otherLevels) => {
    let neededQuantity = calculateTargetQuantity(level)
        .minus(level.available)
        .minus(level.incomingQty)
        .round(0, Big.roundUp);
    const sources = otherLevels
        .map(otherLevel => ({
            ...otherLevel,
            surplus: calculateSurplus(otherLevel),
        }))
        .sort((left, right) => right.surplus.cmp(left.surplus));

    const suggestions = [];
    for (const { branchId, branchName, surplus } of sources) {
        const quantity = getMinimum(neededQuantity, surplus);
        if (quantity.gt(0)) {
            suggestions.push({
                fromBranchId: branchId,
                qtyOrdered: toQuantity(quantity),
                note: `${describeNeed(level)}. ${branchName} can spare ${formatQuantity(surplus)}.`,
            });
            neededQuantity = neededQuantity.minus(quantity);
        }
    }
    if (neededQuantity.gt(0)) {
        suggestions.push({
            fromBranchId: null,
            qtyOrdered: toQuantity(neededQuantity),
            note: `${describeNeed(level)}.`,
        });
    }
    return suggestions;
};
