import { randomUUID } from "node:crypto";
import { connectTillClient } from "../support/tillRuntime.js";
import { createFaultyTransport } from "./faultyTransport.js";
import { retryRequest } from "./retryRequest.js";

/** The manager's API client on the faulty network. Each call is retried, and resolves to null after a 409. */
export const createManagerClient = (simulation, random) => {
    const { client } = connectTillClient({
        transport: createFaultyTransport(simulation, random),
        getSession: () => simulation.shop.managerSession,
    });
    const bindMethod = method => (url, data) =>
        retryRequest(() => client.request({ method, url, data }));
    const post = bindMethod("POST");
    return {
        get: bindMethod("GET"),
        patch: bindMethod("PATCH"),
        delete: bindMethod("DELETE"),
        post,

        /** Posts `body` under a new id, which the tally keeps so that a doubled record is found. */
        createTallied: async (url, body) => {
            const id = randomUUID();
            const record = await post(url, { ...body, id });
            simulation.tally.acceptanceByCreateId.set(id, Boolean(record));
            return record;
        },
    };
};
