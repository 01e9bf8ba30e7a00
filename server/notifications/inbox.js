import sql from "sql-template-tag";
import { queryPage } from "../database/pagination.js";
import { buildOptionalFilter } from "../database/statements.js";

export const listNotifications = (db, user, page) =>
    queryPage(db, {
        query: sql`select * from notifications where user_id = ${user.id}`,
        orderBy: ["seq"],
        isDescending: true,
        page,
    });

export const markNotificationsRead = async (tx, user, { id }) => {
    await tx.execute(sql`
        update notifications set read_at = ${tx.now}
        where user_id = ${user.id} and read_at is null ${buildOptionalFilter("id", id)}`);
    tx.queueSignal({
        topic: "notifications",
        orgId: user.orgId,
        userId: user.id,
    });
};

/** Marks a call to action as read for everyone once it no longer applies, which also stops its email. */
export const resolveNotifications = async (tx, { orgId, kind, refId }) => {
    const rows = await tx.queryRows(sql`
        update notifications set read_at = ${tx.now}
        where ref_id = ${refId} and kind = ${kind} and read_at is null
        returning user_id`);
    rows.forEach(({ userId }) =>
        tx.queueSignal({ topic: "notifications", orgId, userId }),
    );
};
