import { setTimeout as sleep } from "node:timers/promises";

const POLL_INTERVAL_MS = 25;

/** Polls `getValue` until it is truthy, and resolves to that value. */
export const waitUntil = async (getValue, timeoutMs = 30_000) => {
    const deadline = Date.now() + timeoutMs;
    while (Date.now() < deadline) {
        const value = await getValue();
        if (value) {
            return value;
        }
        await sleep(POLL_INTERVAL_MS);
    }
    throw new Error(
        `Condition was not met within timeoutMs=${timeoutMs}: ${getValue}`,
    );
};
