import { getDashboard } from "../Api/home.js";
import { useServerRecord } from "./useServerData.js";
import { useSession } from "./useSession.js";

export const useDashboard = () =>
    useServerRecord({
        name: "dashboard",
        request: getDashboard,
        params: { branchId: useSession().activeBranchId },
        topics: ["sales", "flags", "orders", "notifications"],
    });
