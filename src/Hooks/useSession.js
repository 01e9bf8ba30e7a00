import { createContext, useContext, useMemo } from "react";
import { formatMoney } from "../../rules/format.js";
import { hasPermission } from "../../rules/permissions.js";
import { listWorkBranches, useSessionStore } from "../stores/sessionStore.js";

// A context rather than the store itself, so a signed-in screen never renders without a user.
export const SessionContext = createContext(null);

export const useSessionValue = () => {
    const session = useSessionStore();
    return useMemo(
        () => ({
            ...session,
            branch: session.branches.find(
                ({ id }) => id === session.activeBranchId,
            ),
            workBranches: session.user ? listWorkBranches(session) : [],
            // Undefined until the server has said whether there is one.
            openShift: session.openShifts[session.activeBranchId],
            hasPermission: permission =>
                hasPermission(session.user, permission),
            formatMoney: amount =>
                formatMoney(amount, session.organization.currency),
            getBranchName: branchId =>
                session.branches.find(({ id }) => id === branchId)?.name,
        }),
        [session],
    );
};

export const useSession = () => useContext(SessionContext);
