import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, beforeEach, describe, test } from "node:test";
import { Open } from "unzipper-esm";
import writeXlsxFile from "write-excel-file/node";
import { createApiClient } from "../../dev/apiClient.js";
import { dropDatabase } from "../../dev/postgres.js";
import { systemClock } from "../../server/clock.js";
import { createDatabase } from "../../server/database/database.js";
import { insertBulkProducts } from "../support/bulkProducts.js";
import { uploadFile } from "../support/importFiles.js";
import { buildProductBody } from "../support/sampleRecords.js";
import { startServerProcess } from "../support/serverProcess.js";
import { createTestDatabase } from "../support/testServer.js";
import {
    buildLine,
    buildSaleBody,
    createTestShop,
    TEST_PASSWORD,
} from "../support/testShop.js";

const MEGABYTE = 1024 * 1024;
// A server that outgrows this heap aborts, and every later request fails.
const HEAP_CAP_ARGUMENT = "--max-old-space-size=96";

const databaseUrl = await createTestDatabase();
const startCappedServer = environment =>
    startServerProcess({ DATABASE_URL: databaseUrl, ...environment }, [
        HEAP_CAP_ARGUMENT,
    ]);
const server = {
    ...(await startCappedServer()),
    db: createDatabase({ databaseUrl, clock: systemClock }),
};
let shop;

beforeEach(async () => {
    shop = await createTestShop(server);
});

after(async () => {
    await server.stop();
    await server.db.close();
    await dropDatabase(databaseUrl);
});

const assertAccepted = ({ status, body }) =>
    assert.ok(status < 300, `${status}: ${body.message}`);

const assertRefused = ({ status, body }, expectedStatus, messagePattern) => {
    assert.equal(status, expectedStatus, body.message);
    assert.match(body.message, messagePattern);
};

/** `sendRequest(size)` must be accepted at `limit`, and refused with `status` and `message` one past it. */
const describeLimit = (title, { limit, status, message }, sendRequest) =>
    describe(title, () => {
        test("passes at the limit", async () =>
            assertAccepted(await sendRequest(limit)));
        test("is refused past the limit, which is named", async () =>
            assertRefused(await sendRequest(limit + 1), status, message));
    });

const postAsAdmin = (path, body) => shop.admin.sendRequest("POST", path, body);

const LINE_LIMIT = { limit: 2000, status: 400, message: /at most 2,000/ };

describeLimit("a sale's line count", LINE_LIMIT, async lineCount => {
    const products = await insertBulkProducts(server.db, shop.orgId, lineCount);
    // Offline and with no stock, which is the most work that a line can cause.
    const sale = buildSaleBody(
        await shop.openShift(),
        products.map(product => buildLine(product)),
        { offline: true },
    );
    return shop.cashier.sendRequest("POST", "/sales", sale);
});

describeLimit("an order's line count", LINE_LIMIT, async lineCount => {
    const products = await insertBulkProducts(server.db, shop.orgId, lineCount);
    return postAsAdmin("/orders", {
        kind: "replenishment",
        toBranchId: shop.branchId,
        lines: products.map(product => ({
            productId: product.id,
            qtyOrdered: "1",
        })),
    });
});

describeLimit(
    "a JSON body's size",
    { limit: MEGABYTE, status: 413, message: /at most 1 MB/ },
    byteCount => {
        const body = { name: "Padded", padding: "" };
        return postAsAdmin("/customers", {
            ...body,
            padding: "x".repeat(byteCount - JSON.stringify(body).length),
        });
    },
);

test("a body filled with 300,000 empty lines is refused", async () => {
    const sale = buildSaleBody(await shop.openShift(), [], {
        lines: Array(300_000).fill({}),
    });

    assertRefused(await postAsAdmin("/sales", sale), 400, /at most 2,000/);
});

describeLimit(
    "a page's size",
    { limit: 500, status: 400, message: /1 to 500/ },
    limit => shop.admin.sendRequest("GET", `/products?limit=${limit}`),
);

for (const [path, buildFields] of Object.entries({
    "/branches": () => ({}),
    "/customers": () => ({}),
    "/products": buildProductBody,
    "/promotions": () => ({
        kind: "percent",
        value: "5",
        startsAt: new Date(),
        endsAt: new Date(),
    }),
    "/users": () => ({
        email: `${randomUUID()}@shop.test`,
        password: TEST_PASSWORD,
        role: "clerk",
        branchIds: [shop.branchId],
    }),
})) {
    describeLimit(
        `a name's length in ${path}`,
        { limit: 200, status: 400, message: /at most 200 characters/ },
        length =>
            postAsAdmin(path, { ...buildFields(), name: "語".repeat(length) }),
    );
}

describeLimit(
    "an import's size",
    { limit: 20 * MEGABYTE, status: 413, message: /at most 20 MB/ },
    byteCount => {
        const rows = Array.from(
            { length: Math.ceil(byteCount / 1000) },
            (_, index) => `Customer ${index},`.padEnd(999, "x"),
        );
        return uploadFile(
            shop.admin,
            "customers",
            ["Name,Notes", ...rows].join("\n").slice(0, byteCount),
        );
    },
);

describeLimit(
    "an import's row count",
    { limit: 200_000, status: 413, message: /at most 200,000 rows/ },
    rowCount => {
        const rows = Array.from(
            { length: rowCount },
            (_, index) => `Customer ${index},555${index}`,
        );
        return uploadFile(
            shop.admin,
            "customers",
            ["Name,Phone", ...rows].join("\n"),
        );
    },
);

const buildPaddedWorkbook = imageByteCount =>
    writeXlsxFile(
        [
            ["Name", "Phone"],
            ["Ana", "555 0100"],
        ],
        {
            images: [
                {
                    content: Buffer.alloc(imageByteCount),
                    contentType: "image/bmp",
                    width: 1,
                    height: 1,
                    dpi: 96,
                    anchor: { row: 1, column: 3 },
                },
            ],
        },
    ).toBuffer();

describeLimit(
    "a workbook's unpacked size",
    { limit: 200 * MEGABYTE, status: 413, message: /at most 200 MB unpacked/ },
    async byteCount => {
        const { files } = await Open.buffer(await buildPaddedWorkbook(0));
        const unpaddedByteCount = files.reduce(
            (sum, file) => sum + file.uncompressedSize,
            0,
        );
        return uploadFile(
            shop.admin,
            "customers",
            await buildPaddedWorkbook(byteCount - unpaddedByteCount),
        );
    },
);

describe("the rate limit", () => {
    const exhaustCashierLimit = async context => {
        const limitedServer = await startCappedServer({ RATE_LIMIT: "5" });
        context.after(() => limitedServer.stop());
        const requestProfile = ({ token }) =>
            createApiClient(limitedServer.url, token).sendRequest(
                "GET",
                "/auth/profile",
            );
        for (let index = 0; index < 5; index += 1) {
            assertAccepted(await requestProfile(shop.cashier));
        }
        return requestProfile;
    };

    test("is 6,000 calls by default", async () => {
        const { headers } = await shop.cashier.sendRequest(
            "GET",
            "/auth/profile",
        );

        assert.equal(headers.get("x-ratelimit-limit"), "6000");
    });

    test("refuses the next call, and is named", async context => {
        const requestProfile = await exhaustCashierLimit(context);

        assertRefused(
            await requestProfile(shop.cashier),
            429,
            /limit is 5 a minute/,
        );
    });

    test("does not affect a colleague at the same address", async context => {
        const requestProfile = await exhaustCashierLimit(context);

        assertAccepted(await requestProfile(shop.manager));
    });
});

describe("the sign-in limit", () => {
    const signIn = (credentials, serverUrl = server.url) =>
        createApiClient(serverUrl).sendRequest(
            "POST",
            "/auth/login",
            credentials,
        );

    const failSignIns = async ({ email }, attemptCount) => {
        for (let index = 0; index < attemptCount; index += 1) {
            assertRefused(
                await signIn({ email, password: "wrong password" }),
                401,
                /Wrong credentials/,
            );
        }
    };

    test("allows nine failures, and counts no success", async () => {
        await failSignIns(shop.cashier.credentials, 9);

        assertAccepted(await signIn(shop.cashier.credentials));
        assertAccepted(await signIn(shop.cashier.credentials));
    });

    test("refuses the right password after ten failures, on every server process", async context => {
        await failSignIns(shop.cashier.credentials, 10);
        const otherServer = await startCappedServer();
        context.after(() => otherServer.stop());

        assertRefused(
            await signIn(shop.cashier.credentials, otherServer.url),
            429,
            /Too many failed attempts/,
        );
    });

    test("does not lock out a colleague at the same address", async () => {
        await failSignIns(shop.cashier.credentials, 10);

        assertAccepted(await signIn(shop.manager.credentials));
    });

    test("covers a manager's password on a cashier's phone", async () => {
        const shift = await shop.openShift();
        const sale = await shift.sell([buildLine(await shop.addProduct())]);
        await failSignIns(shop.manager.credentials, 10);

        const reply = await shop.cashier.sendRequest(
            "POST",
            `/sales/${sale.id}/void`,
            {
                reason: "Entered twice",
                manager: shop.manager.credentials,
            },
        );

        assertRefused(reply, 429, /Too many failed attempts/);
    });
});

test("an address over 16 KB is refused with the limit", async () => {
    await assert.rejects(shop.admin.get(`/products?q=${"a".repeat(17_000)}`), {
        status: 431,
        code: "too_large",
        message: /at most 16 KB/,
    });
});
