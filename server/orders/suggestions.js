import { randomUUID } from "node:crypto";
import sql from "sql-template-tag";
import { groupRecords, splitIntoBatches } from "../../rules/collections.js";
import { MAX_LINE_COUNT } from "../../rules/limits.js";
import {
    SALES_WINDOW_DAYS,
    suggestReplenishment,
} from "../../rules/replenishment.js";
import { addDays, getBusinessDay } from "../clock.js";
import { rollUpTotals } from "../reports/rollup.js";
import { createOrder, lockOrderNumbers } from "./drafts.js";
import { getOrder } from "./orderQueries.js";

/** Loads, for each product that is low at `branchId`, its position at every active branch. */
const loadLowProductLevels = (tx, user, branchId) => {
    const today = getBusinessDay(tx.now, user.timeZone);
    const days = Array.from({ length: SALES_WINDOW_DAYS }, (_, index) =>
        addDays(today, -index),
    );
    return tx.queryRows(sql`
        with open_lines as (
            select product_id, qty_ordered, from_branch_id, to_branch_id, status
            from orders
            join order_lines on order_id = orders.id
            where org_id = ${user.orgId} and status not in ('received', 'cancelled')
        ),
        incoming as (
            select product_id, to_branch_id as branch_id, sum(qty_ordered) as qty from open_lines group by 1, 2
        ),
        draft_outgoing as (
            select product_id, from_branch_id as branch_id, sum(qty_ordered) as qty
            from open_lines where status = 'draft' group by 1, 2
        )
        select product_id, branch_id, branches.name as branch_name, quantity - reserved as available, min_quantity,
            coalesce(incoming.qty, 0) as incoming_qty, coalesce(draft_outgoing.qty, 0) as draft_outgoing_qty,
            (
                select greatest(sum(qty), 0) from product_totals
                where scope_id = stock.branch_id and period = 'day' and start_day = any (${days})
                    and product_id = stock.product_id
            ) as sold_qty
        from stock
        left join incoming using (product_id, branch_id)
        left join draft_outgoing using (product_id, branch_id)
        join branches on branches.id = branch_id and (branches.active or branches.id = ${branchId})
        join products on products.id = product_id and not products.archived
        where product_id in (select product_id from stock where branch_id = ${branchId} and quantity <= min_quantity)
        order by products.name`);
};

/** Drafts one order per source. Drafts count as already ordered, so a repeat drafts nothing more. */
export const draftSuggestedOrders = async (db, user, { branchId }) => {
    await rollUpTotals(db, user.orgId);
    return db.runTransaction(async tx => {
        await lockOrderNumbers(tx, user);
        const levelsByProductId = groupRecords(
            await loadLowProductLevels(tx, user, branchId),
            level => level.productId,
        );
        const suggestions = [...levelsByProductId].flatMap(
            ([productId, levels]) =>
                suggestReplenishment(
                    levels.find(level => level.branchId === branchId),
                    levels.filter(level => level.branchId !== branchId),
                ).map(suggestion => ({ ...suggestion, productId })),
        );

        const items = [];
        for (const [fromBranchId, lines] of groupRecords(
            suggestions,
            suggestion => suggestion.fromBranchId,
        )) {
            const kind = fromBranchId ? "transfer" : "replenishment";
            for (const batch of splitIntoBatches(lines, MAX_LINE_COUNT)) {
                const id = randomUUID();
                await createOrder(tx, user, {
                    id,
                    kind,
                    fromBranchId,
                    toBranchId: branchId,
                    lines: batch,
                });
                items.push(await getOrder(tx, user, id));
            }
        }
        return { items, next: null };
    });
};
