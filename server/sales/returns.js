import Big from "big.js";
import sql from "sql-template-tag";
import { indexRecords } from "../../rules/collections.js";
import { RuleError } from "../../rules/errors.js";
import { roundMoney, sumMoney } from "../../rules/money.js";
import { sumPaymentsByMethod } from "../../rules/payments.js";
import { calculateRefundShare, splitRefund } from "../../rules/refunds.js";
import { getBusinessDay } from "../clock.js";
import { createOrderedId } from "../database/ids.js";
import { insertRow, insertRows } from "../database/inserts.js";
import { assertBranchAccess } from "../http/access.js";
import { requireRecord } from "../http/errors.js";
import { queueReportEvent } from "../reports/rollup.js";
import { assertShiftOpen, lockShift } from "../shifts/shifts.js";
import { moveStock } from "../stock/moveStock.js";
import {
    flagSale,
    postSaleToAccount,
    queueSalePayments,
    signalSaleChange,
} from "./postSale.js";
import { loadSale, lockSale } from "./saleQueries.js";

export const getReturn = async (db, user, returnId) => {
    const { saleId } = await db.queryRow(
        sql`select sale_id from returns where id = ${returnId}`,
    );
    const { returns } = await loadSale(db, user, saleId);
    const lines = await db.queryRows(sql`
        select line_id, product_id, qty, restock, total, tax from return_lines where return_id = ${returnId}`);
    return { ...returns.find(({ id }) => id === returnId), lines };
};

const assertReturnAllowed = (sale, shift, method) => {
    if (sale.status !== "completed") {
        throw new RuleError(
            "wrong_status",
            "Only a completed sale can be returned.",
        );
    }
    if (shift.branchId !== sale.branchId) {
        throw new RuleError(
            "wrong_branch",
            "A return needs an open shift at the branch that made the sale.",
        );
    }
    if (method === "account" && !sale.customerId) {
        throw new RuleError(
            "customer_required",
            "This sale has no customer account to refund.",
        );
    }
    assertShiftOpen(shift);
};

const priceReturnLines = (sale, input) => {
    const saleLinesById = indexRecords(sale.lines, "id");
    return input.lines.map(({ lineId, qty, restock }) => {
        const line = requireRecord(saleLinesById.get(lineId), "sale line");
        // A line can appear twice, partly restocked and partly written off.
        saleLinesById.set(lineId, {
            ...line,
            returnedQty: Big(line.returnedQty).plus(qty),
        });
        const lineCost = roundMoney(Big(line.qty).times(line.unitCost));
        return {
            returnId: input.id,
            lineId,
            productId: line.productId,
            qty,
            restock,
            total: calculateRefundShare(line.total, line, qty),
            tax: calculateRefundShare(line.tax, line, qty),
            recoveredCost: restock
                ? calculateRefundShare(lineCost, line, qty)
                : 0,
        };
    });
};

// Goods written off come back and go out again, so the history shows both.
const buildReturnMovements = (returnLines, { branchId, reason }) =>
    returnLines.flatMap(({ productId, qty, restock }) => {
        const entry = {
            productId,
            branchId,
            type: "return",
            quantity: qty,
            reason,
        };
        return restock
            ? [entry]
            : [
                  entry,
                  {
                      ...entry,
                      type: "out",
                      quantity: Big(qty).neg(),
                      reason: "Return written off",
                  },
              ];
    });

export const createReturn = async (
    tx,
    user,
    input,
    { parentId: saleId, manager },
) => {
    const { id, shiftId, method, reason } = input;
    const shift = await lockShift(tx, user, shiftId);
    const sale = await lockSale(tx, user, saleId);
    const { branchId } = sale;
    assertBranchAccess(manager, branchId);
    assertReturnAllowed(sale, shift, method);

    const returnLines = priceReturnLines(sale, input);
    const total = sumMoney(returnLines, "total");
    const refunds = splitRefund(sale, total, method).map(refund => {
        const amount = Big(refund.amount).neg();
        return {
            id: createOrderedId(),
            method: refund.method,
            amount,
            tendered: amount,
        };
    });

    const sharedFields = { shiftId, userId: user.id, createdAt: tx.now };
    await insertRow(tx, "returns", {
        ...sharedFields,
        id,
        saleId,
        branchId,
        reason,
        total,
        authorizedBy: manager.id,
        businessDay: getBusinessDay(tx.now, user.timeZone),
    });
    await insertRows(tx, "return_lines", returnLines);
    queueSalePayments(tx, sale, refunds, {
        ...sharedFields,
        kind: "refund",
        returnId: id,
        late: false,
    });
    await postSaleToAccount(tx, user, sale, {
        amount: sumPaymentsByMethod(refunds, "account"),
        source: "return",
    });
    await moveStock(tx, user, {
        changes: buildReturnMovements(returnLines, { branchId, reason }),
        refId: saleId,
    });
    queueReportEvent(tx, {
        orgId: sale.orgId,
        kind: "return",
        refId: id,
    });
    await flagSale(tx, { ...sale, userId: manager.id }, [
        { kind: "return", amount: total, message: reason },
    ]);
    signalSaleChange(tx, sale);
};
