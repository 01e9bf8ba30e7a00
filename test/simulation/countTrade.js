import sql from "sql-template-tag";

/** Counts each kind of record that the run left on the server. */
export const countTrade = async db => {
    const rows = await db.queryRows(sql`
        select label, count(*)::integer as record_count
        from (
            select case when offline then 'offline' else 'online' end || ' sales ' || status as label from sales
            union all select 'sales on account' from payments where kind = 'sale' and method = 'account'
            union all select 'approval requests ' || outcome from approval_requests
            union all select 'returns' from returns
            union all select 'debt payments' from payments where kind = 'debt'
            union all select 'transfers ' || status from orders
            union all select 'shifts ' || status from shifts
            union all select 'flags ' || kind from flags
        ) as records
        group by label`);
    return Object.fromEntries(
        rows.map(({ label, recordCount }) => [label, recordCount]),
    );
};
