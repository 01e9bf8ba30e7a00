import { MAX_NAME_LENGTH } from "../../rules/limits.js";
import { HttpError } from "../http/errors.js";

// How many rows that a sale may need one transaction locks, so that the sale's wait stays short.
export const LOCK_BATCH_SIZE = 1000;

export const splitIntoBatches = items =>
    Array.from(
        { length: Math.ceil(items.length / LOCK_BATCH_SIZE) },
        (_, index) =>
            items.slice(index * LOCK_BATCH_SIZE, (index + 1) * LOCK_BATCH_SIZE),
    );

/** Returns the `fieldNames` to which `record` gives a new value, or null if there are none. */
export const findChanges = (storedRecord, record, fieldNames) => {
    const changedNames = fieldNames.filter(
        name =>
            record[name] !== undefined && record[name] !== storedRecord[name],
    );
    return changedNames.length > 0
        ? Object.fromEntries(changedNames.map(name => [name, record[name]]))
        : null;
};

export const indexBy = (records, fieldName) =>
    new Map(records.map(record => [record[fieldName], record]));

export const assertBranchChosen = (branchId, subject) => {
    if (!branchId) {
        throw new HttpError(
            400,
            "invalid_input",
            `Branch is required to import ${subject}.`,
        );
    }
};

/** Checks a name after its parts, such as a variant's options or a last name, are joined. */
export const findNameProblem = name => {
    if (!name) {
        return "Name is missing.";
    }
    return name.length > MAX_NAME_LENGTH
        ? `The full name has more than ${MAX_NAME_LENGTH} characters.`
        : null;
};
