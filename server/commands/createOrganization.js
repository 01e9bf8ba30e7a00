import { parseArgs } from "node:util";
import promptPassword from "@inquirer/password";
import { migrateDatabase } from "../database/migrate.js";
import { createOrganization } from "../organization/organizations.js";
import { readSettings } from "../settings.js";
import { runCommand, runWithDatabase } from "./runCommand.js";

const USAGE =
    "Usage: npm run org:create -- --name N --branch B --email E [--currency USD] [--time-zone UTC]";

const readAdminPassword = () => {
    if (process.env.ADMIN_PASSWORD) {
        return process.env.ADMIN_PASSWORD;
    }
    if (!process.stdin.isTTY) {
        throw new Error(
            "ADMIN_PASSWORD is required when standard input is not a terminal",
        );
    }
    return promptPassword({ message: "Administrator's password:", mask: true });
};

await runCommand(async () => {
    const { values } = parseArgs({
        options: {
            name: { type: "string" },
            branch: { type: "string" },
            email: { type: "string" },
            currency: { type: "string", default: "USD" },
            "time-zone": { type: "string", default: "UTC" },
        },
    });
    const {
        name,
        branch: branchName,
        email,
        currency,
        "time-zone": timeZone,
    } = values;
    if (!name || !branchName || !email) {
        throw new Error(USAGE);
    }
    const { databaseUrl } = readSettings(process.env);
    const password = await readAdminPassword();
    await runWithDatabase(databaseUrl, async db => {
        await migrateDatabase(db);
        await createOrganization(db, {
            name,
            branchName,
            email,
            password,
            currency,
            timeZone,
        });
    });
    console.log(
        `Created ${name} with the branch ${branchName}. Sign in as ${email}.`,
    );
});
