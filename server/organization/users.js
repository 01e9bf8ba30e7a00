import sql from "sql-template-tag";
import { RuleError } from "../../rules/errors.js";
import { setPassword } from "../auth/credentials.js";
import { hashPassword } from "../auth/passwords.js";
import { revokeUserSessions } from "../auth/sessions.js";
import { clearFailures } from "../auth/throttle.js";
import { insertRow, insertRows } from "../database/inserts.js";
import { queryPage } from "../database/pagination.js";
import { acquireAdvisoryLock, updateRow } from "../database/statements.js";
import { assertOrganizationBranch } from "../http/access.js";
import { requireRecord } from "../http/errors.js";

const buildUserQuery = ({ orgId }) => sql`
    select id, org_id, name, email, role, disabled,
        array(select branch_id from user_branches where user_id = users.id) as branch_ids
    from users
    where org_id = ${orgId} and email is not null`;

export const getUser = async (db, admin, userId) =>
    requireRecord(
        await db.queryRow(sql`${buildUserQuery(admin)} and id = ${userId}`),
        "user",
    );

export const listUsers = (db, admin, page) =>
    queryPage(db, {
        query: buildUserQuery(admin),
        orderBy: ["name", "id"],
        page,
    });

const assignBranches = async (tx, admin, userId, branchIds) => {
    branchIds.forEach(branchId => assertOrganizationBranch(admin, branchId));
    await tx.execute(sql`delete from user_branches where user_id = ${userId}`);
    await insertRows(
        tx,
        "user_branches",
        [...new Set(branchIds)].map(branchId => ({ userId, branchId })),
    );
};

export const createUser = async (
    tx,
    admin,
    { password, branchIds, ...fields },
) => {
    await insertRow(tx, "users", {
        ...fields,
        orgId: admin.orgId,
        passwordHash: await hashPassword(password),
        createdAt: tx.now,
    });
    await assignBranches(tx, admin, fields.id, branchIds);
};

// The lock stops two administrators from demoting each other at the same moment.
const applyUserChanges = async (tx, { id: userId, orgId }, changes) => {
    await acquireAdvisoryLock(tx, `administrators ${orgId}`);
    await updateRow(tx, "users", userId, changes);
    if (
        !(await tx.queryRow(
            sql`select id from users where org_id = ${orgId} and role = 'admin' and not disabled limit 1`,
        ))
    ) {
        throw new RuleError(
            "last_administrator",
            "The last administrator cannot be disabled, demoted or erased.",
        );
    }
    tx.queueSignal({ topic: "organization", orgId, userId });
};

export const updateUser = async (
    tx,
    admin,
    userId,
    { password, branchIds, ...fields },
) => {
    const user = await getUser(tx, admin, userId);
    await applyUserChanges(tx, user, fields);
    if (branchIds) {
        await assignBranches(tx, admin, userId, branchIds);
    }
    if (password) {
        await setPassword(tx, user, password);
    }
    if (fields.disabled) {
        await revokeUserSessions(tx, userId);
    }
};

export const signOutUser = async (tx, admin, userId) => {
    await getUser(tx, admin, userId);
    await revokeUserSessions(tx, userId);
    tx.queueSignal({ topic: "organization", orgId: admin.orgId, userId });
};

/** Removes the person's details and sign-in. The row stays, because the books refer to it. */
export const eraseUser = async (tx, admin, userId) => {
    const user = await getUser(tx, admin, userId);
    await applyUserChanges(tx, user, {
        name: "Deleted user",
        email: null,
        passwordHash: null,
        disabled: true,
    });
    await revokeUserSessions(tx, userId);
    await clearFailures(tx, user.email);
    await tx.execute(
        sql`delete from password_resets where user_id = ${userId}`,
    );
    await tx.execute(sql`delete from notifications where user_id = ${userId}`);
};
