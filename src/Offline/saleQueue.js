import { RuleError } from "../../rules/errors.js";
import { hasPermission } from "../../rules/permissions.js";
import { createConnectionError } from "../Api/client.js";
import { coalesceCalls } from "./concurrency.js";
import { createQueueEntries, isUnsettled } from "./queueEntries.js";
import { createQueueSteps, isRefusal, postSale } from "./queueSteps.js";

const ANSWER_TIMEOUT_MS = 1500;
const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** A sale goes only to its own server, under a user who may sell at its branch. */
export const canSendEntry = (entry, { serverUrl, user }) =>
    Boolean(user) &&
    entry.serverUrl === serverUrl &&
    hasPermission(user, "sales.create") &&
    user.branchIds.includes(entry.sale.branchId);

const isWaiting = entry => entry.state === "waiting";

/** The durable, ordered queue through which every sale reaches the server exactly once. */
export const createSaleQueue = ({ storage, api, getSession, isOnline }) => {
    const entries = createQueueEntries(storage);
    const stepsByState = createQueueSteps({ api, entries });
    let retryDelayMs = MIN_RETRY_DELAY_MS;
    let retryTimer;
    let isStopped = false;

    const findSendableEntry = isIncluded =>
        entries
            .listEntries()
            .find(
                entry => isIncluded(entry) && canSendEntry(entry, getSession()),
            );

    /** Resolves to false if a withdrawal or report was refused; it is skipped so that no sale waits behind it. */
    const settleEntries = async () => {
        const skippedEntries = new Set();
        const findNextEntry = () =>
            findSendableEntry(
                entry => isUnsettled(entry) && !skippedEntries.has(entry),
            );
        for (
            let entry = findNextEntry();
            entry && !isStopped;
            entry = findNextEntry()
        ) {
            try {
                await stepsByState[entry.state](entry);
                retryDelayMs = MIN_RETRY_DELAY_MS;
            } catch (error) {
                if (isWaiting(entry) || !isRefusal(error)) {
                    throw error;
                }
                skippedEntries.add(entry);
            }
        }
        await entries.deleteRemovedEntries();
        return skippedEntries.size === 0;
    };

    /** Works through the queue in order. A failure pauses it and schedules a retry with backoff. */
    const flushEntries = coalesceCalls(async () => {
        clearTimeout(retryTimer);
        const isSettled = await settleEntries().catch(() => false);
        if (!isSettled && !isStopped) {
            retryTimer = setTimeout(flushEntries, retryDelayMs);
            retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
        }
    });

    const enqueueEntry = entry => {
        entries.publishEntry(entry);
        flushEntries();
    };

    // A failed deletion must not hide the answer; the next flush retries it.
    const removeAnsweredEntry = entry =>
        entries.removeEntry(entry).catch(() => {
            flushEntries();
        });

    /**
     * Resolves to false if the disk still holds the sale as made. A restart would then send it,
     * so it must be finished at the till: a cart that stayed would be charged twice.
     */
    const saveRefusal = async (entry, refusal) => {
        const unmadeEntry = { ...entry, state: "unanswered" };
        try {
            if (isWaiting(entry)) {
                await entries.writeEntry(unmadeEntry);
            }
        } catch {
            return false;
        }
        // The cause of a 409 can pass, and a copy of the request that arrived later would succeed.
        if (refusal.status === 409) {
            enqueueEntry(unmadeEntry);
        } else {
            await removeAnsweredEntry(unmadeEntry);
        }
        return true;
    };

    /** Resolves to the stored sale, or to null if the server gave no answer. Rejects with a refusal. */
    const requestAnswer = async (entry, requestOptions) => {
        try {
            const storedSale = await postSale(
                api,
                { ...entry.sale, createdAt: undefined },
                requestOptions,
            );
            removeAnsweredEntry(entry);
            return storedSale;
        } catch (error) {
            if (isRefusal(error) && (await saveRefusal(entry, error))) {
                throw error;
            }
            return null;
        }
    };

    /**
     * Writes the sale to disk, then tries the server. Resolves to the stored sale, or to
     * `receipt` if the sale was finished at the till. If it rejects, no sale was made.
     */
    const submitSale = async ({ sale, receipt, needsApproval }) => {
        if (needsApproval && !isOnline()) {
            throw createConnectionError();
        }
        const entry = entries.buildEntry({
            state: needsApproval ? "unanswered" : "waiting",
            serverUrl: getSession().serverUrl,
            sale,
            receipt,
        });
        await entries.writeEntry(entry).catch(() => {
            throw new RuleError(
                "storage_failed",
                "This phone could not save the sale, so it was not made. Free some space and try again.",
            );
        });

        const shouldWaitForAnswer =
            needsApproval || (isOnline() && !findSendableEntry(isWaiting));
        const storedSale = shouldWaitForAnswer
            ? await requestAnswer(
                  entry,
                  needsApproval ? {} : { timeout: ANSWER_TIMEOUT_MS },
              )
            : null;
        if (storedSale) {
            return storedSale;
        }
        enqueueEntry(entry);
        if (needsApproval) {
            throw createConnectionError();
        }
        return receipt;
    };

    return {
        store: entries.store,
        loadEntries: entries.loadEntries,
        dismissEntry: entries.removeEntry,
        findEntry: saleId =>
            entries.listEntries().find(entry => entry.sale.id === saleId),
        submitSale,
        flushEntries,
        retryEntry: async entry => {
            await entries.saveEntry({
                ...entry,
                state: "waiting",
                refusal: undefined,
            });
            await flushEntries();
        },
        stop: () => {
            isStopped = true;
            clearTimeout(retryTimer);
        },
    };
};
