import { waitUntil } from "../support/waitUntil.js";

const RETRY_TIMEOUT_MS = 120_000;

/**
 * Repeats `sendRequest` until the server answers, as a user would. Resolves to the reply, or to
 * null after a 409. Any other refusal is a defect in the simulation or the server, and rejects.
 */
export const retryRequest = async sendRequest => {
    const { reply } = await waitUntil(async () => {
        try {
            return { reply: await sendRequest() };
        } catch (error) {
            if (error.status === null || error.status >= 500) {
                return null;
            }
            if (error.status === 409) {
                return { reply: null };
            }
            throw error;
        }
    }, RETRY_TIMEOUT_MS);
    return reply;
};

export const ignoreNotFound = error =>
    error.status === 404 ? null : Promise.reject(error);
