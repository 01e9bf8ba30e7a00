import { MAX_NAME_LENGTH } from "../../rules/limits.js";
import { HttpError } from "../http/errors.js";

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

/** Evens out how a name was typed: letter case, spacing, and a word processor's quotes and dashes. */
export const canonicalizeName = name =>
    name
        .normalize()
        .toUpperCase()
        .replace(/\s+/g, " ")
        .replace(/[‘’]/g, "'")
        .replace(/[“”]/g, '"')
        .replace(/[–—]/g, "-");
