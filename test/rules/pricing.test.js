import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { priceCart } from "../../rules/pricing.js";
import { findBestPromotion } from "../../rules/promotions.js";
import { assertFields } from "../support/assertions.js";

const buildCartLine = (qty, unitPrice, fields) => ({
    productId: "a",
    qty,
    unitPrice,
    ...fields,
});
const buildPercent = value => ({ kind: "percent", value });
const buildFixed = value => ({ kind: "fixed", value });
const priceLine = (qty, unitPrice, fields, discount) =>
    priceCart({ lines: [buildCartLine(qty, unitPrice, fields)], discount });

describe("amounts", () => {
    test("a line amount rounds half up once", () => {
        assert.equal(priceLine("0.819", "95.00").total, "77.81");
    });

    test("a discount rounds half up once", () => {
        assert.equal(
            priceLine("1", "2.30", { discount: buildPercent("5") }).total,
            "2.18",
        );
    });

    test("a cart discount is shared by rounding the running total", () => {
        const cart = priceCart({
            lines: Array(3).fill(buildCartLine("1", "9.95")),
            discount: buildPercent("10"),
        });
        assert.deepEqual(
            cart.lines.map(line => line.cartDiscount),
            ["1.00", "0.99", "1.00"],
        );
        assertFields(cart, {
            subtotal: "29.85",
            discountTotal: "2.99",
            total: "26.86",
        });
    });

    test("the order is promotion, line discount, cart discount", () => {
        const cart = priceLine(
            "1",
            "100.00",
            { promotion: buildFixed("20.00"), discount: buildPercent("10") },
            buildFixed("2.00"),
        );
        assert.equal(cart.total, "70.00");
    });

    test("included tax follows the discounted amount and leaves the total alone", () => {
        assertFields(
            priceLine("1", "116.00", { taxRate: "16" }, buildPercent("10")),
            { total: "104.40", taxTotal: "14.40" },
        );
    });

    test("a line discount cannot exceed its line", () => {
        assert.throws(
            () => priceLine("1", "5.00", { discount: buildFixed("5.01") }),
            { code: "discount_exceeds_amount" },
        );
    });

    test("a cart discount cannot exceed 100%", () => {
        assert.throws(
            () => priceLine("1", "5.00", {}, buildPercent("100.01")),
            { code: "discount_exceeds_amount" },
        );
    });
});

describe("the cashier's cap", () => {
    const cases = [
        [
            "20.00 off 100.00",
            false,
            priceLine("1", "100.00", { discount: buildFixed("20.00") }),
        ],
        [
            "20.01 off 100.00",
            true,
            priceLine("1", "100.00", { discount: buildFixed("20.01") }),
        ],
        [
            "20% on the line with 20% on the cart",
            true,
            priceLine(
                "1",
                "100.00",
                { discount: buildPercent("20") },
                buildPercent("20"),
            ),
        ],
        [
            "20% that rounds up to a third",
            false,
            priceLine("1", "0.03", { discount: buildPercent("20") }),
        ],
        [
            "20% after a 50% promotion",
            false,
            priceLine(
                "1",
                "100.00",
                { promotion: buildPercent("50") },
                buildPercent("20"),
            ),
        ],
        [
            "a free line under a cart discount of 0.00",
            true,
            priceLine(
                "1",
                "100.00",
                { discount: buildPercent("100") },
                buildFixed("0.00"),
            ),
        ],
        [
            "one cheap line at 50% in a large cart",
            true,
            priceCart({
                lines: [
                    buildCartLine("1", "900.00"),
                    buildCartLine("1", "1.00", {
                        discount: buildPercent("50"),
                    }),
                ],
            }),
        ],
    ];
    for (const [name, expected, cart] of cases) {
        test(`${name} ${expected ? "needs a manager" : "passes"}`, () => {
            assert.equal(cart.exceedsDiscountCap, expected);
        });
    }
});

describe("promotions", () => {
    const time = new Date("2027-03-10T12:00:00Z");
    const buildPromotion = fields => ({
        ...buildPercent("10"),
        active: true,
        startsAt: "2027-03-01T00:00:00Z",
        endsAt: "2027-03-31T00:00:00Z",
        ...fields,
    });
    const line = buildCartLine("3", "10.00");

    test("buy 2 get 1 counts whole groups", () => {
        assert.equal(
            priceLine("7", "3.00", {
                promotion: { kind: "buy_x_get_y", buyQty: 2, getQty: 1 },
            }).total,
            "15.00",
        );
    });

    test("a fixed promotion comes off each unit", () => {
        assert.equal(
            priceLine("3", "4.00", { promotion: buildFixed("0.50") }).total,
            "10.50",
        );
    });

    test("a fixed promotion is at most the price", () => {
        assert.equal(
            priceLine("3", "4.00", { promotion: buildFixed("9.00") }).total,
            "0.00",
        );
    });

    test("the largest discount is chosen", () => {
        const best = buildPromotion({
            kind: "buy_x_get_y",
            buyQty: 2,
            getQty: 1,
        });
        assert.equal(
            findBestPromotion([buildPromotion(), best], line, time),
            best,
        );
    });

    const inapplicableCases = {
        "is switched off": { active: false },
        "has not started": { startsAt: "2027-03-11T00:00:00Z" },
        "has ended": { endsAt: "2027-03-09T00:00:00Z" },
        "lists other products": { productIds: ["b"] },
    };
    for (const [name, fields] of Object.entries(inapplicableCases)) {
        test(`one that ${name} does not apply`, () => {
            assert.equal(
                findBestPromotion([buildPromotion(fields)], line, time),
                null,
            );
        });
    }
});
