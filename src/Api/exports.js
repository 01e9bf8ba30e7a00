import { client } from "./client.js";

export const getCsvExport = ({ name, ...params }) =>
    client.get(`/exports/${name}`, { params, responseType: "text" });
