import sql, { empty, join } from "sql-template-tag";
import { addDays } from "../clock.js";
import { getScopedBranchIds } from "../http/access.js";
import { splitRange } from "./splitRange.js";

// Past this many products, reading every row of a period is faster than looking each one up.
const MAX_CANDIDATE_COUNT = 2000;

const MAX_DAYS_COVERED_BY_MONTHS = 92;

// Naming each start day lets the primary key find a product's row.
const buildProductFilter = ({ period, start, end }, productIds) =>
    productIds
        ? sql`and product_id = any (${productIds}) and start_day = any (array(
            select generate_series(${start}::timestamp, ${end}::timestamp, ${`1 ${period}`}::interval)::date
        ))`
        : empty;

/** Ranks `productIds`, or else every product, by their exact totals over the range. */
const rankProducts = (db, { scopeIds, from, to, rowLimit }, productIds) => {
    const parts = splitRange(from, addDays(to, 1)).map(
        part => sql`
            select product_id, ${part.sign > 0 ? sql`qty, total` : sql`-qty as qty, -total as total`}
            from product_totals
            where scope_id = any (${scopeIds}) and period = ${part.period}
                and start_day >= ${part.start} and start_day < ${part.end} ${buildProductFilter(part, productIds)}`,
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

/** The cover is the whole months or years that contain the range. Its totals take few rows to read. */
const describeCover = ({ scopeIds, from, to }) => {
    const period =
        addDays(from, MAX_DAYS_COVERED_BY_MONTHS) > to ? "month" : "year";
    const start = sql`date_trunc(${period}, ${from}::timestamp)`;
    const length = sql`${`1 ${period}`}::interval`;
    const rows = sql`
        product_totals where scope_id = any (${scopeIds}) and start_day >= ${start}::date
            and start_day < (date_trunc(${period}, ${to}::timestamp) + ${length})::date`;
    return {
        periodRows: sql`${rows} and period = ${period}`,
        negativeDayRows: sql`${rows} and period = 'day' and total < 0`,
        rowsPerProduct: sql`(
            select count(*) * ${scopeIds.length} from generate_series(${start}, ${to}::timestamp, ${length})
        )`,
    };
};

const queryProductIds = async (db, query) =>
    (await db.queryRows(query)).map(({ productId }) => productId);

/**
 * Returns ids that include every product of the first `rowLimit`, or null if it finds no short list.
 *
 * The cover's best sellers give a total that `rowLimit` products reach in the range. Another product
 * reaches it only if its cover rows do, less its negative days, and then one row holds an even share.
 */
const findCandidateIds = async (db, ranking) => {
    const { rowLimit } = ranking;
    const { periodRows, negativeDayRows, rowsPerProduct } =
        describeCover(ranking);
    const bestSellerIds = await queryProductIds(
        db,
        sql`
        select distinct product_id from (
            select product_id from ${periodRows}
            order by total desc limit least(${rowLimit} * ${rowsPerProduct}, ${MAX_CANDIDATE_COUNT})
        ) as best_sellers`,
    );
    const reachedTotal =
        (await rankProducts(db, ranking, bestSellerIds))[rowLimit - 1]?.total ??
        0;
    const { minRowTotal } = await db.queryRow(sql`
        select trunc((${reachedTotal} + coalesce(min(total), 0)) / ${rowsPerProduct}, 2) as min_row_total
        from (select sum(total) as total from ${negativeDayRows} group by product_id) as refunded`);
    if (Number(minRowTotal) <= 0) {
        return null;
    }
    const candidateIds = await queryProductIds(
        db,
        sql`
        select distinct product_id from ${periodRows} and total >= ${minRowTotal} limit ${MAX_CANDIDATE_COUNT}`,
    );
    return candidateIds.length < MAX_CANDIDATE_COUNT ? candidateIds : null;
};

export const listTopProducts = async (db, user, query, rowLimit) => {
    const branchIds = getScopedBranchIds(user, query);
    const scopeIds =
        branchIds.length === user.orgBranchIds.length
            ? [user.orgId]
            : branchIds;
    const ranking = { scopeIds, from: query.from, to: query.to, rowLimit };
    const isWorthNarrowing = rowLimit !== null && query.from < query.to;
    return rankProducts(
        db,
        ranking,
        isWorthNarrowing ? await findCandidateIds(db, ranking) : null,
    );
};
