import { client } from "./client.js";
import { createTillApi } from "./till.js";

export const listSales = params => client.get("/sales", { params });

export const { getSale, withdrawSale } = createTillApi(client);

export const voidSale = (saleId, request) =>
    client.post(`/sales/${saleId}/void`, request);

export const createReturn = (saleId, request) =>
    client.post(`/sales/${saleId}/returns`, request);
