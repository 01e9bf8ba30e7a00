import sql from "sql-template-tag";
import { splitIntoBatches } from "../../rules/collections.js";
import { defineInteger } from "../../rules/schemas/fields.js";
import { reportQuerySchema } from "../../rules/schemas/reports.js";
import { decodeCursor, encodeCursor } from "../database/pagination.js";
import { CSV_BATCH_SIZE, sendCsv } from "../http/csv.js";
import { REPORTS } from "./definitions.js";
import { rollUpTotals } from "./rollup.js";

const offsetField = defineInteger("Cursor", { min: 0, max: 10_000_000 });

const runReport = async ({ db, user, query }, report, rowLimit) => {
    await rollUpTotals(db, user.orgId);
    return db.runTransaction(async tx => {
        await tx.execute(sql`set transaction isolation level repeatable read`);
        // At the default 4 MB, grouping a large catalogue spills to disk.
        await tx.execute(sql`set local work_mem = '64MB'`);
        return report.loadReport(tx, user, query, rowLimit);
    });
};

const getReportPage = async (request, report) => {
    const { cursor, limit } = request.query;
    const startIndex = cursor
        ? offsetField.validateSync(decodeCursor(cursor, 1)[0])
        : 0;
    const { rows, summary } = await runReport(
        request,
        report,
        startIndex + limit + 1,
    );
    const endIndex = report.isPaged ? startIndex + limit : rows.length;
    return {
        items: rows.slice(startIndex, endIndex),
        next: rows.length > endIndex ? encodeCursor([endIndex]) : null,
        summary,
    };
};

export const reportRoutes = Object.entries(REPORTS).flatMap(
    ([name, report]) => [
        {
            method: "GET",
            url: `/reports/${name}`,
            summary: report.title,
            permission: "reports.view",
            query: reportQuerySchema,
            handler: request => getReportPage(request, report),
        },
        {
            method: "GET",
            url: `/exports/${name}`,
            summary: `${report.title}, as CSV`,
            permission: "data.export",
            query: reportQuerySchema,
            handler: async (request, reply) =>
                sendCsv(reply, {
                    fileName: name,
                    columns: report.columns,
                    batches: splitIntoBatches(
                        (await runReport(request, report, null)).rows,
                        CSV_BATCH_SIZE,
                    ),
                }),
        },
    ],
);
