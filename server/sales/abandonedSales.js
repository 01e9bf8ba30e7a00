import sql from "sql-template-tag";
import { acquireAdvisoryLock } from "../database/statements.js";

/** Stops `id` from being recorded online. The lock waits for a request with that id that is in progress. */
export const abandonSale = async (tx, _user, { id, branchId }) => {
    await acquireAdvisoryLock(tx, id);
    const insertedCount = await tx.execute(sql`
        insert into abandoned_sales (id, branch_id) values (${id}, ${branchId}) on conflict do nothing`);
    return { record: { id }, isNew: insertedCount === 1 };
};
