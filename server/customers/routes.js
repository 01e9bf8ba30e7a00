import {
    customerChangesSchema,
    customerQuerySchema,
    customerSchema,
    debtPaymentSchema,
} from "../../rules/schemas/customers.js";
import { pageQuerySchema } from "../../rules/schemas/fields.js";
import {
    handleAction,
    handleCreate,
    handleDelete,
    handleGet,
    handleQuery,
} from "../http/handlers.js";
import {
    createCustomer,
    deleteCustomer,
    getCustomer,
    listCustomers,
    updateCustomer,
} from "./customers.js";
import { createDebtPayment, getDebtPayment } from "./debtPayments.js";
import { listLedgerEntries } from "./ledger.js";

export const customerRoutes = [
    {
        method: "GET",
        url: "/customers",
        summary: "List or search customers",
        permission: "customers.serve",
        query: customerQuerySchema,
        handler: handleQuery(listCustomers),
    },
    {
        method: "POST",
        url: "/customers",
        summary: "Create a customer",
        permission: "customers.serve",
        body: customerSchema,
        handler: handleCreate({
            table: "customers",
            createRecord: createCustomer,
            getRecord: getCustomer,
        }),
    },
    {
        method: "GET",
        url: "/customers/:id",
        summary: "Get a customer",
        permission: "customers.serve",
        handler: handleGet(getCustomer),
    },
    {
        method: "PATCH",
        url: "/customers/:id",
        summary: "Change or archive a customer",
        permission: "customers.manage",
        body: customerChangesSchema,
        handler: handleAction(updateCustomer, getCustomer),
    },
    {
        method: "DELETE",
        url: "/customers/:id",
        summary: "Erase a customer whose balance is zero",
        permission: "customers.manage",
        handler: handleDelete(deleteCustomer),
    },
    {
        method: "GET",
        url: "/customers/:id/ledger",
        summary: "List a customer's charges and payments, newest first",
        permission: "customers.serve",
        query: pageQuerySchema,
        handler: handleGet(listLedgerEntries),
    },
    {
        method: "POST",
        url: "/customers/:id/payments",
        summary: "Record a payment towards a customer's balance",
        permission: "customers.serve",
        body: debtPaymentSchema,
        handler: handleCreate({
            table: "payments",
            createRecord: createDebtPayment,
            getRecord: getDebtPayment,
        }),
    },
];
