import { join } from "node:path";
import { BROWSER_BUILD_DIRECTORY } from "../../dev/viteConfig.js";

const PHONE_VIEWPORT = { width: 390, height: 844 };
const ACTION_TIMEOUT_MS = 20_000;
// Chromium itself logs refused and failed requests.
const NETWORK_MESSAGE = /Failed to load resource|WebSocket connection/;

/** Drives the app in its own browser context, by the roles and labels that a user sees. */
export const createDevice = async (
    browser,
    appUrl,
    { viewport = PHONE_VIEWPORT, ...contextOptions } = {},
) => {
    const context = await browser.newContext({ viewport, ...contextOptions });
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    const page = await context.newPage();
    const consoleErrors = [];
    page.on("pageerror", error => consoleErrors.push(error.stack));
    page.on("console", message => {
        if (
            message.type() === "error" &&
            !NETWORK_MESSAGE.test(message.text())
        ) {
            consoleErrors.push(message.text());
        }
    });
    await page.goto(appUrl);

    // An open sheet is last in the document, so it wins over the screen behind it.
    const findControl = (name, role = "button") =>
        page.getByRole(role, { name, exact: true }).last();
    const findText = text =>
        page.getByText(text, { exact: true }).filter({ visible: true });
    const tap = name => findControl(name).click();
    const fill = (label, text) =>
        page
            .getByLabel(label, { exact: true })
            .and(page.locator("input:visible"))
            .last()
            .fill(text);

    // A phone keeps its code when the network goes, so the build is served from disk meanwhile.
    const serveBuildFile = route =>
        route.fulfill({
            path: join(
                BROWSER_BUILD_DIRECTORY,
                new URL(route.request().url()).pathname.replace(
                    /\/$/,
                    "/index.html",
                ),
            ),
        });
    const isBuildFile = url => !url.pathname.startsWith("/api");

    return {
        page,
        consoleErrors,
        findControl,
        findText,
        tap,
        fill,
        tapEach: async (...names) => {
            for (const name of names) {
                await tap(name);
            }
        },
        fillEach: async textsByLabel => {
            for (const [label, text] of Object.entries(textsByLabel)) {
                await fill(label, text);
            }
        },
        choose: (name, role = "radio") => findControl(name, role).click(),
        waitForText: text => findText(text).first().waitFor(),
        waitForNoText: text =>
            findText(text).first().waitFor({ state: "detached" }),

        /** Waits for a row that shows `label` and ends with `value`. */
        waitForRow: (label, value) =>
            findText(label)
                .locator("../..")
                .getByText(value, { exact: true })
                .first()
                .waitFor(),

        /** Types a code and Enter, as a keyboard-wedge scanner does. */
        scanCode: async code => {
            await page.locator("input:focus").waitFor();
            await page.keyboard.type(`${code}\n`);
        },

        signIn: async ({ email, password }, branchName) => {
            await fill("Email", email);
            await fill("Password", password);
            await tap("Sign in");
            if (branchName) {
                await tap(branchName);
            }
            await findText("Quick actions").waitFor();
        },

        setOffline: async isOffline => {
            await (isOffline
                ? context.route(isBuildFile, serveBuildFile)
                : context.unroute(isBuildFile));
            await context.setOffline(isOffline);
        },
    };
};
