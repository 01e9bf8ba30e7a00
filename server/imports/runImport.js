import { readFile } from "node:fs/promises";
import { acquireAdvisoryLock } from "../database/statements.js";
import { createForbiddenError, HttpError } from "../http/errors.js";
import { planCustomerImport } from "./customers/planCustomers.js";
import { createProblemLog } from "./problemLog.js";
import { planProductImport } from "./products/planProducts.js";
import { mapColumns } from "./reading/columns.js";
import { readRows } from "./reading/rows.js";
import { readTable } from "./reading/table.js";

const PLANNERS = { products: planProductImport, customers: planCustomerImport };
const SAMPLE_COUNT = 3;

/**
 * Works out what the file would do, without writing. `entries` holds one `{record, isNew,
 * isChanged}` per accepted row, and each of `transactions` is a function of `tx` that writes a part.
 */
const planImport = async (db, job, { table, mapping, problemLog }) => {
    const { rows, questions } = readRows(table, mapping, job, problemLog);
    return questions.length > 0
        ? { questions, entries: [], notices: [] }
        : PLANNERS[job.kind](db, job, {
              rows,
              columns: mapping.columns,
              problemLog,
          });
};

const assertNoOpenQuestion = ([question]) => {
    if (question?.kind === "permission") {
        throw createForbiddenError(question.message);
    }
    if (question) {
        throw new HttpError(409, "question_open", question.message);
    }
};

// The outer transaction only holds the lock, so a concurrent import plans against this one's result.
const commitImport = (db, job, source) =>
    db.runTransaction(async lockTx => {
        await acquireAdvisoryLock(
            lockTx,
            `import ${job.kind} ${job.user.orgId}`,
        );
        const plan = await planImport(db, job, source);
        assertNoOpenQuestion(plan.questions);
        for (const writePart of plan.transactions) {
            await db.runTransaction(writePart);
        }
        return plan;
    });

/** Previews the job's file or, with `job.commit`, imports it. Returns the route's reply. */
export const runImport = async (db, job) => {
    const table = await readTable(await readFile(job.filePath), job);
    const mapping = mapColumns(table, job);
    const problemLog = createProblemLog(mapping.columns);
    const source = { table, mapping, problemLog };
    const { questions, entries, notices } = job.commit
        ? await commitImport(db, job, source)
        : await planImport(db, job, source);

    const createdCount = entries.filter(entry => entry.isNew).length;
    return {
        columns: mapping.columns,
        fileColumns: table.columns.map(({ header, example }) => ({
            header,
            example,
        })),
        questions,
        created: createdCount,
        updated: entries.length - createdCount,
        unchanged: entries.filter(entry => !entry.isNew && !entry.isChanged)
            .length,
        ...problemLog.summarize(),
        notices: [...table.notices, ...mapping.notices, ...notices],
        samples: entries.slice(0, SAMPLE_COUNT).map(entry => entry.record),
    };
};
