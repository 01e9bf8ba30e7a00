import { MAX_PAGE_SIZE } from "../../../rules/limits.js";
import { listDrivers } from "../../Api/orders.js";
import { useServerList } from "../../Hooks/useServerData.js";

export const useDrivers = () =>
    useServerList({
        name: "drivers",
        request: listDrivers,
        params: { limit: MAX_PAGE_SIZE },
    });
