import { randomUUID } from "node:crypto";
import sql from "sql-template-tag";
import { RuleError } from "../../rules/errors.js";
import { buildRowInsert } from "../database/inserts.js";
import { queryPage } from "../database/pagination.js";
import { updateRow } from "../database/statements.js";
import { requireRecord } from "../http/errors.js";
import { notifyPermittedUsers } from "../notifications/notify.js";
import { eraseUser } from "./users.js";

const buildRequestQuery = ({ orgId }) => sql`
    select request.*, users.name as user_name, users.email as user_email
    from deletion_requests as request
    join users on users.id = request.user_id
    where request.org_id = ${orgId}`;

export const getDeletionRequest = async (db, user, requestId) =>
    requireRecord(
        await db.queryRow(
            sql`${buildRequestQuery(user)} and request.id = ${requestId}`,
        ),
        "request",
    );

export const listDeletionRequests = (db, user, page) =>
    queryPage(db, {
        query: buildRequestQuery(user),
        orderBy: ["created_at", "id"],
        isDescending: true,
        page,
    });

/** A user has at most one open request; asking again returns it. */
export const requestDeletion = async (tx, user, input) => {
    const id = input.id ?? randomUUID();
    const insert = buildRowInsert("deletion_requests", {
        id,
        orgId: user.orgId,
        userId: user.id,
        status: "open",
        createdAt: tx.now,
    });
    const isNew =
        (await tx.execute(sql`${insert} on conflict do nothing`)) === 1;
    if (isNew) {
        await notifyPermittedUsers(
            tx,
            { orgId: user.orgId, permission: "organization.manage" },
            [
                {
                    kind: "deletion_requested",
                    refId: id,
                    title: "Data deletion requested",
                    body: "A user asked for their personal data to be deleted.",
                },
            ],
        );
    }
    const record = await tx.queryRow(
        sql`${buildRequestQuery(user)} and user_id = ${user.id} and status = 'open'`,
    );
    return { record: requireRecord(record, "request"), isNew };
};

export const completeDeletionRequest = async (tx, admin, requestId) => {
    const request = await getDeletionRequest(tx, admin, requestId);
    if (request.status !== "open") {
        throw new RuleError(
            "wrong_status",
            "This request has already been completed.",
        );
    }
    await eraseUser(tx, admin, request.userId);
    await updateRow(tx, "deletion_requests", requestId, { status: "done" });
};
