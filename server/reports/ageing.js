import sql from "sql-template-tag";
import { getBusinessDay } from "../clock.js";
import { SIGNED_LEDGER_AMOUNT } from "../customers/ledger.js";
import { getScopedBranchIds } from "../http/access.js";

/**
 * Ages what customers owed at the end of `query.to`, or today if that is earlier. A void or a
 * return reduces its own charge; any other credit settles the oldest charge first, at any branch.
 */
export const loadReceivablesAgeing = async (db, user, query, rowLimit) => {
    const today = getBusinessDay(db.now, user.timeZone);
    const asOfDay = query.to < today ? query.to : today;
    const entries = sql`ledger_entries where branch_id = any (${user.orgBranchIds})`;
    // What is unpaid is the newest charges that add up to the balance. The rollup's total sorts first.
    const [total, ...rows] = await db.queryRows(sql`
        with debtors as (
            select id as customer_id, balance - coalesce(later.amount, 0) as balance
            from customers
            left join (
                select customer_id as id, sum(${SIGNED_LEDGER_AMOUNT}) as amount
                from ${entries} and business_day > ${asOfDay}
                group by customer_id
            ) as later using (id)
            where org_id = ${user.orgId} and balance > coalesce(later.amount, 0)
        ),
        charges as (
            select customer_id, branch_id, business_day, seq, amount - coalesce(reversed, 0) as amount
            from (select * from ${entries} and type = 'charge' and business_day <= ${asOfDay}) as charge
            left join (
                select ref_id, sum(amount) as reversed
                from ${entries} and source in ('void', 'return') and business_day <= ${asOfDay}
                group by ref_id
            ) as reversals using (ref_id)
        ),
        settled as (
            select customer_id, branch_id, ${asOfDay}::date - business_day as age,
                least(amount, balance + amount - sum(amount) over newest_first) as unpaid
            from charges
            join debtors using (customer_id)
            window newest_first as (partition by customer_id order by business_day desc, seq desc rows unbounded preceding)
        ),
        debts as (
            select customer_id, coalesce(sum(unpaid), 0.00) as balance,
                coalesce(sum(unpaid) filter (where age <= 30), 0.00) as to_30,
                coalesce(sum(unpaid) filter (where age between 31 and 60), 0.00) as to_60,
                coalesce(sum(unpaid) filter (where age between 61 and 90), 0.00) as to_90,
                coalesce(sum(unpaid) filter (where age > 90), 0.00) as over_90
            from settled
            where unpaid > 0 and branch_id = any (${getScopedBranchIds(user, query)})
            group by rollup (customer_id)
            order by 2 desc, 1 nulls first
            limit ${rowLimit}::integer + 1
        )
        select customer_id, (select name from customers where id = customer_id), balance,
            json_build_object('0-30', to_30::text, '31-60', to_60::text, '61-90', to_90::text, '90+', over_90::text) as buckets
        from debts
        order by balance desc, customer_id nulls first`);
    return { rows, summary: { total: total.balance, buckets: total.buckets } };
};
