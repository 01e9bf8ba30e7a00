import { randomUUID } from "node:crypto";
import Big from "big.js";
import { toMoney } from "../../rules/money.js";
import { suggestCashAmounts } from "../../rules/payments.js";
import { priceCart } from "../../rules/pricing.js";
import { findBestPromotion } from "../../rules/promotions.js";

const METHOD_MIX = [
    "cash",
    "cash",
    "cash",
    "cash",
    "card",
    "card",
    "card",
    "card",
    "transfer",
    "account",
];

const drawLine = ({ products, promotions, random, clock }) => {
    const product = random.drawItem(products);
    const qty =
        product.unit === "kg"
            ? random.drawInteger(200, 1500) / 1000
            : random.drawItem([1, 1, 1, 2, 3]);
    const line = { productId: product.id, qty, unitPrice: product.price };
    const promotion = findBestPromotion(promotions, line, clock.getTime());
    return { ...line, promotion, promotionId: promotion?.id };
};

export const makeDemoSale = (shop, cashier, shift, overrides = {}) => {
    const { random } = shop;
    const {
        method = random.drawItem(METHOD_MIX),
        customer = random.drawItem(shop.customers),
    } = overrides;
    const cart = {
        lines: Array.from({ length: random.drawInteger(1, 7) }, () =>
            drawLine(shop),
        ),
        discount: random.drawBoolean(0.08)
            ? { kind: "percent", value: "10" }
            : null,
    };
    const { total } = priceCart(cart);
    return cashier.post("/sales", {
        ...cart,
        id: randomUUID(),
        branchId: shift.branchId,
        shiftId: shift.id,
        customerId: method === "account" ? customer.id : null,
        payments: [
            {
                method,
                amount:
                    method === "cash"
                        ? random.drawItem(suggestCashAmounts(total))
                        : total,
            },
        ],
    });
};

/** Opens a shift and makes a day's sales on it, spread over `durationMinutes`. */
export const tradeShift = async (shop, cashier, branchId, durationMinutes) => {
    const shift = await cashier.post("/shifts", {
        branchId,
        openingFloat: "150.00",
    });
    const saleCount = shop.random.drawInteger(7, 14);
    const sales = [];
    while (sales.length < saleCount) {
        shop.clock.advanceMinutes(durationMinutes / saleCount);
        sales.push(await makeDemoSale(shop, cashier, shift));
    }
    return { shift, sales };
};

export const finishShift = async (
    { admin, customers, random },
    cashier,
    { shift, sales },
) => {
    for (const sale of sales.filter(
        ({ status }) => status === "pending_approval",
    )) {
        await admin.post(`/approvals/${sale.approval.id}/approve`);
    }
    if (random.drawBoolean(0.08)) {
        const [{ id: lineId, qty }] = sales[0].lines;
        await admin.post(`/sales/${sales[0].id}/returns`, {
            shiftId: shift.id,
            method: "cash",
            reason: "Damaged packaging",
            lines: [{ lineId, qty, restock: false }],
        });
    }
    if (random.drawBoolean(0.06)) {
        await cashier.post(`/shifts/${shift.id}/cash-movements`, {
            type: "cash_out",
            amount: "15.00",
            reason: "Window cleaner",
        });
    }
    const customer = await cashier.get(
        `/customers/${random.drawItem(customers).id}`,
    );
    if (Number(customer.balance) > 250) {
        await cashier.post(`/customers/${customer.id}/payments`, {
            branchId: shift.branchId,
            method: "cash",
            amount: "150.00",
        });
    }
    const { expectedCash } = await admin.get(`/shifts/${shift.id}`);
    const countingError = random.drawBoolean(0.15)
        ? random.drawItem([-10, -2.5, -0.4, 1])
        : 0;
    await cashier.post(`/shifts/${shift.id}/close`, {
        countedCash: toMoney(Big(expectedCash).plus(countingError)),
    });
};
