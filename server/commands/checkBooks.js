import { findBreaches } from "../books/findBreaches.js";
import { readSettings } from "../settings.js";
import { runCommand, runWithDatabase } from "./runCommand.js";

await runCommand(async () => {
    const breaches = await runWithDatabase(
        readSettings(process.env).databaseUrl,
        findBreaches,
    );
    for (const { invariant, record } of breaches) {
        console.log(`Breach of "${invariant}": ${JSON.stringify(record)}`);
    }
    console.log(
        breaches.length === 0
            ? "The books balance."
            : `Breaches found: ${breaches.length}`,
    );
    process.exitCode = breaches.length === 0 ? 0 : 1;
});
