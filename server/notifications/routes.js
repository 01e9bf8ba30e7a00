import { object } from "yup";
import { defineId, pageQuerySchema } from "../../rules/schemas/fields.js";
import { handleCommand, handleQuery } from "../http/handlers.js";
import { listNotifications, markNotificationsRead } from "./inbox.js";

export const notificationRoutes = [
    {
        method: "GET",
        url: "/notifications",
        summary: "List one's own notifications, newest first",
        permission: "account.use",
        query: pageQuerySchema,
        handler: handleQuery(listNotifications),
    },
    {
        method: "POST",
        url: "/notifications/read",
        summary: "Mark one notification as read, or all without an id",
        permission: "account.use",
        body: object({ id: defineId("Notification") }),
        handler: handleCommand(markNotificationsRead),
    },
];
