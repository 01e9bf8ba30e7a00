import sql, { empty, join } from "sql-template-tag";
import { hasPermission } from "../../rules/permissions.js";
import { decodeCursor, encodeCursor } from "../database/pagination.js";
import { PROMOTION_COLUMNS } from "../promotions/promotions.js";

const PAGE_ROW_COUNT = 2500;
const NIL_UUID = "00000000-0000-0000-0000-000000000000";

// No table here carries a cost, so a till's cache never holds one.
const listCachedTables = (user, branchId) =>
    [
        {
            name: "products",
            permission: "products.view",
            columns: sql`id, sku, barcode, name, category, unit, price, tax_rate, search_text, archived, deleted`,
            source: sql`products where org_id = ${user.orgId}`,
        },
        {
            name: "stock",
            permission: "products.view",
            columns: sql`product_id as id, quantity, reserved, min_quantity`,
            source: sql`stock where branch_id = ${branchId}`,
        },
        {
            name: "promotions",
            permission: "sales.create",
            columns: PROMOTION_COLUMNS,
            source: sql`promotions where org_id = ${user.orgId}`,
        },
        {
            name: "customers",
            permission: "customers.serve",
            columns: sql`id, name, phone, tax_id, credit_limit, balance, search_text, archived, deleted`,
            source: sql`customers where org_id = ${user.orgId}`,
        },
    ].filter(({ permission }) => hasPermission(user, permission));

/**
 * Selects rows written by transactions that the previous pass's snapshot could not see, so a
 * late commit is never skipped. The upper bound excludes ids restored from another cluster.
 */
const buildChangeFilter = ({ previousSnapshot, passSnapshot }) =>
    previousSnapshot
        ? sql`and change_xid >= pg_snapshot_xmin(${previousSnapshot})
            and change_xid < pg_snapshot_xmax(${passSnapshot})
            and not pg_visible_in_snapshot(change_xid, ${previousSnapshot})`
        : empty;

/**
 * A cursor holds only within its epoch. A logical restore changes the table's oid; a physical
 * restore or a failover changes the start time; another branch or role changes the rest.
 */
const readPosition = async (db, { cursor, branchId }, tables) => {
    const { databaseEpoch, currentSnapshot } = await db.queryRow(sql`
        select concat('products'::regclass::oid, '/', extract(epoch from pg_postmaster_start_time())) as database_epoch,
            pg_current_snapshot()::text as current_snapshot`);
    const epoch = `${databaseEpoch}/${branchId}/${tables.length}`;
    const [cursorEpoch, previousSnapshot, passSnapshot, tableIndex, lastId] =
        cursor ? decodeCursor(cursor, 5) : [];
    return cursorEpoch === epoch
        ? {
              epoch,
              previousSnapshot,
              passSnapshot: passSnapshot ?? currentSnapshot,
              tableIndex,
              lastId,
              reset: false,
          }
        : {
              epoch,
              previousSnapshot: null,
              passSnapshot: currentSnapshot,
              tableIndex: 0,
              lastId: NIL_UUID,
              reset: true,
          };
};

const countRows = async (db, tables) => {
    const counts = tables.map(
        ({ source }) => sql`(select count(*) from ${source})`,
    );
    const { rowCount } = await db.queryRow(
        sql`select (${join(counts, " + ")})::integer as row_count`,
    );
    return rowCount;
};

/**
 * Returns one page of `{tables, cursor, hasMore, reset, totalCount}`. With `reset` the client
 * discards what it holds, and `totalCount` is the size of the full download that follows.
 */
export const listCatalogueChanges = async (db, user, query) => {
    const tables = listCachedTables(user, query.branchId);
    const position = await readPosition(db, query, tables);
    const { epoch, previousSnapshot, passSnapshot, reset } = position;
    const page = {
        tables: {},
        reset,
        totalCount: reset ? await countRows(db, tables) : null,
    };

    let remainingCount = PAGE_ROW_COUNT;
    let lastId = position.lastId;
    for (const table of tables.slice(position.tableIndex)) {
        // OFFSET 0 makes an incremental pass read the change index instead of walking the ids.
        const rows = await db.queryRows(sql`
            select * from (
                select ${table.columns} from ${table.source} ${buildChangeFilter(position)}
                ${previousSnapshot ? sql`offset 0` : empty}
            ) as record
            where id > ${lastId}
            order by id
            limit ${remainingCount}`);
        page.tables[table.name] = rows;
        remainingCount -= rows.length;
        if (remainingCount === 0) {
            const cursor = encodeCursor([
                epoch,
                previousSnapshot,
                passSnapshot,
                tables.indexOf(table),
                rows.at(-1).id,
            ]);
            return { ...page, cursor, hasMore: true };
        }
        lastId = NIL_UUID;
    }
    return {
        ...page,
        cursor: encodeCursor([epoch, passSnapshot, null, 0, NIL_UUID]),
        hasMore: false,
    };
};
