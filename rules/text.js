/** Lower-cases `text` and strips its accents, for case- and accent-insensitive matching. */
export const normalizeSearchText = text =>
    text
        .normalize("NFD")
        .replace(/[\u0300-\u036f]/g, "")
        .toLowerCase();

export const splitSearchTerms = text =>
    normalizeSearchText(text).split(/\s+/).filter(Boolean);

export const buildSearchText = fields =>
    normalizeSearchText(fields.filter(Boolean).join(" "));
