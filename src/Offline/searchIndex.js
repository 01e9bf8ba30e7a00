import { splitSearchTerms } from "../../rules/text.js";

// searchText starts with the lower-cased name, and compares far faster than a collator.
export const sortByName = rows =>
    rows.sort((left, right) => (left.searchText < right.searchText ? -1 : 1));

/**
 * Returns `searchRows(terms, {limit, isIncluded})`, which lists in name order the rows that hold
 * all `terms`, given longest first. One scan of the joined texts is several times faster than one per row.
 */
export const buildSearchIndex = unsortedRows => {
    const rows = sortByName(unsortedRows);
    const joinedText = rows.map(row => row.searchText).join("\n");
    const startOffsets = [0];
    rows.forEach((row, index) =>
        startOffsets.push(startOffsets[index] + row.searchText.length + 1),
    );

    return ([longestTerm = "", ...otherTerms], { limit, isIncluded }) => {
        const matches = [];
        for (
            let index = 0;
            index < rows.length && matches.length < limit;
            index++
        ) {
            const hitOffset = joinedText.indexOf(
                longestTerm,
                startOffsets[index],
            );
            if (hitOffset === -1) {
                break;
            }
            while (startOffsets[index + 1] <= hitOffset) {
                index++;
            }
            const rowText = joinedText.slice(
                startOffsets[index],
                startOffsets[index + 1],
            );
            if (
                otherTerms.every(term => rowText.includes(term)) &&
                isIncluded(rows[index])
            ) {
                matches.push(rows[index]);
            }
        }
        return matches;
    };
};

const getMinSearchText = chunk => chunk.getSummary().minSearchText;

/** Lists in name order the first `limit` rows of `table` that hold every word of `text` and pass `isIncluded`. */
export const searchTable = (table, { text, limit = Infinity, isIncluded }) => {
    const terms = splitSearchTerms(text).sort(
        (left, right) => right.length - left.length,
    );
    const chunks = [...table.chunks].sort((left, right) =>
        getMinSearchText(left) < getMinSearchText(right) ? -1 : 1,
    );
    let matches = [];
    for (const chunk of chunks) {
        if (
            matches.length === limit &&
            matches.at(-1).searchText <= getMinSearchText(chunk)
        ) {
            break;
        }
        if (terms.every(chunk.mayContain)) {
            matches.push(
                ...chunk.getDerived(buildSearchIndex)(terms, {
                    limit,
                    isIncluded,
                }),
            );
        }
        if (matches.length >= limit) {
            matches = sortByName(matches).slice(0, limit);
        }
    }
    return sortByName(matches);
};
