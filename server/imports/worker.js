// The entry point of the child process that runs one import. See importQueue.js.
import { once } from "node:events";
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

const [job] = await once(process, "message");
const db = createDatabase({
    databaseUrl: job.databaseUrl,
    clock: { getTime: () => job.now },
});
db.events.on("signal", signal => process.send({ signal }));

const outcome = await runImport(db, job).then(
    report => ({ report }),
    error => ({ error: serializeError(error) }),
);
await db.close();
process.send(outcome, () => process.exit(0));
