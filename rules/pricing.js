import Big from "big.js";
import { RuleError } from "./errors.js";
import { MAX_MONEY } from "./limits.js";
import {
    allocateAmount,
    calculatePercentage,
    roundMoney,
    sumDecimals,
    sumMoney,
    toMoney,
    ZERO,
} from "./money.js";
import { hasPermission } from "./permissions.js";
import { calculatePromotionDiscount } from "./promotions.js";

const CASHIER_DISCOUNT_CAP_PERCENT = 20;
export const DISCOUNT_CAP_MESSAGE = `A discount above ${CASHIER_DISCOUNT_CAP_PERCENT}% needs a manager.`;

const calculateManualDiscount = (discount, base) => {
    if (!discount) {
        return ZERO;
    }
    const isPercent = discount.kind === "percent";
    if (Big(discount.value).gt(isPercent ? 100 : base)) {
        throw new RuleError(
            "discount_exceeds_amount",
            "A discount cannot be more than the amount it applies to.",
        );
    }
    return isPercent
        ? calculatePercentage(base, discount.value)
        : Big(discount.value);
};

// A fraction rather than a quotient, so the comparison with the cap is exact.
const getRetainedFraction = (discount, base) => {
    if (!discount) {
        return { numerator: Big(1), denominator: Big(1) };
    }
    const denominator = discount.kind === "percent" ? Big(100) : base;
    return { numerator: denominator.minus(discount.value), denominator };
};

const isAboveDiscountCap = (lineFraction, cartFraction) => {
    const numerator = lineFraction.numerator.times(cartFraction.numerator);
    const denominator = lineFraction.denominator.times(
        cartFraction.denominator,
    );
    return numerator
        .times(100)
        .lt(denominator.times(100 - CASHIER_DISCOUNT_CAP_PERCENT));
};

const hasLineAboveDiscountCap = (
    lines,
    lineAmounts,
    cartDiscount,
    cartBase,
) => {
    // A cart discount on a base of 0 has no rate, and must not mask the line's own.
    const cartFraction = getRetainedFraction(
        cartBase.gt(0) ? cartDiscount : null,
        cartBase,
    );
    return lines.some((line, index) => {
        const { afterPromotion } = lineAmounts[index];
        return (
            Boolean(line.discount || cartDiscount) &&
            afterPromotion.gt(0) &&
            isAboveDiscountCap(
                getRetainedFraction(line.discount, afterPromotion),
                cartFraction,
            )
        );
    });
};

const calculateLineAmounts = line => {
    const gross = roundMoney(Big(line.qty).times(line.unitPrice));
    const promotionDiscount = line.promotion
        ? calculatePromotionDiscount(line.promotion, line)
        : ZERO;
    const afterPromotion = gross.minus(promotionDiscount);
    const net = afterPromotion.minus(
        calculateManualDiscount(line.discount, afterPromotion),
    );
    return { gross, promotionDiscount, afterPromotion, net };
};

const calculateIncludedTax = (amount, taxRate) =>
    Number(taxRate) === 0
        ? ZERO
        : roundMoney(amount.times(taxRate).div(Big(taxRate).plus(100)));

/**
 * Prices a cart in the order promotion, line discount, cart discount.
 *
 * Each of `lines` is `{qty, unitPrice, taxRate?, promotion?, discount?}` and is returned
 * with its amounts added. A line's `lineDiscount` includes its `promotionDiscount`;
 * `cartDiscount` is its share of the cart's `discount`.
 */
export const priceCart = ({ lines, discount }) => {
    const lineAmounts = lines.map(calculateLineAmounts);
    const netAmounts = lineAmounts.map(({ net }) => net);
    const cartBase = sumDecimals(netAmounts);
    const cartDiscount = calculateManualDiscount(discount, cartBase);
    const cartShares = allocateAmount(cartDiscount, netAmounts);

    const subtotal = sumDecimals(lineAmounts.map(({ gross }) => gross));

    const pricedLines = lines.map((line, index) => {
        const { gross, promotionDiscount, net } = lineAmounts[index];
        const lineTotal = net.minus(cartShares[index]);
        // The spread goes last: in Node 20, adding keys after one is about 30 times slower.
        return {
            subtotal: toMoney(gross),
            promotionDiscount: toMoney(promotionDiscount),
            lineDiscount: toMoney(gross.minus(net)),
            cartDiscount: toMoney(cartShares[index]),
            total: toMoney(lineTotal),
            tax: toMoney(calculateIncludedTax(lineTotal, line.taxRate ?? 0)),
            ...line,
        };
    });
    const total = cartBase.minus(cartDiscount);
    return {
        lines: pricedLines,
        subtotal: toMoney(subtotal),
        discountTotal: toMoney(subtotal.minus(total)),
        total: toMoney(total),
        taxTotal: sumMoney(pricedLines, "tax"),
        exceedsDiscountCap: hasLineAboveDiscountCap(
            lines,
            lineAmounts,
            discount,
            cartBase,
        ),
    };
};

export const assertStorableTotal = pricedCart => {
    if (Big(pricedCart.subtotal).gt(MAX_MONEY)) {
        throw new RuleError(
            "total_too_large",
            `A sale cannot be more than ${MAX_MONEY}.`,
        );
    }
};

export const needsDiscountApproval = (seller, pricedCart) =>
    pricedCart.exceedsDiscountCap &&
    !hasPermission(seller, "sales.exceedDiscountCap");
