import { client } from "./client.js";

export const listApprovals = params => client.get("/approvals", { params });

export const approveRequest = (requestId, { manager } = {}) =>
    client.post(`/approvals/${requestId}/approve`, { manager });

export const rejectRequest = requestId =>
    client.post(`/approvals/${requestId}/reject`, {});
