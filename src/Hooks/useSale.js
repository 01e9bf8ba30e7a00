import { getSale } from "../Api/sales.js";
import { useServerRecord } from "./useServerData.js";

export const useSale = saleId =>
    useServerRecord({
        name: "sale",
        request: getSale,
        params: saleId,
        topics: ["sales", "shifts"],
    });
