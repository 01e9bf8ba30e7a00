import { branchIdSchema, pageQuerySchema } from "../../rules/schemas/fields.js";
import {
    assignmentSchema,
    orderQuerySchema,
    orderSchema,
    receivingSchema,
} from "../../rules/schemas/orders.js";
import {
    handleAction,
    handleCreate,
    handleGet,
    handleQuery,
} from "../http/handlers.js";
import {
    assignDriver,
    cancelOrder,
    deliverOrder,
    sendOrder,
} from "./dispatch.js";
import { createOrder, updateDraft } from "./drafts.js";
import { getOrder, listDrivers, listOrders } from "./orderQueries.js";
import { receiveOrder } from "./receiveOrder.js";
import { draftSuggestedOrders } from "./suggestions.js";

export const orderRoutes = [
    {
        method: "GET",
        url: "/orders",
        summary: "List orders, newest first; a driver gets only their own",
        permission: "orders.view",
        query: orderQuerySchema,
        handler: handleQuery(listOrders),
    },
    {
        method: "POST",
        url: "/orders",
        summary: "Draft a replenishment order or a transfer",
        permission: "orders.manage",
        body: orderSchema,
        handler: handleCreate({
            table: "orders",
            createRecord: createOrder,
            getRecord: getOrder,
        }),
    },
    {
        method: "POST",
        url: "/orders/suggestions",
        summary: "Draft orders and transfers for a branch's low stock",
        permission: "orders.manage",
        body: branchIdSchema,
        handler: ({ db, user, body }) => draftSuggestedOrders(db, user, body),
    },
    {
        method: "GET",
        url: "/orders/:id",
        summary: "Get an order with its lines and timeline",
        permission: "orders.view",
        handler: handleGet(getOrder),
    },
    {
        method: "PUT",
        url: "/orders/:id",
        summary: "Replace a draft's contents",
        permission: "orders.manage",
        body: orderSchema,
        handler: handleAction(updateDraft, getOrder),
    },
    {
        method: "POST",
        url: "/orders/:id/send",
        summary: "Send a draft; a transfer reserves its goods",
        permission: "orders.manage",
        handler: handleAction(sendOrder, getOrder),
    },
    {
        method: "POST",
        url: "/orders/:id/assign",
        summary: "Assign or change the driver",
        permission: "orders.manage",
        body: assignmentSchema,
        handler: handleAction(assignDriver, getOrder),
    },
    {
        method: "POST",
        url: "/orders/:id/deliver",
        summary: "Mark an order as delivered",
        permission: "orders.deliver",
        handler: handleAction(deliverOrder, getOrder),
    },
    {
        method: "POST",
        url: "/orders/:id/receive",
        summary: "Receive an order into stock",
        permission: "orders.receive",
        body: receivingSchema,
        handler: handleAction(receiveOrder, getOrder),
    },
    {
        method: "POST",
        url: "/orders/:id/cancel",
        summary: "Cancel an order that is not yet in transit",
        permission: "orders.manage",
        handler: handleAction(cancelOrder, getOrder),
    },
    {
        method: "GET",
        url: "/drivers",
        summary: "List the drivers who can be assigned",
        permission: "orders.manage",
        query: pageQuerySchema,
        handler: handleQuery(listDrivers),
    },
];
