import { formatQuantity } from "../../rules/format.js";
import { MAX_REASON_LENGTH } from "../../rules/limits.js";
import { createConnectionError } from "../Api/client.js";

const MAX_DESCRIPTION_LENGTH = 100_000;
const TRANSIENT_STATUSES = [401, 408, 429];

export const isRefusal = ({ status }) =>
    status >= 400 && status < 500 && !TRANSIENT_STATUSES.includes(status);

/** Resolves to the stored sale. A success that does not carry `sale.id` came from a proxy, and is no answer. */
export const postSale = async (api, sale, requestOptions) => {
    const storedSale = await api.postSale(sale, requestOptions);
    if (storedSale?.id !== sale.id) {
        throw createConnectionError();
    }
    return storedSale;
};

// The server refuses text that ends in half of a surrogate pair.
const truncateText = (text, maxLength) =>
    text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, "");

const buildRefusalReport = ({ sale, receipt, refusal }) => ({
    id: sale.id,
    branchId: sale.branchId,
    shiftId: sale.shiftId,
    customerId: sale.customerId,
    createdAt: sale.createdAt,
    total: receipt.total,
    reason: truncateText(refusal, MAX_REASON_LENGTH),
    description: truncateText(
        [
            ...receipt.payments.map(
                ({ method, amount }) => `Paid by ${method}: ${amount}`,
            ),
            ...receipt.lines.map(
                ({ qty, name, total }) =>
                    `${formatQuantity(qty)} × ${name}: ${total}`,
            ),
        ].join("\n"),
        MAX_DESCRIPTION_LENGTH,
    ),
    sale: JSON.stringify(sale),
});

/** Returns, for each unsettled state, the function that takes an entry one step further. */
export const createQueueSteps = ({ api, entries }) => {
    const sendOfflineSale = async entry => {
        try {
            await postSale(api, { ...entry.sale, offline: true });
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
        // First, because a copy of the request that is still in transit could arrive after the lookup.
        await api.abandonSale(entry.sale);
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

    return {
        waiting: sendOfflineSale,
        unanswered: withdrawUnansweredSale,
        refused: reportRefusedSale,
    };
};
