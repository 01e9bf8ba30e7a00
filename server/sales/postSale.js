import Big from "big.js";
import { ZERO } from "../../rules/money.js";
import { sumPaymentsByMethod } from "../../rules/payments.js";
import { lockSaleCustomer } from "../customers/customers.js";
import { postToLedger } from "../customers/ledger.js";
import { queueRows } from "../database/inserts.js";
import { updateRow } from "../database/statements.js";
import { raiseFlags } from "../flags/flags.js";
import { queueReportEvent } from "../reports/rollup.js";
import { moveStock } from "../stock/moveStock.js";
import { buildShortageFlags } from "../stock/shortageFlags.js";

export const flagSale = (tx, sale, flags) =>
    raiseFlags(tx, { refId: sale.id, ...sale }, flags);

export const signalSaleChange = (tx, { orgId, branchId }) =>
    tx.queueSignal({ topic: "sales", orgId, branchId });

/** Maps each line to a moveStock change; `buildChange` receives the line's quantity. */
export const buildStockChanges = ({ branchId, lines }, buildChange) =>
    lines.map(({ productId, qty }) => ({
        productId,
        branchId,
        ...buildChange(Big(qty)),
    }));

/** Writes `payments` (`{id, method, amount, tendered}`) for a sale; `fields` override the sale's own. */
export const queueSalePayments = (tx, sale, payments, fields) => {
    const {
        id: saleId,
        branchId,
        shiftId,
        customerId,
        userId,
        late,
        createdAt,
    } = sale;
    queueRows(
        tx,
        "payments",
        payments.map(({ id, method, amount, tendered }) => ({
            id,
            method,
            amount,
            tendered,
        })),
        {
            saleId,
            branchId,
            shiftId,
            customerId,
            userId,
            late,
            createdAt,
            ...fields,
        },
    );
};

/** Changes the balance of the sale's customer by the signed `amount`. */
export const postSaleToAccount = async (
    tx,
    user,
    sale,
    { amount, source, createdAt },
) => {
    if (!amount.eq(0)) {
        const { id: refId, customerId, branchId } = sale;
        await lockSaleCustomer(tx, user, customerId, { changesBalance: true });
        await postToLedger(tx, user, [
            { customerId, branchId, amount, source, refId, createdAt },
        ]);
    }
};

/** Enters a completed sale in the books: ledger, payments, daily totals and stock. */
export const postSale = async (tx, user, sale, { isReserved = false } = {}) => {
    const seller = { ...user, id: sale.userId };
    await postSaleToAccount(tx, seller, sale, {
        amount: sumPaymentsByMethod(sale.payments, "account"),
        source: "sale",
        createdAt: sale.createdAt,
    });
    queueSalePayments(tx, sale, sale.payments, { kind: "sale" });
    queueReportEvent(tx, { orgId: sale.orgId, kind: "sale", refId: sale.id });
    const shortages = await moveStock(tx, seller, {
        changes: buildStockChanges(sale, qty => ({
            type: "sale",
            quantity: qty.neg(),
            reserved: isReserved ? qty.neg() : ZERO,
        })),
        refId: sale.id,
        onShortage: sale.offline || isReserved ? "adjust" : "refuse",
        occurredAt: sale.offline ? sale.createdAt : null,
    });
    await flagSale(
        tx,
        sale,
        buildShortageFlags("stock_shortage", shortages, sale.lines),
    );
    signalSaleChange(tx, sale);
};

/** Completes a locked sale that is waiting or was rejected, and returns it. */
export const completeStoredSale = async (tx, user, storedSale, { offline }) => {
    const changes = {
        status: "completed",
        pendingPayments: null,
        offline,
        late: storedSale.shiftStatus === "closed",
    };
    const sale = { ...storedSale, ...changes };
    await updateRow(tx, "sales", sale.id, changes);
    await postSale(tx, user, sale, {
        isReserved: storedSale.status === "pending_approval",
    });
    return sale;
};
