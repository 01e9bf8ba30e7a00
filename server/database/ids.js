import { randomUUID } from "node:crypto";

/**
 * Returns a version 7 UUID. It starts with the time, so new rows share an index page where random
 * ids would read and write one each. randomUUID pools its entropy, which the uuid package does not.
 */
export const createOrderedId = () => {
    const time = Date.now().toString(16).padStart(12, "0");
    return `${time.slice(0, 8)}-${time.slice(8)}-7${randomUUID().slice(15)}`;
};
