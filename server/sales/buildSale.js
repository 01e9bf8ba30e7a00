import { indexRecords } from "../../rules/collections.js";
import { toQuantity } from "../../rules/money.js";
import { settlePayments } from "../../rules/payments.js";
import { priceCart } from "../../rules/pricing.js";
import { getBusinessDay } from "../clock.js";
import { createOrderedId } from "../database/ids.js";
import { requireRecord } from "../http/errors.js";

const NO_QUANTITY = toQuantity(0);

// A phone's clock can be wrong: a sale happened between its shift's opening and now.
const clampSaleTime = (createdAt, shift, now) =>
    createdAt
        ? new Date(
              Math.min(Math.max(Date.parse(createdAt), shift.openedAt), now),
          )
        : now;

/** Prices the request at the prices it states. Each line gets its `product` and `promotion`. */
export const priceSaleInput = (input, { products, promotions }) => {
    const productsById = indexRecords(products, "id");
    const promotionsById = indexRecords(promotions, "id");
    const lines = input.lines.map(line => {
        const product = requireRecord(
            productsById.get(line.productId),
            "product",
        );
        const promotion = line.promotionId
            ? requireRecord(promotionsById.get(line.promotionId), "promotion")
            : null;
        return { product, promotion, taxRate: product.taxRate, ...line };
    });
    return priceCart({ lines, discount: input.discount });
};

const buildLineRow = (line, lineIndex, saleId) => ({
    id: createOrderedId(),
    saleId,
    lineIndex,
    productId: line.productId,
    promotionId: line.promotionId ?? null,
    qty: line.qty,
    unitPrice: line.unitPrice,
    unitCost: line.product.cost,
    subtotal: line.subtotal,
    promotionDiscount: line.promotionDiscount,
    lineDiscount: line.lineDiscount,
    cartDiscount: line.cartDiscount,
    total: line.total,
    taxRate: line.taxRate,
    tax: line.tax,
});

export const settleSaleInput = (input, cart) => {
    const { payments, change } = settlePayments(cart.total, input.payments);
    return {
        payments: payments.map(payment => ({
            id: createOrderedId(),
            ...payment,
        })),
        change,
    };
};

/** Returns the rows to insert, and the same sale in the shape that loadSale gives. */
export const buildSale = ({
    input,
    cart,
    settlement,
    shift,
    customer,
    needsApproval,
    now,
    timeZone,
}) => {
    const createdAt = clampSaleTime(input.createdAt, shift, now);
    const saleRow = {
        id: input.id,
        orgId: shift.orgId,
        branchId: shift.branchId,
        shiftId: shift.id,
        userId: shift.userId,
        customerId: input.customerId ?? null,
        status: needsApproval ? "pending_approval" : "completed",
        subtotal: cart.subtotal,
        discountTotal: cart.discountTotal,
        total: cart.total,
        taxTotal: cart.taxTotal,
        change: settlement.change,
        pendingPayments: needsApproval
            ? JSON.stringify(settlement.payments)
            : null,
        offline: Boolean(input.offline),
        late: shift.status === "closed",
        businessDay: getBusinessDay(createdAt, timeZone),
        createdAt,
    };
    const lineRows = cart.lines.map((line, lineIndex) =>
        buildLineRow(line, lineIndex, input.id),
    );
    const sale = {
        userName: shift.userName,
        customerName: customer?.name ?? null,
        shiftStatus: shift.status,
        voidReason: null,
        lines: lineRows.map(lineRow => {
            const { name, sku, unit } = cart.lines[lineRow.lineIndex].product;
            return { name, sku, unit, returnedQty: NO_QUANTITY, ...lineRow };
        }),
        payments: settlement.payments,
        returns: [],
        approval: null,
        ...saleRow,
    };
    return { saleRow, lineRows, sale };
};
