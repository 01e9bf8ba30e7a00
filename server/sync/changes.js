import sql, { empty, join } from "sql-template-tag";
import { hasPermission } from "../../rules/permissions.js";
import {
    decodeCursor,
    encodeCursor,
    queryPage,
} from "../database/pagination.js";
import { PROMOTION_COLUMNS } from "../promotions/promotions.js";

const PAGE_ROW_COUNT = 2500;
// Part of the epoch: a cursor of another version starts a full download.
const CURSOR_VERSION = 2;

// No table here carries a cost, so a till's cache never holds one. Rows sent in name order are
// stored in that order, which lets a till list the first of them without reading the rest.
const listCachedTables = (user, branchId) =>
    [
        {
            name: "products",
            permission: "products.view",
            columns: sql`id, sku, barcode, name, category, unit, price, tax_rate, search_text, archived, deleted`,
            source: sql`products where org_id = ${user.orgId}`,
            orderBy: ["name", "id"],
        },
        {
            name: "stock",
            permission: "products.view",
            columns: sql`product_id as id, quantity, reserved, min_quantity`,
            source: sql`stock where branch_id = ${branchId}`,
            orderBy: ["id"],
        },
        {
            name: "promotions",
            permission: "sales.create",
            columns: PROMOTION_COLUMNS,
            source: sql`promotions where org_id = ${user.orgId}`,
            orderBy: ["id"],
        },
        {
            name: "customers",
            permission: "customers.serve",
            columns: sql`id, name, phone, tax_id, credit_limit, balance, search_text, archived, deleted`,
            source: sql`customers where org_id = ${user.orgId}`,
            orderBy: ["name", "id"],
        },
    ].filter(({ permission }) => hasPermission(user, permission));

/**
 * Selects rows written by transactions that the previous pass's snapshot could not see, so a
 * late commit is never skipped. The upper bound excludes ids restored from another cluster.
 * OFFSET 0 makes the query read the change index instead of walking the table in order.
 */
const buildChangeFilter = ({ previousSnapshot, passSnapshot }) =>
    previousSnapshot
        ? sql`and change_xid >= pg_snapshot_xmin(${previousSnapshot})
            and change_xid < pg_snapshot_xmax(${passSnapshot})
            and not pg_visible_in_snapshot(change_xid, ${previousSnapshot})
            offset 0`
        : empty;

/**
 * A cursor holds only within its epoch. A logical restore changes the table's oid; a physical
 * restore or a failover changes the start time; another branch or role changes the rest.
 */
const readPosition = async (db, { cursor, branchId }, tables) => {
    const { databaseEpoch, currentSnapshot } = await db.queryRow(sql`
        select concat('products'::regclass::oid, '/', extract(epoch from pg_postmaster_start_time())) as database_epoch,
            pg_current_snapshot()::text as current_snapshot`);
    const epoch = `${CURSOR_VERSION}/${databaseEpoch}/${branchId}/${tables.length}`;
    const [
        cursorEpoch,
        previousSnapshot,
        passSnapshot,
        tableIndex,
        tableCursor,
    ] = cursor ? decodeCursor(cursor, 5) : [];
    return cursorEpoch === epoch && [...tables.keys()].includes(tableIndex)
        ? {
              epoch,
              previousSnapshot,
              passSnapshot: passSnapshot ?? currentSnapshot,
              tableIndex,
              tableCursor,
              reset: false,
          }
        : {
              epoch,
              previousSnapshot: null,
              passSnapshot: currentSnapshot,
              tableIndex: 0,
              tableCursor: null,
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

const readPage = async (db, tables, position) => {
    const { epoch, previousSnapshot, passSnapshot } = position;
    const rowsByTable = {};
    let remainingCount = PAGE_ROW_COUNT;
    let { tableIndex, tableCursor } = position;
    while (tableIndex < tables.length && remainingCount > 0) {
        const { name, columns, source, orderBy } = tables[tableIndex];
        const { items, next } = await queryPage(db, {
            query: sql`select ${columns} from ${source} ${buildChangeFilter(position)}`,
            orderBy,
            page: { cursor: tableCursor, limit: remainingCount },
        });
        rowsByTable[name] = items;
        remainingCount -= items.length;
        tableCursor = next;
        tableIndex += next ? 0 : 1;
    }
    const hasMore = tableIndex < tables.length;
    const nextPosition = hasMore
        ? [epoch, previousSnapshot, passSnapshot, tableIndex, tableCursor]
        : [epoch, passSnapshot, null, 0, null];
    return { tables: rowsByTable, cursor: encodeCursor(nextPosition), hasMore };
};

/**
 * Returns one page of `{tables, cursor, hasMore, reset, totalCount}`. With `reset` the client
 * discards what it holds, and `totalCount` is the size of the full download that follows.
 */
export const listCatalogueChanges = async (db, user, query) => {
    const tables = listCachedTables(user, query.branchId);
    const position = await readPosition(db, query, tables);
    const { reset } = position;
    const [page, totalCount] = await Promise.all([
        readPage(db, tables, position),
        reset ? countRows(db, tables) : null,
    ]);
    return { ...page, reset, totalCount };
};
