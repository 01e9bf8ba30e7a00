import { randomUUID } from "node:crypto";
import { hashPassword } from "../../server/auth/passwords.js";
import { insertRow } from "../../server/database/inserts.js";
import { buildAccountPayment, buildLine } from "./testShop.js";

/** The cost of every sample product. No other sample amount equals it. */
export const SAMPLE_COST = "43.21";

const RESET_CODE = "12345678";
const resetCodeHash = await hashPassword(RESET_CODE);

export const buildProductBody = () => ({
    sku: randomUUID(),
    name: "Sample product",
    unit: "each",
    price: "100.00",
    cost: SAMPLE_COST,
});

/**
 * Returns functions that add new records at `shop.branchId`. A shift is `client`'s own if its role
 * runs shifts, and so is a delivery if it is a driver.
 */
export const createSampleRecords = ({ db, shop, client }) => {
    const { admin, branchId } = shop;
    const { role } = client.user;
    const addUser = userRole =>
        shop.addUser(userRole, { branchIds: [branchId] });
    const addUnstockedProduct = () =>
        admin.post("/products", buildProductBody());

    const addProduct = async () => {
        const product = await addUnstockedProduct();
        await shop.addStock(product, 100, { branchId });
        return product;
    };

    const openShift = async () =>
        shop.openShift(
            ["clerk", "driver"].includes(role)
                ? await addUser("cashier")
                : client,
            { branchId },
        );

    const addSale = async fields =>
        (await openShift()).sell([buildLine(await addProduct())], fields);

    const buildOrderBody = async () => ({
        kind: "replenishment",
        supplierName: "Sample supplier",
        toBranchId: branchId,
        lines: [
            { productId: (await addUnstockedProduct()).id, qtyOrdered: "5" },
        ],
    });

    const buildReceivingBody = order => ({
        lines: order.lines.map(({ productId }) => ({
            productId,
            qtyReceived: "5",
            unitCost: SAMPLE_COST,
        })),
    });

    /** Drafts an order and takes it through `actions`, such as `["send", "deliver"]`. */
    const addOrder = async (actions = []) => {
        const driver = role === "driver" ? client : shop.driver;
        const order = await admin.post("/orders", {
            ...(await buildOrderBody()),
            driverId: driver.user.id,
        });
        for (const action of actions) {
            await admin.post(
                `/orders/${order.id}/${action}`,
                action === "receive" ? buildReceivingBody(order) : {},
            );
        }
        return order;
    };

    const buildPromotionBody = async () => ({
        name: "Sample promotion",
        kind: "percent",
        value: "10",
        productIds: [(await addUnstockedProduct()).id],
        startsAt: "2020-01-01T00:00:00Z",
        endsAt: "2020-02-01T00:00:00Z",
        active: true,
    });

    const buildCountLineBody = async () => ({
        branchId,
        productId: (await addProduct()).id,
        countedQty: "98",
    });

    const addCountLine = async () =>
        admin.put("/counts/draft/lines", await buildCountLineBody());

    const addCount = async () => {
        await addCountLine();
        return admin.post("/counts", { branchId });
    };

    return {
        addUser,
        addUnstockedProduct,
        addProduct,
        openShift,
        addSale,
        buildOrderBody,
        buildReceivingBody,
        addOrder,
        buildPromotionBody,
        buildCountLineBody,
        addCountLine,
        addCount,
        addCustomer: shop.addCustomer,
        addPromotion: async () =>
            admin.post("/promotions", await buildPromotionBody()),
        addWaitingSale: async () =>
            addSale(
                buildAccountPayment(
                    await shop.addCustomer({ creditLimit: "0" }),
                    "100.00",
                ),
            ),
        addDeletionRequest: async () =>
            (await addUser("clerk")).post("/deletion-requests", {}),
        addFlag: async () => {
            await addCount();
            return (await admin.get(`/flags?branchId=${branchId}&limit=1`))
                .items[0];
        },
        addResetCode: async () => {
            await insertRow(db, "password_resets", {
                userId: client.user.id,
                codeHash: resetCodeHash,
                createdAt: db.now,
            });
            return RESET_CODE;
        },
    };
};
