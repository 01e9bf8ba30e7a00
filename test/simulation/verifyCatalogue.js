import { isDeepStrictEqual } from "node:util";
import sql from "sql-template-tag";

const listWithArchived = searchRows => [
    ...searchRows({}),
    ...searchRows({ archived: true }),
];

const listComparisons = (view, branchId) => [
    {
        tillRows: listWithArchived(view.searchProducts),
        query: sql`select id, sku, name, unit, price, tax_rate, archived from products where not deleted`,
    },
    {
        tillRows: listWithArchived(view.searchProducts)
            .map(product => view.getStock(product.id))
            .filter(level => level.id),
        query: sql`select product_id as id, quantity, reserved, min_quantity from stock where branch_id = ${branchId}`,
    },
    {
        tillRows: view.listPromotions(),
        query: sql`select id, kind, value, buy_qty, get_qty, product_ids, active from promotions`,
    },
    {
        tillRows: listWithArchived(view.searchCustomers),
        query: sql`select id, name, credit_limit, balance, archived from customers where not deleted`,
    },
];

const hasSameFields = (serverRow, tillRow) =>
    Object.entries(serverRow).every(([field, value]) =>
        isDeepStrictEqual(tillRow?.[field], value),
    );

/** Lists `{kind, details}` for each row that the till lacks, holds differently or should have dropped. */
export const findCatalogueViolations = async (db, till) => {
    const differences = [];
    for (const { tillRows, query } of listComparisons(
        till.getView(),
        till.branchId,
    )) {
        const unmatchedRowsById = new Map(tillRows.map(row => [row.id, row]));
        for (const serverRow of await db.queryRows(query)) {
            const tillRow = unmatchedRowsById.get(serverRow.id);
            unmatchedRowsById.delete(serverRow.id);
            if (!hasSameFields(serverRow, tillRow)) {
                differences.push({ serverRow, tillRow });
            }
        }
        unmatchedRowsById.forEach(tillRow => differences.push({ tillRow }));
    }
    return differences.map(details => ({ kind: "catalogue differs", details }));
};
