import sql from "sql-template-tag";
import { summarizeShift } from "../../rules/shifts.js";

/** Builds a shift's figures from the books. Sales that arrived after it closed are left out. */
export const calculateShiftSummary = async (db, shift) => {
    const [payments, cashMovements, { saleCount }] = await Promise.all([
        db.queryRows(sql`
            select kind, method, sum(amount) as amount, sum(tendered) as tendered
            from payments
            where shift_id = ${shift.id} and not late
            group by kind, method`),
        db.queryRows(
            sql`select type, amount from cash_movements where shift_id = ${shift.id}`,
        ),
        db.queryRow(sql`
            select count(*)::integer as sale_count
            from sales
            where shift_id = ${shift.id} and status = 'completed' and not late`),
    ]);
    return {
        saleCount,
        ...summarizeShift({
            openingFloat: shift.openingFloat,
            payments,
            cashMovements,
        }),
    };
};
