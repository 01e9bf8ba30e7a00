import { getDraftCount } from "../../Api/stock.js";
import { useServerRecord } from "../../Hooks/useServerData.js";
import { useSession } from "../../Hooks/useSession.js";

export const useDraftCount = () =>
    useServerRecord({
        name: "draftCount",
        request: getDraftCount,
        params: { branchId: useSession().activeBranchId },
        topics: ["catalogue"],
    });
