import { client } from "./client.js";

export const updateOrganization = changes =>
    client.patch("/organization", changes);

export const createBranch = branch => client.post("/branches", branch);

export const updateBranch = branch =>
    client.patch(`/branches/${branch.id}`, branch);

export const listUsers = params => client.get("/users", { params });

export const createUser = user => client.post("/users", user);

export const updateUser = user => client.patch(`/users/${user.id}`, user);

export const signOutUser = userId =>
    client.post(`/users/${userId}/sign-out`, {});

export const listDeletionRequests = params =>
    client.get("/deletion-requests", { params });

export const requestDeletion = () => client.post("/deletion-requests", {});

export const completeDeletionRequest = requestId =>
    client.post(`/deletion-requests/${requestId}/complete`, {});
