import sql, { empty } from "sql-template-tag";
import { PAYMENT_METHODS } from "../../rules/payments.js";
import { getReceiptCode } from "../../rules/receiptCode.js";
import { queryPage } from "../database/pagination.js";
import {
    buildOptionalFilter,
    buildSearchCondition,
} from "../database/statements.js";
import {
    getScopedBranchIds,
    redactCost,
    requireBranchRecord,
} from "../http/access.js";
import { lockShift } from "../shifts/shifts.js";

const MAX_LISTED_CUSTOMER_COUNT = 1000;
const UUID_DIGIT_COUNT = 32;
const RECEIPT_CODE_PATTERN = /^[0-9a-f]{4}[\s-]?[0-9a-f]{4}$/i;

const SALE_QUERY = sql`
    select *, (select name from users where id = sales.user_id) as user_name,
        (select name from customers where id = sales.customer_id) as customer_name
    from sales`;

const getSaleRow = async (db, user, saleId) =>
    requireBranchRecord(
        user,
        await db.queryRow(sql`${SALE_QUERY} where id = ${saleId}`),
        "sale",
    );

const presentSaleRow = sale => ({
    receiptCode: getReceiptCode(sale.id),
    ...sale,
    pendingPayments: undefined,
});

export const presentSale = (user, sale) => ({
    ...presentSaleRow(sale),
    lines: sale.lines.map(line => redactCost(user, line, "unitCost")),
});

/** Loads a sale with its lines, payments, returns and approval request. Costs are not redacted. */
export const loadSale = async (db, user, saleId) => {
    const sale = await getSaleRow(db, user, saleId);
    const [lines, payments, returns, approval, shift] = await Promise.all([
        db.queryRows(sql`
            select sale_lines.*, name, sku, unit,
                (select coalesce(sum(qty), 0.000) from return_lines where line_id = sale_lines.id) as returned_qty
            from sale_lines
            join products on products.id = product_id
            where sale_id = ${saleId}
            order by line_index`),
        db.queryRows(sql`
            select id, method, amount, tendered from payments
            where sale_id = ${saleId} and kind = 'sale'
            order by array_position(${PAYMENT_METHODS}, method)`),
        db.queryRows(sql`
            select *, (
                select coalesce(json_agg(json_build_object('method', method, 'amount', (-amount)::text)), '[]')
                from payments
                where sale_id = returns.sale_id and return_id = returns.id
            ) as refunds
            from returns
            where sale_id = ${saleId}
            order by created_at`),
        db.queryRow(
            sql`select * from approval_requests where sale_id = ${saleId}`,
        ),
        db.queryRow(sql`select status from shifts where id = ${sale.shiftId}`),
    ]);
    return {
        ...sale,
        lines,
        payments: sale.pendingPayments ?? payments,
        returns,
        approval,
        shiftStatus: shift.status,
    };
};

export const getSale = async (db, user, saleId) =>
    presentSale(user, await loadSale(db, user, saleId));

/** Locks a stored sale, after its shift, and loads it. */
export const lockSale = async (tx, user, saleId) => {
    const { shiftId } = await getSaleRow(tx, user, saleId);
    await lockShift(tx, user, shiftId);
    await tx.execute(
        sql`select from sales where id = ${saleId} for no key update`,
    );
    return loadSale(tx, user, saleId);
};

// A few customers' sales are found by their ids. For many, it is faster to test the newest sales.
const buildCustomerCondition = async (db, user, searchText) => {
    const customerQuery = sql`
        select id from customers where org_id = ${user.orgId} and ${buildSearchCondition("search_text", searchText)}`;
    const customers = await db.queryRows(
        sql`${customerQuery} limit ${MAX_LISTED_CUSTOMER_COUNT}`,
    );
    return customers.length < MAX_LISTED_CUSTOMER_COUNT
        ? sql`customer_id = any (${customers.map(({ id }) => id)})`
        : sql`customer_id is not null and exists (${customerQuery} and id = sales.customer_id offset 0)`;
};

// A receipt code is the start of the uuid, so it is a range of the primary key.
const buildSearchFilter = async (db, user, searchText) => {
    if (!searchText) {
        return empty;
    }
    const matchesCustomer = await buildCustomerCondition(db, user, searchText);
    if (!RECEIPT_CODE_PATTERN.test(searchText)) {
        return sql`and ${matchesCustomer}`;
    }
    const prefix = searchText.replace(/[\s-]/, "");
    return sql`and id in (
        select id from sales
        where id between ${prefix.padEnd(UUID_DIGIT_COUNT, "0")} and ${prefix.padEnd(UUID_DIGIT_COUNT, "f")}
        union all
        select id from sales where ${matchesCustomer}
    )`;
};

export const listSales = async (db, user, query) => {
    const { items, next } = await queryPage(db, {
        query: sql`${SALE_QUERY} where branch_id = scope.branch_id ${await buildSearchFilter(db, user, query.q)}
            ${buildOptionalFilter("shift_id", query.shiftId)} ${buildOptionalFilter("status", query.status)}`,
        branchIds: getScopedBranchIds(user, query),
        orderBy: ["created_at", "id"],
        isDescending: true,
        page: query,
    });
    return { items: items.map(presentSaleRow), next };
};
