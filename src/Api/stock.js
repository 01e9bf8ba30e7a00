import { client } from "./client.js";

export const listMovements = params => client.get("/movements", { params });

export const createMovement = movement => client.post("/movements", movement);

export const getDraftCount = params => client.get("/counts/draft", { params });

export const saveCountLine = line => client.put("/counts/draft/lines", line);

export const deleteCountLine = lineId =>
    client.delete(`/counts/draft/lines/${lineId}`);

export const postCount = count => client.post("/counts", count);

export const getCount = countId => client.get(`/counts/${countId}`);
