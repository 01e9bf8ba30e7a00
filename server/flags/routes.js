import { flagNoteSchema, flagQuerySchema } from "../../rules/schemas/flags.js";
import { handleAction, handleQuery } from "../http/handlers.js";
import { getFlag, listFlags, markFlagSeen } from "./flags.js";

export const flagRoutes = [
    {
        method: "GET",
        url: "/flags",
        summary: "List the open Needs attention entries, or the seen ones",
        permission: "flags.review",
        query: flagQuerySchema,
        handler: handleQuery(listFlags),
    },
    {
        method: "POST",
        url: "/flags/:id/seen",
        summary: "Mark an entry as seen",
        permission: "flags.review",
        body: flagNoteSchema,
        handler: handleAction(markFlagSeen, getFlag),
    },
];
