import sql from "sql-template-tag";
import { RuleError } from "../../rules/errors.js";
import {
    canViewOrder,
    isActionPermitted,
    isActionValidInStatus,
    ORDER_STATUS_LABELS,
} from "../../rules/orders.js";
import { hasPermission } from "../../rules/permissions.js";
import { queryPage } from "../database/pagination.js";
import { buildOptionalFilter } from "../database/statements.js";
import { getScopedBranchIds, redactCost } from "../http/access.js";
import { createForbiddenError, requireRecord } from "../http/errors.js";

const buildOrderQuery = user => sql`
    select *, (select name from branches where id = from_branch_id) as from_branch_name,
        (select name from branches where id = to_branch_id) as to_branch_name,
        (select name from users where id = driver_id) as driver_name,
        (select count(*)::integer from order_lines where order_id = orders.id) as line_count
    from orders
    where org_id = ${user.orgId}`;

export const getOrder = async (db, user, orderId) => {
    const order = requireRecord(
        await db.queryRow(sql`${buildOrderQuery(user)} and id = ${orderId}`),
        "order",
    );
    if (!canViewOrder(user, order)) {
        throw createForbiddenError(
            "You do not have permission to see this order.",
        );
    }
    const [lines, timeline] = await Promise.all([
        db.queryRows(sql`
            select order_lines.*, name, sku, unit
            from order_lines
            join products on products.id = product_id
            where order_id = ${orderId}
            order by line_index`),
        db.queryRows(sql`
            select status, user_id, driver_id, created_at,
                (select name from users where id = user_id) as user_name,
                (select name from users where id = driver_id) as driver_name
            from order_events
            where order_id = ${orderId}
            order by seq`),
    ]);
    return {
        ...order,
        lines: lines.map(line => redactCost(user, line, "unitCost")),
        timeline,
    };
};

/** Locks an order and refuses unless the user may take `action` on it in its current status. */
export const lockOrderForAction = async (tx, user, orderId, action) => {
    await tx.execute(
        sql`select from orders where id = ${orderId} and org_id = ${user.orgId} for no key update`,
    );
    const order = await getOrder(tx, user, orderId);
    if (!isActionPermitted(user, order, action)) {
        throw createForbiddenError(
            `Only the other branch can ${action} this order.`,
        );
    }
    if (!isActionValidInStatus(order, action)) {
        throw new RuleError(
            "wrong_status",
            `You cannot ${action} an order whose status is ${ORDER_STATUS_LABELS[order.status]}.`,
        );
    }
    return order;
};

export const listOrders = (db, user, query) => {
    const branchIds = getScopedBranchIds(user, query);
    const isVisible = hasPermission(user, "deliveries.viewOwn")
        ? sql`driver_id = ${user.id} and status not in ('draft', 'cancelled')`
        : sql`(from_branch_id = any (${branchIds}) or to_branch_id = any (${branchIds}))`;
    return queryPage(db, {
        query: sql`${buildOrderQuery(user)} and ${isVisible} ${buildOptionalFilter("status", query.status)}`,
        orderBy: ["number"],
        isDescending: true,
        page: query,
    });
};

const buildDriverQuery = user => sql`
    select id, name from users where org_id = ${user.orgId} and role = 'driver' and not disabled`;

export const listDrivers = (db, user, page) =>
    queryPage(db, {
        query: buildDriverQuery(user),
        orderBy: ["name", "id"],
        page,
    });

export const assertDriverExists = async (db, user, driverId) => {
    requireRecord(
        await db.queryRow(sql`${buildDriverQuery(user)} and id = ${driverId}`),
        "driver",
    );
};
