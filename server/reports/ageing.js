import sql from "sql-template-tag";
import { AGEING_BUCKETS } from "../../rules/credit.js";
import { sumMoney } from "../../rules/money.js";
import { getBusinessDay } from "../clock.js";
import { getScopedBranchIds } from "../http/access.js";

/**
 * Ages what customers owed at the end of `query.to`, or today if that is earlier. A void or a
 * return reduces its own charge; any other credit settles the oldest charge first, at any branch.
 */
export const listReceivablesAgeing = (db, user, query) => {
    const today = getBusinessDay(db.now, user.timeZone);
    const asOfDay = query.to < today ? query.to : today;
    return db.queryRows(sql`
        with charges as (
            select customer_id, branch_id, min(business_day) as day, min(seq) as seq,
                sum(case type when 'charge' then amount else -amount end) as amount
            from ledger_entries
            where branch_id = any (${user.orgBranchIds}) and business_day <= ${asOfDay}
            group by customer_id, branch_id, case source when 'debt_payment' then null else coalesce(ref_id, id) end
        ),
        settled as (
            select customer_id, branch_id, ${asOfDay}::date - day as age,
                least(
                    amount,
                    sum(greatest(amount, 0)) over (partition by customer_id order by day, seq rows unbounded preceding)
                        + sum(least(amount, 0)) over (partition by customer_id)
                ) as unpaid
            from charges
        ),
        debts as (
            select customer_id, sum(unpaid) as balance,
                json_build_object(
                    '0-30', coalesce(sum(unpaid) filter (where age <= 30), 0.00)::text,
                    '31-60', coalesce(sum(unpaid) filter (where age between 31 and 60), 0.00)::text,
                    '61-90', coalesce(sum(unpaid) filter (where age between 61 and 90), 0.00)::text,
                    '90+', coalesce(sum(unpaid) filter (where age > 90), 0.00)::text
                ) as buckets
            from settled
            where unpaid > 0 and branch_id = any (${getScopedBranchIds(user, query)})
            group by customer_id
        )
        select customer_id, name, debts.balance, buckets
        from debts
        join customers on customers.id = customer_id
        order by debts.balance desc, customer_id`);
};

export const summarizeAgeing = debts => {
    const customerBuckets = debts.map(({ buckets }) => buckets);
    return {
        total: sumMoney(debts, "balance"),
        buckets: Object.fromEntries(
            Object.keys(AGEING_BUCKETS).map(bucket => [
                bucket,
                sumMoney(customerBuckets, bucket),
            ]),
        ),
    };
};
