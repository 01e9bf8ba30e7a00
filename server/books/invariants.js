import sql, { raw } from "sql-template-tag";
import { DISPATCHED_STATUSES } from "../../rules/orders.js";
import { SIGNED_LEDGER_AMOUNT } from "../customers/ledger.js";
import { TOTAL_PERIODS } from "../reports/rollup.js";

/** Selects the `keys` for which two queries' `value` columns add up differently. */
const compareSums = (keys, storedQuery, expectedQuery) => sql`
    select ${raw(keys)}, sum(stored) as stored, sum(expected) as expected
    from (
        select ${raw(keys)}, value as stored, 0 as expected from (${storedQuery}) as stored_values
        union all
        select ${raw(keys)}, 0, value from (${expectedQuery}) as expected_values
    ) as both_values
    group by ${raw(keys)}
    having sum(stored) <> sum(expected)`;

// The totals lack a sale whose event is still queued, and still hold one whose void is queued.
const ROLLED_UP_SALES = sql`
    select sales.*
    from sales
    left join (
        select ref_id, sum(case kind when 'void' then 1 else -1 end) as correction from report_events group by ref_id
    ) as queued on ref_id = sales.id
    where (status = 'completed')::integer + coalesce(correction, 0) = 1`;

const NET_SALES_BY_DAY = sql`
    select branch_id, business_day as day, total as value from (${ROLLED_UP_SALES}) as rolled_up
    union all
    select branch_id, business_day, -total from returns
    where not exists (select from report_events where ref_id = returns.id)`;

const STORED_SALES_BY_DAY = sql`select branch_id, day, total as value from daily_sales`;

/** Each query selects the rows that breach its invariant. */
export const INVARIANTS = {
    "stock equals its movements": compareSums(
        "product_id, branch_id",
        sql`select *, quantity as value from stock`,
        sql`select *, quantity as value from stock_movements`,
    ),
    "reserved stock equals waiting sales and sent transfers": compareSums(
        "product_id, branch_id",
        sql`select *, reserved as value from stock`,
        sql`select product_id, branch_id, qty as value
            from sales join sale_lines on sale_id = sales.id
            where status = 'pending_approval'
            union all
            select product_id, from_branch_id, qty_ordered
            from orders join order_lines on order_id = orders.id
            where kind = 'transfer' and status = any (${DISPATCHED_STATUSES})`,
    ),
    "a sale's lines equal its total": compareSums(
        "sale_id",
        sql`select id as sale_id, total as value from sales`,
        sql`select sale_id, total as value from sale_lines`,
    ),
    "a sale's payments equal its total": compareSums(
        "sale_id",
        sql`select sale_id, amount as value from payments where kind in ('sale', 'void')`,
        sql`select id as sale_id, total as value from sales where status = 'completed'`,
    ),
    "a sale moved the stock that it sold": compareSums(
        "sale_id",
        sql`select ref_id as sale_id, -quantity as value from stock_movements where type = 'sale'`,
        sql`select sale_id, qty as value
            from sales join sale_lines on sale_id = sales.id
            where status in ('completed', 'voided')`,
    ),
    "a waiting sale has a pending request": compareSums(
        "sale_id",
        sql`select sale_id, 1 as value from approval_requests where status = 'pending'`,
        sql`select id as sale_id, 1 as value from sales where status = 'pending_approval'`,
    ),
    "a balance equals its ledger": compareSums(
        "customer_id",
        sql`select id as customer_id, balance as value from customers`,
        sql`select customer_id, ${SIGNED_LEDGER_AMOUNT} as value from ledger_entries`,
    ),
    "a ledger equals account charges less debt payments": compareSums(
        "customer_id",
        sql`select customer_id, ${SIGNED_LEDGER_AMOUNT} as value
            from ledger_entries where source <> 'opening_balance'`,
        sql`select customer_id, case kind when 'debt' then -amount else amount end as value
            from payments where kind = 'debt' or method = 'account'`,
    ),
    "a return's lines equal its total": compareSums(
        "return_id",
        sql`select id as return_id, total as value from returns`,
        sql`select return_id, total as value from return_lines`,
    ),
    "a return's refunds equal its total": compareSums(
        "return_id",
        sql`select return_id, -amount as value from payments where kind = 'refund'`,
        sql`select id as return_id, total as value from returns`,
    ),
    "no more is returned than was sold": sql`
        select line_id, sum(return_lines.qty) as returned_qty, sum(return_lines.total) as refunded
        from return_lines
        join sale_lines on sale_lines.id = line_id
        group by line_id, sale_lines.id
        having sum(return_lines.qty) > sale_lines.qty or sum(return_lines.total) > sale_lines.total`,
    "sent equals received plus lost plus returned": compareSums(
        "order_id, product_id, branch_id",
        sql`select orders.id as order_id, product_id, branch_id, quantity as value
            from orders join stock_movements on ref_id = orders.id and type <> 'adjust'`,
        sql`select order_id, product_id, to_branch_id as branch_id, qty_received as value
            from orders join order_lines on order_id = orders.id
            where status = 'received'
            union all
            select order_id, product_id, from_branch_id,
                case shortfall when 'returned' then -qty_received else -qty_ordered end
            from orders join order_lines on order_id = orders.id
            where status = 'received' and kind = 'transfer'`,
    ),
    "daily totals equal sales less returns": compareSums(
        "branch_id, day",
        STORED_SALES_BY_DAY,
        NET_SALES_BY_DAY,
    ),
    "daily payment totals equal daily sales": compareSums(
        "branch_id, day",
        sql`select branch_id, day, total as value from daily_payments`,
        STORED_SALES_BY_DAY,
    ),
    "product totals equal daily sales": compareSums(
        "scope_id, period, start_day",
        sql`select *, total as value from product_totals`,
        sql`select scope_id, period, date_trunc(period, day::timestamp)::date as start_day, total as value
            from daily_sales
            join branches on branches.id = branch_id,
            lateral (values (branch_id), (org_id)) as scopes (scope_id),
            ${TOTAL_PERIODS}`,
    ),
};
