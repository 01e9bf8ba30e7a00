import assert from "node:assert/strict";
import { after, before, describe, test } from "node:test";
import { createApiClient } from "../../dev/apiClient.js";
import { EXPECTED_STATUSES } from "../support/accessExpectations.js";
import { SAMPLE_COST } from "../support/sampleRecords.js";
import {
    HTTP_ROUTES,
    prepareSampleRequest,
    sendSampleRequest,
} from "../support/sampleRequests.js";
import { startSmtpServer } from "../support/smtpServer.js";
import { setUpTestServer } from "../support/testServer.js";
import { createTestShop } from "../support/testShop.js";

const ROLES = ["admin", "manager", "cashier", "clerk", "driver"];
const ORGANIZATION_WIDE_URLS = [
    "/auth/profile",
    "/branches",
    "/catalogue/changes",
    "/customers",
    "/deletion-requests",
    "/drivers",
    "/exports/products",
    "/products",
    "/promotions",
    "/users",
];
const LIST_ROUTES = HTTP_ROUTES.filter(
    ({ method, url }) => method === "GET" && !url.includes(":"),
);
const WRITE_ROUTES = HTTP_ROUTES.filter(({ method }) => method !== "GET");
const CREATE_ROUTES = HTTP_ROUTES.filter(
    ({ name }) => EXPECTED_STATUSES[name]?.admin === 201,
);

const smtp = await startSmtpServer();
const server = await setUpTestServer({ SMTP_URL: smtp.url });
after(smtp.stop);

const isBranchScoped = route => !ORGANIZATION_WIDE_URLS.includes(route.url);

const selectOtherBranch = shop => ({ ...shop, branchId: shop.otherBranchId });

const prepareRequest = (shop, route, role) =>
    prepareSampleRequest({ db: server.db, shop, route, role });

/** Leaves `shop` with records of every kind at its branch. */
const sendEveryWrite = async shop => {
    for (const route of WRITE_ROUTES) {
        await sendSampleRequest(await prepareRequest(shop, route));
        // Preparing without sending leaves the earlier state too, such as a pending approval.
        await prepareRequest(shop, route);
    }
};

/** Lists who else sends a request that was prepared for `role`, and the status that each should get. */
const listOutsiders = async (shop, role, expected) =>
    role === "admin"
        ? [
              {
                  name: "no token",
                  client: createApiClient(server.url),
                  status: expected.noToken,
              },
              {
                  name: "another organization",
                  client: (await createTestShop(server)).admin,
                  status: expected.otherOrganization,
              },
          ]
        : [
              {
                  name: `${role} of another branch`,
                  client: await shop.addUser(role, {
                      branchIds: [shop.otherBranchId],
                  }),
                  status: expected[role] === 403 ? 403 : expected.otherBranch,
              },
          ];

const assertRoleAccess = async ({ shop, route, role, expected }) => {
    const callers = [
        ...(await listOutsiders(shop, role, expected)),
        { name: role, status: expected[role] },
    ];
    let request = null;
    for (const { name, client, status } of callers) {
        request ??= await prepareRequest(shop, route, role);
        const reply = await sendSampleRequest({
            ...request,
            client: client ?? request.client,
        });
        assert.equal(
            reply.status,
            status,
            `${name}: expected ${status}, got ${reply.status} (${reply.body.code})`,
        );
        // A refused request must have changed nothing, so it is still valid for the next caller.
        if (reply.status < 400) {
            request = null;
        }
    }
};

describe("each caller's status from", { concurrency: 4 }, () => {
    for (const route of HTTP_ROUTES) {
        test(route.name, async () => {
            const expected = EXPECTED_STATUSES[route.name];
            assert.ok(
                expected,
                `EXPECTED_STATUSES has no row for "${route.name}"`,
            );
            const shop = await createTestShop(server);

            for (const role of ROLES) {
                await assertRoleAccess({ shop, route, role, expected });
            }
        });
    }
});

describe("no cost or margin reaches", () => {
    let shop;
    before(async () => {
        shop = await createTestShop(server);
        await sendEveryWrite(shop);
    });

    for (const role of ["cashier", "driver"]) {
        test(`a ${role}`, async () => {
            for (const route of HTTP_ROUTES.filter(
                ({ url }) => url !== "/openapi.json",
            )) {
                const request = await prepareRequest(shop, route, role);
                if (route.body?.fields.manager) {
                    request.body = {
                        ...request.body,
                        manager: shop.manager.credentials,
                    };
                }

                const replyText = JSON.stringify(
                    (await sendSampleRequest(request)).body,
                );

                assert.doesNotMatch(
                    replyText,
                    /"\w*(cost|margin)\w*":/i,
                    route.name,
                );
                assert.ok(!replyText.includes(`"${SAMPLE_COST}"`), route.name);
            }
        });
    }
});

describe("a branch's records change no list, report or total of", () => {
    // A catalogue cursor changes with every transaction in the database.
    const readWithoutCursor = async request => {
        const { body } = await sendSampleRequest(request);
        return {
            route: request.route.name,
            body: body.cursor ? body.tables : body,
        };
    };

    const assertListsUnchanged = async ({
        shop,
        outsiderShop,
        role,
        listRoutes,
    }) => {
        const requests = [];
        for (const route of listRoutes) {
            const request = await prepareRequest(outsiderShop, route, role);
            const { branchId: _branchId, ...allBranchesQuery } =
                request.query ?? {};
            requests.push(request, { ...request, query: allBranchesQuery });
        }
        const repliesBefore = await Promise.all(
            requests.map(readWithoutCursor),
        );

        await sendEveryWrite(shop);

        assert.deepEqual(
            await Promise.all(requests.map(readWithoutCursor)),
            repliesBefore,
        );
    };

    test("another organization", async () => {
        await assertListsUnchanged({
            shop: await createTestShop(server),
            outsiderShop: await createTestShop(server),
            role: "admin",
            listRoutes: LIST_ROUTES,
        });
    });

    test("another branch's manager", async () => {
        const shop = await createTestShop(server);
        await assertListsUnchanged({
            shop,
            outsiderShop: selectOtherBranch(shop),
            role: "manager",
            listRoutes: LIST_ROUTES.filter(isBranchScoped),
        });
    });
});

describe("a create reveals nothing when it replays the id of", () => {
    const assertReplayRevealsNothing = async ({
        shop,
        outsiderShop,
        role,
        route,
    }) => {
        const { body: record } = await sendSampleRequest(
            await prepareRequest(shop, route),
        );
        const request = await prepareRequest(outsiderShop, route, role);

        const { status, body } = await sendSampleRequest({
            ...request,
            body: { ...request.body, id: record.id },
        });

        if ([403, 404, 409].includes(status)) {
            assert.deepEqual(Object.keys(body), ["code", "message"]);
        } else {
            // Where ids are kept per branch, the outsider has made a record of their own.
            assert.deepEqual(
                { status, body },
                { status: 201, body: { id: record.id } },
            );
        }
    };

    for (const route of CREATE_ROUTES) {
        test(`another organization's record: ${route.name}`, async () => {
            await assertReplayRevealsNothing({
                shop: await createTestShop(server),
                outsiderShop: await createTestShop(server),
                role: "admin",
                route,
            });
        });
    }

    for (const route of CREATE_ROUTES.filter(isBranchScoped)) {
        test(`another branch's record: ${route.name}`, async () => {
            const shop = await createTestShop(server);
            await assertReplayRevealsNothing({
                shop,
                outsiderShop: selectOtherBranch(shop),
                role: "manager",
                route,
            });
        });
    }
});
