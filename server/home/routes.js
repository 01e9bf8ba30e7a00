import { branchIdSchema } from "../../rules/schemas/fields.js";
import { handleQuery } from "../http/handlers.js";
import { getDashboard } from "./dashboard.js";

export const homeRoutes = [
    {
        method: "GET",
        url: "/dashboard",
        summary: "Get the figures and counts shown on Home",
        permission: "account.use",
        query: branchIdSchema,
        handler: handleQuery(getDashboard),
    },
];
