import assert from "node:assert/strict";
import { beforeEach, describe, test } from "node:test";
import { expireApprovalRequests } from "../../server/approvals/decisions.js";
import { addMinutes } from "../../server/clock.js";
import {
    assertBooksBalance,
    assertFields,
    assertRecords,
    countSuccesses,
} from "../support/assertions.js";
import { setUpTestServer } from "../support/testServer.js";
import {
    buildAccountPayment,
    buildLine,
    createTestShop,
} from "../support/testShop.js";
import { waitUntil } from "../support/waitUntil.js";

const server = await setUpTestServer();
let shop, product, shift, customer;

beforeEach(async () => {
    shop = await createTestShop(server);
    customer = await shop.addCustomer({ balance: "900.00" });
    product = await shop.addProduct({ quantity: 10 });
    shift = await shop.openShift();
});

const sellOnAccount = (qty, buyer = customer) =>
    shift.sell(
        [buildLine(product, qty)],
        buildAccountPayment(buyer, `${qty}00.00`),
    );
const decideSale = (sale, decision, client = shop.manager, body) =>
    client.post(`/approvals/${sale.approval.id}/${decision}`, body);
const getSaleStatus = async sale =>
    (await shop.cashier.get(`/sales/${sale.id}`)).status;

test("exactly at the limit passes", async () => {
    assert.equal((await sellOnAccount(1)).status, "completed");
});

test("a limit of 0 means no credit without approval", async () => {
    assert.equal(
        (await sellOnAccount(1, await shop.addCustomer({ creditLimit: "0" })))
            .status,
        "pending_approval",
    );
});

test("a waiting sale reserves stock and counts no money", async () => {
    await sellOnAccount(2);
    assert.deepEqual(await shop.getStock(product), {
        quantity: 10,
        reserved: 2,
    });
    assert.equal(await shop.getBalance(customer), "900.00");
    assert.equal(
        (await shop.manager.get(`/shifts/${shift.id}`)).salesTotal,
        "0.00",
    );
});

test("reserved stock cannot be sold", async () => {
    await sellOnAccount(2);
    await assert.rejects(shift.sell([buildLine(product, 9)]), {
        code: "insufficient_stock",
    });
});

test("approvers are notified of a request", async () => {
    const sale = await sellOnAccount(2);
    assertRecords((await shop.manager.get("/notifications")).items, [
        { kind: "approval_requested", refId: sale.approval.id },
    ]);
});

test("approvers see the cart and the balance as it is now", async () => {
    await sellOnAccount(2);
    await shop.cashier.post(`/customers/${customer.id}/payments`, {
        branchId: shop.branchId,
        method: "cash",
        amount: "50.00",
    });
    const [request] = (await shop.manager.get("/approvals")).items;
    assertFields(request, { amountOver: "100.00", balance: "850.00" });
    assertRecords(request.lines, [{ name: product.name, qty: "2.000" }]);
});

test("approval completes the sale", async () => {
    const sale = await sellOnAccount(2);
    await decideSale(sale, "approve");
    assert.equal(await getSaleStatus(sale), "completed");
    assert.equal(await shop.getBalance(customer), "1100.00");
    assert.deepEqual(await shop.getStock(product), {
        quantity: 8,
        reserved: 0,
    });
});

test("the cashier is told what is still to collect", async () => {
    const payments = [
        { method: "account", amount: "150.00" },
        { method: "cash", amount: "50.00" },
    ];
    await decideSale(
        await shift.sell([buildLine(product, 2)], {
            customerId: customer.id,
            payments,
        }),
        "approve",
    );
    assertRecords((await shop.cashier.get("/notifications")).items, [
        { kind: "sale_approved", body: "Collect $50.00 by cash." },
    ]);
});

test("rejection releases the stock", async () => {
    const sale = await sellOnAccount(2);
    await decideSale(sale, "reject");
    assert.equal(await getSaleStatus(sale), "rejected");
    assert.deepEqual(await shop.getStock(product), {
        quantity: 10,
        reserved: 0,
    });
});

test("a shift closes only after its waiting sale is withdrawn", async () => {
    const sale = await sellOnAccount(2);
    await assert.rejects(shift.close(), { code: "approval_pending" });
    await shop.cashier.post(`/sales/${sale.id}/withdraw`);
    assert.equal((await shift.close()).status, "closed");
});

test("the job queue rejects a request after 30 minutes", async () => {
    const sale = await sellOnAccount(2);
    await server.advanceMinutes(30);
    await waitUntil(async () => (await getSaleStatus(sale)) === "rejected");
    assert.deepEqual(await shop.getStock(product), {
        quantity: 10,
        reserved: 0,
    });
});

test("approval, rejection, withdrawal and expiry have one winner", async () => {
    const sale = await sellOnAccount(2);
    const expiredDb = { ...server.db, now: addMinutes(server.db.now, 31) };
    const [winnerCount] = await Promise.all([
        countSuccesses([
            decideSale(sale, "approve"),
            decideSale(sale, "approve", shop.admin),
            decideSale(sale, "reject"),
            shop.cashier.post(`/sales/${sale.id}/withdraw`),
        ]),
        expireApprovalRequests({ db: expiredDb }),
    ]);
    const { approval } = await shop.cashier.get(`/sales/${sale.id}`);
    assert.equal(winnerCount, approval.outcome === "expired" ? 0 : 1);
    assert.deepEqual(await shop.getStock(product), {
        quantity: approval.outcome === "approved" ? 8 : 10,
        reserved: 0,
    });
});

test("of two branches charging at once, one completes and one waits", async () => {
    const payment = buildAccountPayment(
        await shop.addCustomer({ balance: "700.00" }),
        "200.00",
    );
    await shop.addStock(product, 10, { branchId: shop.otherBranchId });
    const otherShift = await shop.openShift(shop.admin, {
        branchId: shop.otherBranchId,
    });
    const sales = await Promise.all(
        [shift, otherShift].map(({ sell }) =>
            sell([buildLine(product, 2)], payment),
        ),
    );
    assert.deepEqual(sales.map(({ status }) => status).sort(), [
        "completed",
        "pending_approval",
    ]);
    assertRecords((await shop.admin.get("/approvals")).items, [
        { amountOver: "100.00" },
    ]);
});

test("approval does not fail when its reserved stock has gone", async () => {
    const sale = await sellOnAccount(2);
    await shop.addStock(product, -9, { type: "adjust" });
    await decideSale(sale, "approve");
    assert.deepEqual(await shop.getStock(product), {
        quantity: 0,
        reserved: 0,
    });
    assertRecords(await shop.listFlags(), [{ kind: "stock_shortage" }]);
});

test("a discount above the cap can wait for approval", async () => {
    const sale = await shift.sell([buildLine(product)], {
        discount: { kind: "percent", value: "30" },
        requestApproval: true,
    });
    await decideSale(sale, "approve");
    assert.equal((await shift.close()).expectedCash, "570.00");
});

describe("a manager at the till", () => {
    const approveAtTill = async manager =>
        decideSale(await sellOnAccount(2), "approve", shop.cashier, {
            manager,
        });

    test("approves with their password, and no token is issued", async () => {
        assertFields(await approveAtTill(shop.manager.credentials), {
            status: "approved",
            decidedBy: shop.manager.user.id,
            token: undefined,
        });
    });

    test("is refused with a wrong password", async () => {
        await assert.rejects(
            approveAtTill({ ...shop.manager.credentials, password: "wrong" }),
            { status: 403 },
        );
    });

    test("cannot be a cashier", async () => {
        await assert.rejects(approveAtTill(shop.cashier.credentials), {
            status: 403,
        });
    });

    test("cannot be from another branch", async () => {
        const otherManager = await shop.addUser("manager", {
            branchIds: [shop.otherBranchId],
        });
        await assert.rejects(approveAtTill(otherManager.credentials), {
            status: 403,
        });
    });
});

test("the books balance after these approvals", () =>
    assertBooksBalance(server));
