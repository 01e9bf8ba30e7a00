import assert from "node:assert/strict";
import { describe, test } from "node:test";
import fc from "fast-check";
import { encodeCursor } from "../../server/database/pagination.js";
import {
    convertToText,
    listFieldPaths,
    malformedValue,
    replaceAtPath,
} from "../support/malformedValues.js";
import {
    buildRequestPath,
    HTTP_ROUTES,
    prepareSampleRequest,
    sendSampleRequest,
} from "../support/sampleRequests.js";
import { setUpTestServer } from "../support/testServer.js";
import { createTestShop } from "../support/testShop.js";

const SEED = 1;
const CURSOR_RUN_COUNT = 80;
const RUNS_PER_FIELD = Number(process.env.FUZZ_RUNS_PER_FIELD ?? 5);
const MALFORMED_BODIES = [
    ["application/json", ""],
    ["application/json", "{"],
    ["application/json", "null"],
    ["application/json", "[]"],
    ["application/json", '"text"'],
    ["application/json", '{"__proto__": {"role": "admin"}}'],
    [
        "application/json",
        `{"name": ${"[".repeat(50_000)}${"]".repeat(50_000)}}`,
    ],
    ["application/json", Buffer.from([0xff, 0xfe, 0x00])],
    ["text/plain", "text"],
    ["application/xml", "<sale/>"],
    ["multipart/form-data", "text"],
    ["multipart/form-data; boundary=x", "--x\r\ntruncated"],
    [";", "{}"],
];
const MALFORMED_PATH_IDS = [
    "1",
    "null",
    "%00",
    "%",
    "%ff",
    "'",
    "x".repeat(500),
    "00000000-0000-0000-0000-000000000000",
];

const server = await setUpTestServer({ RATE_LIMIT: "1000000" });

const assertHandled = ({ status, body }, input) => {
    const description = `${status} ${JSON.stringify(body)} for ${JSON.stringify(input).slice(0, 200)}`;
    assert.ok(status < 500, description);
    if (status >= 400) {
        assert.deepEqual(Object.keys(body), ["code", "message"], description);
        assert.match(body.code, /^[a-z_]+$/, description);
        assert.match(body.message, /\w/, description);
        // A JavaScript error that was passed off as a refusal.
        assert.doesNotMatch(
            body.message,
            /is not a function|Cannot (read|convert)/,
            description,
        );
    }
};

const checkProperty = (arbitrary, runCount, sendInput) =>
    fc.assert(
        fc.asyncProperty(arbitrary, async input =>
            assertHandled(await sendInput(input), input),
        ),
        {
            seed: SEED,
            numRuns: runCount,
            unbiased: true,
            endOnFailure: true,
            includeErrorInReport: true,
        },
    );

/** Declares one test for each route that `isIncluded`. `checkRoute` receives a function that prepares a valid request. */
const describeRoutes = (title, isIncluded, checkRoute) =>
    describe(title, { concurrency: 4 }, () => {
        for (const route of HTTP_ROUTES.filter(isIncluded)) {
            test(route.name, async () => {
                const shop = await createTestShop(server);
                await checkRoute(() =>
                    prepareSampleRequest({ db: server.db, shop, route }),
                );
            });
        }
    });

describeRoutes(
    "a malformed body field is handled by",
    route => route.body,
    async prepareRequest => {
        let request = await prepareRequest();
        const paths = listFieldPaths(request.route.body);
        await checkProperty(
            fc.tuple(fc.constantFrom(...paths), malformedValue),
            paths.length * RUNS_PER_FIELD,
            async ([path, value]) => {
                const reply = await sendSampleRequest({
                    ...request,
                    body: replaceAtPath(request.body, path, value),
                });
                // An accepted request has used up its records.
                if (reply.status < 400) {
                    request = await prepareRequest();
                }
                return reply;
            },
        );
    },
);

describeRoutes(
    "a malformed query parameter is handled by",
    route => route.query,
    async prepareRequest => {
        const request = await prepareRequest();
        const names = listFieldPaths(request.route.query).flat();
        await checkProperty(
            fc.tuple(fc.constantFrom(...names), malformedValue),
            names.length * RUNS_PER_FIELD,
            ([name, value]) => {
                const query = new URLSearchParams(request.query);
                query.delete(name);
                [value]
                    .flat()
                    .forEach(item => query.append(name, convertToText(item)));
                return sendSampleRequest({ ...request, query });
            },
        );
    },
);

describeRoutes(
    "a forged cursor is handled by",
    route => route.query?.fields.cursor,
    async prepareRequest => {
        const request = await prepareRequest();
        const { cursor } = (await sendSampleRequest(request)).body;
        // A list's cursor holds one or two values; a catalogue's is read only if its epoch is intact.
        const validPositions = cursor
            ? [JSON.parse(Buffer.from(cursor, "base64url"))]
            : [[1], ["2027-01-01T00:00:00Z", request.client.user.id]];
        const forgedPosition = fc
            .tuple(fc.constantFrom(...validPositions), fc.nat(), malformedValue)
            .map(([position, index, value]) =>
                position.with(index % position.length, value),
            );
        await checkProperty(forgedPosition, CURSOR_RUN_COUNT, position =>
            sendSampleRequest({
                ...request,
                query: { ...request.query, cursor: encodeCursor(position) },
            }),
        );
    },
);

describeRoutes(
    "a malformed path is refused by",
    route => route.url.includes(":"),
    async prepareRequest => {
        const request = await prepareRequest();
        for (const name of Object.keys(request.params)) {
            for (const id of MALFORMED_PATH_IDS) {
                const reply = await sendSampleRequest({
                    ...request,
                    params: { ...request.params, [name]: id },
                });
                assert.ok(reply.status >= 400, `${name}=${id} was accepted`);
                assertHandled(reply, id);
            }
        }
    },
);

describeRoutes(
    "a body that is not a JSON object is handled by",
    route => route.method !== "GET",
    async prepareRequest => {
        const request = await prepareRequest();
        for (const [contentType, body] of MALFORMED_BODIES) {
            const response = await fetch(
                server.url + buildRequestPath(request),
                {
                    method: request.route.method,
                    headers: {
                        authorization: `Bearer ${request.client.token}`,
                        "content-type": contentType,
                    },
                    body,
                },
            );
            assertHandled(
                { status: response.status, body: await response.json() },
                [contentType, body],
            );
        }
    },
);

for (const [description, path] of [
    ["an unknown address", "/unknown"],
    ["a plain request to the WebSocket's address", "/live"],
]) {
    test(`${description} is refused with a code and a message`, async () => {
        const { admin } = await createTestShop(server);

        const reply = await admin.sendRequest("GET", path);

        assert.ok(reply.status >= 400);
        assertHandled(reply, path);
    });
}
