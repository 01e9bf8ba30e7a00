import assert from "node:assert/strict";
import { beforeEach, describe, test } from "node:test";
import {
    assertBooksBalance,
    assertRecords,
    countSuccesses,
} from "../support/assertions.js";
import { setUpTestServer } from "../support/testServer.js";
import { buildLine, createTestShop } from "../support/testShop.js";

const server = await setUpTestServer();
let shop, product, shift;

beforeEach(async () => {
    server.clock.setTime("2027-01-05T12:00:00Z");
    shop = await createTestShop(server);
    product = await shop.addProduct({ quantity: 10, minQuantity: "3" });
    shift = await shop.openShift();
});

const postMovement = (client, type, quantity) =>
    client.post("/movements", {
        productId: product.id,
        branchId: shop.branchId,
        type,
        quantity,
        reason: "adjust",
    });
const getQuantity = async () => (await shop.getStock(product)).quantity;

describe("movements", () => {
    test("of a sale and an exit that do not both fit, one succeeds", async () => {
        assert.equal(
            await countSuccesses([
                shift.sell([buildLine(product, 6)]),
                postMovement(shop.clerk, "out", "6"),
            ]),
            1,
        );
    });

    test("a manager's exit cannot go below 0, whatever its reason says", async () => {
        await assert.rejects(postMovement(shop.manager, "out", "11"), {
            status: 409,
        });
    });

    test("a clerk's adjustment cannot go below 0", async () => {
        await assert.rejects(postMovement(shop.clerk, "adjust", "-11"), {
            status: 409,
        });
    });

    test("a manager's adjustment can go below 0", async () => {
        assert.equal(
            (await postMovement(shop.manager, "adjust", "-15")).quantityAfter,
            "-5.000",
        );
    });

    test("an entry is accepted while stock stays negative", async () => {
        await postMovement(shop.manager, "adjust", "-15");
        assert.equal(
            (await postMovement(shop.clerk, "in", "2")).quantityAfter,
            "-3.000",
        );
    });
});

describe("the low-stock notification", () => {
    const listAlerts = async (client = shop.manager) =>
        (await client.get("/notifications")).items;

    test("fires at the minimum and not above it", async () => {
        await postMovement(shop.clerk, "out", "6");
        assert.deepEqual(await listAlerts(), []);
        await postMovement(shop.clerk, "out", "1");
        assertRecords(await listAlerts(), [
            { kind: "low_stock", refId: product.id },
        ]);
    });

    test("fires once a business day", async () => {
        await postMovement(shop.clerk, "out", "7");
        await postMovement(shop.clerk, "out", "1");
        server.clock.advanceMinutes(13 * 60);
        await postMovement(shop.clerk, "out", "1");
        assert.deepEqual(
            (await listAlerts()).map(({ body }) => body),
            [
                "1 left at B1. The minimum is 3.",
                "3 left at B1. The minimum is 3.",
            ],
        );
    });

    test("does not reach another branch's manager", async () => {
        const otherManager = await shop.addUser("manager", {
            branchIds: [shop.otherBranchId],
        });
        await postMovement(shop.clerk, "out", "7");
        assert.deepEqual(await listAlerts(otherManager), []);
    });
});

describe("a count", () => {
    const countProduct = countedQty =>
        shop.clerk.put("/counts/draft/lines", {
            branchId: shop.branchId,
            productId: product.id,
            countedQty,
        });
    const postDraftCount = fields =>
        shop.clerk.post("/counts", { branchId: shop.branchId, ...fields });
    const syncEarlierSale = () =>
        shift.sell([buildLine(product, 2)], {
            offline: true,
            createdAt: shift.openedAt,
        });

    beforeEach(() => server.clock.advanceMinutes(5));

    test("is posted against the stock when the product was counted", async () => {
        await countProduct("9");
        await shift.sell([buildLine(product, 4)]);
        await postDraftCount();
        assert.equal(await getQuantity(), 5);
    });

    test("flags the value of its differences", async () => {
        await countProduct("8");
        const { id } = await postDraftCount();
        assertRecords(await shop.listFlags(), [
            { kind: "count_difference", amount: "-120.00", refId: id },
        ]);
    });

    test("posted twice adjusts once", async () => {
        await countProduct("8");
        await postDraftCount({ id: (await postDraftCount()).id });
        assert.equal(await getQuantity(), 8);
    });

    test("is not undone by an earlier offline sale that arrives after posting", async () => {
        await countProduct("8");
        await postDraftCount();
        await syncEarlierSale();
        assert.equal(await getQuantity(), 8);
    });

    test("allows for an earlier offline sale that arrives before posting", async () => {
        await countProduct("8");
        await syncEarlierSale();
        assert.equal((await postDraftCount()).value, "0.00");
        assert.equal(await getQuantity(), 8);
    });

    test("leaves out goods on a sent transfer", async () => {
        const order = await shop.manager.post("/orders", {
            kind: "transfer",
            fromBranchId: shop.branchId,
            toBranchId: shop.otherBranchId,
            lines: [{ productId: product.id, qtyOrdered: "4" }],
        });
        await shop.manager.post(`/orders/${order.id}/send`);
        assert.equal((await countProduct("6")).expectedQty, "6.000");
    });
});

test("the books balance after these movements", () =>
    assertBooksBalance(server));
