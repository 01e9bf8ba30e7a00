import sql from "sql-template-tag";
import { formatCount } from "../../rules/format.js";
import {
    canViewOrder,
    getOrderTitle,
    isActionPermitted,
} from "../../rules/orders.js";
import { lockProducts } from "../catalogue/products.js";
import { insertRow, insertRows } from "../database/inserts.js";
import { acquireAdvisoryLock, updateRow } from "../database/statements.js";
import { assertOrganizationBranch } from "../http/access.js";
import { createForbiddenError } from "../http/errors.js";
import { notifyPermittedUsers } from "../notifications/notify.js";
import { assertDriverExists, lockOrderForAction } from "./orderQueries.js";
import { recordOrderStatus, signalOrderChange } from "./orderStatus.js";

const pickHeaderFields = ({
    kind,
    fromBranchId,
    toBranchId,
    supplierName = null,
    driverId = null,
}) => ({ kind, fromBranchId, toBranchId, supplierName, driverId });

const assertDraftReferences = async (tx, user, draft) => {
    [draft.fromBranchId, draft.toBranchId]
        .filter(Boolean)
        .forEach(branchId => assertOrganizationBranch(user, branchId));
    if (!canViewOrder(user, draft)) {
        throw createForbiddenError(
            "An order must start or end at one of your branches.",
        );
    }
    if (draft.driverId) {
        await assertDriverExists(tx, user, draft.driverId);
    }
    await lockProducts(
        tx,
        user,
        draft.lines.map(line => line.productId),
    );
};

const insertOrderLines = (tx, orderId, lines) =>
    insertRows(
        tx,
        "order_lines",
        lines.map(({ productId, qtyOrdered, note }, lineIndex) => ({
            orderId,
            productId,
            qtyOrdered,
            note,
            lineIndex,
        })),
    );

const requestSending = async (tx, user, order, lines) => {
    const { orgId } = user;
    if (!isActionPermitted(user, order, "send")) {
        await notifyPermittedUsers(
            tx,
            {
                orgId,
                branchId: order.fromBranchId,
                permission: "orders.manage",
            },
            [
                {
                    kind: "transfer_requested",
                    refId: order.id,
                    title: `${getOrderTitle(order)} is waiting to be sent`,
                    body: `Another branch asks for ${formatCount(lines.length, "product")}.`,
                },
            ],
        );
    }
};

/** Held until the commit, so order numbers have no gaps or repeats. */
export const lockOrderNumbers = (tx, user) =>
    acquireAdvisoryLock(tx, `order numbers ${user.orgId}`);

export const createOrder = async (tx, user, draft) => {
    const { orgId } = user;
    await lockOrderNumbers(tx, user);
    await assertDraftReferences(tx, user, draft);
    const { number } = await tx.queryRow(
        sql`select coalesce(max(number), 1000) + 1 as number from orders where org_id = ${orgId}`,
    );
    const order = {
        ...pickHeaderFields(draft),
        id: draft.id,
        orgId,
        number,
        status: "draft",
        createdAt: tx.now,
    };
    await insertRow(tx, "orders", order);
    await insertOrderLines(tx, order.id, draft.lines);
    await recordOrderStatus(tx, user, order.id, { status: "draft" });

    await requestSending(tx, user, order, draft.lines);
};

export const updateDraft = async (tx, user, orderId, draft) => {
    const order = await lockOrderForAction(tx, user, orderId, "edit");
    await assertDraftReferences(tx, user, draft);
    await updateRow(tx, "orders", orderId, pickHeaderFields(draft));
    await tx.execute(sql`delete from order_lines where order_id = ${orderId}`);
    await insertOrderLines(tx, orderId, draft.lines);
    if (draft.fromBranchId !== order.fromBranchId) {
        await requestSending(
            tx,
            user,
            { ...order, ...pickHeaderFields(draft) },
            draft.lines,
        );
    }
    signalOrderChange(tx, user);
};
