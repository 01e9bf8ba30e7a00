import sql, { join } from "sql-template-tag";
import { addDays } from "../clock.js";
import { getScopedBranchIds } from "../http/access.js";

const getMonthStart = day => day.replace(/\d{2}$/, "01");

/** Splits `from` to `to` into half-open ranges: leading days, whole months and trailing days. */
const splitRange = ({ from, to }) => {
    const end = addDays(to, 1);
    const monthsStart = getMonthStart(
        addDays(getMonthStart(addDays(from, -1)), 31),
    );
    const monthsEnd = getMonthStart(end);
    return monthsStart < monthsEnd
        ? [
              { period: "day", start: from, end: monthsStart },
              { period: "month", start: monthsStart, end: monthsEnd },
              { period: "day", start: monthsEnd, end },
          ]
        : [{ period: "day", start: from, end }];
};

export const listTopProducts = (db, user, query, rowLimit) => {
    const branchIds = getScopedBranchIds(user, query);
    const scopeIds =
        branchIds.length === user.orgBranchIds.length
            ? [user.orgId]
            : branchIds;
    const parts = splitRange(query).map(
        ({ period, start, end }) => sql`
            select product_id, qty, total from product_totals
            where scope_id = any (${scopeIds}) and period = ${period} and start_day >= ${start} and start_day < ${end}`,
    );
    return db.queryRows(sql`
        select product_id, sku, name, unit, qty, total
        from (
            select product_id, sum(qty) as qty, sum(total) as total
            from (${join(parts, " union all ")}) as parts
            group by product_id
            having sum(qty) <> 0 or sum(total) <> 0
            order by total desc, product_id
            limit ${rowLimit}
        ) as totals
        join products on products.id = product_id
        order by total desc, product_id`);
};
