import sql from "sql-template-tag";
import {
    acquireAdvisoryLock,
    prepareStatement,
} from "../database/statements.js";
import { requireBranchRecord } from "../http/access.js";
import { findPromotions } from "../promotions/promotions.js";
import { buildShiftLockQuery } from "../shifts/shifts.js";

// With the ids as JSON and a lateral lookup, one plan on the primary key serves carts of any size.
const buildProductLockQuery = (user, lines) => sql`
    select coalesce(json_agg(product), '[]')
    from json_array_elements_text(${JSON.stringify(lines.map(line => line.productId))}) as product_id, lateral (
        select id, org_id, name, sku, unit, price::text, cost::text, tax_rate::text as "taxRate", archived
        from products where id = product_id::uuid for key share
    ) as product
    where org_id = ${user.orgId}`;

/**
 * Locks and reads what the sale `input` refers to, in one round trip. The lock on its id is a
 * statement of its own, so a concurrent repeat takes its snapshot after the first has committed.
 */
export const loadSaleContext = async (tx, user, input) => {
    const promotionIds = input.lines
        .map(line => line.promotionId)
        .filter(Boolean);
    const [, promotions, row] = await Promise.all([
        acquireAdvisoryLock(tx, input.id),
        findPromotions(tx, user, promotionIds),
        tx.queryRow(
            prepareStatement(sql`
                select shift.*, (${buildProductLockQuery(user, input.lines)}) as products,
                    exists (select from sales where id = ${input.id}) as is_stored,
                    exists (
                        select from abandoned_sales where id = ${input.id} and branch_id = ${input.branchId}
                    ) as is_abandoned
                from (${buildShiftLockQuery(input.shiftId)}) as shift`),
        ),
    ]);
    const { products, isStored, isAbandoned, ...shift } = requireBranchRecord(
        user,
        row,
        "shift",
    );
    return { isStored, isAbandoned, shift, products, promotions };
};
