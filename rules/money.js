import Big from "big.js";

export const MONEY_SCALE = 2;
export const QUANTITY_SCALE = 3;

// big.js parses the number 0 anew in every operation that is given it.
export const ZERO = Big(0);

export const roundMoney = value =>
    Big(value).round(MONEY_SCALE, Big.roundHalfUp);

/** Returns the stored and transmitted form of an amount, such as "180.00". */
export const toMoney = value => roundMoney(value).toFixed(MONEY_SCALE);

/** Returns the stored and transmitted form of a quantity, such as "2.000". */
export const toQuantity = value =>
    Big(value).round(QUANTITY_SCALE, Big.roundHalfUp).toFixed(QUANTITY_SCALE);

export const sumDecimals = values =>
    values.reduce((sum, value) => sum.plus(value), ZERO);

/** Adds up the `field` of each record and returns a money string. */
export const sumMoney = (records, field) =>
    toMoney(sumDecimals(records.map(record => record[field])));

export const getMinimum = (left, right) =>
    Big(Big(left).lt(right) ? left : right);

export const getMaximum = (left, right) =>
    Big(Big(left).gt(right) ? left : right);

export const calculatePercentage = (amount, percent) =>
    roundMoney(Big(amount).times(percent).times("0.01"));

/**
 * Returns the part of `amount` that belongs to the first `cumulativeWeight` of
 * `totalWeight`. Differences between successive results always add up to `amount`.
 */
export const calculateCumulativeShare = (
    amount,
    cumulativeWeight,
    totalWeight,
) =>
    Big(totalWeight).eq(0)
        ? ZERO
        : roundMoney(Big(amount).times(cumulativeWeight).div(totalWeight));

/** Splits `amount` in proportion to `weights` without losing a cent. */
export const allocateAmount = (amount, weights) => {
    if (Big(amount).eq(0)) {
        return weights.map(() => ZERO);
    }
    const totalWeight = sumDecimals(weights);
    let cumulativeWeight = ZERO;
    let allocated = ZERO;
    return weights.map(weight => {
        cumulativeWeight = cumulativeWeight.plus(weight);
        const share = calculateCumulativeShare(
            amount,
            cumulativeWeight,
            totalWeight,
        ).minus(allocated);
        allocated = allocated.plus(share);
        return share;
    });
};
