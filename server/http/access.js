import { hasPermission } from "../../rules/permissions.js";
import { createForbiddenError, requireRecord } from "./errors.js";

export const assertPermission = (user, permission, message) => {
    if (!hasPermission(user, permission)) {
        throw createForbiddenError(message);
    }
};

export const assertOrganizationBranch = (user, branchId) => {
    requireRecord(user.orgBranchIds.includes(branchId), "branch");
};

export const assertBranchAccess = (user, branchId) => {
    assertOrganizationBranch(user, branchId);
    if (!user.branchIds.includes(branchId)) {
        throw createForbiddenError(
            "You do not have permission for this branch.",
        );
    }
};

/** Returns `record` if it exists at one of the user's branches; otherwise refuses with 404 or 403. */
export const requireBranchRecord = (user, record, recordName) => {
    requireRecord(
        record && user.orgBranchIds.includes(record.branchId),
        recordName,
    );
    assertBranchAccess(user, record.branchId);
    return record;
};

/** The branches that a list covers: the one in the query, or else all of the user's. */
export const getScopedBranchIds = (user, query) =>
    query.branchId ? [query.branchId] : user.branchIds;

/** Returns `record` without its `costField`, unless the user may see costs. */
export const redactCost = (user, record, costField) =>
    hasPermission(user, "costs.view")
        ? record
        : { ...record, [costField]: undefined };
