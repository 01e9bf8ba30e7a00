import { splitIntoBatches } from "../../rules/collections.js";
import { createSerialExecutor } from "./concurrency.js";

// SQLite on older Android versions takes at most 999 parameters in a statement.
const MAX_KEYS_PER_CALL = 500;

const splitKeys = keys => splitIntoBatches(keys, MAX_KEYS_PER_CALL);

/** Wraps an AsyncStorage instance with JSON values. Calls run in order, which AsyncStorage does not promise. */
export const createJsonStorage = asyncStorage => {
    const runSerially = createSerialExecutor();

    const listKeys = async prefix =>
        (await asyncStorage.getAllKeys())
            .filter(key => key.startsWith(prefix))
            .sort();

    /** Returns the unparsed values in key order. */
    const readTextsByPrefix = prefix =>
        runSerially(async () => {
            const texts = [];
            for (const keys of splitKeys(await listKeys(prefix))) {
                const textsByKey = await asyncStorage.getMany(keys);
                texts.push(...keys.map(key => textsByKey[key]));
            }
            return texts;
        });

    return {
        readValue: key =>
            runSerially(async () =>
                JSON.parse(await asyncStorage.getItem(key)),
            ),

        readTextsByPrefix,

        readByPrefix: async prefix =>
            (await readTextsByPrefix(prefix)).map(text => JSON.parse(text)),

        /** Writes all of `valuesByKey` or none. */
        writeValues: valuesByKey => {
            const entries = Object.entries(valuesByKey).map(([key, value]) => [
                key,
                JSON.stringify(value),
            ]);
            return runSerially(() =>
                asyncStorage.setMany(Object.fromEntries(entries)),
            );
        },

        removeValue: key => runSerially(() => asyncStorage.removeMany([key])),

        removeByPrefix: prefix =>
            runSerially(async () => {
                for (const keys of splitKeys(await listKeys(prefix))) {
                    await asyncStorage.removeMany(keys);
                }
            }),
    };
};
