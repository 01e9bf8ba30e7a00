import sql from "sql-template-tag";
import { formatCount } from "../../../rules/format.js";
import { hasPermission } from "../../../rules/permissions.js";
import { getBusinessDay } from "../../clock.js";
import { SIGNED_LEDGER_AMOUNT } from "../../customers/ledger.js";
import {
    assertBranchChosen,
    findChanges,
    findNameProblem,
} from "../planning.js";
import { quoteText } from "../problemLog.js";
import { CREDIT_PERMISSION_QUESTION } from "../questions.js";
import { buildIdentity, matchCustomers } from "./matchCustomers.js";
import {
    buildCustomerTransactions,
    UPDATABLE_FIELDS,
} from "./writeCustomers.js";

const loadStoredCustomers = async (db, { orgId, orgBranchIds }) => {
    const customers = await db.queryRows(sql`
        select id, name, phone, tax_id, credit_limit, opening_balance
        from customers
        left join (
            select customer_id as id, sum(${SIGNED_LEDGER_AMOUNT}) as opening_balance
            from ledger_entries
            where branch_id = any (${orgBranchIds}) and source = 'opening_balance'
            group by customer_id
        ) as opening_balances using (id)
        where org_id = ${orgId} and not deleted`);
    return customers.map(customer => ({
        identity: buildIdentity(customer),
        ...customer,
    }));
};

const buildFullName = ({ name = "", lastName = "" }) =>
    name.endsWith(` ${lastName}`) ? name : `${name} ${lastName}`.trim();

/** Returns the rows that name a customer for the first time, each with its `record` and `identity`. */
const identifyRows = (rows, problemLog) => {
    const rowsByKey = new Map();
    for (const row of rows) {
        const record = { ...row.values, name: buildFullName(row.values) };
        const identity = buildIdentity(record);
        const key = Object.values(identity).join("\n");
        const nameProblem = row.errors.name ?? findNameProblem(record.name);
        if (nameProblem) {
            problemLog.skipRow(row, "name", nameProblem);
        } else if (rowsByKey.has(key)) {
            problemLog.skipRow(
                row,
                "name",
                `${quoteText(record.name)} is already on row ${rowsByKey.get(key).rowNumber}.`,
            );
        } else {
            rowsByKey.set(key, { ...row, record, identity });
        }
    }
    return [...rowsByKey.values()];
};

// A ledger entry cannot be redated, so a balance with a bad date waits for a corrected file.
const dropMisdatedBalance = (row, today, problemLog) => {
    const { record, errors } = row;
    if (
        Number(record.balance) &&
        (errors.balanceDate || record.balanceDate > today)
    ) {
        problemLog.dropValue(
            row,
            "balance",
            "The opening balance needs a date that is today or earlier.",
        );
        record.balance = undefined;
    }
};

const buildEntry = (record, storedCustomer) => {
    const changes =
        storedCustomer && findChanges(storedCustomer, record, UPDATABLE_FIELDS);
    const postedBalance = storedCustomer?.openingBalance;
    const opensBalance = Boolean(Number(record.balance)) && !postedBalance;
    const setsLimit = storedCustomer
        ? changes?.creditLimit !== undefined
        : Number(record.creditLimit) > 0;
    return {
        id: storedCustomer?.id,
        record,
        changes,
        opensBalance,
        changesCredit: opensBalance || setsLimit,
        ignoresBalance:
            Boolean(postedBalance && record.balance) &&
            postedBalance !== record.balance,
        isNew: !storedCustomer,
        isChanged: Boolean(changes) || opensBalance,
    };
};

const describeIgnoredBalances = entries => {
    const ignoredCount = entries.filter(entry => entry.ignoresBalance).length;
    return ignoredCount > 0
        ? [
              `The file has another opening balance for ${formatCount(ignoredCount, "customer")}. An opening balance counts once, so the first one stays.`,
          ]
        : [];
};

export const planCustomerImport = async (db, job, { rows, problemLog }) => {
    const { user, branchId } = job;
    const today = getBusinessDay(db.now, user.timeZone);
    const customerRows = identifyRows(rows, problemLog);
    const { customersByRow, doubtfulRows } = matchCustomers(
        customerRows,
        await loadStoredCustomers(db, user),
    );

    const entries = [];
    for (const row of customerRows) {
        if (doubtfulRows.has(row)) {
            problemLog.skipRow(
                row,
                "name",
                `You already have a customer named ${quoteText(row.record.name)}, and this row may be someone else. Give it that customer's phone or tax ID, or a distinct name.`,
            );
        } else {
            dropMisdatedBalance(row, today, problemLog);
            entries.push(buildEntry(row.record, customersByRow.get(row)));
        }
    }
    if (entries.some(entry => entry.opensBalance)) {
        assertBranchChosen(branchId, "opening balances");
    }
    const lacksPermission =
        !hasPermission(user, "customers.setCredit") &&
        entries.some(entry => entry.changesCredit);
    return {
        entries,
        questions: lacksPermission ? [CREDIT_PERMISSION_QUESTION] : [],
        notices: describeIgnoredBalances(entries),
        transactions: buildCustomerTransactions(job, entries),
    };
};
