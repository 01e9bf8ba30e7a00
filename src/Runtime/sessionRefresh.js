import { hasPermission } from "../../rules/permissions.js";
import { getProfile } from "../Api/auth.js";
import { getAppConfig } from "../Api/home.js";
import { listShifts } from "../Api/shifts.js";
import {
    applyProfile,
    getSession,
    setOpenShift,
    updateSession,
} from "../stores/sessionStore.js";

export const refreshProfile = async () => {
    const { token } = getSession();
    const [profile, appConfig] = await Promise.all([
        getProfile(),
        getAppConfig(),
    ]);
    if (getSession().token === token) {
        applyProfile(profile);
        updateSession({ appConfig });
    }
};

export const refreshOpenShift = async () => {
    const { user, activeBranchId: branchId, openShifts } = getSession();
    if (!branchId || !hasPermission(user, "shifts.run")) {
        return;
    }
    const { items } = await listShifts({
        branchId,
        userId: user.id,
        status: "open",
    });
    // The reply is stale if a shift was opened or closed here, or the user changed, meanwhile.
    if (
        getSession().openShifts === openShifts &&
        getSession().user?.id === user.id
    ) {
        setOpenShift(branchId, items[0] ?? null);
    }
};
