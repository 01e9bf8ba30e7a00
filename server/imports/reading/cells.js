// A cell is trimmed text or, from a workbook, a number. A blank cell is "".

export const isFilled = cell => cell !== "" && cell !== undefined;

export const countFilledCells = cells => cells.filter(isFilled).length;

/** Trims `text` and drops what PostgreSQL cannot store or a reader cannot see. */
export const cleanText = text =>
    text
        .replace(/[\0\u200B\u202A-\u202E\uFEFF]/g, "")
        .toWellFormed()
        .trim();
