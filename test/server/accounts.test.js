import assert from "node:assert/strict";
import { beforeEach, describe, test } from "node:test";
import { signInApiClient } from "../../dev/apiClient.js";
import { assertFields, countSuccesses } from "../support/assertions.js";
import { setUpTestServer } from "../support/testServer.js";
import {
    buildLine,
    createTestShop,
    TEST_PASSWORD,
} from "../support/testShop.js";

const server = await setUpTestServer();
let shop;

beforeEach(async () => {
    shop = await createTestShop(server);
});

const signInCashier = fields =>
    signInApiClient(server.url, { ...shop.cashier.credentials, ...fields });
const patchUser = (client, changes) =>
    shop.admin.patch(`/users/${client.user.id}`, changes);
const assertSignedOut = client =>
    assert.rejects(client.get("/auth/profile"), { status: 401 });

describe("sign-in", () => {
    test("trims the email and ignores its case", async () => {
        const { user } = await signInCashier({
            email: ` ${shop.cashier.user.email.toUpperCase()} `,
        });
        assertFields(user, {
            role: "cashier",
            branchIds: [shop.branchId],
            passwordHash: undefined,
        });
    });

    test("says that an account is disabled only after the right password", async () => {
        await patchUser(shop.cashier, { disabled: true });
        await assert.rejects(signInCashier({ password: "wrong" }), {
            status: 401,
            message: /Wrong credentials/,
        });
        await assert.rejects(signInCashier(), {
            status: 403,
            message: /Account disabled/,
        });
    });
});

describe("a token stops working", () => {
    const causes = {
        "on sign-out": () => shop.cashier.post("/auth/logout"),
        "after 30 days": () => server.clock.advanceMinutes(30 * 24 * 60),
        "when the user is disabled": () =>
            patchUser(shop.cashier, { disabled: true }),
        "when an administrator sets a new password": () =>
            patchUser(shop.cashier, { password: "another password" }),
        "when an administrator signs the user out everywhere": () =>
            shop.admin.post(`/users/${shop.cashier.user.id}/sign-out`),
    };
    for (const [name, endToken] of Object.entries(causes)) {
        test(name, async () => {
            await endToken();
            await assertSignedOut(shop.cashier);
        });
    }
});

test("changing one's own password ends only the other sessions", async () => {
    const secondPhone = await signInCashier();
    await secondPhone.post("/auth/password", {
        currentPassword: TEST_PASSWORD,
        password: "another password",
    });
    await assertSignedOut(shop.cashier);
    assert.equal(
        (await secondPhone.get("/auth/profile")).user.id,
        shop.cashier.user.id,
    );
});

test("a new role holds from the next call", async () => {
    await patchUser(shop.manager, { role: "cashier" });
    await assert.rejects(shop.manager.get("/flags"), { status: 403 });
});

test("a new branch holds from the next call", async () => {
    await patchUser(shop.cashier, { branchIds: [shop.otherBranchId] });
    await assert.rejects(shop.openShift(), { status: 403 });
});

describe("the last administrator", () => {
    test("cannot be disabled", () =>
        assert.rejects(patchUser(shop.admin, { disabled: true }), {
            code: "last_administrator",
        }));

    test("cannot be demoted", () =>
        assert.rejects(patchUser(shop.admin, { role: "manager" }), {
            code: "last_administrator",
        }));

    test("cannot be erased", async () => {
        const { id } = await shop.admin.post("/deletion-requests");
        await assert.rejects(
            shop.admin.post(`/deletion-requests/${id}/complete`),
            { code: "last_administrator" },
        );
    });

    test("remains when two step down at once", async () => {
        const admins = [shop.admin, await shop.addUser("admin")];
        assert.equal(
            await countSuccesses(
                admins.map(admin =>
                    admin.patch(`/users/${admin.user.id}`, { role: "manager" }),
                ),
            ),
            1,
        );
    });
});

test("completing a deletion request erases the person and keeps the books", async () => {
    const sale = await (
        await shop.openShift()
    ).sell([buildLine(await shop.addProduct())]);
    const { id } = await shop.cashier.post("/deletion-requests");
    assertFields(await shop.admin.post(`/deletion-requests/${id}/complete`), {
        status: "done",
        userEmail: null,
    });
    await assert.rejects(signInCashier(), { status: 401 });
    assertFields(await shop.admin.get(`/sales/${sale.id}`), {
        total: "100.00",
        userName: "Deleted user",
    });
});

test("a branch with an open shift cannot be deactivated", async () => {
    await shop.openShift();
    await assert.rejects(
        shop.admin.patch(`/branches/${shop.branchId}`, { active: false }),
        { code: "branch_in_use" },
    );
});

test("an unknown time zone is refused by name", () =>
    assert.rejects(
        shop.admin.patch("/organization", { timeZone: "Mars/Olympus" }),
        { status: 400, message: /Mars\/Olympus/ },
    ));
