import sql from "sql-template-tag";
import { buildInsert } from "../database/inserts.js";

/** Stores `minimums` (`{productId, minQuantity}`) at a branch, locking rows in moveStock's order. */
export const setMinimumQuantities = async (tx, user, branchId, minimums) => {
    const insert = buildInsert(
        "stock",
        minimums.map(({ productId, minQuantity }) => ({
            productId,
            minQuantity,
        })),
        { branchId, updatedAt: tx.now },
    );
    await tx.execute(sql`
        ${insert} order by 1
        on conflict (product_id, branch_id) do update
        set min_quantity = excluded.min_quantity, updated_at = excluded.updated_at`);
    tx.queueSignal({ topic: "catalogue", orgId: user.orgId, branchId });
};
