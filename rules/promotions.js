import Big from "big.js";
import { calculatePercentage, getMinimum, roundMoney } from "./money.js";

const DISCOUNT_CALCULATORS = {
    percent: ({ value }, { qty, unitPrice }) =>
        calculatePercentage(roundMoney(Big(qty).times(unitPrice)), value),
    fixed: ({ value }, { qty, unitPrice }) =>
        roundMoney(getMinimum(value, unitPrice).times(qty)),
    buy_x_get_y: ({ buyQty, getQty }, { qty, unitPrice }) => {
        const groupCount = Big(qty)
            .div(Big(buyQty).plus(getQty))
            .round(0, Big.roundDown);
        return roundMoney(groupCount.times(getQty).times(unitPrice));
    },
};

export const PROMOTION_KINDS = Object.keys(DISCOUNT_CALCULATORS);

export const calculatePromotionDiscount = (promotion, line) =>
    DISCOUNT_CALCULATORS[promotion.kind](promotion, line);

/** A promotion deactivated after `time` still counts, so a queued sale keeps its price. */
export const isPromotionRunning = (promotion, time) => {
    const wasActive =
        promotion.active ||
        (Boolean(promotion.deactivatedAt) &&
            time < new Date(promotion.deactivatedAt));
    return (
        wasActive &&
        new Date(promotion.startsAt) <= time &&
        time <= new Date(promotion.endsAt)
    );
};

export const isPromotionApplicable = (promotion, productId, time) =>
    isPromotionRunning(promotion, time) &&
    (!promotion.productIds?.length || promotion.productIds.includes(productId));

/** Lists `{promotion, discount}` for the promotions that apply to `line`, largest discount first. */
export const rankPromotions = (promotions, line, time) =>
    promotions
        .filter(promotion =>
            isPromotionApplicable(promotion, line.productId, time),
        )
        .map(promotion => ({
            promotion,
            discount: calculatePromotionDiscount(promotion, line),
        }))
        .sort((left, right) => right.discount.cmp(left.discount));

export const findBestPromotion = (promotions, line, time) => {
    const [best] = rankPromotions(promotions, line, time);
    return best?.discount.gt(0) ? best.promotion : null;
};
