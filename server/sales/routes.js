import {
    parseSale,
    refusedSaleSchema,
    returnSchema,
    saleQuerySchema,
    saleSchema,
    voidSchema,
} from "../../rules/schemas/sales.js";
import { withdrawSale } from "../approvals/decisions.js";
import { requireManager } from "../auth/credentials.js";
import {
    handleAction,
    handleCreate,
    handleGet,
    handleQuery,
    handleRecordOnce,
} from "../http/handlers.js";
import { abandonSale } from "./abandonedSales.js";
import { recordSale } from "./recordSale.js";
import { reportRefusedSale } from "./refusedSales.js";
import { createReturn, getReturn } from "./returns.js";
import { getSale, listSales } from "./saleQueries.js";
import { voidSale } from "./voidSale.js";

export const saleRoutes = [
    {
        method: "POST",
        url: "/sales",
        summary: "Record a sale, once per id",
        permission: "sales.create",
        body: saleSchema,
        parseBody: parseSale,
        handler: handleRecordOnce(recordSale),
    },
    {
        method: "GET",
        url: "/sales",
        summary: "List sales, newest first; q is a receipt code or a customer",
        permission: "sales.view",
        query: saleQuerySchema,
        handler: handleQuery(listSales),
    },
    {
        method: "GET",
        url: "/sales/:id",
        summary: "Get a sale with its lines, payments and returns",
        permission: "sales.view",
        handler: handleGet(getSale),
    },
    {
        method: "POST",
        url: "/sales/:id/withdraw",
        summary: "Withdraw a sale that is waiting for approval",
        permission: "sales.create",
        handler: handleAction(withdrawSale, getSale),
    },
    {
        method: "POST",
        url: "/sales/:id/void",
        summary:
            "Void a sale while its shift is open; a cashier needs a manager",
        permission: "sales.create",
        body: voidSchema,
        handler: requireManager(
            "sales.reverse",
            handleAction(voidSale, getSale),
        ),
    },
    {
        method: "POST",
        url: "/sales/:id/returns",
        summary: "Refund returned goods; a cashier needs a manager",
        permission: "sales.create",
        body: returnSchema,
        handler: requireManager(
            "sales.reverse",
            handleCreate({
                table: "returns",
                createRecord: createReturn,
                getRecord: getReturn,
            }),
        ),
    },
    {
        method: "POST",
        url: "/refused-sales",
        summary: "Report a queued sale that the server refused",
        permission: "sales.create",
        body: refusedSaleSchema,
        handler: handleRecordOnce(reportRefusedSale),
    },
    {
        method: "POST",
        url: "/abandoned-sales",
        summary: "Refuse any delayed request for a sale that was not made",
        permission: "sales.create",
        body: refusedSaleSchema.pick(["id", "branchId"]),
        handler: handleRecordOnce(abandonSale),
    },
];
