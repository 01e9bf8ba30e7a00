import { hash, randomBytes } from "node:crypto";
import sql from "sql-template-tag";
import { addMinutes } from "../clock.js";
import { insertRow } from "../database/inserts.js";
import { prepareStatement } from "../database/statements.js";
import { HttpError } from "../http/errors.js";

const SESSION_LIFETIME_MINUTES = 30 * 24 * 60;
const TOKEN_BYTES = 32;

/** Selects the `user` that business code receives. An administrator has every branch. */
export const ACTING_USER_QUERY = sql`
    select users.id, users.org_id, users.name, users.email, users.role, users.disabled,
        organizations.currency, organizations.time_zone,
        to_json(org_branch_ids) as org_branch_ids,
        to_json(case users.role
            when 'admin' then org_branch_ids
            else array(select branch_id from user_branches where user_id = users.id)
        end) as branch_ids
    from users
    join organizations on organizations.id = users.org_id
    cross join lateral (
        select array(select id from branches where org_id = users.org_id order by seq) as org_branch_ids offset 0
    ) as org_branches`;

const hashToken = token => hash("sha256", token, "base64url");

export const readBearerToken = headers =>
    /^Bearer (.+)$/i.exec(headers.authorization ?? "")?.[1] ?? "";

export const createSession = async (db, userId) => {
    const token = randomBytes(TOKEN_BYTES).toString("base64url");
    const expiresAt = addMinutes(db.now, SESSION_LIFETIME_MINUTES);
    await insertRow(db, "sessions", {
        tokenHash: hashToken(token),
        userId,
        expiresAt,
    });
    return { token, expiresAt };
};

/** Reads the user on every call, so a changed role, branch or status holds at once. */
export const authenticateToken = async (db, token) => {
    const user = await db.queryRow(
        prepareStatement(sql`
            ${ACTING_USER_QUERY}
            join sessions on sessions.user_id = users.id
            where token_hash = ${hashToken(token)} and expires_at > ${db.now} and not users.disabled`),
    );
    if (!user) {
        throw new HttpError(401, "not_signed_in", "Please sign in again.");
    }
    return user;
};

export const revokeSession = (db, token) =>
    db.execute(
        sql`delete from sessions where token_hash = ${hashToken(token)}`,
    );

export const revokeUserSessions = (db, userId, { exceptToken = "" } = {}) =>
    db.execute(
        sql`delete from sessions where user_id = ${userId} and token_hash <> ${hashToken(exceptToken)}`,
    );

export const deleteExpiredSessions = ({ db }) =>
    db.execute(sql`delete from sessions where expires_at <= ${db.now}`);
