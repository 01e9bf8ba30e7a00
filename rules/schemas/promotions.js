import { object } from "yup";
import { MAX_LINE_COUNT } from "../limits.js";
import { PROMOTION_KINDS } from "../promotions.js";
import { defineMoney, definePercent } from "./decimalFields.js";
import {
    defineBoolean,
    defineChoice,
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
    startsAt: requireField(defineTimestamp("Start")),
    endsAt: requireField(defineTimestamp("End")).test({
        message: "The end cannot be before the start.",
        test: (endsAt, { parent }) =>
            !(new Date(endsAt) < new Date(parent.startsAt)),
    }),
    active: defineBoolean("Active").default(true),
});

export const promotionStatusSchema = object({
    active: requireField(defineBoolean("Active")),
});
