import multipart from "@fastify/multipart";
import rateLimit from "@fastify/rate-limit";
import websocket from "@fastify/websocket";
import Fastify from "fastify";
import helmet from "helmet";
import { MAX_JSON_BYTES } from "../../rules/limits.js";
import { routes } from "../routes.js";
import { handleClientError, handleError } from "./errorHandler.js";
import { HttpError, requireRecord } from "./errors.js";
import { registerOpenApi } from "./openApi.js";
import { registerRoute } from "./registerRoute.js";

const REQUEST_TIMEOUT_MS = 300_000;
const MAX_SOCKET_MESSAGE_BYTES = 1024;

/** Builds the Fastify app. Each of `services`, such as `db`, becomes a request property. */
export const buildApp = async services => {
    const { db, settings } = services;
    const app = Fastify({
        https: settings.tls,
        trustProxy: settings.trustProxy,
        bodyLimit: MAX_JSON_BYTES,
        requestTimeout: REQUEST_TIMEOUT_MS,
        frameworkErrors: handleError,
        clientErrorHandler: handleClientError,
        logger: { level: settings.logLevel },
    });
    for (const [name, service] of Object.entries(services)) {
        app.decorateRequest(name, { getter: () => service });
    }
    app.decorateRequest("user", null);
    app.decorateRequest("manager", null);
    // Fastify's own parser refuses an empty body, which is how many clients send an action.
    const parseJson = app.getDefaultJsonParser("error", "error");
    app.addContentTypeParser(
        "application/json",
        { parseAs: "string" },
        (request, text, done) => parseJson(request, text || "{}", done),
    );
    app.setErrorHandler(handleError);
    app.setNotFoundHandler(() => requireRecord(null, "address"));
    // Built once: @fastify/helmet would build it again for every request.
    const setSecurityHeaders = helmet();
    app.addHook("onRequest", (request, reply, done) => {
        reply.header("cache-control", "no-store");
        // Lets a till with a wrong clock date its offline sales correctly.
        reply.header("x-server-time", db.now.getTime());
        setSecurityHeaders(request.raw, reply.raw, done);
    });

    await app.register(multipart);
    await app.register(websocket, {
        options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES },
    });
    await app.register(rateLimit, {
        max: settings.rateLimit,
        timeWindow: "1 minute",
        keyGenerator: request => request.user?.id ?? request.ip,
        errorResponseBuilder: (_request, { max }) =>
            new HttpError(
                429,
                "too_many_requests",
                `Too many requests: the limit is ${max} a minute.`,
            ),
    });
    await registerOpenApi(app);
    routes.forEach(route => registerRoute(app, route));
    return app;
};
