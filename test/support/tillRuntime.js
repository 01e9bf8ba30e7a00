import axios from "axios";
import { connectClient, createClient } from "../../src/Api/client.js";
import { createTillApi } from "../../src/Api/till.js";
import { createCatalogue } from "../../src/Offline/catalogue.js";
import { applyQueuedSales } from "../../src/Offline/checkout.js";
import { createJsonStorage } from "../../src/Offline/jsonStorage.js";
import { createSaleQueue } from "../../src/Offline/saleQueue.js";

/** The axios adapter that reaches the network, for a `transport` to wrap. */
export const sendHttpRequest = axios.getAdapter("http");

/** The error with which a `transport` reports that the request `config` got no reply. */
export const createTimeoutError = config =>
    new axios.AxiosError("Request timed out", "ECONNABORTED", config);

/** Builds the app's API client on the axios adapter `transport`. `connection` follows its replies. */
export const connectTillClient = ({
    transport,
    getSession,
    readClock = Date.now,
}) => {
    const connection = { isOnline: true, clockOffsetMs: 0 };
    const client = createClient({
        adapter: transport,
        proxy: false,
        maxRedirects: 0,
    });
    connectClient(client, {
        getSession,
        onReply: serverTime => {
            connection.isOnline = true;
            connection.clockOffsetMs = serverTime
                ? serverTime - readClock()
                : 0;
        },
        onNoReply: () => {
            connection.isOnline = false;
        },
        onTokenRejected: () => {},
    });
    return { client, connection };
};

/** Starts the app's real client, catalogue and queue without its global stores, so that several tills can run. */
export const startTillRuntime = async ({
    asyncStorage,
    transport,
    getSession,
    readClock = Date.now,
}) => {
    const { client, connection } = connectTillClient({
        transport,
        getSession,
        readClock,
    });
    const storage = createJsonStorage(asyncStorage);
    const api = createTillApi(client);
    const catalogue = createCatalogue({ storage, api });
    const saleQueue = createSaleQueue({
        storage,
        api,
        getSession,
        isOnline: () => connection.isOnline,
    });
    await saleQueue.loadEntries();
    const listEntries = () => saleQueue.store.getState().entries;
    return {
        client,
        connection,
        catalogue,
        saleQueue,
        listEntries,
        getView: () =>
            applyQueuedSales(catalogue.store.getState().view, listEntries()),
        getServerTime: () => new Date(readClock() + connection.clockOffsetMs),
    };
};
