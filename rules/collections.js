/** Map.groupBy, which neither Node 20 nor Hermes has. */
export const groupRecords = (records, getKey) => {
    const groups = new Map(records.map(record => [getKey(record), []]));
    records.forEach(record => groups.get(getKey(record)).push(record));
    return groups;
};

export const indexRecords = (records, fieldName) =>
    new Map(records.map(record => [record[fieldName], record]));

export const splitIntoBatches = (items, batchSize) =>
    Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
        items.slice(index * batchSize, (index + 1) * batchSize),
    );

/** Pairs each of `fieldNames` with the value at its index. */
export const buildRecord = (fieldNames, values) => {
    const record = {};
    fieldNames.forEach((fieldName, index) => {
        record[fieldName] = values[index];
    });
    return record;
};
