import { groupRecords } from "../../../rules/collections.js";
import { foldSearchText } from "../../../rules/text.js";
import { canonicalizeName } from "../planning.js";

// From the surest match to the loosest.
const MATCH_KEYS = [
    ["name", "phone", "taxId"],
    ["taxId"],
    ["name", "taxId"],
    ["name", "phone"],
    ["name"],
];

/** What tells customers apart, without the differences of letter case, accents and punctuation. */
export const buildIdentity = ({ name, phone, taxId }) => ({
    name: foldSearchText(canonicalizeName(name)),
    phone: phone?.replace(/\D/g, "").replace(/^0+/, "") ?? "",
    taxId: taxId?.replace(/[^\p{L}\d]/gu, "").toLowerCase() ?? "",
});

const groupByKey = (items, keyFields) =>
    groupRecords(
        [...items].filter(({ identity }) =>
            keyFields.some(field => identity[field]),
        ),
        ({ identity }) => keyFields.map(field => identity[field]).join("\n"),
    );

const differsIn = (field, left, right) =>
    Boolean(left[field] && right[field]) && left[field] !== right[field];

/** A tax ID settles who someone is; without one on both sides, the phones must not differ. */
const isCompatible = ({ identity: left }, { identity: right }) =>
    left.taxId && right.taxId
        ? left.taxId === right.taxId
        : !differsIn("phone", left, right);

// Each of MATCH_KEYS has the name or the tax ID.
const filterCandidates = (storedCustomers, rows) => {
    const names = new Set(rows.map(({ identity }) => identity.name));
    const taxIds = new Set(
        rows.map(({ identity }) => identity.taxId).filter(Boolean),
    );
    return storedCustomers.filter(
        ({ identity }) =>
            names.has(identity.name) || taxIds.has(identity.taxId),
    );
};

/**
 * Pairs `rows` with `storedCustomers`, which each have an `identity`, where a key points to one of
 * each. Returns the pairs by row, and the unpaired rows that may or may not be a stored namesake.
 */
export const matchCustomers = (rows, storedCustomers) => {
    const customersByRow = new Map();
    const unpairedRows = new Set(rows);
    const unpairedCustomers = new Set(filterCandidates(storedCustomers, rows));
    for (const keyFields of MATCH_KEYS) {
        if (unpairedCustomers.size === 0) {
            break;
        }
        const rowGroups = groupByKey(unpairedRows, keyFields);
        for (const [key, customers] of groupByKey(
            unpairedCustomers,
            keyFields,
        )) {
            const candidates = rowGroups.get(key) ?? [];
            if (
                customers.length === 1 &&
                candidates.length === 1 &&
                isCompatible(candidates[0], customers[0])
            ) {
                customersByRow.set(candidates[0], customers[0]);
                unpairedRows.delete(candidates[0]);
                unpairedCustomers.delete(customers[0]);
            }
        }
    }

    const namesakes = groupByKey(unpairedCustomers, ["name"]);
    const doubtfulRows = new Set(
        [...unpairedRows].filter(({ identity }) =>
            namesakes
                .get(identity.name)
                ?.some(
                    customer =>
                        !differsIn("taxId", identity, customer.identity),
                ),
        ),
    );
    return { customersByRow, doubtfulRows };
};
