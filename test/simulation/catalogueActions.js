// The manager's actions on stock, products and promotions. Each takes `{manager, random, shop}`.
import { randomUUID } from "node:crypto";
import { ignoreNotFound } from "./retryRequest.js";
import { formatCents } from "./tally.js";

const SOLD_PRODUCTS_PATH = "/products?q=SKU-";
const REORDER_QUANTITY = 3;
const PROMOTION_DURATION_MS = 5000;
const PROMOTION_TERMS = [
    { kind: "percent", value: "15" },
    { kind: "fixed", value: "0.75" },
    { kind: "buy_x_get_y", buyQty: 2, getQty: 1 },
];

/** Waits until a product is nearly sold out, so that sales meet shortages that then end. */
export const replenishStock = async ({ manager, random, shop }) => {
    const branchId = random.drawItem(shop.branchIds);
    const { items } = await manager.get(
        `${SOLD_PRODUCTS_PATH}&branchId=${branchId}`,
    );
    await Promise.all(
        items
            .filter(
                ({ quantity, reserved }) =>
                    quantity - reserved < REORDER_QUANTITY,
            )
            .map(({ id: productId }) =>
                manager.createTallied("/movements", {
                    productId,
                    branchId,
                    type: "in",
                    quantity: String(random.drawInteger(20, 120)),
                    reason: "Replenishment",
                }),
            ),
    );
};

export const transferStock = async ({ manager, random, shop }) => {
    const [fromBranchId, toBranchId] = random.drawBoolean(0.5)
        ? shop.branchIds
        : shop.branchIds.toReversed();
    const productIds = [
        ...new Set(
            Array.from({ length: 3 }, () => random.drawItem(shop.products).id),
        ),
    ];
    const { id } = await manager.createTallied("/orders", {
        kind: "transfer",
        fromBranchId,
        toBranchId,
        lines: productIds.map(productId => ({ productId, qtyOrdered: "5" })),
    });
    await manager.post(`/orders/${id}/send`, {});
    await manager.post(`/orders/${id}/receive`, {
        lines: productIds.map(productId => ({
            productId,
            qtyReceived: String(random.drawInteger(3, 5)),
        })),
        shortfall: random.drawItem(["lost", "returned"]),
    });
};

export const changePrice = ({ manager, random, shop }) =>
    manager.patch(`/products/${random.drawItem(shop.products).id}`, {
        price: formatCents(random.drawInteger(50, 3000)),
    });

/** Restores every archived product, because a delayed request can archive one again. */
export const archiveAndRestoreProduct = async ({ manager, random, shop }) => {
    await manager.patch(`/products/${random.drawItem(shop.products).id}`, {
        archived: true,
    });
    const { items } = await manager.get(SOLD_PRODUCTS_PATH);
    for (const { id } of items.filter(product => product.archived)) {
        await manager.patch(`/products/${id}`, { archived: false });
    }
};

/** Deletes the product that the previous call added, which the tills may hold by now, and adds another. */
export const replaceSeasonalProduct = async ({ manager }) => {
    const { items } = await manager.get("/products?q=seasonal");
    for (const product of items) {
        // A repeated deletion answers 404.
        await manager.delete(`/products/${product.id}`).catch(ignoreNotFound);
    }
    const id = randomUUID();
    await manager.post("/products", {
        id,
        sku: id,
        name: "Seasonal product",
        unit: "each",
        price: "1.00",
        cost: "0.50",
    });
};

export const startPromotion = ({ manager, random, shop }) =>
    manager.post("/promotions", {
        ...random.drawItem(PROMOTION_TERMS),
        id: randomUUID(),
        name: "Short promotion",
        productIds: [random.drawItem(shop.products).id],
        startsAt: new Date().toISOString(),
        endsAt: new Date(Date.now() + PROMOTION_DURATION_MS).toISOString(),
    });
