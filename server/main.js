import { once } from "node:events";
import { systemClock } from "./clock.js";
import { runCommand } from "./commands/runCommand.js";
import { startServer } from "./server.js";
import { readSettings } from "./settings.js";
import { createSmtpMailer } from "./smtpMailer.js";

await runCommand(async () => {
    const settings = readSettings(process.env);
    const mailer = settings.smtpUrl ? createSmtpMailer(settings) : null;
    const server = await startServer({ settings, mailer, clock: systemClock });
    const stopSignal = Promise.race([
        once(process, "SIGINT"),
        once(process, "SIGTERM"),
    ]);
    console.log(`Tillgrove is listening at ${server.url}`);

    await stopSignal;
    await server.stop();
});
