import { randomUUID } from "node:crypto";
import sql from "sql-template-tag";
import { ROLES_BY_PERMISSION } from "../../rules/permissions.js";
import { insertRows } from "../database/inserts.js";
import { enqueueJob } from "../jobs/queue.js";

const EMAILED_KINDS = ["approval_requested", "order_assigned"];
const EMAIL_DELAY_MINUTES = 2;

/**
 * Writes each of `messages` (`{kind, refId, title, body}`) to each user's inbox, in the
 * transaction of the action that caused it. The text names no person, so erasing one is complete.
 */
export const notifyUsers = async (
    tx,
    { orgId, branchId = null, userIds },
    messages,
) => {
    const notifications = userIds.flatMap(userId =>
        messages.map(message => ({
            id: randomUUID(),
            orgId,
            branchId,
            userId,
            createdAt: tx.now,
            ...message,
        })),
    );
    await insertRows(tx, "notifications", notifications);
    for (const { id } of notifications.filter(({ kind }) =>
        EMAILED_KINDS.includes(kind),
    )) {
        await enqueueJob(
            tx,
            "emailUnreadNotification",
            { notificationId: id },
            { delayMinutes: EMAIL_DELAY_MINUTES },
        );
    }
    userIds.forEach(userId =>
        tx.queueSignal({ topic: "notifications", orgId, userId }),
    );
};

/** Notifies everyone who holds `permission` at the branch. */
export const notifyPermittedUsers = async (
    tx,
    { orgId, branchId = null, permission },
    messages,
) => {
    const users = await tx.queryRows(sql`
        select id from users
        where org_id = ${orgId} and not disabled and role = any (${ROLES_BY_PERMISSION[permission]})
            and (role = 'admin' or id in (select user_id from user_branches where branch_id = ${branchId}))`);
    await notifyUsers(
        tx,
        { orgId, branchId, userIds: users.map(({ id }) => id) },
        messages,
    );
};
