import Big from "big.js";
import sql from "sql-template-tag";
import { RuleError } from "../../rules/errors.js";
import { formatCount } from "../../rules/format.js";
import { sumMoney, toMoney, toQuantity } from "../../rules/money.js";
import { DISPATCHED_STATUSES } from "../../rules/orders.js";
import { lockProducts } from "../catalogue/products.js";
import { insertRow } from "../database/inserts.js";
import { acquireAdvisoryLock } from "../database/statements.js";
import { raiseFlags } from "../flags/flags.js";
import { requireBranchRecord } from "../http/access.js";
import { moveStock } from "./moveStock.js";

// Offline sales made before a product was counted, but received after, had already left the shelf.
const DRAFT_EXPECTED_QUANTITY = sql`
    count_lines.expected_qty + (
        select coalesce(sum(quantity), 0) from stock_movements
        where product_id = count_lines.product_id and branch_id = count_lines.branch_id
            and seq > count_lines.last_movement_seq and created_at < count_lines.counted_at
    )`;

const lockDraftCount = (tx, branchId) =>
    acquireAdvisoryLock(tx, `count ${branchId}`);

const loadCountLines = async (db, condition) => {
    const rows = await db.queryRows(sql`
        select count_lines.id, product_id, name, sku, unit, counted_qty, unit_cost, counted_at,
            case when count_id is null then ${DRAFT_EXPECTED_QUANTITY} else expected_qty end as expected_qty
        from count_lines
        join products on products.id = product_id
        where ${condition}
        order by counted_at desc`);
    const lines = rows.map(row => {
        const difference = Big(row.countedQty).minus(row.expectedQty);
        return {
            ...row,
            difference: toQuantity(difference),
            value: toMoney(difference.times(row.unitCost)),
        };
    });
    return { lines, value: sumMoney(lines, "value") };
};

export const getDraftCount = (db, _user, { branchId }) =>
    loadCountLines(db, sql`branch_id = ${branchId} and count_id is null`);

export const getCount = async (db, user, countId) => {
    const count = await db.queryRow(sql`
        select *, (select name from users where id = counts.user_id) as user_name from counts where id = ${countId}`);
    requireBranchRecord(user, count, "count");
    return {
        ...count,
        ...(await loadCountLines(db, sql`count_id = ${countId}`)),
    };
};

/** Records what is on the shelf beside what should be: on hand, less goods out on sent transfers. */
export const saveCountLine = async (
    tx,
    user,
    { branchId, productId, countedQty },
) => {
    await lockDraftCount(tx, branchId);
    const [product] = await lockProducts(tx, user, [productId]);
    await tx.execute(sql`
        insert into stock (product_id, branch_id, updated_at) values (${productId}, ${branchId}, ${tx.now})
        on conflict do nothing`);
    tx.queueSignal({ topic: "catalogue", orgId: user.orgId, branchId });
    return tx.queryRow(sql`
        insert into count_lines (branch_id, product_id, counted_qty, unit_cost, counted_at, expected_qty, last_movement_seq)
        select branch_id, product_id, ${countedQty}, ${product.cost}, ${tx.now},
            quantity - (
                select coalesce(sum(qty_ordered), 0) from order_lines join orders on orders.id = order_id
                where product_id = stock.product_id and from_branch_id = stock.branch_id
                    and status = any (${DISPATCHED_STATUSES})
            ),
            (
                select coalesce(max(seq), 0) from stock_movements
                where product_id = stock.product_id and branch_id = stock.branch_id
            )
        from stock
        where product_id = ${productId} and branch_id = ${branchId}
        on conflict (branch_id, product_id) where count_id is null do update
        set counted_qty = excluded.counted_qty, unit_cost = excluded.unit_cost, counted_at = excluded.counted_at,
            expected_qty = excluded.expected_qty, last_movement_seq = excluded.last_movement_seq
        returning id, branch_id, product_id, counted_qty, expected_qty, counted_at`);
};

export const deleteCountLine = async (tx, user, lineId) => {
    const line = await tx.queryRow(
        sql`select branch_id from count_lines where id = ${lineId} and count_id is null`,
    );
    const { branchId } = requireBranchRecord(user, line, "count line");
    await lockDraftCount(tx, branchId);
    await tx.execute(
        sql`delete from count_lines where id = ${lineId} and count_id is null`,
    );
    tx.queueSignal({ topic: "catalogue", orgId: user.orgId, branchId });
};

/** Posts the branch's draft lines as adjustments. */
export const postCount = async (tx, user, { id, branchId }) => {
    await lockDraftCount(tx, branchId);
    await insertRow(tx, "counts", {
        id,
        orgId: user.orgId,
        branchId,
        userId: user.id,
        createdAt: tx.now,
    });
    // Locked first, so an offline sale is either in the expected quantity or sees counted_at.
    const lineCount = await tx.execute(sql`
        select from stock
        where (product_id, branch_id) in (
            select product_id, branch_id from count_lines where branch_id = ${branchId} and count_id is null
        )
        order by product_id
        for no key update`);
    if (lineCount === 0) {
        throw new RuleError("count_empty", "Count at least one product first.");
    }
    await tx.execute(sql`
        with posted as (
            update count_lines set count_id = ${id}, expected_qty = ${DRAFT_EXPECTED_QUANTITY}
            where branch_id = ${branchId} and count_id is null
            returning product_id, counted_at
        )
        update stock set counted_at = posted.counted_at
        from posted
        where stock.product_id = posted.product_id and stock.branch_id = ${branchId}`);

    const { lines, value } = await getCount(tx, user, id);
    const differingLines = lines.filter(line => !Big(line.difference).eq(0));
    if (differingLines.length === 0) {
        return;
    }
    await moveStock(tx, user, {
        changes: differingLines.map(({ productId, difference }) => ({
            productId,
            branchId,
            type: "adjust",
            quantity: difference,
            reason: "Stock count",
        })),
        refId: id,
        onShortage: "adjust",
    });
    await raiseFlags(
        tx,
        { orgId: user.orgId, branchId, userId: user.id, refId: id },
        [
            {
                kind: "count_difference",
                amount: value,
                message: `${differingLines.length} of ${formatCount(lines.length, "product")} counted differed from the record.`,
            },
        ],
    );
};
