import { client } from "./client.js";

export const getReport = ({ name, ...params }) =>
    client.get(`/reports/${name}`, { params });
