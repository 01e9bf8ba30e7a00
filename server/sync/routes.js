import { branchIdSchema, pageQuerySchema } from "../../rules/schemas/fields.js";
import { handleQuery } from "../http/handlers.js";
import { listCatalogueChanges } from "./changes.js";

export const syncRoutes = [
    {
        method: "GET",
        url: "/catalogue/changes",
        summary:
            "Get the products, stock, promotions and customers changed since a cursor",
        permission: "products.view",
        query: branchIdSchema.concat(pageQuerySchema.pick(["cursor"])),
        handler: handleQuery(listCatalogueChanges),
    },
];
