import assert from "node:assert/strict";
import { beforeEach, describe, test } from "node:test";
import sql from "sql-template-tag";
import {
    assertBooksBalance,
    assertFields,
    assertRecords,
} from "../support/assertions.js";
import { setUpTestServer } from "../support/testServer.js";
import {
    buildAccountPayment,
    buildLine,
    createTestShop,
} from "../support/testShop.js";

const server = await setUpTestServer();
let shop, product, shift;

const setUpShop = async (time, timeZone) => {
    server.clock.setTime(time);
    shop = await createTestShop(server, { timeZone });
    product = await shop.addProduct({
        price: "116.00",
        cost: "60.00",
        taxRate: "16",
    });
    shift = await shop.openShift();
    await server.db.execute(sql`update sessions set expires_at = '2099-01-01'`);
};

beforeEach(() => setUpShop("2027-03-10T15:00:00Z", "America/Mexico_City"));

const getReport = (
    name,
    range = "from=2027-01-01&to=2027-12-31",
    client = shop.admin,
) => client.get(`/reports/${name}?${range}`);
const listReportItems = async (...args) => (await getReport(...args)).items;
const sellAt = (time, fields) => {
    server.clock.setTime(time);
    return shift.sell([buildLine(product)], fields);
};
const returnOneUnit = sale =>
    shop.manager.post(`/sales/${sale.id}/returns`, {
        shiftId: shift.id,
        method: "cash",
        reason: "Unwanted",
        lines: [{ lineId: sale.lines[0].id, qty: "1", restock: true }],
    });

describe("days", () => {
    test("an evening sale counts on the shop's day, whenever it syncs", async () => {
        await sellAt("2027-03-12T18:00:00Z", {
            offline: true,
            createdAt: "2027-03-10T19:30:00-06:00",
        });
        assert.deepEqual(await listReportItems("sales-by-day"), [
            { day: "2027-03-10", total: "116.00", count: 1 },
        ]);
    });

    const clockChanges = [
        [
            "23-hour",
            "2027-03-14",
            [
                "2027-03-14T04:59:00Z",
                "2027-03-14T05:01:00Z",
                "2027-03-15T03:59:00Z",
                "2027-03-15T04:01:00Z",
            ],
        ],
        [
            "25-hour",
            "2027-11-07",
            [
                "2027-11-07T03:59:00Z",
                "2027-11-07T04:01:00Z",
                "2027-11-08T04:59:00Z",
                "2027-11-08T05:01:00Z",
            ],
        ],
    ];
    for (const [name, day, times] of clockChanges) {
        test(`a ${name} day runs from local midnight to local midnight`, async () => {
            await setUpShop("2027-03-13T12:00:00Z", "America/New_York");
            for (const time of times) {
                await sellAt(time);
            }
            assertRecords(await listReportItems("sales-by-day"), [
                { count: 1 },
                { day, count: 2 },
                { count: 1 },
            ]);
        });
    }

    test("a return counts on its own day", async () => {
        const sale = await sellAt("2027-03-10T18:00:00Z");
        server.clock.setTime("2027-03-11T18:00:00Z");
        await returnOneUnit(sale);
        assertRecords(await listReportItems("sales-by-day"), [
            { total: "116.00" },
            { day: "2027-03-11", total: "-116.00", count: 0 },
        ]);
    });
});

describe("totals", () => {
    test("the overview is net of discounts and returns", async () => {
        await returnOneUnit(
            await shift.sell([buildLine(product, 3)], {
                discount: { kind: "percent", value: "10" },
            }),
        );
        assertFields((await getReport("overview")).summary, {
            total: "208.80",
            count: 1,
            averageSale: "313.20",
            discounts: "34.80",
            returns: "104.40",
            tax: "28.80",
            margin: "60.00",
        });
    });

    test("the period before has the same number of days", async () => {
        for (const day of ["10", "11", "12", "13"]) {
            await sellAt(`2027-03-${day}T18:00:00Z`);
        }
        assertFields(
            (await getReport("overview", "from=2027-03-13&to=2027-03-14"))
                .summary,
            { total: "116.00", previousTotal: "232.00" },
        );
    });

    test("a void leaves every report, even after the totals were read", async () => {
        const sale = await shift.sell([buildLine(product)]);
        await getReport("overview");
        await shop.manager.post(`/sales/${sale.id}/void`, {
            reason: "Mistake",
        });
        for (const name of [
            "sales-by-day",
            "top-products",
            "payment-methods",
        ]) {
            assert.deepEqual(await listReportItems(name), []);
        }
    });

    test("payment methods are net of change and refunds", async () => {
        await returnOneUnit(
            await shift.sell([buildLine(product, 2)], {
                payments: [
                    { method: "card", amount: "32.00" },
                    { method: "cash", amount: "500.00" },
                ],
            }),
        );
        assert.deepEqual(await listReportItems("payment-methods"), [
            { method: "cash", total: "84.00" },
            { method: "card", total: "32.00" },
        ]);
    });

    test("top products rank by total, not quantity", async () => {
        const cheapProduct = await shop.addProduct({ price: "1.00" });
        await shift.sell([buildLine(cheapProduct, 50), buildLine(product)]);
        assertRecords(await listReportItems("top-products"), [
            { productId: product.id, total: "116.00" },
            { qty: "50.000", total: "50.00" },
        ]);
    });

    test("top products count exactly the days of a range that spans months", async () => {
        for (const day of [
            "03-19",
            "03-20",
            "03-31",
            "04-01",
            "04-30",
            "05-01",
            "05-10",
            "05-11",
        ]) {
            await sellAt(`2027-${day}T18:00:00Z`);
        }
        assertRecords(
            await listReportItems(
                "top-products",
                "from=2027-03-20&to=2027-05-10",
            ),
            [{ qty: "6.000" }],
        );
        assertRecords(
            await listReportItems(
                "top-products",
                "from=2027-04-01&to=2027-04-30",
            ),
            [{ qty: "2.000" }],
        );
        assertRecords(
            await listReportItems(
                "top-products",
                "from=2027-04-02&to=2027-05-30",
            ),
            [{ qty: "4.000" }],
        );
    });

    test("a manager's all branches are that manager's", async () => {
        await shift.sell([buildLine(product)]);
        const otherManager = await shop.addUser("manager", {
            branchIds: [shop.otherBranchId],
        });
        assert.deepEqual(
            await listReportItems("top-products", undefined, otherManager),
            [],
        );
    });

    test("shift differences match the closing summaries", async () => {
        await shift.close("490.00");
        assertRecords(await listReportItems("shift-differences"), [
            { shiftId: shift.id, difference: "-10.00" },
        ]);
    });

    test("stock is valued at cost", async () => {
        assertRecords(await listReportItems("stock-value"), [
            { name: "B1", total: "6000.00" },
            { name: "B2", total: "0.00" },
        ]);
    });
});

describe("ageing", () => {
    let customer;
    const chargeAt = time =>
        sellAt(time, buildAccountPayment(customer, "116.00"));

    beforeEach(async () => {
        customer = await shop.addCustomer();
        await chargeAt("2027-03-10T18:00:00Z");
    });

    test("a payment settles the oldest charge first", async () => {
        for (const day of ["03-11", "04-10", "05-10"]) {
            await chargeAt(`2027-${day}T18:00:00Z`);
        }
        server.clock.setTime("2027-06-09T18:00:00Z");
        await shop.cashier.post(`/customers/${customer.id}/payments`, {
            branchId: shop.branchId,
            method: "cash",
            amount: "100.00",
        });
        assertRecords(await listReportItems("receivables-ageing"), [
            {
                balance: "364.00",
                buckets: {
                    "0-30": "116.00",
                    "31-60": "116.00",
                    "61-90": "116.00",
                    "90+": "16.00",
                },
            },
        ]);
    });

    test("voiding a new charge does not make an old debt look new", async () => {
        const sale = await chargeAt("2027-07-01T18:00:00Z");
        await shop.manager.post(`/sales/${sale.id}/void`, {
            reason: "Mistake",
        });
        assertFields((await getReport("receivables-ageing")).summary.buckets, {
            "0-30": "0.00",
            "90+": "116.00",
        });
    });

    test("a past range leaves out later payments", async () => {
        server.clock.setTime("2027-04-02T18:00:00Z");
        await shop.cashier.post(`/customers/${customer.id}/payments`, {
            branchId: shop.branchId,
            method: "cash",
            amount: "116.00",
        });
        assertRecords(
            await listReportItems(
                "receivables-ageing",
                "from=2027-03-01&to=2027-03-31",
            ),
            [{ balance: "116.00" }],
        );
    });

    test("an archived debtor stays in it", async () => {
        await shop.manager.patch(`/customers/${customer.id}`, {
            archived: true,
        });
        assertRecords(await listReportItems("receivables-ageing"), [
            { customerId: customer.id },
        ]);
    });

    test("a branch's holds only the charges made there", async () => {
        assert.deepEqual(
            await listReportItems(
                "receivables-ageing",
                `from=2027-01-01&to=2027-12-31&branchId=${shop.otherBranchId}`,
            ),
            [],
        );
    });
});

describe("CSV exports", () => {
    const exportReport = name =>
        shop.manager.get(`/exports/${name}?from=2027-01-01&to=2027-12-31`);

    test("a name that starts a formula stays text", async () => {
        await shift.sell([buildLine(await shop.addProduct({ name: "=1+1" }))]);
        assert.match(await exportReport("top-products"), /,'=1\+1,/);
    });

    test("a negative amount stays a number", async () => {
        await shift.close("490.00");
        assert.match(
            await exportReport("shift-differences"),
            /,500\.00,490\.00,-10\.00/,
        );
    });
});

test("the books balance after these reports", () => assertBooksBalance(server));
