import { routes } from "../../server/routes.js";
import { ROUTE_SAMPLES } from "./routeSamples.js";
import { createSampleRecords } from "./sampleRecords.js";

/** Every registered route but the WebSocket, each with a `name` such as "GET /sales/:id". */
export const HTTP_ROUTES = routes
    .filter(route => route.url !== "/live")
    .map(route => ({ ...route, name: `${route.method} ${route.url}` }));

/**
 * Adds a user with `role` at `shop.branchId` and the records that `route` needs, and returns a
 * request that is valid once. `shop` has the shape that createTestShop gives.
 */
export const prepareSampleRequest = async ({
    db,
    shop,
    route,
    role = "admin",
}) => {
    const buildSample = ROUTE_SAMPLES[route.name];
    if (!buildSample) {
        throw new Error(`ROUTE_SAMPLES has no entry for "${route.name}"`);
    }
    const { branchId } = shop;
    const client = await shop.addUser(role, { branchIds: [branchId] });
    const records = createSampleRecords({ db, shop, client });
    return {
        route,
        client,
        ...(await buildSample({ records, shop, client, branchId })),
    };
};

export const buildRequestPath = ({ route, params, query }) =>
    `${route.url.replace(/:(\w+)/g, (_match, name) => params[name])}?${new URLSearchParams(query)}`;

/** Resolves to `{status, body}`. */
export const sendSampleRequest = request =>
    request.client.sendRequest(
        request.route.method,
        buildRequestPath(request),
        request.body,
    );
