import { client } from "./client.js";

export const signIn = credentials => client.post("/auth/login", credentials);

export const signOut = () => client.post("/auth/logout", {});

export const getProfile = () => client.get("/auth/profile");

export const changePassword = passwords =>
    client.post("/auth/password", passwords);

export const requestResetCode = ({ email }) =>
    client.post("/auth/reset-code", { email });

export const resetPassword = reset =>
    client.post("/auth/reset-password", reset);
