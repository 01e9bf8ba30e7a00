import Big from "big.js";
import sql from "sql-template-tag";
import { RuleError } from "../../rules/errors.js";
import { toMoney } from "../../rules/money.js";
import { hasPermission } from "../../rules/permissions.js";
import { insertRow } from "../database/inserts.js";
import { queryPage } from "../database/pagination.js";
import {
    buildOptionalFilter,
    prepareStatement,
} from "../database/statements.js";
import {
    assertPermission,
    getScopedBranchIds,
    requireBranchRecord,
} from "../http/access.js";
import { assertBranchActive } from "../organization/branches.js";
import { calculateShiftSummary } from "./summary.js";

const SHIFT_QUERY = sql`
    select *, (select name from users where id = shifts.user_id) as user_name,
        (select name from users where id = shifts.closed_by) as closed_by_name
    from shifts`;

const presentShift = ({
    summary,
    installationId: _installationId,
    ...shift
}) => ({
    ...shift,
    ...summary,
    difference:
        shift.status === "closed"
            ? toMoney(Big(shift.countedCash).minus(shift.expectedCash))
            : null,
});

export const assertShiftOwnerOrSupervisor = (user, shift) => {
    if (shift.userId !== user.id) {
        assertPermission(
            user,
            "shifts.supervise",
            "This shift belongs to someone else.",
        );
    }
};

export const assertShiftOpen = shift => {
    if (shift.status !== "open") {
        throw new RuleError("shift_closed", "This shift is closed.");
    }
};

/** Whatever adds money to a shift takes the default share lock; closing it takes an exclusive one. */
export const buildShiftLockQuery = (
    shiftId,
    lockClause = sql`for share`,
) => sql`
    select shifts.id, shifts.org_id, branch_id, user_id, status, opening_float, installation_id, opened_at,
        users.name as user_name, users.role as user_role
    from shifts
    join users on users.id = user_id
    where shifts.id = ${shiftId}
    ${lockClause} of shifts`;

export const lockShift = async (tx, user, shiftId, lockClause) =>
    requireBranchRecord(
        user,
        await tx.queryRow(
            prepareStatement(buildShiftLockQuery(shiftId, lockClause)),
        ),
        "shift",
    );

export const getShiftRow = async (db, user, shiftId) => {
    const shift = requireBranchRecord(
        user,
        await db.queryRow(sql`${SHIFT_QUERY} where id = ${shiftId}`),
        "shift",
    );
    assertShiftOwnerOrSupervisor(user, shift);
    return shift;
};

/** The count is blind: only a supervisor sees an open shift's figures. */
export const getShift = async (db, user, shiftId) => {
    const shift = await getShiftRow(db, user, shiftId);
    if (shift.status === "open" && hasPermission(user, "shifts.supervise")) {
        shift.summary = await calculateShiftSummary(db, shift);
    }
    const lateSales = await db.queryRows(sql`
        select id, total, created_at from sales where shift_id = ${shiftId} and late order by created_at`);
    return { ...presentShift(shift), lateSales };
};

export const listShifts = async (db, user, query) => {
    const userId = hasPermission(user, "shifts.supervise")
        ? query.userId
        : user.id;
    const { items, next } = await queryPage(db, {
        query: sql`${SHIFT_QUERY} where branch_id = scope.branch_id
            ${buildOptionalFilter("user_id", userId)} ${buildOptionalFilter("status", query.status)}`,
        branchIds: getScopedBranchIds(user, query),
        orderBy: ["opened_at", "id"],
        isDescending: true,
        page: query,
    });
    return { items: items.map(presentShift), next };
};

export const openShift = async (tx, user, shift) => {
    await assertBranchActive(tx, shift.branchId);
    await insertRow(tx, "shifts", {
        ...shift,
        orgId: user.orgId,
        userId: user.id,
        status: "open",
        openedAt: tx.now,
    });
    tx.queueSignal({
        topic: "shifts",
        orgId: user.orgId,
        branchId: shift.branchId,
    });
};
