import sql from "sql-template-tag";
import {
    APPROVAL_OUTCOME_MESSAGES,
    describeAmountsToCollect,
} from "../../rules/credit.js";
import { RuleError } from "../../rules/errors.js";
import { getReceiptCode } from "../../rules/receiptCode.js";
import { ACTING_USER_QUERY } from "../auth/sessions.js";
import { updateRow } from "../database/statements.js";
import { assertBranchAccess } from "../http/access.js";
import { notifyUsers } from "../notifications/notify.js";
import {
    buildStockChanges,
    completeStoredSale,
    signalSaleChange,
} from "../sales/postSale.js";
import { lockSale } from "../sales/saleQueries.js";
import { moveStock } from "../stock/moveStock.js";
import { closeApprovalRequest, getApprovalRequest } from "./requests.js";

// Every decision takes the lock on the sale and then checks its status, so only one wins.
const lockWaitingSale = async (tx, user, saleId) => {
    const sale = await lockSale(tx, user, saleId);
    if (sale.status !== "pending_approval") {
        throw new RuleError(
            "already_decided",
            "This sale is no longer waiting for approval.",
        );
    }
    return sale;
};

const notifySeller = (tx, sale, { verdict, body }) =>
    notifyUsers(
        tx,
        { orgId: sale.orgId, branchId: sale.branchId, userIds: [sale.userId] },
        [
            {
                kind: `sale_${verdict}`,
                refId: sale.id,
                title: `Sale ${getReceiptCode(sale.id)} was ${verdict}`,
                body,
            },
        ],
    );

const rejectSale = async (tx, user, sale, { outcome, decidedBy }) => {
    await closeApprovalRequest(tx, sale.approval, {
        status: "rejected",
        outcome,
        decidedBy,
    });
    await updateRow(tx, "sales", sale.id, { status: "rejected" });
    await moveStock(tx, user, {
        changes: buildStockChanges(sale, qty => ({ reserved: qty.neg() })),
    });
    if (decidedBy !== sale.userId) {
        await notifySeller(tx, sale, {
            verdict: "rejected",
            body: APPROVAL_OUTCOME_MESSAGES[outcome],
        });
    }
    signalSaleChange(tx, sale);
};

export const approveRequest = async (
    tx,
    user,
    requestId,
    _body,
    { manager },
) => {
    const request = await getApprovalRequest(tx, user, requestId);
    assertBranchAccess(manager, request.branchId);
    const sale = await lockWaitingSale(tx, user, request.saleId);
    if (request.expiresAt <= tx.now) {
        throw new RuleError("already_decided", "This request has expired.");
    }
    await closeApprovalRequest(tx, request, {
        status: "approved",
        outcome: "approved",
        decidedBy: manager.id,
    });
    await completeStoredSale(tx, user, sale, { offline: false });
    await notifySeller(tx, sale, {
        verdict: "approved",
        body: describeAmountsToCollect(sale, user.currency),
    });
};

export const rejectRequest = async (tx, user, requestId) => {
    const { saleId } = await getApprovalRequest(tx, user, requestId);
    await rejectSale(tx, user, await lockWaitingSale(tx, user, saleId), {
        outcome: "rejected",
        decidedBy: user.id,
    });
};

export const withdrawSale = async (tx, user, saleId) =>
    rejectSale(tx, user, await lockWaitingSale(tx, user, saleId), {
        outcome: "withdrawn",
        decidedBy: user.id,
    });

export const expireApprovalRequests = async ({ db }) => {
    const requests = await db.queryRows(sql`
        select sale_id, branch_id, requested_by from approval_requests
        where status = 'pending' and expires_at <= ${db.now}`);
    for (const { saleId, branchId, requestedBy } of requests) {
        await db.runTransaction(async tx => {
            // The request expires even if its author has since left the branch.
            const requester = {
                ...(await tx.queryRow(
                    sql`${ACTING_USER_QUERY} where users.id = ${requestedBy}`,
                )),
                branchIds: [branchId],
            };
            const sale = await lockSale(tx, requester, saleId);
            if (sale.status === "pending_approval") {
                await rejectSale(tx, requester, sale, {
                    outcome: "expired",
                    decidedBy: null,
                });
            }
        });
    }
};
