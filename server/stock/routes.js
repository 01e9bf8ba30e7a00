import { branchIdSchema } from "../../rules/schemas/fields.js";
import {
    countLineSchema,
    countSchema,
    movementQuerySchema,
    movementSchema,
} from "../../rules/schemas/stock.js";
import {
    handleCommand,
    handleCreate,
    handleDelete,
    handleGet,
    handleQuery,
} from "../http/handlers.js";
import {
    deleteCountLine,
    getCount,
    getDraftCount,
    postCount,
    saveCountLine,
} from "./counts.js";
import { createMovement, getMovement, listMovements } from "./movements.js";

export const stockRoutes = [
    {
        method: "GET",
        url: "/movements",
        summary: "List stock movements, newest first",
        permission: "products.view",
        query: movementQuerySchema,
        handler: handleQuery(listMovements),
    },
    {
        method: "POST",
        url: "/movements",
        summary: "Record a stock entry, exit or adjustment",
        permission: "stock.move",
        body: movementSchema,
        handler: handleCreate({
            table: "stock_movements",
            createRecord: createMovement,
            getRecord: getMovement,
        }),
    },
    {
        method: "GET",
        url: "/counts/draft",
        summary: "Get a branch's count in progress",
        permission: "stock.move",
        query: branchIdSchema,
        handler: handleQuery(getDraftCount),
    },
    {
        method: "PUT",
        url: "/counts/draft/lines",
        summary: "Record one product's counted quantity",
        permission: "stock.move",
        body: countLineSchema,
        handler: handleCommand(saveCountLine),
    },
    {
        method: "DELETE",
        url: "/counts/draft/lines/:id",
        summary: "Take a product out of the count in progress",
        permission: "stock.move",
        handler: handleDelete(deleteCountLine),
    },
    {
        method: "POST",
        url: "/counts",
        summary: "Post the count in progress as adjustments",
        permission: "stock.move",
        body: countSchema,
        handler: handleCreate({
            table: "counts",
            createRecord: postCount,
            getRecord: getCount,
        }),
    },
    {
        method: "GET",
        url: "/counts/:id",
        summary: "Get a posted count",
        permission: "stock.move",
        handler: handleGet(getCount),
    },
];
