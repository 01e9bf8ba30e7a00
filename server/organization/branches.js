import sql from "sql-template-tag";
import { RuleError } from "../../rules/errors.js";
import { DISPATCHED_STATUSES } from "../../rules/orders.js";
import { insertRow } from "../database/inserts.js";
import { queryPage } from "../database/pagination.js";
import { acquireAdvisoryLock, updateRow } from "../database/statements.js";
import { requireRecord } from "../http/errors.js";

export const buildBranchQuery = user =>
    sql`select * from branches where org_id = ${user.orgId}`;

export const getBranch = async (db, user, branchId) =>
    requireRecord(
        await db.queryRow(sql`${buildBranchQuery(user)} and id = ${branchId}`),
        "branch",
    );

export const listBranches = (db, user, page) =>
    queryPage(db, { query: buildBranchQuery(user), orderBy: ["seq"], page });

/** The share lock makes a concurrent deactivation wait, and then see this transaction's work. */
export const assertBranchActive = async (tx, branchId) => {
    const branch = await tx.queryRow(
        sql`select name, active from branches where id = ${branchId} for share`,
    );
    if (!branch.active) {
        throw new RuleError(
            "branch_inactive",
            `${branch.name} is not an active branch.`,
        );
    }
};

export const createBranch = async (tx, { orgId }, { id, name }) => {
    await insertRow(tx, "branches", { id, orgId, name });
    tx.queueSignal({ topic: "organization", orgId });
};

const assertDeactivationAllowed = async (tx, orgId, branchId) => {
    const { hasOpenWork, hasActiveBranch } = await tx.queryRow(sql`
        select exists (select from shifts where branch_id = ${branchId} and status = 'open')
            or exists (
                select from orders
                where org_id = ${orgId} and status = any (${DISPATCHED_STATUSES})
                    and ${branchId} in (from_branch_id, to_branch_id)
            ) as has_open_work,
            exists (select from branches where org_id = ${orgId} and active) as has_active_branch`);
    if (!hasActiveBranch) {
        throw new RuleError(
            "last_branch",
            "The last active branch cannot be deactivated.",
        );
    }
    if (hasOpenWork) {
        throw new RuleError(
            "branch_in_use",
            "Close this branch's shifts and finish its orders first.",
        );
    }
};

export const updateBranch = async (tx, user, branchId, changes) => {
    await acquireAdvisoryLock(tx, `branches ${user.orgId}`);
    await getBranch(tx, user, branchId);
    await updateRow(tx, "branches", branchId, changes);
    if (changes.active === false) {
        await assertDeactivationAllowed(tx, user.orgId, branchId);
    }
    tx.queueSignal({ topic: "organization", orgId: user.orgId });
};
