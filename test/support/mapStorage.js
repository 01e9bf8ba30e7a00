/**
 * The AsyncStorage calls that the app uses, on the Map `disk`, which outlives a restart.
 * Each write and removal goes through `runWrite(applyWrite)`, where a test can fail or delay it.
 */
export const createMapStorage = (disk, runWrite) => ({
    getAllKeys: async () => [...disk.keys()],
    getItem: async key => disk.get(key) ?? null,
    getMany: async keys =>
        Object.fromEntries(keys.map(key => [key, disk.get(key) ?? null])),
    setMany: async textsByKey =>
        runWrite(() =>
            Object.entries(textsByKey).forEach(([key, text]) =>
                disk.set(key, text),
            ),
        ),
    removeMany: async keys =>
        runWrite(() => keys.forEach(key => disk.delete(key))),
});
