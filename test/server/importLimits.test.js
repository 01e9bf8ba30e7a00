import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { deflateRawSync, gzipSync } from "node:zlib";
import {
    MAX_IMPORT_BYTES,
    MAX_IMPORT_ROW_COUNT,
    MAX_IMPORT_UNPACKED_BYTES,
} from "../../rules/imports.js";
import { buildWorkbook, createImporter } from "../support/importFiles.js";
import { setUpTestServer } from "../support/testServer.js";
import { createTestShop } from "../support/testShop.js";

const shop = await createTestShop(await setUpTestServer());
const { sendFile } = createImporter(shop, "products");
const workbook = await buildWorkbook([
    ["Name", "Price"],
    ["Tea", 1],
]);

const assertRefusal = ({ status, body }, expectedStatus, messagePattern) => {
    assert.equal(status, expectedStatus);
    assert.match(body.message, messagePattern);
};

/** Puts an entry of `unpackedBytes` spaces, whose header declares one byte, in front of the workbook's own. */
const buildOversizedWorkbook = unpackedBytes => {
    const entryName = Buffer.from("padding.xml");
    const packedData = deflateRawSync(Buffer.alloc(unpackedBytes, " "), {
        level: 1,
    });
    const header = Buffer.alloc(30);
    header.write("PK\x03\x04");
    header.writeUInt16LE(8, 8); // Method: deflate.
    header.writeUInt32LE(packedData.length, 18);
    header.writeUInt32LE(1, 22); // Declared size.
    header.writeUInt16LE(entryName.length, 26);
    return Buffer.concat([header, entryName, packedData, workbook]);
};

describe("a refusal names the limit", () => {
    for (const excessBytes of [1, 1_000_000]) {
        test(`on the file's size, exceeded by ${excessBytes} bytes`, async () => {
            assertRefusal(
                await sendFile(
                    Buffer.alloc(MAX_IMPORT_BYTES + excessBytes, "a"),
                ),
                413,
                /20 MB/,
            );
        });
    }

    test("on the number of rows", async () => {
        assertRefusal(
            await sendFile(
                `Name,Price\n${"a,1\n".repeat(MAX_IMPORT_ROW_COUNT + 1)}`,
            ),
            413,
            /200,000 rows/,
        );
    });

    test("on a workbook's unpacked size, whatever size it declares", async () => {
        assertRefusal(
            await sendFile(
                buildOversizedWorkbook(MAX_IMPORT_UNPACKED_BYTES + 1),
            ),
            413,
            /200 MB unpacked/,
        );
    });
});

describe("a malformed upload is a 400 that names the cause", () => {
    const CASES = {
        "an empty file": ["", /empty/],
        "a binary file": [gzipSync(workbook), /CSV or XLSX/],
        "a truncated workbook": [workbook.subarray(0, 900), /CSV or XLSX/],
        "an unclosed quotation": [
            'Name,Price\n"Tea,1\nMilk,2',
            /^Row 2 .* quotation mark/,
        ],
    };
    for (const [caseName, [content, messagePattern]] of Object.entries(CASES)) {
        test(caseName, async () => {
            assertRefusal(await sendFile(content), 400, messagePattern);
        });
    }

    test("a request without a file", async () => {
        assertRefusal(
            await shop.admin.sendRequest("POST", "/imports/products", {}),
            400,
            /one file/,
        );
    });

    test("a chosen column that the file lacks", async () => {
        assertRefusal(
            await sendFile(workbook, { columns: { price: "Pris" } }),
            400,
            /no column named “Pris”/,
        );
    });

    test("a chosen column for an unknown field", async () => {
        assertRefusal(
            await sendFile(workbook, { columns: { colour: "Name" } }),
            400,
            /any of: name, price/,
        );
    });
});
