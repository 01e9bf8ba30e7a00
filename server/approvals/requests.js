import { randomUUID } from "node:crypto";
import sql from "sql-template-tag";
import { APPROVAL_TIMEOUT_MINUTES } from "../../rules/credit.js";
import { formatMoney } from "../../rules/format.js";
import { addMinutes } from "../clock.js";
import { buildRowInsert } from "../database/inserts.js";
import { queryPage } from "../database/pagination.js";
import { updateRow } from "../database/statements.js";
import { getScopedBranchIds, requireBranchRecord } from "../http/access.js";
import { enqueueJob } from "../jobs/queue.js";
import { resolveNotifications } from "../notifications/inbox.js";
import { notifyPermittedUsers } from "../notifications/notify.js";
import { buildStockChanges, signalSaleChange } from "../sales/postSale.js";
import { moveStock } from "../stock/moveStock.js";

// The balance and limit are today's, not those at the time of the request.
const REQUEST_QUERY = sql`
    select request.*, sales.total, sales.discount_total, users.name as requested_by_name,
        customers.name as customer_name, customers.balance, customers.credit_limit,
        (
            select json_agg(
                json_build_object('id', line.id, 'name', name, 'qty', qty::text, 'total', line.total::text)
                order by line_index
            )
            from sale_lines as line
            join products on products.id = product_id
            where sale_id = request.sale_id
        ) as lines
    from approval_requests as request
    join sales on sales.id = request.sale_id
    join users on users.id = request.requested_by
    left join customers on customers.id = request.customer_id`;

export const getApprovalRequest = async (db, user, requestId) =>
    requireBranchRecord(
        user,
        await db.queryRow(
            sql`${REQUEST_QUERY} where request.id = ${requestId}`,
        ),
        "request",
    );

export const listPendingRequests = (db, user, query) =>
    queryPage(db, {
        query: sql`${REQUEST_QUERY}
            where request.status = 'pending' and request.branch_id = any (${getScopedBranchIds(user, query)})`,
        orderBy: ["created_at", "id"],
        page: query,
    });

/** Reserves a waiting sale's stock, tells the approvers and schedules the expiry. */
export const requestApproval = async (
    tx,
    user,
    sale,
    { amountOver, exceedsDiscountCap, reasons },
) => {
    const { id: saleId, orgId, branchId, customerId } = sale;
    await moveStock(tx, user, {
        changes: buildStockChanges(sale, qty => ({ reserved: qty })),
    });
    const insert = buildRowInsert("approval_requests", {
        id: randomUUID(),
        orgId,
        branchId,
        saleId,
        customerId,
        amountOver,
        exceedsDiscountCap,
        requestedBy: user.id,
        status: "pending",
        createdAt: tx.now,
        expiresAt: addMinutes(tx.now, APPROVAL_TIMEOUT_MINUTES),
    });
    const request = await tx.queryRow(sql`${insert} returning *`);
    await notifyPermittedUsers(
        tx,
        { orgId, branchId, permission: "approvals.decide" },
        [
            {
                kind: "approval_requested",
                refId: request.id,
                title: `A sale of ${formatMoney(sale.total, user.currency)} needs approval`,
                body: reasons.map(({ message }) => message).join(" "),
            },
        ],
    );
    await enqueueJob(
        tx,
        "expireApprovalRequests",
        {},
        { delayMinutes: APPROVAL_TIMEOUT_MINUTES },
    );
    signalSaleChange(tx, sale);
    return request;
};

/** `decision` is `{status, outcome, decidedBy}`. The caller holds the lock on the sale. */
export const closeApprovalRequest = async (tx, request, decision) => {
    await updateRow(tx, "approval_requests", request.id, {
        ...decision,
        decidedAt: tx.now,
    });
    await resolveNotifications(tx, {
        orgId: request.orgId,
        kind: "approval_requested",
        refId: request.id,
    });
};
