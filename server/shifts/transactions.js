import sql from "sql-template-tag";
import { queryPage } from "../database/pagination.js";
import { getShiftRow } from "./shifts.js";

/** Lists a shift's sales, returns, debt payments and cash movements. Money out is negative. */
export const listShiftTransactions = async (db, user, shiftId, page) => {
    await getShiftRow(db, user, shiftId);
    return queryPage(db, {
        query: sql`
            select id, 'sale' as type, id as sale_id, status, total as amount, null as note, created_at,
                array(select method from payments where sale_id = sales.id and kind = 'sale') as methods
            from sales where shift_id = ${shiftId}
            union all
            select id, 'return', sale_id, null, -total, reason, created_at,
                array(select method from payments where sale_id = returns.sale_id and return_id = returns.id)
            from returns where shift_id = ${shiftId}
            union all
            select id, 'debt_payment', null, null, amount,
                (select name from customers where id = customer_id), created_at, array[method]
            from payments where shift_id = ${shiftId} and kind = 'debt'
            union all
            select id, type, null, null, case type when 'cash_out' then -amount else amount end,
                reason, created_at, '{}'
            from cash_movements where shift_id = ${shiftId}`,
        orderBy: ["created_at", "id"],
        isDescending: true,
        page,
    });
};
