import { QueryClient } from "@tanstack/react-query";
import { v4 as createUuid } from "uuid";
import { client } from "../Api/client.js";
import { createTillApi } from "../Api/till.js";
import { createCatalogue } from "../Offline/catalogue.js";
import { createJsonStorage } from "../Offline/jsonStorage.js";
import { createSaleQueue } from "../Offline/saleQueue.js";
import { finishCart, renewCartId, useCartStore } from "../stores/cartStore.js";
import { isOnline } from "../stores/connectionStore.js";
import { persistStore } from "../stores/persistStore.js";
import {
    getSession,
    updateSession,
    useSessionStore,
} from "../stores/sessionStore.js";
import { connectSessionClient, SESSION_KEY } from "./sessionClient.js";
import { startSynchronizer } from "./synchronizer.js";

// By default React Query would hold an offline write and send it later; only sales may be queued.
const QUERY_OPTIONS = {
    queries: { networkMode: "always", retry: false },
    mutations: { networkMode: "always" },
};

// The app can be killed after a sale reaches the queue and before its cart is cleared.
const reconcileCarts = saleQueue => {
    for (const { cart } of Object.values(useCartStore.getState().tills)) {
        const entry = saleQueue.findEntry(cart.id);
        if (entry?.state === "unanswered") {
            renewCartId(cart.id);
        } else if (entry) {
            finishCart(entry.receipt);
        }
    }
};

/** Loads what the phone has stored and starts keeping it in step with the server. */
export const startRuntime = async services => {
    const storage = createJsonStorage(services.storage);
    const api = createTillApi(client);
    const catalogue = createCatalogue({ storage, api });
    const saleQueue = createSaleQueue({ storage, api, getSession, isOnline });
    const queryClient = new QueryClient({ defaultOptions: QUERY_OPTIONS });
    connectSessionClient(getSession);

    const stopFunctions = [
        await persistStore(useSessionStore, storage, SESSION_KEY),
        await persistStore(useCartStore, storage, "carts"),
    ];
    updateSession(({ serverUrl, installationId }) => ({
        serverUrl: serverUrl ?? services.server.defaultUrl,
        installationId: installationId ?? createUuid(),
    }));
    await saleQueue.loadEntries();
    reconcileCarts(saleQueue);

    const runtime = { ...services, storage, catalogue, saleQueue, queryClient };
    const synchronizer = startSynchronizer(runtime);
    stopFunctions.push(synchronizer.stop, saleQueue.stop, () =>
        queryClient.clear(),
    );
    return {
        ...runtime,
        refreshAfterWrite: synchronizer.refreshAfterWrite,
        stop: () => stopFunctions.forEach(stop => stop()),
    };
};
