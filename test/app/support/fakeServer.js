import { AxiosError } from "axios";
import { sale } from "./records.js";
import { DEFAULT_REPLIES } from "./replies.js";

const sleep = delayMs => new Promise(resolve => setTimeout(resolve, delayMs));

/** An in-memory fake of the routes, as an axios adapter. A route is "METHOD /path". It holds no business rules. */
export const createFakeServer = initialReplies => {
    const replies = { ...DEFAULT_REPLIES, ...initialReplies };
    const faults = new Map();
    const salesById = new Map();
    const requests = [];

    const recordSale = ({ id }) => {
        if (salesById.has(id)) {
            return { status: 200, data: salesById.get(id) };
        }
        salesById.set(id, { ...sale, id });
        return { status: 201, data: salesById.get(id) };
    };

    const handleRequest = (route, body) => {
        if (route === "POST /sales") {
            return recordSale(body);
        }
        if (!(route in replies)) {
            // Fails the test; the app would show a thrown error as a lost connection.
            console.error(`The fake server has no reply for route=${route}`);
        }
        return { status: 200, data: replies[route] };
    };

    const adapter = async config => {
        const route = `${config.method.toUpperCase()} ${config.url}`;
        const body =
            typeof config.data === "string"
                ? JSON.parse(config.data)
                : config.data;
        requests.push({ route, body });
        const { failure, delayMs = 0 } = faults.get(route) ?? {};
        const response = {
            ...(failure ?? handleRequest(route, body)),
            headers: { "content-type": "application/json" },
            config,
        };
        if (delayMs > 0) {
            await sleep(Math.min(delayMs, config.timeout));
        }
        if (delayMs > config.timeout) {
            throw new AxiosError(
                `timeout=${config.timeout} exceeded`,
                AxiosError.ECONNABORTED,
                config,
            );
        }
        if (failure) {
            throw new AxiosError(
                `status=${failure.status}`,
                AxiosError.ERR_BAD_RESPONSE,
                config,
                null,
                response,
            );
        }
        return response;
    };

    return {
        adapter,
        setReply: (route, data) => {
            replies[route] = data;
        },
        /** The request is handled at once, and only its reply is late. */
        delayRoute: (route, delayMs) => faults.set(route, { delayMs }),
        failRoute: (route, { status, ...data }) =>
            faults.set(route, { failure: { status, data } }),
        restoreRoute: route => faults.delete(route),
        listRequestBodies: route =>
            requests
                .filter(request => request.route === route)
                .map(({ body }) => body),
        listSaleIds: () => [...salesById.keys()],
    };
};
