import Big from "big.js";
import sql from "sql-template-tag";
import { hasPermission } from "../../rules/permissions.js";
import { lockProducts } from "../catalogue/products.js";
import { queryPage } from "../database/pagination.js";
import { buildOptionalFilter } from "../database/statements.js";
import { getScopedBranchIds, requireBranchRecord } from "../http/access.js";
import { moveStock } from "./moveStock.js";

const MOVEMENT_QUERY = sql`
    select *, (select name from users where id = stock_movements.user_id) as user_name from stock_movements`;

export const getMovement = async (db, user, movementId) =>
    requireBranchRecord(
        user,
        await db.queryRow(sql`${MOVEMENT_QUERY} where id = ${movementId}`),
        "movement",
    );

export const listMovements = (db, user, query) =>
    queryPage(db, {
        query: sql`${MOVEMENT_QUERY}
            where branch_id = scope.branch_id ${buildOptionalFilter("product_id", query.productId)}`,
        branchIds: getScopedBranchIds(user, query),
        orderBy: ["seq"],
        isDescending: true,
        page: query,
    });

export const createMovement = async (tx, user, movement) => {
    await lockProducts(tx, user, [movement.productId]);
    const mayGoBelowZero =
        movement.type === "adjust" &&
        hasPermission(user, "stock.adjustBelowZero");
    const quantity =
        movement.type === "out"
            ? Big(movement.quantity).neg()
            : movement.quantity;
    await moveStock(tx, user, {
        changes: [{ ...movement, quantity }],
        onShortage: mayGoBelowZero ? "allow" : "refuse",
    });
};
