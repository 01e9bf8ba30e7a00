import { isDeepStrictEqual } from "node:util";
import sql from "sql-template-tag";

const CHARGED_STATUSES = ["completed", "voided"];

const STORED_SALES_QUERY = sql`
    select id, status,
        array(select kind from flags where ref_id = sales.id) as flag_kinds,
        json_build_object(
            'totalCents', total * 100, 'centsByMethod', coalesce(cents_by_method, '{}'), 'shiftId', shift_id,
            'customerId', customer_id, 'soldThousandths', sold_quantity * 1000
        ) as charge
    from sales
    left join (
        select sale_id, json_object_agg(method, amount * 100) as cents_by_method
        from (select sale_id, method, sum(amount) as amount from payments where kind = 'sale' group by 1, 2) as sums
        group by sale_id
    ) as paid on sale_id = id
    left join (
        select ref_id, -sum(quantity) as sold_quantity from stock_movements where type = 'sale' group by ref_id
    ) as moved on ref_id = id`;

const STORED_CREATES_QUERY = sql`
    select id from returns
    union all select id from payments where kind = 'debt'
    union all select id from stock_movements where reason = 'Replenishment'
    union all select id from orders`;

const findChargedSaleViolation = (tally, talliedSale, storedSale) => {
    if (!CHARGED_STATUSES.includes(storedSale?.status)) {
        return "lost sale";
    }
    if (storedSale.status === "voided" && !tally.voidedIds.has(storedSale.id)) {
        return "sale voided by nobody";
    }
    return isDeepStrictEqual(storedSale.charge, talliedSale.charge)
        ? null
        : "sale differs from the charge";
};

// The flag must be the one that explains this sale; a stock shortage, for example, does not.
const findUnchargedSaleViolation = ({ outcome }, storedSale) => {
    const expectedFlagKind =
        outcome === "refused" ? "sale_refused" : "over_credit_limit";
    const isAccountedFor =
        !storedSale ||
        storedSale.status === "rejected" ||
        storedSale.flagKinds.includes(expectedFlagKind);
    return isAccountedFor ? null : "refused sale stored without a flag";
};

/** Compares the tally with the database in both directions, and lists `{kind, details}` for each difference. */
export const findSaleViolations = async (db, tally) => {
    const storedSales = await db.queryRows(STORED_SALES_QUERY);
    const storedSalesById = new Map(storedSales.map(sale => [sale.id, sale]));
    const violations = storedSales
        .filter(({ id }) => !tally.salesById.has(id))
        .map(storedSale => ({
            kind: "sale that no till made",
            details: storedSale,
        }));
    for (const [saleId, talliedSale] of tally.salesById) {
        const storedSale = storedSalesById.get(saleId);
        const wasCharged =
            talliedSale.outcome === "confirmed" ||
            (talliedSale.outcome === "waiting" &&
                tally.approvedIds.has(saleId));
        const kind = wasCharged
            ? findChargedSaleViolation(tally, talliedSale, storedSale)
            : findUnchargedSaleViolation(talliedSale, storedSale);
        if (kind) {
            violations.push({
                kind,
                details: { saleId, talliedSale, storedSale },
            });
        }
    }
    return violations;
};

/** Does the same for returns, debt payments, stock entries and transfers. */
export const findCreateViolations = async (db, { acceptanceByCreateId }) => {
    const storedIds = new Set(
        (await db.queryRows(STORED_CREATES_QUERY)).map(({ id }) => id),
    );
    return [
        ...[...acceptanceByCreateId]
            .filter(([id, wasAccepted]) => wasAccepted && !storedIds.has(id))
            .map(([id]) => ({ kind: "lost record", details: { id } })),
        ...[...storedIds]
            .filter(id => !acceptanceByCreateId.has(id))
            .map(id => ({
                kind: "record that nobody created",
                details: { id },
            })),
    ];
};
