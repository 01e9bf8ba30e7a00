import sql from "sql-template-tag";
import { queueRow } from "../database/inserts.js";
import { acquireAdvisoryLock } from "../database/statements.js";

const BATCH_EVENT_COUNT = 5000;

export const TOTAL_PERIODS = sql`(values ('day'), ('month'), ('year')) as periods (period)`;

/** Queues a sale, void or return (`{orgId, kind, refId}`) for the daily totals. */
export const queueReportEvent = (tx, event) =>
    queueRow(tx, "report_events", event);

/**
 * Consumes one batch of events and adds it to the totals in a single statement. A void is
 * taken off its sale's day; a return counts on its own. OFFSET 0 keeps each lookup on its index.
 */
const buildRollupStatement = (orgId, lastSeq, batchEventCount) => sql`
    with events as (
        delete from report_events
        where org_id = ${orgId} and seq = any (array(
            select seq from report_events
            where org_id = ${orgId} and seq <= ${lastSeq}
            order by seq limit ${batchEventCount}
        ))
        returning kind, ref_id
    ),
    documents as (
        select kind, ref_id as sale_id, null::uuid as return_id, case kind when 'sale' then 1 else -1 end as sign,
            branch_id, business_day as day
        from events, lateral (select branch_id, business_day from sales where id = ref_id offset 0) as sale
        where kind <> 'return'
        union all
        select 'refund', sale_id, ref_id, 0, branch_id, business_day
        from events, lateral (select * from returns where id = ref_id offset 0) as sale_return
        where kind = 'return'
    ),
    line_facts as (
        select branch_id, day, line.*
        from documents, lateral (
            select product_id, sign * (line_index = 0)::integer as sale_count, sign * qty as qty,
                sign * total as total, sign * (subtotal - total) as discounts, 0 as returns,
                sign * tax as tax, sign * round(qty * unit_cost, 2) as cost
            from sale_lines where sale_id = documents.sale_id and documents.return_id is null
            union all
            select product_id, 0, -qty, -total, 0, total, -tax, -recovered_cost
            from return_lines where return_id = documents.return_id
            offset 0
        ) as line
    ),
    added_sales as (
        insert into daily_sales as stored (branch_id, day, sale_count, total, discounts, returns, tax, cost)
        select branch_id, day, sum(sale_count), sum(total), sum(discounts), sum(returns), sum(tax), sum(cost)
        from line_facts
        group by branch_id, day
        on conflict (branch_id, day) do update
        set sale_count = stored.sale_count + excluded.sale_count, total = stored.total + excluded.total,
            discounts = stored.discounts + excluded.discounts, returns = stored.returns + excluded.returns,
            tax = stored.tax + excluded.tax, cost = stored.cost + excluded.cost
    ),
    added_payments as (
        insert into daily_payments as stored (branch_id, day, method, total)
        select branch_id, day, method, sum(amount)
        from documents, lateral (
            select method, amount from payments
            where sale_id = documents.sale_id and kind = documents.kind
                and return_id is not distinct from documents.return_id
            offset 0
        ) as payment
        group by branch_id, day, method
        on conflict (branch_id, day, method) do update set total = stored.total + excluded.total
    )
    insert into product_totals as stored (scope_id, period, start_day, product_id, qty, total)
    select scope_id, period, date_trunc(period, day::timestamp)::date, product_id, sum(qty), sum(total)
    from line_facts,
        lateral (values (branch_id), (${orgId}::uuid)) as scopes (scope_id),
        ${TOTAL_PERIODS}
    group by 1, 2, 3, 4
    order by 1, 3, 4
    on conflict (scope_id, period, start_day, product_id) do update
    set qty = stored.qty + excluded.qty, total = stored.total + excluded.total`;

/** Brings the organization's totals up to date. Every reader of the totals calls it first. */
export const rollUpTotals = async (
    db,
    orgId,
    batchEventCount = BATCH_EVENT_COUNT,
) => {
    const { lastSeq } = await db.queryRow(
        sql`select max(seq) as last_seq from report_events where org_id = ${orgId}`,
    );
    let hasBacklog = lastSeq !== null;
    while (hasBacklog) {
        hasBacklog = await db.runTransaction(async tx => {
            await acquireAdvisoryLock(tx, `totals ${orgId}`);
            await tx.execute(
                buildRollupStatement(orgId, lastSeq, batchEventCount),
            );
            return Boolean(
                await tx.queryRow(
                    sql`select seq from report_events where org_id = ${orgId} and seq <= ${lastSeq} limit 1`,
                ),
            );
        });
    }
};

export const rollUpAllTotals = async ({ db }) => {
    for (const { orgId } of await db.queryRows(
        sql`select distinct org_id from report_events`,
    )) {
        await rollUpTotals(db, orgId);
    }
};
