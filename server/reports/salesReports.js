import Big from "big.js";
import sql from "sql-template-tag";
import { sumMoney, toMoney } from "../../rules/money.js";
import { PAYMENT_METHODS } from "../../rules/payments.js";
import { getScopedBranchIds } from "../http/access.js";

const buildRangeCondition = (user, query) => sql`
    branch_id = any (${getScopedBranchIds(user, query)}) and day between ${query.from} and ${query.to}`;

export const listSalesByDay = (db, user, query) =>
    db.queryRows(sql`
        select day, sum(total) as total, sum(sale_count)::integer as count
        from daily_sales
        where ${buildRangeCondition(user, query)}
        group by day
        having sum(sale_count) > 0 or sum(returns) > 0
        order by day`);

export const listPaymentMethodTotals = (db, user, query) =>
    db.queryRows(sql`
        select method, sum(total) as total
        from daily_payments
        where ${buildRangeCondition(user, query)}
        group by method
        having sum(total) <> 0
        order by array_position(${PAYMENT_METHODS}, method)`);

/** One row per branch. `previousTotal` covers the same number of days just before the range. */
export const listBranchTotals = (db, user, query) =>
    db.queryRows(sql`
        select id as branch_id, name, totals.*, total - tax - cost as margin,
            (
                select coalesce(sum(total), 0.00) from daily_sales
                where branch_id = branches.id and day < ${query.from}
                    and day >= ${query.from}::date - (${query.to}::date - ${query.from}::date + 1)
            ) as previous_total
        from branches, lateral (
            select coalesce(sum(sale_count), 0)::integer as count, coalesce(sum(total), 0.00) as total,
                coalesce(sum(discounts), 0.00) as discounts, coalesce(sum(returns), 0.00) as returns,
                coalesce(sum(tax), 0.00) as tax, coalesce(sum(cost), 0.00) as cost
            from daily_sales
            where branch_id = branches.id and day between ${query.from} and ${query.to}
        ) as totals
        where id = any (${getScopedBranchIds(user, query)})
        order by seq`);

export const summarizeBranchTotals = branches => {
    const amounts = Object.fromEntries(
        [
            "total",
            "previousTotal",
            "discounts",
            "returns",
            "tax",
            "cost",
            "margin",
        ].map(field => [field, sumMoney(branches, field)]),
    );
    const count = branches.reduce((sum, branch) => sum + branch.count, 0);
    const averageSale = toMoney(
        count > 0 ? Big(amounts.total).plus(amounts.returns).div(count) : 0,
    );
    return { ...amounts, count, averageSale };
};

export const listShiftDifferences = (db, user, query) =>
    db.queryRows(sql`
        select shifts.id as shift_id, closing_day as day, closed_at, branches.name as branch_name,
            users.name as user_name, expected_cash, counted_cash, counted_cash - expected_cash as difference
        from shifts
        join branches on branches.id = branch_id
        join users on users.id = user_id
        where branch_id = any (${getScopedBranchIds(user, query)}) and closing_day between ${query.from} and ${query.to}
        order by closed_at desc, shifts.id`);

/** Today's stock at cost, whatever the range. */
export const listStockValues = (db, user, query) =>
    db.queryRows(sql`
        select id as branch_id, name, round(coalesce(total, 0), 2) as total
        from branches
        left join (
            select branch_id, sum(quantity * cost) as total
            from stock
            join products on products.id = product_id and org_id = ${user.orgId}
            where branch_id = any (${getScopedBranchIds(user, query)}) and quantity > 0
            group by branch_id
        ) as stock_values on branch_id = branches.id
        where id = any (${getScopedBranchIds(user, query)})
        order by seq`);
