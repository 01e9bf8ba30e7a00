import assert from "node:assert/strict";
import { after, beforeEach, describe, test } from "node:test";
import sql from "sql-template-tag";
import { createApiClient } from "../../dev/apiClient.js";
import { startSmtpServer } from "../support/smtpServer.js";
import { setUpTestServer } from "../support/testServer.js";
import {
    buildAccountPayment,
    buildLine,
    createTestShop,
} from "../support/testShop.js";
import { waitUntil } from "../support/waitUntil.js";

const smtp = await startSmtpServer();
const server = await setUpTestServer({ SMTP_URL: smtp.url });
after(smtp.stop);
let shop;

beforeEach(async () => {
    shop = await createTestShop(server);
});

describe("a password reset", () => {
    const NEW_PASSWORD = "a new password";
    const anonymous = createApiClient(server.url);
    let email, code;
    const postReset = typedCode =>
        anonymous.post("/auth/reset-password", {
            email,
            code: typedCode,
            password: NEW_PASSWORD,
        });

    beforeEach(async () => {
        email = shop.cashier.user.email;
        await anonymous.post("/auth/reset-code", { email });
        code = await smtp.waitForResetCode(email);
    });

    test("sets the password with the code sent by SMTP", async () => {
        await postReset(code);
        assert.equal(
            (
                await anonymous.post("/auth/login", {
                    email,
                    password: NEW_PASSWORD,
                })
            ).user.email,
            email,
        );
    });

    test("ends the user's sessions", async () => {
        await postReset(code);
        await assert.rejects(shop.cashier.get("/auth/profile"), {
            status: 401,
        });
    });

    test("works for a user locked out by wrong passwords", async () => {
        const signInWith = password =>
            anonymous.post("/auth/login", { email, password });
        await Promise.allSettled(
            Array.from({ length: 10 }, () => signInWith("wrong")),
        );
        await postReset(code);
        assert.equal((await signInWith(NEW_PASSWORD)).user.email, email);
    });

    test("works once", async () => {
        await postReset(code);
        await assert.rejects(postReset(code), { code: "invalid_code" });
    });

    test("expires after 15 minutes", async () => {
        server.clock.advanceMinutes(15);
        await assert.rejects(postReset(code), { code: "invalid_code" });
    });

    test("is spent by five wrong tries", async () => {
        await Promise.allSettled(
            Array.from({ length: 5 }, () => postReset("1")),
        );
        await assert.rejects(postReset(code), { code: "invalid_code" });
    });

    test("answers the same for an unknown address", async () => {
        assert.deepEqual(
            await anonymous.post("/auth/reset-code", {
                email: "nobody@shop.test",
            }),
            {},
        );
    });
});

test("an approval request is emailed after two minutes, only to those who have not read it", async () => {
    const shift = await shop.openShift();
    await shift.sell(
        [buildLine(await shop.addProduct())],
        buildAccountPayment(
            await shop.addCustomer({ creditLimit: "0" }),
            "100.00",
        ),
    );
    await shop.admin.post("/notifications/read", {});
    await server.advanceMinutes(2);
    await waitUntil(
        async () =>
            !(await server.db.queryRow(
                sql`select id from graphile_worker.jobs where task_identifier = 'emailUnreadNotification'`,
            )),
    );
    assert.match(
        smtp.listMails(shop.manager.user.email)[0].source,
        /needs approval/,
    );
    assert.deepEqual(smtp.listMails(shop.admin.user.email), []);
});

test("an unread assignment is emailed to the driver", async () => {
    const lines = [
        { productId: (await shop.addProduct()).id, qtyOrdered: "1" },
    ];
    const order = await shop.manager.post("/orders", {
        kind: "replenishment",
        toBranchId: shop.branchId,
        driverId: shop.driver.user.id,
        lines,
    });
    await shop.manager.post(`/orders/${order.id}/send`);
    await server.advanceMinutes(2);
    assert.match(
        (await waitUntil(() => smtp.listMails(shop.driver.user.email)[0]))
            .source,
        /Order 1001 is assigned to you/,
    );
});
