import { pageQuerySchema } from "../../rules/schemas/fields.js";
import {
    branchChangesSchema,
    branchSchema,
    deletionRequestSchema,
    organizationSchema,
    userChangesSchema,
    userSchema,
} from "../../rules/schemas/organization.js";
import {
    handleAction,
    handleCommand,
    handleCreate,
    handleQuery,
    handleRecordOnce,
} from "../http/handlers.js";
import {
    createBranch,
    getBranch,
    listBranches,
    updateBranch,
} from "./branches.js";
import {
    completeDeletionRequest,
    getDeletionRequest,
    listDeletionRequests,
    requestDeletion,
} from "./deletionRequests.js";
import { updateOrganization } from "./organizations.js";
import {
    createUser,
    getUser,
    listUsers,
    signOutUser,
    updateUser,
} from "./users.js";

export const organizationRoutes = [
    {
        method: "PATCH",
        url: "/organization",
        summary: "Change the organization's name, currency or time zone",
        permission: "organization.manage",
        body: organizationSchema.partial(),
        handler: handleCommand(updateOrganization),
    },
    {
        method: "GET",
        url: "/branches",
        summary: "List the organization's branches",
        permission: "account.use",
        query: pageQuerySchema,
        handler: handleQuery(listBranches),
    },
    {
        method: "POST",
        url: "/branches",
        summary: "Create a branch",
        permission: "organization.manage",
        body: branchSchema,
        handler: handleCreate({
            table: "branches",
            createRecord: createBranch,
            getRecord: getBranch,
        }),
    },
    {
        method: "PATCH",
        url: "/branches/:id",
        summary: "Rename, deactivate or reactivate a branch",
        permission: "organization.manage",
        body: branchChangesSchema,
        handler: handleAction(updateBranch, getBranch),
    },
    {
        method: "GET",
        url: "/users",
        summary: "List users",
        permission: "organization.manage",
        query: pageQuerySchema,
        handler: handleQuery(listUsers),
    },
    {
        method: "POST",
        url: "/users",
        summary: "Create a user",
        permission: "organization.manage",
        body: userSchema,
        handler: handleCreate({
            table: "users",
            createRecord: createUser,
            getRecord: getUser,
        }),
    },
    {
        method: "PATCH",
        url: "/users/:id",
        summary: "Change or disable a user",
        permission: "organization.manage",
        body: userChangesSchema,
        handler: handleAction(updateUser, getUser),
    },
    {
        method: "POST",
        url: "/users/:id/sign-out",
        summary: "Revoke all of a user's tokens",
        permission: "organization.manage",
        handler: handleAction(signOutUser, getUser),
    },
    {
        method: "GET",
        url: "/deletion-requests",
        summary: "List data deletion requests",
        permission: "organization.manage",
        query: pageQuerySchema,
        handler: handleQuery(listDeletionRequests),
    },
    {
        method: "POST",
        url: "/deletion-requests",
        summary: "Ask for one's own data to be deleted",
        permission: "account.use",
        body: deletionRequestSchema,
        handler: handleRecordOnce(requestDeletion),
    },
    {
        method: "POST",
        url: "/deletion-requests/:id/complete",
        summary: "Erase the requester's details and sign-in",
        permission: "organization.manage",
        handler: handleAction(completeDeletionRequest, getDeletionRequest),
    },
];
