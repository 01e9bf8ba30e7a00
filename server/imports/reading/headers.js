import { foldSearchText } from "../../../rules/text.js";
import { HEADER_NAMES } from "./headerNames.js";

export const MAX_HEADER_LENGTH = 120;

/** Reduces a header to lower-case words without accents, punctuation or a bracketed store or unit. */
export const normalizeHeader = header =>
    foldSearchText(
        header.slice(0, MAX_HEADER_LENGTH).replace(/([a-z])([A-Z])/g, "$1 $2"),
    )
        .replace("(%)", "%")
        .replace(/\(.*?\)|\[.*?\]/g, " ")
        .match(/[\p{L}\d]+|[%?]/gu)
        ?.join(" ") ?? "";

// Spaces inside a name are optional, so "UNITPRICE" and "Option1 Value" match too.
const compileNames = names =>
    new RegExp(`^(${names.replace(/ (?!\*)/g, " ?").replaceAll("*", ".+")})$`);

const compileGroup = ({ markers, fields }) => ({
    markerPattern: markers && compileNames(markers),
    fieldPatterns: Object.entries(fields).map(([field, names]) => [
        field,
        compileNames(names),
    ]),
});

const GROUPS = Object.fromEntries(
    Object.entries(HEADER_NAMES).map(([kind, groups]) => [
        kind,
        groups.map(compileGroup),
    ]),
);

/** Returns, for each recognised field, the indexes of the `headers` that its first matching group names. */
export const matchHeaders = (headers, kind) => {
    const names = headers.map(normalizeHeader);
    const findIndexes = pattern =>
        names.flatMap((name, index) => (pattern.test(name) ? [index] : []));
    const fieldPatterns = GROUPS[kind]
        .filter(
            ({ markerPattern }) =>
                !markerPattern || findIndexes(markerPattern).length > 0,
        )
        .flatMap(group => group.fieldPatterns);

    const matches = {};
    for (const [field, pattern] of fieldPatterns) {
        const indexes = findIndexes(pattern);
        if (indexes.length > 0) {
            matches[field] ??= indexes;
        }
    }
    return matches;
};
