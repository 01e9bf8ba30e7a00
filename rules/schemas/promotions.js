import { object } from "yup";
import { MAX_LINE_COUNT } from "../limits.js";
import { PROMOTION_KINDS } from "../promotions.js";
import { defineMoney, definePercent } from "./decimalFields.js";
import {
    defineBoolean,
    defineChoice,
    defineDay,
    defineId,
    defineInteger,
    defineList,
    defineText,
    defineTimestamp,
    ignoredField,
    requireField,
} from "./fields.js";

const VALUE_FIELDS = {
    percent: requireField(definePercent("Percent off")),
    fixed: requireField(defineMoney("Amount off", "positive")),
};

const defineGroupSize = label =>
    defineInteger(label, { min: 1, max: 1000 }).when("kind", {
        is: "buy_x_get_y",
        then: requireField,
        otherwise: () => ignoredField,
    });

export const promotionSchema = object({
    id: defineId("Promotion"),
    replacesId: defineId("Replaced promotion"),
    name: requireField(defineText("Name")),
    kind: requireField(defineChoice("Kind", PROMOTION_KINDS)),
    value: defineMoney("Value").when("kind", ([kind]) =>
        kind === "percent" || kind === "fixed"
            ? VALUE_FIELDS[kind]
            : ignoredField,
    ),
    buyQty: defineGroupSize("Buy"),
    getQty: defineGroupSize("Get free"),
    productIds: defineList(
        "Products",
        requireField(defineId("Product")),
        MAX_LINE_COUNT,
    ).nullable(),
    // Each end is an instant, or a day in the organization's time zone.
    firstDay: defineDay("First day"),
    lastDay: defineDay("Last day"),
    startsAt: defineTimestamp("Start").when("firstDay", {
        is: undefined,
        then: requireField,
    }),
    endsAt: defineTimestamp("End").when("lastDay", {
        is: undefined,
        then: requireField,
    }),
    active: defineBoolean("Active").default(true),
});

export const promotionStatusSchema = object({
    active: requireField(defineBoolean("Active")),
});
