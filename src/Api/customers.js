import { client } from "./client.js";

export const createCustomer = customer => client.post("/customers", customer);

export const updateCustomer = customer =>
    client.patch(`/customers/${customer.id}`, customer);

export const deleteCustomer = customerId =>
    client.delete(`/customers/${customerId}`);

export const listLedgerEntries = ({ customerId, ...params }) =>
    client.get(`/customers/${customerId}/ledger`, { params });

export const createDebtPayment = (customerId, payment) =>
    client.post(`/customers/${customerId}/payments`, payment);
