import assert from "node:assert/strict";
import { after, afterEach } from "node:test";
import { chromium } from "playwright-core";
import { preview } from "vite";
import { createViteConfig } from "../../dev/viteConfig.js";
import { createDevice } from "./device.js";
import { findChromium } from "./findChromium.js";
import { startTestServer } from "./testServer.js";

/** Serves the production browser build in front of `serverUrl`, and starts Chromium. */
export const startBrowser = async serverUrl => {
    const previewServer = await preview({
        ...createViteConfig({ mode: "production", serverUrl }),
        logLevel: "silent",
        preview: { port: 0 },
    });
    const appUrl = previewServer.resolvedUrls.local[0];
    const browser = await chromium.launch({
        executablePath: findChromium(),
        args: ["--disable-gpu"],
    });
    const devices = [];
    return {
        /** Opens the app as a separate phone with its own storage, signed in as `client` if given. */
        openDevice: async (client, options) => {
            const device = await createDevice(browser, appUrl, options);
            devices.push(device);
            if (client) {
                await device.signIn(
                    client.credentials,
                    client.user.role === "admin" ||
                        client.user.branchIds.length > 1
                        ? "B1"
                        : null,
                );
            }
            return device;
        },
        /** Closes every device, and returns what they wrote to the console as errors. */
        closeDevices: async () => {
            const closedDevices = devices.splice(0);
            await Promise.all(
                closedDevices.map(({ page }) => page.context().close()),
            );
            return closedDevices.flatMap(device => device.consoleErrors);
        },
        stop: async () => {
            await browser.close();
            await previewServer.close();
        },
    };
};

/** Starts a server and Chromium for the calling test file. A console error fails the test that caused it. */
export const setUpBrowserTests = async environment => {
    const server = await startTestServer(environment);
    const browser = await startBrowser(server.url);
    afterEach(async () => assert.deepEqual(await browser.closeDevices(), []));
    after(async () => {
        await browser.stop();
        await server.stop();
    });
    return { server, openDevice: browser.openDevice };
};
