import Big from "big.js";
import { calculateAmountOverLimit } from "../../rules/credit.js";
import { RuleError } from "../../rules/errors.js";
import { toMoney, toQuantity } from "../../rules/money.js";
import { settlePayments, sumPaymentsByMethod } from "../../rules/payments.js";
import {
    assertStorableTotal,
    needsDiscountApproval,
    priceCart,
} from "../../rules/pricing.js";
import { findBestPromotion } from "../../rules/promotions.js";
import { parseSale } from "../../rules/schemas/sales.js";
import {
    createShortageError,
    getAvailableQuantity,
    isLowStock,
} from "../../rules/stock.js";

const addToTotal = (totals, key, amount) =>
    totals.set(key, Big(amount).plus(totals.get(key) ?? 0));

/** Returns a catalogue view whose stock and balances allow for the sales still in the queue. */
export const applyQueuedSales = (view, queueEntries) => {
    const quantities = new Map();
    const charges = new Map();
    for (const { sale } of queueEntries.filter(
        entry => entry.state === "waiting",
    )) {
        sale.lines.forEach(line =>
            addToTotal(quantities, line.productId, line.qty),
        );
        addToTotal(
            charges,
            sale.customerId,
            sumPaymentsByMethod(sale.payments, "account"),
        );
    }
    return {
        ...view.replaceStock(productId => {
            const stock = view.getStock(productId);
            if (!quantities.has(productId)) {
                return stock;
            }
            const level = {
                ...stock,
                quantity: toQuantity(
                    Big(stock.quantity).minus(quantities.get(productId)),
                ),
            };
            return { ...level, low: isLowStock(level) };
        }),
        getCustomer: customerId => {
            const customer = view.getCustomer(customerId);
            return customer && charges.has(customerId)
                ? {
                      ...customer,
                      balance: toMoney(
                          charges.get(customerId).plus(customer.balance),
                      ),
                  }
                : customer;
        },
    };
};

// A line's promotionId is undefined for "the best one" and null for "none".
const resolveCartLine = (line, view, promotions, time) => {
    const product = view.getProduct(line.product.id) ?? line.product;
    const resolvedLine = {
        ...line,
        product,
        productId: product.id,
        unitPrice: product.price,
        taxRate: product.taxRate,
    };
    const candidates = promotions.filter(
        ({ id }) => line.promotionId === undefined || id === line.promotionId,
    );
    return {
        ...resolvedLine,
        promotion: findBestPromotion(candidates, resolvedLine, time),
    };
};

const findLineError = ({ product, qty }, view) => {
    if (product.archived) {
        return new RuleError(
            "product_archived",
            `${product.name} is no longer for sale.`,
        );
    }
    const availableQuantity = getAvailableQuantity(view.getStock(product.id));
    return availableQuantity.lt(qty)
        ? createShortageError(product.name, availableQuantity)
        : null;
};

/**
 * Prices the cart in hand from local data. `error` is the rule that stops it being charged,
 * if any; a cart whose discounts no longer fit is priced without them.
 */
export const quoteCart = (cart, view, time) => {
    const promotions = view.listPromotions();
    const lines = cart.lines.map(line =>
        resolveCartLine(line, view, promotions, time),
    );
    try {
        const pricedCart = priceCart({ lines, discount: cart.discount });
        assertStorableTotal(pricedCart);
        return {
            ...pricedCart,
            error: lines.map(line => findLineError(line, view)).find(Boolean),
        };
    } catch (error) {
        return {
            ...priceCart({
                lines: lines.map(line => ({ ...line, discount: null })),
            }),
            error,
        };
    }
};

/** Applies the payment, credit and discount rules to `tenders`. Throws a RuleError if they do not settle. */
export const reviewPayment = ({ quote, tenders, customer, user }) => {
    if (customer?.archived) {
        throw new RuleError(
            "customer_archived",
            `${customer.name} has been archived.`,
        );
    }
    const settlement = settlePayments(quote.total, tenders);
    const amountOver = calculateAmountOverLimit(customer, settlement.payments);
    const exceedsDiscountCap = needsDiscountApproval(user, quote);
    return {
        ...settlement,
        amountOver,
        exceedsDiscountCap,
        needsApproval: amountOver.gt(0) || exceedsDiscountCap,
    };
};

/** Freezes a cart into the request to send and a receipt in the shape of a stored sale. */
export const prepareSale = ({
    cart,
    quote,
    tenders,
    customer,
    shift,
    user,
    time,
}) => {
    if (quote.error) {
        throw quote.error;
    }
    const { payments, change, needsApproval, exceedsDiscountCap } =
        reviewPayment({ quote, tenders, customer, user });
    const header = {
        id: cart.id,
        branchId: shift.branchId,
        shiftId: shift.id,
        customerId: customer?.id ?? null,
        createdAt: time.toISOString(),
    };
    const sale = parseSale({
        ...header,
        lines: quote.lines.map(
            ({ productId, qty, unitPrice, discount, promotion }) => ({
                productId,
                qty,
                unitPrice,
                discount,
                promotionId: promotion?.id,
            }),
        ),
        discount: cart.discount,
        payments: tenders,
        requestApproval: exceedsDiscountCap,
    });
    const { subtotal, discountTotal, total, taxTotal } = quote;
    const receipt = {
        ...header,
        status: "completed",
        offline: true,
        userName: user.name,
        customerName: customer?.name ?? null,
        subtotal,
        discountTotal,
        total,
        taxTotal,
        change,
        payments,
        lines: quote.lines.map(line => ({
            name: line.product.name,
            unit: line.product.unit,
            qty: line.qty,
            unitPrice: line.unitPrice,
            subtotal: line.subtotal,
            total: line.total,
        })),
        returns: [],
    };
    return { sale, receipt, needsApproval };
};
