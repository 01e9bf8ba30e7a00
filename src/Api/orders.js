import { client } from "./client.js";

export const listOrders = params => client.get("/orders", { params });

export const getOrder = orderId => client.get(`/orders/${orderId}`);

export const createOrder = order => client.post("/orders", order);

export const updateOrder = order => client.put(`/orders/${order.id}`, order);

export const applyOrderAction = (orderId, action, body = {}) =>
    client.post(`/orders/${orderId}/${action}`, body);

export const draftSuggestedOrders = branchId =>
    client.post("/orders/suggestions", { branchId });

export const listDrivers = params => client.get("/drivers", { params });
