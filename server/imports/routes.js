import { IMPORT_FIELDS } from "../../rules/imports.js";
import {
    buildImportQuerySchema,
    exportQuerySchema,
} from "../../rules/schemas/imports.js";
import { sendCsv } from "../http/csv.js";
import {
    EXPORT_COLUMNS,
    streamExportBatches,
} from "./products/exportProducts.js";
import { saveUpload } from "./upload.js";

const handleImport = kind => async request => {
    const { db, importQueue, user, query } = request;
    const onlyBranchId = user.branchIds.length === 1 ? user.branchIds[0] : null;
    return importQueue.runImport({
        ...query,
        kind,
        user,
        branchId: query.branchId ?? onlyBranchId,
        filePath: await saveUpload(request),
        now: db.now,
    });
};

export const importRoutes = [
    ...Object.keys(IMPORT_FIELDS).map(kind => ({
        method: "POST",
        url: `/imports/${kind}`,
        summary: `Preview or import ${kind} from the CSV or XLSX in the multipart field "file"`,
        permission: "data.import",
        query: buildImportQuerySchema(kind),
        handler: handleImport(kind),
    })),
    {
        method: "GET",
        url: "/exports/products",
        summary: "Products and their stock, as CSV",
        permission: "data.export",
        query: exportQuerySchema,
        handler: ({ db, user, query }, reply) =>
            sendCsv(reply, {
                fileName: "products",
                columns: EXPORT_COLUMNS,
                batches: streamExportBatches(db, user, query),
            }),
    },
];
