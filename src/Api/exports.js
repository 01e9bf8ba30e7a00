import { client } from "./client.js";

const EXPORT_TIMEOUT_MS = 120_000;

export const getCsvExport = ({ name, ...params }) =>
    client.get(`/exports/${name}`, {
        params,
        responseType: "text",
        timeout: EXPORT_TIMEOUT_MS,
    });
