import { randomUUID } from "node:crypto";
import memoizeOne from "memoize-one";

const formatTimePrefix = memoizeOne(timeMs => {
    const digits = timeMs.toString(16).padStart(12, "0");
    return `${digits.slice(0, 8)}-${digits.slice(8)}-7`;
});

/**
 * Returns a version 7 UUID. It starts with the time, so new rows share an index page where random
 * ids would read and write one each. randomUUID pools its entropy, which the uuid package does not.
 */
export const createOrderedId = () =>
    formatTimePrefix(Date.now()) + randomUUID().slice(15);
