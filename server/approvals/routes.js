import { managerAuthorizationSchema } from "../../rules/schemas/auth.js";
import { branchPageQuerySchema } from "../../rules/schemas/fields.js";
import { requireManager } from "../auth/credentials.js";
import { handleAction, handleQuery } from "../http/handlers.js";
import { approveRequest, rejectRequest } from "./decisions.js";
import { getApprovalRequest, listPendingRequests } from "./requests.js";

export const approvalRoutes = [
    {
        method: "GET",
        url: "/approvals",
        summary: "List pending approval requests",
        permission: "approvals.decide",
        query: branchPageQuerySchema,
        handler: handleQuery(listPendingRequests),
    },
    {
        method: "POST",
        url: "/approvals/:id/approve",
        summary:
            "Approve a request and complete its sale; a cashier needs a manager",
        permission: "sales.create",
        body: managerAuthorizationSchema,
        handler: requireManager(
            "approvals.decide",
            handleAction(approveRequest, getApprovalRequest),
        ),
    },
    {
        method: "POST",
        url: "/approvals/:id/reject",
        summary: "Reject a request and release its stock",
        permission: "approvals.decide",
        handler: handleAction(rejectRequest, getApprovalRequest),
    },
];
