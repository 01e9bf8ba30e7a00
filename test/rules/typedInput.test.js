import assert from "node:assert/strict";
import { describe, test } from "node:test";
import {
    defineMoney,
    defineQuantity,
} from "../../rules/schemas/decimalFields.js";
import { createServerAddressSchema } from "../../rules/schemas/serverAddress.js";

const moneyField = defineMoney("Amount");
const quantityField = defineQuantity("Quantity");

describe("amounts", () => {
    const expectedByText = {
        "12,5": "12.50",
        12.5: "12.50",
        " 12 ": "12.00",
        ",5": "0.50",
        "$1,234.50": "1234.50",
        "1.234,50 €": "1234.50",
        "1 234,5": "1234.50",
        "1'234.50": "1234.50",
        "1,23,456.00": "123456.00",
    };
    for (const [text, expected] of Object.entries(expectedByText)) {
        test(`"${text}" is ${expected}`, () =>
            assert.equal(moneyField.validateSync(text), expected));
    }

    const messagesByText = {
        "1,250": /two ways: type 1250 or 1\.250/,
        1.005: /at most 2 decimals/,
        "-1": /cannot be negative/,
        "1e3": /must be a number/,
        "1,2,3": /must be a number/,
        "12 5": /must be a number/,
        10000000000: /cannot be more than/,
    };
    for (const [text, message] of Object.entries(messagesByText)) {
        test(`"${text}" is refused with its cause`, () =>
            assert.throws(() => moneyField.validateSync(text), message));
    }
});

describe("quantities", () => {
    test("three decimals after a zero and a comma are not ambiguous", () =>
        assert.equal(quantityField.validateSync("0,819"), "0.819"));

    test("0 is refused", () =>
        assert.throws(() => quantityField.validateSync("0"), /more than 0/));
});

describe("server addresses", () => {
    const parseAddress = serverUrl =>
        createServerAddressSchema({ requiresHttps: true }).validateSync({
            serverUrl,
        }).serverUrl;

    test("a bare host becomes an https address", () =>
        assert.equal(
            parseAddress(" Till.Shop.example/ "),
            "https://till.shop.example",
        ));

    test("http is refused where https is required", () =>
        assert.throws(
            () => parseAddress("http://till.shop.example"),
            /must start with https/,
        ));

    test("text that is no address is refused", () =>
        assert.throws(() => parseAddress("my shop"), /Enter an address/));
});
