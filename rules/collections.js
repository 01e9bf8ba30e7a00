/** Map.groupBy, which neither Node 20 nor Hermes has. */
export const groupRecords = (records, getKey) => {
    const groups = new Map(records.map(record => [getKey(record), []]));
    records.forEach(record => groups.get(getKey(record)).push(record));
    return groups;
};
