import { once } from "node:events";
import { createServer } from "vite";
import { ROLE_LABELS } from "../rules/permissions.js";
import { systemClock } from "../server/clock.js";
import { runCommand } from "../server/commands/runCommand.js";
import { startServer } from "../server/server.js";
import { readSettings } from "../server/settings.js";
import { DEMO_LOGINS, DEMO_PASSWORD } from "./demo/logins.js";
import { seedOnce } from "./demo/seedOnce.js";
import { loggingMailer } from "./loggingMailer.js";
import { createDatabaseIfMissing, getDatabaseUrl } from "./postgres.js";
import { createViteConfig } from "./viteConfig.js";

const printInstructions = (appUrl, serverUrl) => {
    console.log(
        `\nTillgrove is running at ${appUrl}\nThe API is at ${serverUrl}\n\nSign in with the password ${DEMO_PASSWORD}:`,
    );
    for (const { email, role } of Object.values(DEMO_LOGINS)) {
        console.log(`  ${ROLE_LABELS[role].padEnd(14)} ${email}`);
    }
};

await runCommand(async () => {
    const databaseUrl =
        process.env.DATABASE_URL ?? getDatabaseUrl("tillgrove_dev");
    const settings = {
        ...readSettings({
            PORT: "0",
            ...process.env,
            DATABASE_URL: databaseUrl,
            HOST: "127.0.0.1",
        }),
        tls: null,
    };
    await createDatabaseIfMissing(databaseUrl);
    await seedOnce(settings);

    const server = await startServer({
        settings,
        mailer: loggingMailer,
        clock: systemClock,
    });
    const vite = await createServer(
        createViteConfig({ mode: "development", serverUrl: server.url }),
    );
    await vite.listen();
    printInstructions(vite.resolvedUrls.local[0], server.url);

    await once(process, "SIGINT");
    await vite.close();
    await server.stop();
});
