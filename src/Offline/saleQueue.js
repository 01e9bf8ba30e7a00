import { RuleError } from "../../rules/errors.js";
import { formatQuantity } from "../../rules/format.js";
import { MAX_REASON_LENGTH } from "../../rules/limits.js";
import { hasPermission } from "../../rules/permissions.js";
import { createConnectionError } from "../Api/client.js";
import { coalesceCalls } from "./concurrency.js";
import { createQueueEntries, isUnsettled } from "./queueEntries.js";

const ANSWER_TIMEOUT_MS = 1500;
const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
const MAX_DESCRIPTION_LENGTH = 100_000;
const TRANSIENT_STATUSES = [401, 408, 429];

const isRefusal = ({ status }) =>
    status >= 400 && status < 500 && !TRANSIENT_STATUSES.includes(status);

/** A sale goes only to its own server, under a user who may sell at its branch. */
export const canSendEntry = (entry, { serverUrl, user }) =>
    Boolean(user) &&
    entry.serverUrl === serverUrl &&
    hasPermission(user, "sales.create") &&
    user.branchIds.includes(entry.sale.branchId);

const buildRefusalReport = ({ sale, receipt, refusal }) => ({
    id: sale.id,
    branchId: sale.branchId,
    total: receipt.total,
    reason: refusal.slice(0, MAX_REASON_LENGTH),
    description: [
        ...receipt.payments.map(
            ({ method, amount }) => `Paid by ${method}: ${amount}`,
        ),
        ...receipt.lines.map(
            ({ qty, name, total }) =>
                `${formatQuantity(qty)} × ${name}: ${total}`,
        ),
    ]
        .join("\n")
        .slice(0, MAX_DESCRIPTION_LENGTH),
    sale: JSON.stringify(sale),
});

/** The durable, ordered queue through which every sale reaches the server exactly once. */
export const createSaleQueue = ({ storage, api, getSession, isOnline }) => {
    const entries = createQueueEntries(storage);
    let retryDelayMs = MIN_RETRY_DELAY_MS;
    let retryTimer;
    let isStopped = false;

    const findNextEntry = () =>
        entries
            .listEntries()
            .find(
                entry =>
                    isUnsettled(entry) && canSendEntry(entry, getSession()),
            );

    const sendOfflineSale = async entry => {
        try {
            await api.postSale({ ...entry.sale, offline: true });
        } catch (error) {
            // A 403 means that the sender's rights changed; the sale waits for someone who has them.
            if (!isRefusal(error) || error.status === 403) {
                throw error;
            }
            return entries.saveEntry({
                ...entry,
                state: "refused",
                refusal: error.message,
            });
        }
        return entries.removeEntry(entry);
    };

    const withdrawUnansweredSale = async entry => {
        const storedSale = await api
            .getSale(entry.sale.id)
            .catch(error =>
                error.status === 404 ? null : Promise.reject(error),
            );
        if (storedSale?.status === "completed") {
            const refusal =
                "This sale was recorded, but the till never got the answer. Void it if the goods did not leave.";
            return entries.saveEntry({ ...entry, state: "refused", refusal });
        }
        if (storedSale?.status === "pending_approval") {
            await api.withdrawSale(entry.sale.id);
        }
        return entries.removeEntry(entry);
    };

    const reportRefusedSale = async entry => {
        await api.reportRefusedSale(buildRefusalReport(entry));
        await entries.saveEntry({ ...entry, state: "reported" });
    };

    const stepsByState = {
        waiting: sendOfflineSale,
        unanswered: withdrawUnansweredSale,
        refused: reportRefusedSale,
    };

    /** Works through the queue in order. A failure pauses it and schedules a retry with backoff. */
    const flushEntries = coalesceCalls(async () => {
        clearTimeout(retryTimer);
        try {
            for (
                let entry = findNextEntry();
                entry && !isStopped;
                entry = findNextEntry()
            ) {
                await stepsByState[entry.state](entry);
                retryDelayMs = MIN_RETRY_DELAY_MS;
            }
            await entries.deleteRemovedEntries();
        } catch {
            retryTimer = isStopped
                ? undefined
                : setTimeout(flushEntries, retryDelayMs);
            retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
        }
    });

    /** Resolves to the stored sale, or to null if the server gave no answer. Rejects with a refusal. */
    const requestAnswer = async (entry, requestOptions) => {
        // A failed deletion must not hide the answer; the next flush retries it.
        const removeEntry = () =>
            entries.removeEntry(entry).catch(flushEntries);
        try {
            const storedSale = await api.postSale(
                { ...entry.sale, createdAt: undefined },
                requestOptions,
            );
            await removeEntry();
            return storedSale;
        } catch (error) {
            if (!isRefusal(error)) {
                return null;
            }
            await removeEntry();
            throw error;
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
            needsApproval || (isOnline() && !findNextEntry());
        const storedSale = shouldWaitForAnswer
            ? await requestAnswer(
                  entry,
                  needsApproval ? {} : { timeout: ANSWER_TIMEOUT_MS },
              )
            : null;
        if (storedSale) {
            return storedSale;
        }
        entries.publishEntry(entry);
        flushEntries();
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
