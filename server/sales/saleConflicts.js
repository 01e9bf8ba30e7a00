import Big from "big.js";
import { formatMoney } from "../../rules/format.js";
import { sumDecimals, sumMoney, toMoney } from "../../rules/money.js";
import { isPromotionApplicable } from "../../rules/promotions.js";

const joinDistinct = sentences => [...new Set(sentences)].join(" ");

const findPriceConflict = (lines, currency) => {
    const changedLines = lines.filter(
        line => line.unitPrice !== line.product.price,
    );
    return (
        changedLines.length > 0 && {
            kind: "price_changed",
            amount: toMoney(
                sumDecimals(
                    changedLines.map(line =>
                        Big(line.unitPrice)
                            .minus(line.product.price)
                            .times(line.qty),
                    ),
                ),
            ),
            message: joinDistinct(
                changedLines.map(
                    ({ product, unitPrice }) =>
                        `${product.name} now costs ${formatMoney(product.price, currency)}, not ${formatMoney(unitPrice, currency)}.`,
                ),
            ),
        }
    );
};

const findArchivedProductConflict = lines => {
    const archivedLines = lines.filter(line => line.product.archived);
    return (
        archivedLines.length > 0 && {
            kind: "product_archived",
            amount: sumMoney(archivedLines, "total"),
            message: joinDistinct(
                archivedLines.map(
                    ({ product }) => `${product.name} is no longer for sale.`,
                ),
            ),
        }
    );
};

const findPromotionConflict = (lines, time) => {
    const invalidLines = lines.filter(
        line =>
            line.promotion &&
            !isPromotionApplicable(line.promotion, line.productId, time),
    );
    return (
        invalidLines.length > 0 && {
            kind: "promotion_invalid",
            amount: sumMoney(invalidLines, "promotionDiscount"),
            message: joinDistinct(
                invalidLines.map(
                    ({ promotion, product }) =>
                        `${promotion.name} is not running for ${product.name}.`,
                ),
            ),
        }
    );
};

/**
 * Lists `{kind, message, amount}` for each way the cart disagrees with the catalogue.
 * An online sale is refused with the first; an offline sale is recorded and flagged with all.
 */
export const findCatalogueConflicts = ({ cart, customer, time, currency }) =>
    [
        findPriceConflict(cart.lines, currency),
        findArchivedProductConflict(cart.lines),
        findPromotionConflict(cart.lines, time),
        customer?.archived && {
            kind: "customer_archived",
            amount: cart.total,
            message: "The customer has been archived.",
        },
    ].filter(Boolean);

/** Lists, in the same form, what only a manager may allow. */
export const describeApprovalReasons = (
    { amountOver, exceedsDiscountCap },
    sale,
    currency,
) =>
    [
        Big(amountOver).gt(0) && {
            kind: "over_credit_limit",
            amount: amountOver,
            message: `The sale takes the customer ${formatMoney(amountOver, currency)} past their credit limit.`,
        },
        exceedsDiscountCap && {
            kind: "discount_above_cap",
            amount: sale.discountTotal,
            message: `Discounts of ${formatMoney(sale.discountTotal, currency)} are above the cashier's limit.`,
        },
    ].filter(Boolean);

/** Lists, in the same form, what is unusual about how an offline sale arrived. */
export const describeArrival = (sale, sender) =>
    [
        sale.late && {
            kind: "late_sale",
            amount: sale.total,
            message: "The sale arrived after its shift was closed.",
        },
        sale.userId !== sender.id && {
            kind: "sent_by_colleague",
            amount: sale.total,
            message: "The sale was sent while a colleague was signed in.",
            details: { senderId: sender.id },
        },
    ].filter(Boolean);
