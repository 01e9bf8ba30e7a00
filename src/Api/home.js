import { client } from "./client.js";

export const checkHealth = () => client.get("/health");

export const getAppConfig = () => client.get("/config");

export const getDashboard = params => client.get("/dashboard", { params });
