import sql, { join, raw } from "sql-template-tag";
import { DISPATCHED_STATUSES } from "../../rules/orders.js";
import { hasPermission } from "../../rules/permissions.js";
import { getBusinessDay } from "../clock.js";
import { rollUpTotals } from "../reports/rollup.js";

const listFigures = (user, branchId, today) => [
    {
        name: "today_sales",
        permission: "sales.view",
        query: sql`select coalesce(sum(total), 0.00) from daily_sales where branch_id = ${branchId} and day = ${today}`,
    },
    {
        name: "pending_approval_count",
        permission: "sales.create",
        query: sql`
            select count(*)::integer from approval_requests
            where status = 'pending' and branch_id = any (${user.branchIds})
                and (${hasPermission(user, "approvals.decide")} or requested_by = ${user.id})`,
    },
    {
        name: "open_flag_count",
        permission: "flags.review",
        query: sql`select count(*)::integer from flags where seen_at is null and branch_id = any (${user.branchIds})`,
    },
    {
        name: "incoming_order_count",
        permission: "orders.receive",
        query: sql`
            select count(*)::integer from orders
            where org_id = ${user.orgId} and status = any (${DISPATCHED_STATUSES}) and to_branch_id = ${branchId}`,
    },
    {
        name: "open_delivery_count",
        permission: "deliveries.viewOwn",
        query: sql`select count(*)::integer from orders where driver_id = ${user.id} and status = 'in_transit'`,
    },
    {
        name: "unread_notification_count",
        permission: "account.use",
        query: sql`select count(*)::integer from notifications where user_id = ${user.id} and read_at is null`,
    },
    {
        name: "setup",
        permission: "organization.manage",
        query: sql`
            select json_build_object(
                'hasProducts', exists (select from products where org_id = ${user.orgId} and not deleted),
                'hasStaff', exists (select from users where org_id = ${user.orgId} and id <> ${user.id}),
                'hasSales', exists (select from daily_sales where branch_id = any (${user.branchIds})),
                'hasClosedShift', exists (
                    select from shifts where branch_id = any (${user.branchIds}) and status = 'closed'
                )
            )`,
    },
];

/** Returns the organization's `today` and those of Home's figures that the user may see. */
export const getDashboard = async (db, user, { branchId }) => {
    await rollUpTotals(db, user.orgId);
    const today = getBusinessDay(db.now, user.timeZone);
    const columns = listFigures(user, branchId, today)
        .filter(({ permission }) => hasPermission(user, permission))
        .map(({ name, query }) => sql`(${query}) as ${raw(name)}`);
    return { today, ...(await db.queryRow(sql`select ${join(columns)}`)) };
};
