import assert from "node:assert/strict";
import { beforeEach, test } from "node:test";
import { addMinutes } from "../../server/clock.js";
import { assertFields, assertRecords } from "../support/assertions.js";
import { setUpTestServer } from "../support/testServer.js";
import { buildLine, createTestShop } from "../support/testShop.js";

const server = await setUpTestServer();
let shop, product, shift, promotion;

beforeEach(async () => {
    shop = await createTestShop(server);
    product = await shop.addProduct({ price: "3.00" });
    promotion = await shop.manager.post("/promotions", {
        name: "3 for 2",
        kind: "buy_x_get_y",
        buyQty: 2,
        getQty: 1,
        productIds: [product.id],
        startsAt: server.db.now,
        endsAt: addMinutes(server.db.now, 60),
        active: true,
    });
    shift = await shop.openShift();
});

const sellSeven = fields =>
    shift.sell([buildLine(product, 7, { promotionId: promotion.id })], fields);

test("a promotion does not count towards the cashier's cap", async () => {
    assertFields(await sellSeven(), { status: "completed", total: "15.00" });
});

test("an ended promotion is refused online", async () => {
    server.clock.advanceMinutes(61);
    await assert.rejects(sellSeven(), { code: "promotion_invalid" });
});

test("a promotion for another product is refused", async () => {
    await assert.rejects(
        shift.sell([
            buildLine(await shop.addProduct(), 3, {
                promotionId: promotion.id,
            }),
        ]),
        { code: "promotion_invalid" },
    );
});

test("an offline sale is judged by its own time", async () => {
    const createdAt = server.db.now;
    server.clock.advanceMinutes(61);
    assert.equal(
        (await sellSeven({ offline: true, createdAt })).total,
        "15.00",
    );
    assert.deepEqual(await shop.listFlags(), []);
});

test("an offline sale made after the end is kept as charged and flagged", async () => {
    server.clock.advanceMinutes(61);
    assert.equal((await sellSeven({ offline: true })).total, "15.00");
    assertRecords(await shop.listFlags(), [
        { kind: "promotion_invalid", amount: "6.00" },
    ]);
});

test("days run from midnight to midnight in the organization's time zone", async () => {
    await shop.admin.patch("/organization", {
        timeZone: "America/Mexico_City",
    });
    const days = { firstDay: "2027-03-10", lastDay: "2027-03-11" };
    assertFields(
        await shop.manager.post("/promotions", {
            name: "Sale",
            kind: "percent",
            value: "5",
            ...days,
        }),
        {
            startsAt: "2027-03-10T06:00:00.000Z",
            endsAt: "2027-03-12T05:59:59.999Z",
            ...days,
        },
    );
});

test("an edit makes a new promotion and switches the old one off", async () => {
    await shop.manager.post("/promotions", {
        ...promotion,
        id: null,
        replacesId: promotion.id,
        buyQty: 5,
    });
    assertRecords((await shop.manager.get("/promotions")).items, [
        { buyQty: 5, active: true },
        { buyQty: 2, active: false },
    ]);
});

test("a sale queued before a promotion was switched off keeps its terms, unflagged", async () => {
    const createdAt = server.db.now;
    server.clock.advanceMinutes(1);
    await shop.manager.patch(`/promotions/${promotion.id}`, { active: false });
    assert.equal(
        (await sellSeven({ offline: true, createdAt })).total,
        "15.00",
    );
    assert.deepEqual(await shop.listFlags(), []);
});
