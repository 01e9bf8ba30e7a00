import { splitIntoBatches } from "../../../rules/collections.js";
import { getBusinessDay } from "../../clock.js";
import {
    buildCustomerSearchText,
    signalCustomerChange,
} from "../../customers/customers.js";
import { postToLedger } from "../../customers/ledger.js";
import { insertRows } from "../../database/inserts.js";
import { BATCH_SIZE, insertInBatches } from "../batches.js";
import { applyChanges } from "../bulkUpdate.js";

export const UPDATABLE_FIELDS = ["name", "phone", "taxId", "creditLimit"];

const CUSTOMER_TABLE = {
    table: "customers",
    fieldNames: UPDATABLE_FIELDS,
    deriveFields: customer => ({
        searchText: buildCustomerSearchText(customer),
    }),
};

const buildCustomerRow = ({ id, record }) => ({
    id,
    name: record.name,
    phone: record.phone ?? null,
    taxId: record.taxId ?? null,
    creditLimit: record.creditLimit ?? 0,
    searchText: buildCustomerSearchText(record),
});

// Noon UTC falls on `day` in every time zone behind UTC+12, and midnight UTC does in the others.
const findTimeOnDay = (day, now, timeZone) =>
    [now, new Date(`${day}T12:00Z`), new Date(`${day}T00:00Z`)].find(
        time => getBusinessDay(time, timeZone) === day,
    );

const postOpeningBalances = (tx, { user, branchId }, entries) =>
    postToLedger(
        tx,
        user,
        entries
            .filter(entry => entry.opensBalance)
            .map(({ id, record: { balance, balanceDate } }) => ({
                customerId: id,
                branchId,
                amount: balance,
                source: "opening_balance",
                createdAt:
                    balanceDate &&
                    findTimeOnDay(balanceDate, tx.now, user.timeZone),
            })),
    );

const createCustomers = async (tx, job, entries) => {
    await insertRows(tx, "customers", entries.map(buildCustomerRow), {
        orgId: job.user.orgId,
    });
    await postOpeningBalances(tx, job, entries);
};

const updateCustomers = async (tx, job, entries) => {
    await postOpeningBalances(
        tx,
        job,
        await applyChanges(tx, CUSTOMER_TABLE, entries),
    );
    signalCustomerChange(tx, job.user);
};

/**
 * One transaction writes the new customers and, last, the first batch of changes to stored ones.
 * A sale waits for its customer's row, so any further batch gets a transaction of its own.
 */
export const buildCustomerTransactions = (job, entries) => {
    const [firstBatch = [], ...laterBatches] = splitIntoBatches(
        entries.filter(entry => !entry.isNew && entry.isChanged),
        BATCH_SIZE,
    );
    return [
        async tx => {
            await insertInBatches(
                tx,
                entries.filter(entry => entry.isNew),
                batch => createCustomers(tx, job, batch),
            );
            await updateCustomers(tx, job, firstBatch);
        },
        ...laterBatches.map(batch => tx => updateCustomers(tx, job, batch)),
    ];
};
