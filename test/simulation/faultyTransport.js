import { setTimeout as sleep } from "node:timers/promises";
import { createTimeoutError } from "../support/tillRuntime.js";

const FAULT_PROBABILITY = 0.12;
const OUTAGE_PROBABILITY = 0.004;
const MAX_OUTAGE_REQUEST_COUNT = 120;
const MAX_LATENCY_MS = 100;
const MAX_LATE_DELIVERY_MS = 2000;

/**
 * An axios adapter that drops, repeats and delays requests and replies. A lost message is reported
 * at once instead of after the client's timeout, which keeps the run short.
 */
export const createFaultyTransport = (simulation, random) => {
    const { cluster, countFault } = simulation;
    let outageRequestCount = 0;

    const rejectWithTimeout = config =>
        Promise.reject(createTimeoutError(config));
    const sendIgnoringReply = config =>
        cluster.sendRequest(config).catch(() => {});
    const sendInBackground = (config, maxDelayMs) => {
        const delivery = sleep(random.drawInteger(0, maxDelayMs))
            .then(() => sendIgnoringReply(config))
            .then(() => simulation.lateDeliveries.delete(delivery));
        simulation.lateDeliveries.add(delivery);
    };

    const sendersByFault = {
        "dropped requests": rejectWithTimeout,
        "dropped replies": async config => {
            await sendIgnoringReply(config);
            return rejectWithTimeout(config);
        },
        "requests delayed past the timeout": config => {
            sendInBackground(config, MAX_LATE_DELIVERY_MS);
            return rejectWithTimeout(config);
        },
        "requests repeated at once": config => {
            sendInBackground(config, 0);
            return cluster.sendRequest(config);
        },
        "requests repeated later": config => {
            sendInBackground(config, MAX_LATE_DELIVERY_MS);
            return cluster.sendRequest(config);
        },
        "delayed replies": config =>
            cluster
                .sendRequest(config)
                .finally(() => sleep(random.drawInteger(1, MAX_LATENCY_MS))),
    };

    return async config => {
        if (!simulation.isInjectingFaults) {
            return cluster.sendRequest(config);
        }
        if (outageRequestCount > 0) {
            outageRequestCount -= 1;
            return rejectWithTimeout(config);
        }
        if (random.drawBoolean(OUTAGE_PROBABILITY)) {
            countFault("network outages");
            outageRequestCount = random.drawInteger(
                1,
                MAX_OUTAGE_REQUEST_COUNT,
            );
        }
        if (!random.drawBoolean(FAULT_PROBABILITY)) {
            return cluster.sendRequest(config);
        }
        const fault = random.drawItem(Object.keys(sendersByFault));
        countFault(fault);
        return sendersByFault[fault](config);
    };
};
