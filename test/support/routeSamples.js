import { randomUUID } from "node:crypto";
import { addDays, getBusinessDay } from "../../server/clock.js";
import { REPORTS } from "../../server/reports/definitions.js";
import { buildProductBody } from "./sampleRecords.js";
import { buildLine, buildSaleBody, TEST_PASSWORD } from "./testShop.js";

const buildEmptySample = () => ({});

const buildBranchSample = ({ branchId }) => ({ query: { branchId } });

const buildReportSample = ({ branchId }) => {
    const today = getBusinessDay(new Date(), "UTC");
    return {
        query: { branchId, from: addDays(today, -363), to: addDays(today, 1) },
    };
};

/** A request whose path names the record that `addRecord(records)` resolves to. */
const defineRecordSample =
    (addRecord, body) =>
    async ({ records }) => ({
        params: { id: (await addRecord(records)).id },
        body,
    });

const defineImportSample =
    csvText =>
    ({ branchId }) => {
        const body = new FormData();
        body.append("file", new Blob([csvText]), "sample.csv");
        return { query: { branchId }, body };
    };

const addDebtor = records => records.addCustomer({ balance: "500.00" });

const addApprovalRequest = async records =>
    (await records.addWaitingSale()).approval;

/** For each route, a function from `{records, shop, client, branchId}` to a valid `{params?, query?, body?}`. */
export const ROUTE_SAMPLES = {
    "GET /health": buildEmptySample,
    "GET /config": buildEmptySample,
    "GET /openapi.json": buildEmptySample,

    "POST /auth/login": ({ client }) => ({ body: client.credentials }),
    "POST /auth/logout": buildEmptySample,
    "GET /auth/profile": buildEmptySample,
    "POST /auth/password": () => ({
        body: { currentPassword: TEST_PASSWORD, password: TEST_PASSWORD },
    }),
    "POST /auth/reset-code": () => ({ body: { email: "nobody@shop.test" } }),
    "POST /auth/reset-password": async ({ records, client }) => ({
        body: { ...client.credentials, code: await records.addResetCode() },
    }),

    "PATCH /organization": () => ({ body: { name: "Test Shop" } }),
    "GET /branches": buildEmptySample,
    "POST /branches": () => ({ body: { name: "Sample branch" } }),
    "PATCH /branches/:id": ({ branchId }) => ({
        params: { id: branchId },
        body: { active: true },
    }),
    "GET /users": buildEmptySample,
    "POST /users": ({ branchId }) => ({
        body: {
            name: "Sample clerk",
            email: `${randomUUID()}@shop.test`,
            password: TEST_PASSWORD,
            role: "clerk",
            branchIds: [branchId],
        },
    }),
    "PATCH /users/:id": ({ shop }) => ({
        params: { id: shop.clerk.user.id },
        body: { name: "Renamed clerk" },
    }),
    "POST /users/:id/sign-out": defineRecordSample(
        async records => (await records.addUser("clerk")).user,
    ),
    "GET /deletion-requests": buildEmptySample,
    "POST /deletion-requests": () => ({ body: {} }),
    "POST /deletion-requests/:id/complete": defineRecordSample(records =>
        records.addDeletionRequest(),
    ),
    "GET /dashboard": buildBranchSample,

    "GET /products": buildBranchSample,
    "GET /products/:id": defineRecordSample(records => records.addProduct()),
    "POST /products": () => ({ body: buildProductBody() }),
    "PATCH /products/:id": defineRecordSample(records => records.addProduct(), {
        price: "110.00",
    }),
    "DELETE /products/:id": defineRecordSample(records =>
        records.addUnstockedProduct(),
    ),
    "PUT /products/:id/stock/:branchId": async ({ records, branchId }) => ({
        params: { id: (await records.addProduct()).id, branchId },
        body: { minQuantity: "3" },
    }),
    "GET /catalogue/changes": buildBranchSample,
    "POST /imports/products": defineImportSample(
        "SKU,Name,Unit,Price,Cost\nIMPORTED-1,Imported product,each,2.50,1.20\n",
    ),
    "POST /imports/customers": defineImportSample(
        "Name,Phone\nImported customer,555 0100\n",
    ),
    "GET /exports/products": buildBranchSample,

    "GET /movements": buildBranchSample,
    "POST /movements": async ({ records, branchId }) => ({
        body: {
            productId: (await records.addProduct()).id,
            branchId,
            type: "out",
            quantity: "1",
            reason: "Damaged",
        },
    }),
    "GET /counts/draft": buildBranchSample,
    "PUT /counts/draft/lines": async ({ records }) => ({
        body: await records.buildCountLineBody(),
    }),
    "DELETE /counts/draft/lines/:id": defineRecordSample(records =>
        records.addCountLine(),
    ),
    "POST /counts": async ({ records }) => ({
        body: { branchId: (await records.addCountLine()).branchId },
    }),
    "GET /counts/:id": defineRecordSample(records => records.addCount()),

    "GET /promotions": buildEmptySample,
    "POST /promotions": async ({ records }) => ({
        body: await records.buildPromotionBody(),
    }),
    "PATCH /promotions/:id": defineRecordSample(
        records => records.addPromotion(),
        { active: false },
    ),

    "GET /shifts": buildBranchSample,
    "POST /shifts": ({ branchId }) => ({
        body: { branchId, openingFloat: "500.00" },
    }),
    "GET /shifts/:id": defineRecordSample(records => records.openShift()),
    "GET /shifts/:id/transactions": async ({ records }) => ({
        params: { id: (await records.addSale()).shiftId },
    }),
    "POST /shifts/:id/cash-movements": defineRecordSample(
        records => records.openShift(),
        { type: "cash_out", amount: "50.00", reason: "Bank deposit" },
    ),
    "POST /shifts/:id/close": defineRecordSample(
        records => records.openShift(),
        { countedCash: "490.00" },
    ),

    "POST /sales": async ({ records }) => ({
        body: buildSaleBody(
            await records.openShift(),
            [buildLine(await records.addProduct())],
            { discount: { kind: "percent", value: "10" } },
        ),
    }),
    "GET /sales": buildBranchSample,
    "GET /sales/:id": defineRecordSample(records => records.addSale()),
    "POST /sales/:id/withdraw": defineRecordSample(records =>
        records.addWaitingSale(),
    ),
    "POST /sales/:id/void": defineRecordSample(records => records.addSale(), {
        reason: "Entered twice",
    }),
    "POST /sales/:id/returns": async ({ records }) => {
        const { id, shiftId, lines } = await records.addSale();
        return {
            params: { id },
            body: {
                shiftId,
                method: "cash",
                reason: "Wrong size",
                lines: [{ lineId: lines[0].id, qty: "1", restock: true }],
            },
        };
    },
    "POST /refused-sales": ({ branchId }) => ({
        body: {
            id: randomUUID(),
            branchId,
            total: "100.00",
            reason: "That shift was not found.",
            description: "1 × Sample product: 100.00",
            sale: "{}",
        },
    }),
    "POST /abandoned-sales": ({ branchId }) => ({
        body: { id: randomUUID(), branchId },
    }),

    "GET /approvals": buildBranchSample,
    "POST /approvals/:id/approve": defineRecordSample(addApprovalRequest, {}),
    "POST /approvals/:id/reject": defineRecordSample(addApprovalRequest),

    "GET /customers": buildEmptySample,
    "POST /customers": () => ({ body: { name: "Sample customer" } }),
    "GET /customers/:id": defineRecordSample(addDebtor),
    "PATCH /customers/:id": defineRecordSample(addDebtor, {
        phone: "555 0100",
    }),
    "DELETE /customers/:id": defineRecordSample(records =>
        records.addCustomer(),
    ),
    "GET /customers/:id/ledger": defineRecordSample(addDebtor),
    "POST /customers/:id/payments": async ({ records, branchId }) => ({
        params: { id: (await addDebtor(records)).id },
        body: { branchId, method: "cash", amount: "300.00" },
    }),

    "GET /orders": buildBranchSample,
    "POST /orders": async ({ records }) => ({
        body: await records.buildOrderBody(),
    }),
    "POST /orders/suggestions": ({ branchId }) => ({ body: { branchId } }),
    "GET /orders/:id": defineRecordSample(records =>
        records.addOrder(["send", "deliver", "receive"]),
    ),
    "PUT /orders/:id": async ({ records }) => ({
        params: { id: (await records.addOrder()).id },
        body: await records.buildOrderBody(),
    }),
    "POST /orders/:id/send": defineRecordSample(records => records.addOrder()),
    "POST /orders/:id/assign": async ({ records, shop }) => ({
        params: { id: (await records.addOrder()).id },
        body: { driverId: shop.driver.user.id },
    }),
    "POST /orders/:id/deliver": defineRecordSample(records =>
        records.addOrder(["send"]),
    ),
    "POST /orders/:id/receive": async ({ records }) => {
        const order = await records.addOrder(["send", "deliver"]);
        return {
            params: { id: order.id },
            body: records.buildReceivingBody(order),
        };
    },
    "POST /orders/:id/cancel": defineRecordSample(records =>
        records.addOrder(),
    ),
    "GET /drivers": buildEmptySample,

    ...Object.fromEntries(
        Object.keys(REPORTS).flatMap(name => [
            [`GET /reports/${name}`, buildReportSample],
            [`GET /exports/${name}`, buildReportSample],
        ]),
    ),

    "GET /flags": buildBranchSample,
    "POST /flags/:id/seen": defineRecordSample(records => records.addFlag(), {
        note: "Checked",
    }),
    "GET /notifications": buildEmptySample,
    "POST /notifications/read": () => ({ body: {} }),
};
