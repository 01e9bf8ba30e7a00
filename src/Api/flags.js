import { client } from "./client.js";

export const listFlags = params => client.get("/flags", { params });

export const markFlagSeen = (flagId, { note }) =>
    client.post(`/flags/${flagId}/seen`, { note });
