import writeXlsxFile from "write-excel-file/node";

/** Builds the bytes of a workbook whose only sheet holds `rows`. */
export const buildWorkbook = rows =>
    writeXlsxFile(rows, { dateFormat: "dd/mm/yyyy" }).toBuffer();

/** Uploads `content` (text or bytes) as `client`, and resolves to `{status, body}`. */
export const uploadFile = (
    client,
    kind,
    content,
    { columns, ...query } = {},
) => {
    const form = new FormData();
    form.append("file", new Blob([content]), "upload");
    const parameters = new URLSearchParams({
        ...query,
        ...(columns && { columns: JSON.stringify(columns) }),
    });
    return client.sendRequest("POST", `/imports/${kind}?${parameters}`, form);
};

/** Imports `kind` at the shop's first branch as its administrator. A file is bytes, text or an array of lines. */
export const createImporter = (shop, kind) => {
    const { admin, branchId } = shop;
    const sendFile = (file, query, client = admin) =>
        uploadFile(client, kind, Array.isArray(file) ? file.join("\n") : file, {
            branchId,
            ...query,
        });
    const requestReport = async (file, query) => {
        const { status, body } = await sendFile(file, query);
        if (status !== 200) {
            throw new Error(
                `Import of ${kind} answered ${status}: ${body.message}`,
            );
        }
        return body;
    };
    const listRecords = async () =>
        (await admin.get(`/${kind}?branchId=${branchId}&limit=500`)).items;
    return {
        sendFile,
        listRecords,
        previewFile: requestReport,
        importFile: (file, query) =>
            requestReport(file, { ...query, commit: true }),
        /** Resolves to the values of `fieldNames` for each stored record, in name order. */
        listValues: async (...fieldNames) =>
            (await listRecords()).map(record =>
                fieldNames.map(name => record[name]),
            ),
    };
};

export const listProblems = report =>
    report.problems.map(
        ({ row, column, message }) => `${row} ${column}: ${message}`,
    );
