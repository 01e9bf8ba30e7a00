import sql from "sql-template-tag";
import { acquireAdvisoryLock } from "../database/statements.js";
import { raiseFlags } from "../flags/flags.js";

/** Hands the managers, whole and once, a sale that a till could not settle with the server. */
export const reportRefusedSale = async (
    tx,
    user,
    { id, branchId, shiftId = null, total, reason, ...details },
) => {
    await acquireAdvisoryLock(tx, id);
    const storedFlag = await tx.queryRow(sql`
        select id from flags where ref_id = ${id} and branch_id = ${branchId} and kind = 'sale_refused'`);
    if (!storedFlag) {
        const shift = await tx.queryRow(
            sql`select user_id from shifts where id = ${shiftId} and branch_id = ${branchId}`,
        );
        await raiseFlags(
            tx,
            {
                orgId: user.orgId,
                branchId,
                userId: shift?.userId ?? user.id,
                refId: id,
            },
            [
                {
                    kind: "sale_refused",
                    amount: total,
                    message: reason,
                    details,
                },
            ],
        );
    }
    return { record: { id }, isNew: !storedFlag };
};
