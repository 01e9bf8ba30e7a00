import Big from "big.js";
import sql from "sql-template-tag";
import { RuleError } from "../../rules/errors.js";
import { formatMoney } from "../../rules/format.js";
import { insertRow } from "../database/inserts.js";
import { raiseFlags } from "../flags/flags.js";
import { requireBranchRecord } from "../http/access.js";
import { lockCustomer } from "./customers.js";
import { postToLedger } from "./ledger.js";

export const getDebtPayment = async (db, user, paymentId) => {
    const payment = await db.queryRow(sql`
        select id, branch_id, shift_id, customer_id, method, amount, created_at,
            (select balance from customers where id = payments.customer_id)
        from payments
        where id = ${paymentId} and kind = 'debt'`);
    return requireBranchRecord(user, payment, "payment");
};

export const createDebtPayment = async (
    tx,
    user,
    input,
    { parentId: customerId },
) => {
    const { id, branchId, method, amount, confirmOverpayment } = input;
    const shift = await tx.queryRow(sql`
        select id from shifts where branch_id = ${branchId} and user_id = ${user.id} and status = 'open' for share`);
    const { balance } = await lockCustomer(tx, user, customerId);
    if (Big(amount).gt(balance) && !confirmOverpayment) {
        throw new RuleError(
            "overpayment",
            `This payment is more than the balance of ${formatMoney(balance, user.currency)}.`,
        );
    }

    await insertRow(tx, "payments", {
        id,
        branchId,
        customerId,
        method,
        amount,
        tendered: amount,
        kind: "debt",
        shiftId: shift?.id,
        userId: user.id,
        late: false,
        createdAt: tx.now,
    });
    await postToLedger(tx, user, [
        {
            customerId,
            branchId,
            amount: Big(amount).neg(),
            source: "debt_payment",
            refId: id,
        },
    ]);
    if (!shift && method === "cash") {
        await raiseFlags(
            tx,
            { orgId: user.orgId, branchId, userId: user.id, refId: customerId },
            [
                {
                    kind: "cash_without_shift",
                    amount,
                    message:
                        "A debt payment was taken in cash with no open shift.",
                },
            ],
        );
    }
    tx.queueSignal({ topic: "shifts", orgId: user.orgId, branchId });
};
