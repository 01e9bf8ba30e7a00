import { createStore } from "zustand/vanilla";

const KEY_PREFIX = "queue/";
const FORMAT_VERSION = 1;

const sortBySequence = entries =>
    entries.sort((left, right) => left.sequence - right.sequence);

/**
 * Keeps the queue's entries on disk, one key per sale, and in a store for the screens.
 *
 * An entry is `{sequence, state, serverUrl, sale, receipt, refusal?}`. Its state is:
 * - "waiting": finished at the till, to be sent as an offline sale;
 * - "unanswered": not made (no answer to an approval request, or a 409), so it is to be withdrawn;
 * - "refused": refused for good, to be reported to the managers;
 * - "reported": set aside; it no longer holds up the shift.
 */
export const createQueueEntries = storage => {
    const store = createStore(() => ({ entries: [] }));
    const undeletedKeys = new Set();
    let lastSequence = 0;

    const getKey = entry => KEY_PREFIX + entry.sale.id;
    const listEntries = () => store.getState().entries;
    const listOtherEntries = entry =>
        listEntries().filter(other => other.sale.id !== entry.sale.id);

    const writeEntry = entry => {
        undeletedKeys.delete(getKey(entry));
        return storage.writeValues({ [getKey(entry)]: entry });
    };

    const publishEntry = entry =>
        store.setState({
            entries: sortBySequence([...listOtherEntries(entry), entry]),
        });

    /** Retries the deletions that failed. */
    const deleteRemovedEntries = async () => {
        for (const key of undeletedKeys) {
            await storage.removeValue(key);
            undeletedKeys.delete(key);
        }
    };

    return {
        store,
        listEntries,
        writeEntry,
        publishEntry,
        deleteRemovedEntries,
        buildEntry: fields => ({
            formatVersion: FORMAT_VERSION,
            sequence: ++lastSequence,
            ...fields,
        }),

        loadEntries: async () => {
            const entries = sortBySequence(
                await storage.readByPrefix(KEY_PREFIX),
            );
            lastSequence = entries.at(-1)?.sequence ?? 0;
            store.setState({ entries });
        },

        saveEntry: async entry => {
            await writeEntry(entry);
            publishEntry(entry);
        },

        removeEntry: entry => {
            const otherEntries = listOtherEntries(entry);
            // A sale answered at once was never published, and the screens need not render for it.
            if (otherEntries.length < listEntries().length) {
                store.setState({ entries: otherEntries });
            }
            undeletedKeys.add(getKey(entry));
            return deleteRemovedEntries();
        },
    };
};

/** True while the server knows nothing of the entry's outcome, so its shift cannot close. */
export const isUnsettled = entry => entry.state !== "reported";
