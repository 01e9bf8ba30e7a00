import Big from "big.js";
import { RuleError } from "./errors.js";
import { getMaximum, toMoney } from "./money.js";

export const getAvailableQuantity = ({ quantity, reserved }) =>
    Big(quantity).minus(reserved);

export const isLowStock = ({ quantity, minQuantity }) =>
    Big(quantity).lte(minQuantity);

export const createShortageError = (productName, availableQuantity) =>
    new RuleError(
        "insufficient_stock",
        `Not enough stock of ${productName}: ${getMaximum(availableQuantity, 0).toFixed()} available.`,
    );

/** Negative stock carries no value, so it does not weigh on the average. */
export const calculateAverageCost = (
    { onHand, cost },
    { qtyReceived, unitCost },
) => {
    const heldQuantity = getMaximum(onHand, 0);
    const totalValue = heldQuantity
        .times(cost)
        .plus(Big(qtyReceived).times(unitCost));
    return toMoney(totalValue.div(heldQuantity.plus(qtyReceived)));
};
