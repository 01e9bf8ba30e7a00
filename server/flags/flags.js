import sql from "sql-template-tag";
import { insertRows } from "../database/inserts.js";
import { queryPage } from "../database/pagination.js";
import { getScopedBranchIds, requireBranchRecord } from "../http/access.js";

const FLAG_QUERY = sql`
    select flags.*, (select name from users where id = flags.user_id) as user_name,
        (select name from users where id = flags.seen_by) as seen_by_name
    from flags`;

/** Adds `flags` (`{kind, message, amount?, details?}`) about the record `refId` to Needs attention. */
export const raiseFlags = async (
    tx,
    { orgId, branchId, userId, refId },
    flags,
) => {
    if (flags.length === 0) {
        return;
    }
    await insertRows(
        tx,
        "flags",
        flags.map(({ kind, message, amount = null, details = null }) => ({
            orgId,
            branchId,
            userId,
            refId,
            kind,
            message,
            amount,
            details,
            createdAt: tx.now,
        })),
    );
    tx.queueSignal({ topic: "flags", orgId, branchId });
};

export const getFlag = async (db, user, flagId) =>
    requireBranchRecord(
        user,
        await db.queryRow(sql`${FLAG_QUERY} where id = ${flagId}`),
        "entry",
    );

export const listFlags = (db, user, query) =>
    queryPage(db, {
        query: sql`${FLAG_QUERY}
            where branch_id = scope.branch_id and ${query.seen ? sql`seen_at is not null` : sql`seen_at is null`}`,
        branchIds: getScopedBranchIds(user, query),
        orderBy: ["seq"],
        isDescending: true,
        page: query,
    });

export const markFlagSeen = async (tx, user, flagId, { note = null }) => {
    const { orgId, branchId } = await getFlag(tx, user, flagId);
    await tx.execute(sql`
        update flags set seen_at = ${tx.now}, seen_by = ${user.id}, note = coalesce(${note}, note)
        where id = ${flagId}`);
    tx.queueSignal({ topic: "flags", orgId, branchId });
};
