import Big from "big.js";
import sql from "sql-template-tag";
import { toMoney } from "../../rules/money.js";
import { getBusinessDay } from "../clock.js";
import { createOrderedId } from "../database/ids.js";
import { insertRows } from "../database/inserts.js";
import { queryPage } from "../database/pagination.js";
import { buildRecordSet } from "../database/statements.js";
import { getCustomer, signalCustomerChange } from "./customers.js";

/** What a row of ledger_entries adds to its customer's balance. */
export const SIGNED_LEDGER_AMOUNT = sql`case type when 'charge' then amount else -amount end`;

/**
 * The only writer of balances and ledger entries. Call it before moveStock.
 *
 * Each of `postings` is `{customerId, branchId, amount, source, refId?, createdAt?}`, one per
 * customer. A positive `amount` is a charge and a negative one a payment; 0 is skipped.
 */
export const postToLedger = async (tx, user, postings) => {
    const effectivePostings = postings.filter(
        ({ amount }) => !Big(amount).eq(0),
    );
    if (effectivePostings.length === 0) {
        return;
    }
    const changes = effectivePostings.map(({ customerId, amount }) => ({
        id: customerId,
        balance: toMoney(amount),
    }));
    const customers = await tx.queryRows(sql`
        update customers set balance = customers.balance + change.balance
        from ${buildRecordSet("customers", changes)} as change
        where customers.id = change.id and customers.id = any (${changes.map(({ id }) => id)})
        returning customers.id, customers.balance`);
    const balances = new Map(customers.map(({ id, balance }) => [id, balance]));
    await insertRows(
        tx,
        "ledger_entries",
        effectivePostings.map(
            ({
                customerId,
                branchId,
                amount,
                source,
                refId = null,
                createdAt = tx.now,
            }) => ({
                id: createOrderedId(),
                customerId,
                branchId,
                source,
                refId,
                type: Big(amount).gt(0) ? "charge" : "payment",
                amount: toMoney(Big(amount).abs()),
                balanceAfter: balances.get(customerId),
                userId: user.id,
                businessDay: getBusinessDay(createdAt, user.timeZone),
                createdAt,
            }),
        ),
    );
    signalCustomerChange(tx, user);
};

export const listLedgerEntries = async (db, user, customerId, page) => {
    await getCustomer(db, user, customerId);
    return queryPage(db, {
        query: sql`
            select *, (select method from payments where id = ledger_entries.ref_id)
            from ledger_entries
            where customer_id = ${customerId}`,
        orderBy: ["seq"],
        isDescending: true,
        page,
    });
};
