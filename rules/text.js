/** Lower-cases `text` and strips its accents, for case- and accent-insensitive matching. */
export const foldSearchText = text =>
    text
        .normalize("NFD")
        .replace(/[\u0300-\u036f]/g, "")
        .toLowerCase();

export const splitSearchTerms = text =>
    foldSearchText(text).split(/\s+/).filter(Boolean);

export const buildSearchText = fields =>
    foldSearchText(fields.filter(Boolean).join(" "));
