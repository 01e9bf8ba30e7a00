import sql from "sql-template-tag";
import { runScript } from "../support/serverProcess.js";

// What a server may log when its database connections are cut.
const CONNECTION_LOSS =
    /terminating connection|Connection terminated|not queryable|ECONNRESET|EPIPE/;

/** Lists `{kind, details}` for crashes, deadlocks, other logged errors and breaches of the books. */
export const findServerViolations = async ({ db, databaseUrl, cluster }) => {
    const booksCheck = await runScript("server/commands/checkBooks.js", {
        DATABASE_URL: databaseUrl,
    });
    const { deadlockCount } = await db.queryRow(sql`
        select deadlocks::integer as deadlock_count from pg_stat_database where datname = current_database()`);
    return [
        ...cluster.crashes.map(details => ({ kind: "server crash", details })),
        ...cluster
            .listLogLines()
            .filter(line => line.startsWith("{") && !CONNECTION_LOSS.test(line))
            .map(details => ({ kind: "server error", details })),
        deadlockCount > 0 && { kind: "deadlock", details: { deadlockCount } },
        booksCheck.exitCode !== 0 && {
            kind: "books:check failed",
            details: booksCheck.output,
        },
    ].filter(Boolean);
};
