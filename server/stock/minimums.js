import sql from "sql-template-tag";
import { buildInsert } from "../database/statements.js";

/** Stores `minimums` (`{productId, minQuantity}`) at a branch, locking rows in moveStock's order. */
export const setMinimumQuantities = async (tx, user, branchId, minimums) => {
    const rows = minimums.map(({ productId, minQuantity }) => ({
        productId,
        branchId,
        minQuantity,
        updatedAt: tx.now,
    }));
    await tx.execute(sql`
        ${buildInsert("stock", rows)} order by product_id
        on conflict (product_id, branch_id) do update
        set min_quantity = excluded.min_quantity, updated_at = excluded.updated_at`);
    tx.queueSignal({ topic: "catalogue", orgId: user.orgId, branchId });
};
