// The manager's actions on sales, shifts and debts. Each takes `{manager, random, shop, tally}`.
import { ignoreNotFound } from "./retryRequest.js";

const RECENT_SALE_COUNT = 50;

const findRecentSale = ({ manager, random, tally }) => {
    const saleId = random.drawItem(
        tally.confirmedIds.slice(-RECENT_SALE_COUNT),
    );
    // A 404 means that the sale is still in its till's queue.
    return manager.get(`/sales/${saleId}`).catch(ignoreNotFound);
};

const findOpenShift = async ({ manager, random }, branchId) => {
    const { items } = await manager.get(
        `/shifts?status=open&branchId=${branchId}`,
    );
    return random.drawItem(items);
};

export const decideApprovals = async ({ manager, random, tally }) => {
    const { items } = await manager.get("/approvals?limit=500");
    for (const { id, saleId } of items) {
        await manager.post(
            `/approvals/${id}/${random.drawItem(["approve", "reject"])}`,
            {},
        );
        const { status } = await manager.get(`/sales/${saleId}`);
        if (status === "completed") {
            tally.approvedIds.add(saleId);
        }
    }
};

export const returnSaleLine = async context => {
    const { manager, random } = context;
    const sale = await findRecentSale(context);
    const shift = sale && (await findOpenShift(context, sale.branchId));
    if (shift) {
        const { id: lineId, qty } = random.drawItem(sale.lines);
        await manager.createTallied(`/sales/${sale.id}/returns`, {
            shiftId: shift.id,
            method: "cash",
            reason: "Damaged",
            lines: [
                {
                    lineId,
                    qty: (qty / 2).toFixed(3),
                    restock: random.drawBoolean(0.5),
                },
            ],
        });
    }
};

export const voidSale = async context => {
    const sale = await findRecentSale(context);
    if (sale) {
        context.tally.voidedIds.add(sale.id);
        await context.manager.post(`/sales/${sale.id}/void`, {
            reason: "Entered by mistake",
        });
    }
};

export const collectDebt = async ({ manager, random, shop }) => {
    const { id, balance } = await manager.get(
        `/customers/${random.drawItem(shop.customers).id}`,
    );
    if (Number(balance) > 0) {
        await manager.createTallied(`/customers/${id}/payments`, {
            branchId: random.drawItem(shop.branchIds),
            method: "card",
            amount: balance,
            confirmOverpayment: true,
        });
    }
};

/** Closes a shift whose till may still hold sales, which then arrive late. */
export const closeCashierShift = async context => {
    const { manager, random, shop } = context;
    const shift = await findOpenShift(context, random.drawItem(shop.branchIds));
    if (shift) {
        await manager.post(`/shifts/${shift.id}/close`, {
            countedCash: "100.00",
        });
    }
};
