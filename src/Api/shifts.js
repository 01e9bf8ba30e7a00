import { client } from "./client.js";

export const listShifts = params => client.get("/shifts", { params });

export const getShift = shiftId => client.get(`/shifts/${shiftId}`);

export const openShift = shift => client.post("/shifts", shift);

export const closeShift = (shiftId, count) =>
    client.post(`/shifts/${shiftId}/close`, count);

export const listShiftTransactions = ({ shiftId, ...params }) =>
    client.get(`/shifts/${shiftId}/transactions`, { params });

export const createCashMovement = (shiftId, movement) =>
    client.post(`/shifts/${shiftId}/cash-movements`, movement);
