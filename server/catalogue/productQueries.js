import sql from "sql-template-tag";
import { isLowStock } from "../../rules/stock.js";
import { queryPage } from "../database/pagination.js";
import { buildSearchCondition } from "../database/statements.js";
import { getScopedBranchIds, redactCost } from "../http/access.js";
import { requireRecord } from "../http/errors.js";
import { hasProductHistory } from "./products.js";

const buildProductQuery = user => sql`
    select id, org_id, sku, barcode, name, category, unit, price, cost, tax_rate, archived
    from products
    where org_id = ${user.orgId} and not deleted`;

const SUMMED_LEVEL_COLUMNS = sql`
    coalesce(sum(quantity), 0.000) as quantity,
    coalesce(sum(reserved), 0.000) as reserved,
    coalesce(sum(min_quantity), 0.000) as min_quantity`;

const addLowFlag = level => ({ ...level, low: isLowStock(level) });

/** Adds stock at the query's branch, or summed over the user's branches. */
const addStockLevels = async (db, user, products, query) => {
    const levels = await db.queryRows(sql`
        select ${SUMMED_LEVEL_COLUMNS}
        from unnest(${products.map(({ id }) => id)}::uuid[]) with ordinality as product (id, position)
        left join stock on product_id = product.id and branch_id = any (${getScopedBranchIds(user, query)})
        group by position
        order by position`);
    return products.map((product, index) => ({
        ...redactCost(user, product, "cost"),
        ...addLowFlag(levels[index]),
    }));
};

export const listProducts = async (db, user, query) => {
    const { items, next } = await queryPage(db, {
        query: sql`${buildProductQuery(user)} and ${buildSearchCondition("search_text", query.q)}`,
        orderBy: ["name", "id"],
        page: query,
    });
    return { items: await addStockLevels(db, user, items, query), next };
};

export const getProduct = async (db, user, productId, query = {}) => {
    const row = requireRecord(
        await db.queryRow(
            sql`${buildProductQuery(user)} and id = ${productId}`,
        ),
        "product",
    );
    const [product] = await addStockLevels(db, user, [row], query);
    const branchLevels = await db.queryRows(sql`
        select branches.id as branch_id, branches.name as branch_name, ${SUMMED_LEVEL_COLUMNS}
        from branches
        left join stock on branch_id = branches.id and product_id = ${productId}
        where org_id = ${user.orgId} and (active or quantity <> 0)
        group by branches.id
        order by seq`);
    return {
        ...product,
        branches: branchLevels.map(addLowFlag),
        deletable: !(await hasProductHistory(db, productId)),
    };
};
