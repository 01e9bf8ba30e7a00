import sql, { empty, join, raw } from "sql-template-tag";
import { HttpError } from "../http/errors.js";
import { toFieldName } from "./naming.js";

export const encodeCursor = position =>
    Buffer.from(JSON.stringify(position)).toString("base64url");

const parseCursor = cursor => {
    try {
        return JSON.parse(Buffer.from(cursor, "base64url").toString());
    } catch {
        return null;
    }
};

/** Decodes a cursor into its array of `valueCount` scalar values. */
export const decodeCursor = (cursor, valueCount) => {
    const position = parseCursor(cursor);
    if (
        !Array.isArray(position) ||
        position.length !== valueCount ||
        position.some(value => value instanceof Object)
    ) {
        throw new HttpError(
            400,
            "invalid_cursor",
            "The cursor is not one that this list gave out.",
        );
    }
    return position;
};

/**
 * Returns one keyset page `{items, next}` of `query`, ordered by its output columns `orderBy`.
 *
 * With `branchIds`, `query` runs once per branch and refers to `scope.branch_id`, so that
 * each run reads its branch's index in order.
 */
export const queryPage = async (
    db,
    { query, orderBy, isDescending = false, page, branchIds },
) => {
    const order = raw(
        orderBy
            .map(column => `${column} ${isDescending ? "desc" : "asc"}`)
            .join(", "),
    );
    const cursorFilter = page.cursor
        ? sql`where (${raw(orderBy.join(", "))}) ${raw(isDescending ? "<" : ">")} (${join(decodeCursor(page.cursor, orderBy.length))})`
        : empty;
    const firstRows = sql`order by ${order} limit ${page.limit + 1}`;
    const pageQuery = sql`select * from (${query}) as record ${cursorFilter} ${firstRows}`;
    const rows = await db.queryRows(
        branchIds
            ? sql`select branch_page.*
                from unnest(${branchIds}::uuid[]) as scope (branch_id), lateral (${pageQuery}) as branch_page
                ${firstRows}`
            : pageQuery,
    );
    const items = rows.slice(0, page.limit);
    const next =
        rows.length > page.limit
            ? encodeCursor(
                  orderBy.map(column => items.at(-1)[toFieldName(column)]),
              )
            : null;
    return { items, next };
};
