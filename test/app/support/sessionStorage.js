import { SESSION_KEY } from "../../../src/Runtime/sessionClient.js";
import { branch, profile } from "./records.js";

export const SIGNED_IN_SESSION = {
    ...profile,
    serverUrl: "https://till.shop.test",
    token: "token",
    activeBranchId: branch.id,
};

export const SIGNED_OUT_SESSION = { serverUrl: SIGNED_IN_SESSION.serverUrl };

/** An in-memory AsyncStorage that holds `session`, as after an earlier run of the app. */
export const createSessionStorage = session => {
    const values = new Map([[SESSION_KEY, JSON.stringify(session)]]);
    return {
        getAllKeys: async () => [...values.keys()],
        getItem: async key => values.get(key) ?? null,
        getMany: async keys =>
            Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
        setMany: async entries =>
            Object.entries(entries).forEach(([key, value]) =>
                values.set(key, value),
            ),
        removeMany: async keys => keys.forEach(key => values.delete(key)),
    };
};
