import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import sql from "sql-template-tag";
import { addDays } from "../../server/clock.js";
import { buildRecordSet } from "../../server/database/statements.js";
import { TOTAL_PERIODS } from "../../server/reports/rollup.js";
import { insertBulkProducts } from "../support/bulkProducts.js";
import { setUpTestServer } from "../support/testServer.js";
import { createTestShop } from "../support/testShop.js";

const SEED = 20270108;

const server = await setUpTestServer();

/** Stores `dayTotals` (`{scopeId, productId, startDay, total}`, with a branch as the scope) as the rollup would. */
const storeTotals = (shop, dayTotals) =>
    server.db.execute(sql`
        insert into product_totals (scope_id, product_id, period, start_day, total, qty)
        select scopes.id, product_id, periods.period, date_trunc(periods.period, start_day::timestamp), sum(total), sum(total)
        from ${buildRecordSet("product_totals", dayTotals)},
            lateral (values (scope_id), (${shop.orgId}::uuid)) as scopes (id),
            ${TOTAL_PERIODS}
        group by 1, 2, 3, 4`);

const listRanking = async (client, query) => {
    const { items } = await client.get(
        `/reports/top-products?${new URLSearchParams(query)}`,
    );
    return items.map(({ productId, total }) => [productId, Number(total)]);
};

const rankDayTotals = (dayTotals, { from, to, limit }) => {
    const totals = new Map();
    for (const { productId, startDay, total } of dayTotals) {
        if (from <= startDay && startDay <= to) {
            totals.set(productId, (totals.get(productId) ?? 0) + total);
        }
    }
    return [...totals]
        .filter(([, total]) => total !== 0)
        .sort(
            ([leftId, leftTotal], [rightId, rightTotal]) =>
                rightTotal - leftTotal || (leftId < rightId ? -1 : 1),
        )
        .slice(0, limit);
};

test("a product leads a range although its sales were returned after it", async () => {
    const shop = await createTestShop(server);
    const [returned, steady] = await insertBulkProducts(
        server.db,
        shop.orgId,
        2,
    );
    const others = await Promise.all([shop.addProduct(), shop.addProduct()]);
    await storeTotals(
        shop,
        [
            [returned, "2026-03-02", 900],
            [returned, "2026-03-20", -900],
            [steady, "2026-03-02", 500],
            ...others.map(product => [product, "2026-03-02", 400]),
        ].map(([product, startDay, total]) => ({
            scopeId: shop.branchId,
            productId: product.id,
            startDay,
            total,
        })),
    );

    assert.deepEqual(
        await listRanking(shop.admin, {
            from: "2026-03-01",
            to: "2026-03-10",
            limit: 1,
        }),
        [[returned.id, 900]],
    );
});

test("the first products of any range are those that adding up its days gives", async () => {
    const shop = await createTestShop(server);
    const branchIds = [shop.branchId, shop.otherBranchId];
    // With a third branch, this manager's report adds up two scopes instead of reading the organization's.
    await shop.admin.post("/branches", { name: "B3" });
    const manager = await shop.addUser("manager", { branchIds });
    const products = await insertBulkProducts(server.db, shop.orgId, 60);
    const dayArbitrary = fc
        .noBias(fc.nat(800))
        .map(dayCount => addDays("2024-11-01", dayCount));
    const dayTotals = fc.sample(
        fc.record({
            scopeId: fc.constantFrom(...branchIds),
            productId: fc.constantFrom(...products.map(({ id }) => id)),
            startDay: dayArbitrary,
            total: fc.integer({ min: -8, max: 40 }),
        }),
        { seed: SEED, numRuns: 3000, unbiased: true },
    );
    await storeTotals(shop, dayTotals);

    await fc.assert(
        fc.asyncProperty(
            fc.constantFrom(shop.admin, manager),
            dayArbitrary,
            fc.constantFrom(0, 1, 6, 30, 91, 92, 364, 700),
            fc.integer({ min: 1, max: 12 }),
            async (client, from, dayCount, limit) => {
                const query = { from, to: addDays(from, dayCount), limit };
                assert.deepEqual(
                    await listRanking(client, query),
                    rankDayTotals(dayTotals, query),
                );
            },
        ),
        { seed: SEED, numRuns: 100 },
    );
});
