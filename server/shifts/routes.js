import { pageQuerySchema } from "../../rules/schemas/fields.js";
import {
    cashMovementSchema,
    closeShiftSchema,
    openShiftSchema,
    shiftQuerySchema,
} from "../../rules/schemas/shifts.js";
import {
    handleAction,
    handleCreate,
    handleGet,
    handleQuery,
} from "../http/handlers.js";
import { createCashMovement, getCashMovement } from "./cashMovements.js";
import { closeShift } from "./closeShift.js";
import { getShift, listShifts, openShift } from "./shifts.js";
import { listShiftTransactions } from "./transactions.js";

export const shiftRoutes = [
    {
        method: "GET",
        url: "/shifts",
        summary: "List shifts, newest first; a cashier gets only their own",
        permission: "shifts.run",
        query: shiftQuerySchema,
        handler: handleQuery(listShifts),
    },
    {
        method: "POST",
        url: "/shifts",
        summary: "Open a shift",
        permission: "shifts.run",
        body: openShiftSchema,
        handler: handleCreate({
            table: "shifts",
            createRecord: openShift,
            getRecord: getShift,
        }),
    },
    {
        method: "GET",
        url: "/shifts/:id",
        summary: "Get a shift, with its summary once closed",
        permission: "shifts.run",
        handler: handleGet(getShift),
    },
    {
        method: "GET",
        url: "/shifts/:id/transactions",
        summary: "List a shift's transactions, newest first",
        permission: "shifts.run",
        query: pageQuerySchema,
        handler: handleGet(listShiftTransactions),
    },
    {
        method: "POST",
        url: "/shifts/:id/cash-movements",
        summary: "Record cash put into or taken out of the drawer",
        permission: "shifts.run",
        body: cashMovementSchema,
        handler: handleCreate({
            table: "cash_movements",
            createRecord: createCashMovement,
            getRecord: getCashMovement,
        }),
    },
    {
        method: "POST",
        url: "/shifts/:id/close",
        summary: "Close a shift with the counted cash",
        permission: "shifts.run",
        body: closeShiftSchema,
        handler: handleAction(closeShift, getShift),
    },
];
