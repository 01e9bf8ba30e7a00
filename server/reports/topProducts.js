import sql, { join } from "sql-template-tag";
import { addDays } from "../clock.js";
import { getScopedBranchIds } from "../http/access.js";
import { splitRange } from "./splitRange.js";

export const listTopProducts = (db, user, query, rowLimit) => {
    const branchIds = getScopedBranchIds(user, query);
    const scopeIds =
        branchIds.length === user.orgBranchIds.length
            ? [user.orgId]
            : branchIds;
    const parts = splitRange(query.from, addDays(query.to, 1)).map(
        ({ period, start, end, sign }) => sql`
            select product_id, ${sign > 0 ? sql`qty, total` : sql`-qty as qty, -total as total`}
            from product_totals
            where scope_id = any (${scopeIds}) and period = ${period} and start_day >= ${start} and start_day < ${end}`,
    );
    return db.queryRows(sql`
        select product_id, sku, name, unit, qty, total
        from (
            select product_id, sum(qty) as qty, sum(total) as total
            from (${join(parts, " union all ")}) as parts
            group by product_id
            having sum(total) <> 0 or sum(qty) <> 0
            order by total desc, product_id
            limit ${rowLimit}
        ) as totals
        join products on products.id = product_id
        order by total desc, product_id`);
};
