import escapeHtml from "escape-html";

// Borders and dark text only: older iOS versions print no backgrounds.
const PAGE_STYLE = `
    @page { size: A4; margin: 14mm; }
    body { margin: 0 2%; color: #212121; font: 13px/1.45 -apple-system, Roboto, Helvetica, Arial, sans-serif; }
    header { padding-bottom: 10px; border-bottom: 3px solid #1976d2; }
    h1 { margin: 0; color: #1565c0; font-size: 24px; }
    header p { margin: 0; font-size: 15px; font-weight: 600; }
    table { width: 100%; margin-top: 14px; border-collapse: collapse; }
    tr { page-break-inside: avoid; }
    th, td { padding: 6px 8px; text-align: left; vertical-align: top; overflow-wrap: anywhere; }
    thead th { border-bottom: 2px solid #212121; white-space: nowrap; }
    .lines td { border-bottom: 1px solid #e0e0e0; }
    .facts th { width: 22%; color: #616161; font-weight: 400; }
    .facts th, .facts td { padding: 2px 0; }
    .number { text-align: right; white-space: nowrap; }
    .totals { width: 55%; margin-left: 45%; page-break-inside: avoid; }
    .totals td { padding: 3px 8px; }
    .total td { border-top: 1px solid #212121; font-size: 16px; font-weight: 700; }
    .signatures td { width: 50%; padding: 64px 24px 0 0; }
    .signatures div { padding-top: 4px; border-top: 1px solid #212121; }
`;

const renderCell = (tagName, column, value) =>
    `<${tagName} class="${column.isNumber ? "number" : ""}">${escapeHtml(value)}</${tagName}>`;

/** `columns` are `{title, getValue(record, index), isNumber?}`. The header repeats on every page. */
export const renderTable = (columns, records) => {
    const headerCells = columns.map(column =>
        renderCell("th", column, column.title),
    );
    const rows = records.map((record, index) => {
        const cells = columns.map(column =>
            renderCell("td", column, column.getValue(record, index)),
        );
        return `<tr>${cells.join("")}</tr>`;
    });
    return `<table class="lines"><thead><tr>${headerCells.join("")}</tr></thead><tbody>${rows.join("")}</tbody></table>`;
};

/** `totals` are `{label, value, isTotal?}`. */
export const renderTotals = totals => {
    const rows = totals.map(
        ({ label, value, isTotal }) =>
            `<tr class="${isTotal ? "total" : ""}"><td>${escapeHtml(label)}</td><td class="number">${escapeHtml(value)}</td></tr>`,
    );
    return `<table class="totals">${rows.join("")}</table>`;
};

export const renderSignatures = labels => {
    const cells = labels.map(
        label => `<td><div>${escapeHtml(label)}</div></td>`,
    );
    return `<table class="signatures"><tr>${cells.join("")}</tr></table>`;
};

/** Wraps `sections` of markup in the page that every document shares. Empty `facts` are left out. */
export const renderPage = ({ title, organizationName, facts, sections }) => {
    const factRows = Object.entries(facts)
        .filter(([, value]) => value)
        .map(
            ([label, value]) =>
                `<tr><th>${escapeHtml(label)}</th><td>${escapeHtml(value)}</td></tr>`,
        );
    return `<!doctype html>
        <html lang="en">
            <head><meta charset="utf-8" /><title>${escapeHtml(title)}</title><style>${PAGE_STYLE}</style></head>
            <body>
                <header><h1>${escapeHtml(title)}</h1><p>${escapeHtml(organizationName)}</p></header>
                <table class="facts">${factRows.join("")}</table>
                ${sections.join("")}
            </body>
        </html>`;
};
