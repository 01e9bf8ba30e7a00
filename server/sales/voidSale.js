import Big from "big.js";
import { RuleError } from "../../rules/errors.js";
import { sumPaymentsByMethod } from "../../rules/payments.js";
import { findVoidObstacle } from "../../rules/refunds.js";
import { createOrderedId } from "../database/ids.js";
import { updateRow } from "../database/statements.js";
import { assertBranchAccess } from "../http/access.js";
import { queueReportEvent } from "../reports/rollup.js";
import { moveStock } from "../stock/moveStock.js";
import {
    buildStockChanges,
    flagSale,
    postSaleToAccount,
    queueSalePayments,
    signalSaleChange,
} from "./postSale.js";
import { lockSale } from "./saleQueries.js";

export const voidSale = async (tx, user, saleId, { reason }, { manager }) => {
    const sale = await lockSale(tx, user, saleId);
    assertBranchAccess(manager, sale.branchId);
    const obstacle = findVoidObstacle(sale);
    if (obstacle) {
        throw new RuleError("void_not_allowed", obstacle);
    }

    await updateRow(tx, "sales", saleId, {
        status: "voided",
        voidReason: reason,
    });
    const reversals = sale.payments.map(({ method, amount, tendered }) => ({
        id: createOrderedId(),
        method,
        amount: Big(amount).neg(),
        tendered: Big(tendered).neg(),
    }));
    queueSalePayments(tx, sale, reversals, {
        kind: "void",
        userId: manager.id,
        createdAt: tx.now,
    });
    await postSaleToAccount(tx, manager, sale, {
        amount: sumPaymentsByMethod(reversals, "account"),
        source: "void",
    });
    await moveStock(tx, manager, {
        changes: buildStockChanges(sale, quantity => ({
            type: "return",
            quantity,
            reason: "Sale voided",
        })),
        refId: saleId,
    });
    queueReportEvent(tx, {
        orgId: sale.orgId,
        kind: "void",
        refId: saleId,
    });
    await flagSale(tx, { ...sale, userId: manager.id }, [
        { kind: "void", amount: sale.total, message: reason },
    ]);
    signalSaleChange(tx, sale);
};
