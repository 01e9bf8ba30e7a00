import assert from "node:assert/strict";
import { mock, test } from "node:test";
import { createFilePicker } from "../../adapters/filePicker.js";

const FILE = {
    uri: "content://downloads/1",
    name: "products.csv",
    type: "text/csv",
    size: 120,
};

const pickSpreadsheet = pick =>
    createFilePicker({
        pick,
        types: { csv: "csv", xlsx: "xlsx", xls: "xls", plainText: "text" },
        errorCodes: { OPERATION_CANCELED: "OPERATION_CANCELED" },
    }).pickSpreadsheet();

const rejectWithCode = code =>
    Promise.reject(Object.assign(new Error(code), { code }));

test("the picked file becomes a FormData value", async () => {
    const file = await pickSpreadsheet(async () => [
        { ...FILE, hasRequestedType: true },
    ]);

    assert.deepEqual(file, FILE);
});

test("the types under which providers list a CSV file can be picked", async () => {
    const pick = mock.fn(async () => [FILE]);

    await pickSpreadsheet(pick);

    assert.deepEqual(pick.mock.calls[0].arguments, [
        { type: ["csv", "xlsx", "text", "xls"] },
    ]);
});

test("a file with no name or type gets defaults", async () => {
    const { name, type } = await pickSpreadsheet(async () => [
        { ...FILE, name: null, type: null },
    ]);

    assert.deepEqual([name, type], ["spreadsheet", "application/octet-stream"]);
});

test("cancelling resolves to null", async () => {
    assert.equal(
        await pickSpreadsheet(() => rejectWithCode("OPERATION_CANCELED")),
        null,
    );
});

test("any other failure rejects with a message for the user", async () => {
    await assert.rejects(
        pickSpreadsheet(() => rejectWithCode("UNABLE_TO_OPEN_FILE_TYPE")),
        {
            message: "The file could not be opened. Try again.",
        },
    );
});
