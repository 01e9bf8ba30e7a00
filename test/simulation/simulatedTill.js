import { randomUUID } from "node:crypto";
import { isUnsettled } from "../../src/Offline/queueEntries.js";
import { waitUntil } from "../support/waitUntil.js";
import { createFaultyPhone, KILLED } from "./faultyPhone.js";
import { drawCheckout } from "./randomCheckout.js";
import { retryRequest } from "./retryRequest.js";

const DRAIN_TIMEOUT_MS = 120_000;

/** A cashier who sells, closes shifts and reopens the app after it is killed, on a faulty phone. */
export const startSimulatedTill = async (simulation, random, session) => {
    const { shop, tally } = simulation;
    const { user, branchId } = session;
    const phone = createFaultyPhone(simulation, random, session);
    let runtime = await phone.launchApp();
    // The app keeps both of these on disk, so they outlive a restart.
    let shift = null;
    let checkout = null;

    const finishCheckout = outcome => {
        tally.recordSale(checkout.submission.sale.id, checkout.charge, outcome);
        checkout = null;
    };

    const findCheckoutEntry = () =>
        runtime.saleQueue.findEntry(checkout.submission.sale.id);

    const submitCheckout = async () => {
        try {
            const { status } = await runtime.saleQueue.submitSale(
                checkout.submission,
            );
            finishCheckout(status === "completed" ? "confirmed" : "waiting");
        } catch (error) {
            if (!error.code) {
                throw error;
            }
            if (error.code === "shift_closed") {
                shift = null;
            }
            // After a restart the cashier repeats the interrupted cart until it leaves the phone.
            if (
                !checkout.wasInterrupted ||
                error.status ||
                findCheckoutEntry()
            ) {
                finishCheckout("refused");
            }
        }
    };

    // The same reconciliation of the cart with the queue as in startRuntime.
    const relaunchApp = async () => {
        runtime = await phone.launchApp();
        if (!checkout) {
            return;
        }
        const entry = findCheckoutEntry();
        if (entry) {
            finishCheckout(
                entry.state === "unanswered" ? "refused" : "confirmed",
            );
        } else {
            checkout.wasInterrupted = true;
        }
    };

    const findOrOpenShift = async ({ client }) => {
        const { items } = await retryRequest(() =>
            client.get("/shifts?status=open"),
        );
        const body = { id: randomUUID(), branchId, openingFloat: "100.00" };
        return items[0] ?? retryRequest(() => client.post("/shifts", body));
    };

    const closeShift = async ({ client, listEntries }) => {
        if (!listEntries().some(isUnsettled)) {
            const path = `/shifts/${shift.id}/close`;
            await retryRequest(() =>
                client.post(path, { countedCash: "100.00" }),
            );
            shift = null;
        }
    };

    const serveCustomer = async () => {
        const { catalogue, saleQueue, connection } = runtime;
        // Opening is refused if a delayed request has just opened a shift.
        while (!shift) {
            shift = await findOrOpenShift(runtime);
        }
        checkout ??= drawCheckout(random, { shop, runtime, shift, user });
        if (checkout) {
            await submitCheckout();
        } else {
            await catalogue.syncChanges();
        }
        // Without a pause between customers the queue would never empty, and no sale would be online.
        if (random.drawBoolean(0.7)) {
            await saleQueue.flushEntries();
        }
        if (!connection.isOnline) {
            await catalogue.syncChanges();
        } else if (random.drawBoolean(0.1)) {
            catalogue.syncChanges();
        }
        if (shift && !checkout && random.drawBoolean(0.01)) {
            await closeShift(runtime);
        }
    };

    return {
        branchId,
        getView: () => runtime.getView(),
        stop: () => runtime.killApp(),

        runTrade: async () => {
            while (simulation.isTrading() || checkout) {
                if ((await runtime.runUntilKilled(serveCustomer)) === KILLED) {
                    await relaunchApp();
                }
            }
        },

        /** Starts again from the disk alone, then empties the queue. */
        drainQueue: async () => {
            runtime.killApp();
            await relaunchApp();
            await waitUntil(async () => {
                await runtime.saleQueue.flushEntries();
                return !runtime.listEntries().some(isUnsettled);
            }, DRAIN_TIMEOUT_MS);
        },

        syncCatalogue: () =>
            waitUntil(runtime.catalogue.syncChanges, DRAIN_TIMEOUT_MS),
    };
};
