import assert from "node:assert/strict";
import { after, beforeEach, describe, test } from "node:test";
import { runScript } from "../support/serverProcess.js";
import { startSmtpServer } from "../support/smtpServer.js";
import { setUpBrowserTests } from "../support/testBrowser.js";
import { createTestShop, TEST_PASSWORD } from "../support/testShop.js";
import { payExactCash } from "../support/tillSteps.js";

const smtp = await startSmtpServer();
const { server, openDevice } = await setUpBrowserTests({ SMTP_URL: smtp.url });
after(smtp.stop);

test("an empty organization gets from org:create to its first closed shift", async () => {
    const credentials = { email: "owner@shop.test", password: TEST_PASSWORD };
    await runScript(
        "server/commands/createOrganization.js",
        {
            DATABASE_URL: server.databaseUrl,
            ADMIN_PASSWORD: credentials.password,
        },
        [
            "--name",
            "New Shop",
            "--branch",
            "Main",
            "--email",
            credentials.email,
        ],
    );
    const device = await openDevice();
    await device.signIn(credentials);

    await device.tapEach(
        "Add or import your products",
        "Add the first product",
    );
    await device.fillEach({
        Name: "Tea",
        SKU: "TEA",
        Price: "2,50",
        Cost: "1",
        "Opening stock": "20",
    });
    await device.tap("Save product");
    await device.waitForText("All 1");

    await device.tapEach("Back", "Create accounts for your staff", "New user");
    await device.fillEach({
        Name: "First cashier",
        Email: "first@shop.test",
        Password: TEST_PASSWORD,
    });
    await device.tap("Save user");
    await device.waitForRow("First cashier", "Cashier");

    await device.tapEach("Back", "Open a shift and make a sale");
    await device.fill("Opening float", "100");
    await device.tapEach("Open shift", /Tea/);
    await payExactCash(device);

    await device.tapEach("Back", "Count the drawer and close", "Close shift");
    await device.fill("Counted cash", "102.50");
    await device.tap("Confirm count and close");
    await device.waitForText("Balanced");
    await device.tap("Back");
    await device.waitForText("$2.50");
    await device.waitForNoText("First steps");
});

describe("signing in", () => {
    let shop, device;
    const submitPassword = async password => {
        await device.fillEach({
            Email: shop.cashier.user.email,
            Password: password,
        });
        await device.tap("Sign in");
    };

    beforeEach(async () => {
        shop = await createTestShop(server);
        device = await openDevice();
    });

    test("with a wrong password says Wrong credentials", async () => {
        await submitPassword("wrong");
        await device.waitForText("Wrong credentials");
    });

    test("to a disabled account says Account disabled", async () => {
        await shop.admin.patch(`/users/${shop.cashier.user.id}`, {
            disabled: true,
        });
        await submitPassword(TEST_PASSWORD);
        await device.waitForText("Account disabled");
    });

    test("offline says No connection", async () => {
        await device.setOffline(true);
        await submitPassword(TEST_PASSWORD);
        await device.waitForText("No connection");
    });

    test("goes to the server address that was set", async () => {
        await device.tap("Shop's server");
        await device.fill("Server address", `${device.page.url()}other`);
        await device.tap("Save address");
        await device.waitForNoText("Save address");
        const request = device.page.waitForRequest("**/auth/login");
        await submitPassword(TEST_PASSWORD);
        assert.equal(
            (await request).url(),
            `${device.page.url()}other/auth/login`,
        );
    });

    test("works after resetting a forgotten password", async () => {
        const { email } = shop.cashier.user;
        await device.fill("Email", email);
        await device.tapEach("Forgot password?", "Email me a code");
        await device.fillEach({
            Code: await smtp.waitForResetCode(email),
            "New password": "a new password",
        });
        await device.tap("Set password");
        await device.waitForText("Forgot password?");
        await submitPassword("a new password");
        await device.waitForText("Welcome, Cashier");
    });
});

describe("an administrator", () => {
    let shop, device;

    beforeEach(async () => {
        shop = await createTestShop(server);
        device = await openDevice(shop.admin);
    });

    test("disables a user, whose phone is signed out", async () => {
        const clerkDevice = await openDevice(shop.clerk);
        await device.tapEach("Users & roles", /Stock clerk/);
        await device.choose("Disabled");
        await device.tap("Save user");
        await clerkDevice.waitForText("Forgot password?");
    });

    test("renames a user without undoing a colleague's disabling of them", async () => {
        await device.tapEach("Users & roles", /Stock clerk/);
        await device.fill("Name", "Renamed");
        await shop.admin.patch(`/users/${shop.clerk.user.id}`, {
            disabled: true,
        });
        await device.tap("Save user");
        await device.waitForRow("Renamed", "Disabled");
    });

    test("completes a deletion request made in Settings", async () => {
        const driverDevice = await openDevice(shop.driver);
        await driverDevice.tapEach(
            "Settings",
            "Request data deletion",
            "Request",
        );
        await device.tapEach(
            "Notifications, 1 new",
            /asked for their personal data/,
            "Erase",
        );
        await device.waitForText("Erase Driver?");
        await device.tap("Erase");
        await device.waitForRow("Deleted user", "Done");
    });

    test("adds a branch and switches to it", async () => {
        await device.tapEach("Branches", "New branch");
        await device.fill("Name", "Harbour");
        await device.tapEach("Save branch", "Back", /Welcome/, "Harbour");
        await device.waitForText("Quick actions");
        assert.match(
            await device.findControl(/Welcome/).innerText(),
            /Harbour/,
        );
    });

    test("changes the currency that amounts are shown in", async () => {
        await device.tapEach("Settings", /Organization/);
        await device.fill("Currency", "eur");
        await device.tap("Save organization");
        await device.waitForText("About");
        await device.tap("Back");
        await device.waitForText("€0.00");
    });
});
