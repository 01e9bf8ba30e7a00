import Big from "big.js";
import sql from "sql-template-tag";
import { RuleError } from "../../rules/errors.js";
import { formatMoney } from "../../rules/format.js";
import { toMoney } from "../../rules/money.js";
import { hasPermission } from "../../rules/permissions.js";
import { getBusinessDay } from "../clock.js";
import { updateRow } from "../database/statements.js";
import { raiseFlags } from "../flags/flags.js";
import {
    assertShiftOpen,
    assertShiftOwnerOrSupervisor,
    lockShift,
} from "./shifts.js";
import { calculateShiftSummary } from "./summary.js";

const listClosingConcerns = ({
    shift,
    summary,
    difference,
    installationId,
    currency,
}) => {
    const isCashierShift = !hasPermission(
        { role: shift.userRole },
        "shifts.supervise",
    );
    const nonCashDebtPayments = Big(summary.debtPayments.card).plus(
        summary.debtPayments.transfer,
    );
    return [
        !difference.eq(0) &&
            `The drawer was ${formatMoney(difference.abs(), currency)} ${difference.lt(0) ? "short" : "over"}.`,
        isCashierShift &&
            Big(summary.cashOut).gt(0) &&
            `${formatMoney(summary.cashOut, currency)} was taken out in cash.`,
        isCashierShift &&
            nonCashDebtPayments.gt(0) &&
            `${formatMoney(nonCashDebtPayments, currency)} of debts was recorded as paid by card or transfer.`,
        shift.installationId !== installationId &&
            "The shift was opened on another phone, which may still hold its sales.",
    ].filter(Boolean);
};

export const closeShift = async (
    tx,
    user,
    shiftId,
    { countedCash, installationId = null },
) => {
    const shift = await lockShift(tx, user, shiftId, sql`for no key update`);
    assertShiftOwnerOrSupervisor(user, shift);
    assertShiftOpen(shift);
    if (
        await tx.queryRow(
            sql`select id from sales where shift_id = ${shiftId} and status = 'pending_approval'`,
        )
    ) {
        throw new RuleError(
            "approval_pending",
            "A sale of this shift is waiting for approval. Wait for the answer or withdraw it.",
        );
    }

    const summary = await calculateShiftSummary(tx, shift);
    await updateRow(tx, "shifts", shiftId, {
        status: "closed",
        countedCash,
        expectedCash: summary.expectedCash,
        summary,
        closedAt: tx.now,
        closedBy: user.id,
        closingDay: getBusinessDay(tx.now, user.timeZone),
    });

    const difference = Big(countedCash).minus(summary.expectedCash);
    const concerns = listClosingConcerns({
        shift,
        summary,
        difference,
        installationId,
        currency: user.currency,
    });
    if (concerns.length > 0) {
        await raiseFlags(tx, { ...shift, refId: shiftId }, [
            difference.eq(0)
                ? { kind: "shift_review", message: concerns.join(" ") }
                : {
                      kind: "cash_difference",
                      message: concerns.join(" "),
                      amount: toMoney(difference),
                  },
        ]);
    }
    tx.queueSignal({
        topic: "shifts",
        orgId: shift.orgId,
        branchId: shift.branchId,
    });
};
