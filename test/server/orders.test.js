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
let shop, product;

beforeEach(async () => {
    shop = await createTestShop(server);
    product = await shop.addProduct({ quantity: 20 });
});

const draftOrder = fields =>
    shop.admin.post("/orders", {
        kind: "transfer",
        fromBranchId: shop.branchId,
        toBranchId: shop.otherBranchId,
        lines: [{ productId: product.id, qtyOrdered: "10" }],
        ...fields,
    });
const postAction = (order, action, body, client = shop.admin) =>
    client.post(`/orders/${order.id}/${action}`, body);
const sendNewOrder = async fields =>
    postAction(await draftOrder(fields), "send");
const receiveQuantity = (
    order,
    qtyReceived,
    { unitCost, shortfall, client } = {},
) =>
    postAction(
        order,
        "receive",
        {
            lines: [{ productId: product.id, qtyReceived, unitCost }],
            shortfall,
        },
        client,
    );
const getQuantities = async () => [
    (await shop.getStock(product)).quantity,
    (await shop.getStock(product, shop.otherBranchId)).quantity,
];

describe("a transfer", () => {
    test("reserves its goods when sent", async () => {
        await sendNewOrder();
        const shift = await shop.openShift();
        await assert.rejects(shift.sell([buildLine(product, 15)]), {
            code: "insufficient_stock",
        });
    });

    test("cannot be sent without the stock", async () => {
        await assert.rejects(
            sendNewOrder({
                lines: [{ productId: product.id, qtyOrdered: "21" }],
            }),
            { code: "insufficient_stock" },
        );
    });

    test("releases its goods when cancelled", async () => {
        await postAction(await sendNewOrder(), "cancel");
        assert.deepEqual(await shop.getStock(product), {
            quantity: 20,
            reserved: 0,
        });
    });

    test("writes a lost shortfall off at the source and flags it", async () => {
        await receiveQuantity(await sendNewOrder(), "7", { shortfall: "lost" });
        assert.deepEqual(await getQuantities(), [10, 7]);
        assertRecords(await shop.listFlags(), [
            { kind: "transit_loss", amount: "180.00" },
        ]);
    });

    test("leaves a returned shortfall at the source", async () => {
        await receiveQuantity(await sendNewOrder(), "7", {
            shortfall: "returned",
        });
        assert.deepEqual(await getQuantities(), [13, 7]);
    });

    test("needs the receiver to explain a shortfall", async () => {
        await assert.rejects(receiveQuantity(await sendNewOrder(), "7"), {
            code: "shortfall_required",
        });
    });

    test("refuses more than was sent", async () => {
        await assert.rejects(receiveQuantity(await sendNewOrder(), "11"), {
            code: "received_exceeds_sent",
        });
    });

    test("received by two people at once moves the stock once", async () => {
        const order = await sendNewOrder();
        assert.equal(
            await countSuccesses([
                receiveQuantity(order, "10"),
                receiveQuantity(order, "10"),
            ]),
            1,
        );
        assert.deepEqual(await getQuantities(), [10, 10]);
    });

    test("is received even if its reserved stock was sold offline", async () => {
        const order = await sendNewOrder();
        await (
            await shop.openShift()
        ).sell([buildLine(product, 15)], { offline: true });
        await receiveQuantity(order, "10");
        assert.deepEqual(await getQuantities(), [0, 10]);
        assertRecords(await shop.listFlags(), [{ kind: "transfer_shortage" }]);
    });

    test("cannot be received by the source's staff", async () => {
        await assert.rejects(
            receiveQuantity(await sendNewOrder(), "10", { client: shop.clerk }),
            { status: 403 },
        );
    });
});

describe("the status flow", () => {
    const listDriverAlerts = async () =>
        (await shop.driver.get("/notifications")).items;

    test("a draft's driver is told when it is sent", async () => {
        const order = await draftOrder({ driverId: shop.driver.user.id });
        assert.deepEqual(await listDriverAlerts(), []);
        await postAction(order, "send");
        assertRecords(await listDriverAlerts(), [
            { kind: "order_assigned", refId: order.id },
        ]);
    });

    test("the timeline says who did each step", async () => {
        const order = await sendNewOrder();
        await postAction(
            order,
            "assign",
            { driverId: shop.driver.user.id },
            shop.manager,
        );
        const { timeline } = await postAction(
            order,
            "deliver",
            {},
            shop.driver,
        );
        assert.deepEqual(
            timeline.map(({ status, userName }) => `${status} by ${userName}`),
            [
                "draft by Administrator",
                "sent by Administrator",
                "in_transit by Manager",
                "delivered by Driver",
            ],
        );
    });

    test("an order in transit cannot be cancelled", async () => {
        await assert.rejects(
            postAction(
                await sendNewOrder({ driverId: shop.driver.user.id }),
                "cancel",
            ),
            { code: "wrong_status" },
        );
    });

    test("an action accepts an empty JSON body", async () => {
        const headers = {
            authorization: `Bearer ${shop.admin.token}`,
            "content-type": "application/json",
        };
        const response = await fetch(
            `${server.url}/orders/${(await draftOrder()).id}/send`,
            { method: "POST", headers },
        );
        assert.equal((await response.json()).status, "sent");
    });

    test("the source is asked when a draft is edited into a transfer", async () => {
        const order = await draftOrder({ kind: "replenishment" });
        const requester = await shop.addUser("manager", {
            branchIds: [shop.otherBranchId],
        });
        await requester.put(`/orders/${order.id}`, {
            ...order,
            kind: "transfer",
            fromBranchId: shop.branchId,
        });
        assertRecords((await shop.manager.get("/notifications")).items, [
            { kind: "transfer_requested", refId: order.id },
        ]);
    });

    test("only a draft can be edited", async () => {
        const order = await sendNewOrder();
        await assert.rejects(shop.admin.put(`/orders/${order.id}`, order), {
            code: "wrong_status",
        });
    });

    test("a driver sees only their own orders", async () => {
        const ownOrder = await sendNewOrder({ driverId: shop.driver.user.id });
        const otherOrder = await sendNewOrder({
            driverId: (await shop.addUser("driver")).user.id,
        });
        assertRecords((await shop.driver.get("/orders")).items, [
            { id: ownOrder.id },
        ]);
        await assert.rejects(shop.driver.get(`/orders/${otherOrder.id}`), {
            status: 403,
        });
    });
});

test("a supplier's unit cost moves the product's cost by weighted average", async () => {
    await receiveQuantity(
        await sendNewOrder({
            kind: "replenishment",
            supplierName: "Valley Wholesale",
        }),
        "10",
        { unitCost: "75.00" },
    );
    assert.equal(
        (await shop.admin.get(`/products/${product.id}`)).cost,
        "65.00",
    );
});

describe("suggested orders", () => {
    const draftSuggestions = async () =>
        (
            await shop.manager.post("/orders/suggestions", {
                branchId: shop.branchId,
            })
        ).items;
    const describeDrafts = orders =>
        orders.map(
            ({ kind, lines }) => `${kind} of ${Number(lines[0].qtyOrdered)}`,
        );

    // 18 sold in 28 days: the target is the minimum of 4 plus 9 for two weeks, and 2 are left.
    beforeEach(async () => {
        await shop.admin.put(`/products/${product.id}/stock/${shop.branchId}`, {
            minQuantity: "4",
        });
        await (await shop.openShift()).sell([buildLine(product, 18)]);
    });

    test("cover the minimum and the rate of sale, with the reason", async () => {
        const [order] = await draftSuggestions();
        assertRecords(order.lines, [
            {
                qtyOrdered: "11.000",
                note: "2 available, minimum 4, 18 sold in 28 days.",
            },
        ]);
    });

    test("take another branch's surplus first", async () => {
        await shop.addStock(product, 6, { branchId: shop.otherBranchId });
        assert.deepEqual(describeDrafts(await draftSuggestions()), [
            "transfer of 6",
            "replenishment of 5",
        ]);
    });

    test("leave out what is already ordered", async () => {
        await draftSuggestions();
        assert.deepEqual(await draftSuggestions(), []);
    });
});

test("the books balance after these orders", () => assertBooksBalance(server));
