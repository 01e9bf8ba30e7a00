import Big from "big.js";
import sql from "sql-template-tag";
import { RuleError } from "../../rules/errors.js";
import { buildSearchText } from "../../rules/text.js";
import { insertRow } from "../database/inserts.js";
import { queryPage } from "../database/pagination.js";
import { buildSearchCondition, updateRow } from "../database/statements.js";
import { assertPermission } from "../http/access.js";
import { requireRecord } from "../http/errors.js";

const ERASED_DETAILS = {
    name: "Deleted customer",
    phone: null,
    taxId: null,
    searchText: "",
    creditLimit: 0,
};

const buildCustomerQuery = (user, { includeDeleted = false } = {}) => sql`
    select id, org_id, name, tax_id, phone, credit_limit, balance, archived, deleted
    from customers
    where org_id = ${user.orgId} and (${includeDeleted} or not deleted)`;

export const buildCustomerSearchText = ({ name, phone, taxId }) =>
    buildSearchText([name, phone, phone?.replace(/\D/g, ""), taxId]);

export const signalCustomerChange = (tx, { orgId }) => {
    tx.queueSignal({ topic: "customers", orgId });
    tx.queueSignal({ topic: "catalogue", orgId });
};

export const getCustomer = async (db, user, customerId) =>
    requireRecord(
        await db.queryRow(
            sql`${buildCustomerQuery(user)} and id = ${customerId}`,
        ),
        "customer",
    );

export const lockCustomer = async (tx, user, customerId, options) =>
    requireRecord(
        await tx.queryRow(
            sql`${buildCustomerQuery(user, options)} and id = ${customerId} for no key update`,
        ),
        "customer",
    );

/** Locks a sale's customer. One deleted meanwhile returns as archived, so that a balance is never hidden. */
export const lockSaleCustomer = async (
    tx,
    user,
    customerId,
    { changesBalance },
) => {
    const customer = await lockCustomer(tx, user, customerId, {
        includeDeleted: true,
    });
    if (customer.deleted && changesBalance) {
        await updateRow(tx, "customers", customerId, {
            deleted: false,
            searchText: buildCustomerSearchText(customer),
        });
    }
    return customer;
};

export const listCustomers = (db, user, query) =>
    queryPage(db, {
        query: sql`${buildCustomerQuery(user)} and ${buildSearchCondition("search_text", query.q)}`,
        orderBy: ["name", "id"],
        page: query,
    });

const assertLimitChangePermitted = (user, currentLimit, newLimit) => {
    if (!Big(currentLimit).eq(newLimit)) {
        assertPermission(
            user,
            "customers.setCredit",
            "Only an administrator can set a credit limit.",
        );
    }
};

export const createCustomer = async (tx, user, customer) => {
    const creditLimit = customer.creditLimit ?? 0;
    assertLimitChangePermitted(user, 0, creditLimit);
    await insertRow(tx, "customers", {
        ...customer,
        creditLimit,
        orgId: user.orgId,
        searchText: buildCustomerSearchText(customer),
    });
    signalCustomerChange(tx, user);
};

export const updateCustomer = async (tx, user, customerId, changes) => {
    const storedCustomer = await lockCustomer(tx, user, customerId);
    const customer = { ...storedCustomer, ...changes };
    const creditLimit = customer.creditLimit ?? 0;
    assertLimitChangePermitted(user, storedCustomer.creditLimit, creditLimit);
    await updateRow(tx, "customers", customerId, {
        ...changes,
        creditLimit,
        searchText: buildCustomerSearchText(customer),
    });
    signalCustomerChange(tx, user);
};

export const deleteCustomer = async (tx, user, customerId) => {
    const customer = await lockCustomer(tx, user, customerId);
    if (!Big(customer.balance).eq(0)) {
        throw new RuleError(
            "balance_not_zero",
            "A customer with a balance can be archived, but not deleted.",
        );
    }
    if (
        await tx.queryRow(
            sql`select id from approval_requests where customer_id = ${customerId} and status = 'pending'`,
        )
    ) {
        throw new RuleError(
            "approval_pending",
            "This customer has a sale waiting for approval.",
        );
    }
    await updateRow(tx, "customers", customerId, {
        ...ERASED_DETAILS,
        archived: true,
        deleted: true,
    });
    signalCustomerChange(tx, user);
};
