import { dropDatabase } from "../../dev/postgres.js";
import { runCommand } from "../../server/commands/runCommand.js";
import { findChromium } from "./findChromium.js";
import { createTestDatabase } from "./testServer.js";

await runCommand(async () => {
    findChromium();
    await dropDatabase(await createTestDatabase());
});
