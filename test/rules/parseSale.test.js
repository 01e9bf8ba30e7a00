import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { parseInput } from "../../rules/schemas/parseInput.js";
import { parseSale, saleSchema } from "../../rules/schemas/sales.js";
import {
    listFieldPaths,
    malformedValue,
    replaceAtPath,
} from "../support/malformedValues.js";

const ID = "0b9f6c1e-52a4-4c7d-9e3b-7a1d2c3e4f5a";
const DISCOUNT = { kind: "percent", value: "10" };
const LINE = {
    productId: ID,
    qty: "2",
    unitPrice: 100,
    discount: DISCOUNT,
    promotionId: ID,
    note: "unknown",
};
const SALE = {
    id: ID,
    branchId: ID,
    shiftId: ID,
    customerId: ID,
    lines: [LINE],
    discount: DISCOUNT,
    payments: [{ method: "cash", amount: "200.00" }],
    createdAt: "2027-01-08T12:00:00Z",
    offline: true,
    requestApproval: false,
};

const fieldValue = fc.oneof(
    malformedValue,
    fc.constantFrom(
        undefined,
        ID.toUpperCase(),
        "12,5",
        " $1,250.00 ",
        "-0",
        "true",
        "card",
        [ID],
        LINE,
    ),
);

const listRefusals = sale => {
    try {
        saleSchema.validateSync(sale, { abortEarly: false });
        return [];
    } catch (error) {
        return error.errors ?? null;
    }
};

const changedSale = fc
    .tuple(fc.constantFrom(...listFieldPaths(saleSchema)), fieldValue)
    .map(([path, value]) => replaceAtPath(SALE, path, value));

const checkSales = (isIncluded, checkSale) =>
    fc.assert(fc.property(changedSale.filter(isIncluded), checkSale), {
        seed: 20270108,
        numRuns: 1000,
    });

test("parseSale casts a valid sale as its schema does", () => {
    checkSales(
        sale => listRefusals(sale)?.length === 0,
        sale => assert.deepEqual(parseSale(sale), parseInput(saleSchema, sale)),
    );
});

test("parseSale refuses an invalid sale with one of its schema's messages", () => {
    checkSales(
        sale => listRefusals(sale)?.length > 0,
        sale =>
            assert.throws(
                () => parseSale(sale),
                ({ message }) => listRefusals(sale).includes(message),
            ),
    );
});
