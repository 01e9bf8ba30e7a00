import { client } from "./client.js";

export const listNotifications = params =>
    client.get("/notifications", { params });

export const markNotificationsRead = ({ id }) =>
    client.post("/notifications/read", { id });
