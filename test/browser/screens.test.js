import assert from "node:assert/strict";
import { test } from "node:test";
import axe from "axe-core";
import {
    buildAdminTour,
    createLongTextShop,
    walkTour,
} from "../support/screenTour.js";
import { setUpBrowserTests } from "../support/testBrowser.js";
import { createTestShop } from "../support/testShop.js";

const { server, openDevice } = await setUpBrowserTests();
const shop = await createLongTextShop(server);

const findAxeViolations = async page => {
    const { violations } = await page.evaluate(() =>
        window.axe.run({ resultTypes: ["violations"] }),
    );
    return violations
        .filter(({ impact }) => ["serious", "critical"].includes(impact))
        .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
};

// Runs in the page.
const findLayoutFaults = () => {
    const findVisible = selector =>
        [...document.querySelectorAll(selector)].filter(element =>
            element.checkVisibility(),
        );
    const isInHorizontalScroller = element =>
        Boolean(element) &&
        (getComputedStyle(element).overflowX === "auto" ||
            isInHorizontalScroller(element.parentElement));
    const texts = findVisible("[dir=auto]:not(input)");
    return [
        ...findVisible("button, input, [role=radio], [role=checkbox]")
            .filter(
                control =>
                    Math.min(control.offsetWidth, control.offsetHeight) < 44,
            )
            .map(control => `small target: ${control.outerHTML}`),
        ...texts
            .filter(
                text =>
                    text.getBoundingClientRect().right > window.innerWidth &&
                    !isInHorizontalScroller(text),
            )
            .map(text => `clipped: ${text.innerText}`),
        ...texts
            .filter(text =>
                /[0-9a-f]{8}-[0-9a-f]{4}-|\d\.000\b|[a-z]_[a-z]|undefined|NaN/.test(
                    text.innerText,
                ),
            )
            .map(text => `raw value: ${text.innerText}`),
    ];
};

// Runs in the page. Contrast is only meaningful once a sheet has finished sliding or fading in.
const isSheetSettled = () =>
    [
        ...document.querySelectorAll("[aria-modal] :has([aria-label=Close])"),
    ].every(element => {
        const { opacity, transform } = getComputedStyle(element);
        return opacity === "1" && new DOMMatrix(transform).isIdentity;
    });

const auditScreen = async ({ page }, screenName) => {
    await page.waitForFunction(isSheetSettled);
    const faults = [
        ...(await findAxeViolations(page)),
        ...(await page.evaluate(findLayoutFaults)),
    ];
    assert.deepEqual(
        faults,
        [],
        `Faults after "${screenName}": ${faults.join("\n")}`,
    );
};

for (const viewport of [
    { width: 360, height: 640 },
    { width: 1024, height: 768 },
]) {
    test(`the administrator's screens are accessible and unclipped at ${viewport.width} × ${viewport.height}`, async () => {
        const device = await openDevice(shop.admin, { viewport });
        await device.page.evaluate(axe.source);
        await device.tapEach("Sell", /^Product with/, "Back");
        await auditScreen(device, "Home");
        await walkTour(device, buildAdminTour(shop), name =>
            auditScreen(device, name),
        );
    });
}

test("the sign-in and driver's screens are accessible and unclipped", async () => {
    const device = await openDevice();
    await device.page.evaluate(axe.source);
    await auditScreen(device, "Sign in");
    await walkTour(device, [["Forgot password?"], ["Shop's server"]], name =>
        auditScreen(device, name),
    );
    await device.signIn(shop.driver.credentials);
    await walkTour(device, [["Deliveries", [/Transfer 1002/]]], name =>
        auditScreen(device, name),
    );
});

const SERVER_BACKED_MODULES = [
    "Notifications",
    "Shift",
    "Orders",
    "Reports",
    "Sales",
    "Promotions",
    "Approvals",
    "Stock count",
    "Needs attention",
    "Users & roles",
];

const expectInEachModule = async (device, moduleNames, text) => {
    for (const name of moduleNames) {
        await device.tap(name);
        await device.waitForText(text);
        await device.tap("Back");
    }
};

test("offline, each screen that reads the server says Needs connection", async () => {
    const device = await openDevice(shop.admin);
    await device.waitForText("Open");
    await device.setOffline(true);
    await expectInEachModule(device, SERVER_BACKED_MODULES, "Needs connection");
});

test("when the server fails, each screen that reads it offers to try again", async () => {
    const device = await openDevice(shop.admin);
    await device.waitForText("Open");
    await device.page.route("**/api/**", route =>
        route.fulfill({
            status: 500,
            json: { code: "server_error", message: "Failed." },
        }),
    );
    await expectInEachModule(device, SERVER_BACKED_MODULES, "Try again");
});

test("in an empty organization, each list prompts for its first entry", async () => {
    const device = await openDevice((await createTestShop(server)).manager);
    await expectInEachModule(
        device,
        ["Products", "Customers", "Orders", "Promotions"],
        /^(Add|Create) the first/,
    );
});
