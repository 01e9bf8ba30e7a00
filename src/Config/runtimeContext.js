import { createContext, useContext } from "react";

export const RuntimeContext = createContext(null);

/** Returns the platform services that the entry point handed to App, with `catalogue` and `saleQueue`. */
export const useRuntime = () => useContext(RuntimeContext);
