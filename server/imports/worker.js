// The entry point of the child process that runs imports, one at a time. See importQueue.js.
import { on } from "node:events";
import { createDatabase } from "../database/database.js";
import { runImport } from "./runImport.js";

const serializeError = ({ statusCode, code, constraint, message, stack }) => ({
    statusCode,
    code,
    constraint,
    message,
    stack,
});

// If the server dies, so does the import, and PostgreSQL rolls its transaction back.
process.once("disconnect", () => process.exit(1));

let jobTime;
const db = createDatabase({
    databaseUrl: process.env.DATABASE_URL,
    clock: { getTime: () => jobTime },
});
db.events.on("signal", signal => process.send({ signal }));

for await (const [job] of on(process, "message")) {
    jobTime = job.now;
    process.send(
        await runImport(db, job).then(
            report => ({ report }),
            error => ({ error: serializeError(error) }),
        ),
    );
}
