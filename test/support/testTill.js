import { randomUUID } from "node:crypto";
import axios from "axios";
import { prepareSale, quoteCart } from "../../src/Offline/checkout.js";
import { createMapStorage } from "./mapStorage.js";
import { createTestShop } from "./testShop.js";
import {
    createTimeoutError,
    sendHttpRequest,
    startTillRuntime,
} from "./tillRuntime.js";

// Each of the following is a transport, or returns one. Assign it to a till's `transport`.

/** Ignores the request's timeout, so that a slow machine never turns an online sale into an offline one. */
export const deliverRequest = config =>
    sendHttpRequest({ ...config, timeout: 0 });

export const dropRequest = config => Promise.reject(createTimeoutError(config));

export const dropReply = config =>
    deliverRequest(config).finally(() => dropRequest(config));

export const replyWith =
    (
        status,
        data = { code: "injected", message: "Injected refusal" },
        contentType = "application/json",
    ) =>
    async config => {
        const response = {
            status,
            data,
            config,
            headers: { "content-type": contentType },
        };
        if (status >= 400) {
            throw new axios.AxiosError(
                `Injected status ${status}`,
                null,
                config,
                null,
                response,
            );
        }
        return response;
    };

/** Sends the requests for which `isMatch(config)` holds through `transport`, and delivers the others. */
export const interceptRequests = (isMatch, transport) => config =>
    isMatch(config) ? transport(config) : deliverRequest(config);

/**
 * Starts a till for the test `context`. A test may set its `transport`, `session` and `isDiskFull`.
 * `requests` lists what it has sent.
 */
export const startTestTill = async (
    context,
    { serverUrl, client, transport = deliverRequest, disk = new Map() },
) => {
    const till = {
        disk,
        transport,
        isDiskFull: false,
        requests: [],
        session: { serverUrl, token: client.token, user: client.user },

        openCatalogue: () => {
            const { user } = till.session;
            return till.catalogue.setScope(
                user?.id ?? null,
                user?.branchIds[0],
            );
        },
        signIn: ({ token, user }) => {
            till.session = { ...till.session, token, user };
            return till.openCatalogue();
        },
        signOut: () => till.signIn({ token: null, user: null }),

        disconnect: () => {
            till.transport = dropRequest;
            till.connection.isOnline = false;
        },
        /** Restores the network and sends the queue. */
        reconnect: () => {
            till.transport = deliverRequest;
            return till.saleQueue.flushEntries();
        },

        stop: async () => {
            till.saleQueue?.stop();
            await till.saleQueue?.flushEntries();
        },
        /** Discards everything in memory, and starts again from `disk`. */
        restart: async () => {
            await till.stop();
            const runtime = await startTillRuntime({
                asyncStorage: createMapStorage(disk, applyWrite =>
                    till.isDiskFull
                        ? Promise.reject(new Error("Disk is full"))
                        : applyWrite(),
                ),
                transport: config => {
                    till.requests.push({
                        ...config,
                        body: config.data && JSON.parse(config.data),
                    });
                    return till.transport(config);
                },
                getSession: () => till.session,
            });
            Object.assign(till, runtime);
            await till.openCatalogue();
        },

        listStates: () => till.listEntries().map(entry => entry.state),
        listQueueKeys: () =>
            [...disk.keys()].filter(key => key.startsWith("queue/")),
        listSaleRequests: () =>
            till.requests.filter(request => request.url === "/sales"),
    };
    await till.restart();
    context.after(till.stop);
    return till;
};

/**
 * Starts a cashier's till in a new shop that has an open shift and one product at 100.00.
 * `prepareCart` freezes a cart of that product, paid in cash or on the account of `customer`.
 */
export const setUpSellingTill = async (context, server) => {
    const shop = await createTestShop(server);
    const product = await shop.addProduct();
    const shift = await shop.openShift();
    const till = await startTestTill(context, {
        serverUrl: server.url,
        client: shop.cashier,
    });

    const prepareCart = ({ qty = "1", discount = null, customer } = {}) => {
        const cart = { id: randomUUID(), lines: [{ product, qty }], discount };
        const time = till.getServerTime();
        const quote = quoteCart(cart, till.getView(), time);
        return prepareSale({
            cart,
            quote,
            shift,
            time,
            user: shop.cashier.user,
            customer: till.getView().getCustomer(customer?.id),
            tenders: [
                { method: customer ? "account" : "cash", amount: quote.total },
            ],
        });
    };
    const sellCart = cartFields =>
        till.saleQueue.submitSale(prepareCart(cartFields));
    const sellCartOffline = async cartFields => {
        till.disconnect();
        const receipt = await sellCart(cartFields);
        await till.saleQueue.flushEntries();
        till.requests = [];
        return receipt;
    };
    const listStoredSaleIds = async () =>
        (await shop.listSales()).map(sale => sale.id);
    const listFlagKinds = async () =>
        (await shop.listFlags()).map(flag => flag.kind);

    return {
        shop,
        product,
        shift,
        till,
        prepareCart,
        sellCart,
        sellCartOffline,
        listStoredSaleIds,
        listFlagKinds,
    };
};
