import Big from "big.js";
import sql from "sql-template-tag";
import { indexRecords } from "../../rules/collections.js";
import { RuleError } from "../../rules/errors.js";
import { formatQuantity } from "../../rules/format.js";
import { sumDecimals, toMoney } from "../../rules/money.js";
import {
    hasTransferShortfall,
    matchReceivedLines,
} from "../../rules/orders.js";
import { calculateAverageCost } from "../../rules/stock.js";
import { lockProducts } from "../catalogue/products.js";
import { buildRecordSet } from "../database/statements.js";
import { raiseFlags } from "../flags/flags.js";
import { moveStock } from "../stock/moveStock.js";
import { buildShortageFlags } from "../stock/shortageFlags.js";
import { lockOrderForAction } from "./orderQueries.js";
import { recordOrderStatus } from "./orderStatus.js";

const updateAverageCosts = async (tx, user, lines) => {
    const costedLines = lines.filter(
        line => line.unitCost !== null && Big(line.qtyReceived).gt(0),
    );
    const linesByProductId = indexRecords(costedLines, "productId");
    const productIds = [...linesByProductId.keys()];
    await lockProducts(tx, user, productIds, sql`for no key update`);
    const products = await tx.queryRows(sql`
        select id, cost, (select coalesce(sum(quantity), 0) from stock where product_id = products.id) as on_hand
        from products
        where id = any (${productIds})`);
    const costs = products.map(product => ({
        id: product.id,
        cost: calculateAverageCost(product, linesByProductId.get(product.id)),
    }));
    await tx.execute(sql`
        update products set cost = change.cost
        from ${buildRecordSet("products", costs)} as change
        where products.id = change.id`);
};

const receiveFromSupplier = async (tx, user, order, lines) => {
    await updateAverageCosts(tx, user, lines);
    await moveStock(tx, user, {
        changes: lines.map(({ productId, qtyReceived }) => ({
            productId,
            branchId: order.toBranchId,
            type: "in",
            quantity: qtyReceived,
            reason: `Order ${order.number}`,
        })),
        refId: order.id,
    });
};

const buildLossFlags = async (tx, user, lostLines) => {
    if (lostLines.length === 0) {
        return [];
    }
    const products = await lockProducts(
        tx,
        user,
        lostLines.map(line => line.productId),
    );
    const costsById = new Map(products.map(({ id, cost }) => [id, cost]));
    const descriptions = lostLines.map(
        line => `${formatQuantity(line.qtyMissing)} × ${line.name}`,
    );
    return [
        {
            kind: "transit_loss",
            amount: toMoney(
                sumDecimals(
                    lostLines.map(line =>
                        line.qtyMissing.times(costsById.get(line.productId)),
                    ),
                ),
            ),
            message: `Lost in transit: ${descriptions.join(", ")}.`,
        },
    ];
};

const receiveTransfer = async (tx, user, order, lines, shortfall) => {
    const isLost = shortfall === "lost";
    const lossFlags = await buildLossFlags(
        tx,
        user,
        lines.filter(line => isLost && line.qtyMissing.gt(0)),
    );
    const reason = `Transfer ${order.number}`;
    const changes = lines.flatMap(
        ({ productId, qtyOrdered, qtyReceived, qtyMissing }) => {
            const source = { productId, branchId: order.fromBranchId };
            return [
                {
                    ...source,
                    type: "transfer_out",
                    quantity: Big(qtyReceived).neg(),
                    reserved: Big(qtyOrdered).neg(),
                    reason,
                },
                {
                    ...source,
                    type: "out",
                    quantity: isLost ? qtyMissing.neg() : 0,
                    reason: `${reason}: lost in transit`,
                },
                {
                    productId,
                    branchId: order.toBranchId,
                    type: "transfer_in",
                    quantity: qtyReceived,
                    reason,
                },
            ];
        },
    );
    const shortages = await moveStock(tx, user, {
        changes,
        refId: order.id,
        onShortage: "adjust",
    });
    await raiseFlags(
        tx,
        {
            orgId: order.orgId,
            branchId: order.fromBranchId,
            userId: user.id,
            refId: order.id,
        },
        [
            ...lossFlags,
            ...buildShortageFlags("transfer_shortage", shortages, lines),
        ],
    );
};

export const receiveOrder = async (tx, user, orderId, input) => {
    const order = await lockOrderForAction(tx, user, orderId, "receive");
    const lines = matchReceivedLines(order, input.lines);
    const hasShortfall = hasTransferShortfall(order, lines);
    if (hasShortfall && !input.shortfall) {
        throw new RuleError(
            "shortfall_required",
            "Say whether the missing goods were lost or returned.",
        );
    }
    const shortfall = hasShortfall ? input.shortfall : null;

    if (order.kind === "transfer") {
        await receiveTransfer(tx, user, order, lines, shortfall);
    } else {
        await receiveFromSupplier(tx, user, order, lines);
    }
    await tx.execute(sql`
        update order_lines set qty_received = received.qty_received, unit_cost = received.unit_cost
        from ${buildRecordSet("order_lines", input.lines)} as received
        where order_lines.order_id = ${orderId} and order_lines.product_id = received.product_id`);
    await recordOrderStatus(tx, user, orderId, {
        status: "received",
        shortfall,
    });
};
