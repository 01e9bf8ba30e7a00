import { splitSearchTerms } from "../../rules/text.js";

// searchText starts with the lower-cased name, and compares far faster than a collator.
const sortByName = rows =>
    rows.sort((left, right) => (left.searchText < right.searchText ? -1 : 1));

/**
 * Returns `searchRows(text, {limit, isIncluded})`, which lists in name order the rows that hold
 * every word of `text`. One scan of all the texts joined is several times faster than one per row.
 */
export const buildSearchIndex = unsortedRows => {
    const rows = sortByName(unsortedRows);
    const joinedText = rows.map(row => row.searchText).join("\n");
    const startOffsets = [0];
    rows.forEach((row, index) =>
        startOffsets.push(startOffsets[index] + row.searchText.length + 1),
    );

    return (text, { limit = Infinity, isIncluded }) => {
        const [longestTerm = "", ...otherTerms] = splitSearchTerms(text).sort(
            (left, right) => right.length - left.length,
        );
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
