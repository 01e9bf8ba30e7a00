import { randomUUID } from "node:crypto";
import Big from "big.js";
import { createApiClient } from "../../dev/apiClient.js";
import { roundMoney, sumDecimals, toMoney } from "../../rules/money.js";
import { ROLE_LABELS, ROLES } from "../../rules/permissions.js";
import { hashPassword } from "../../server/auth/passwords.js";
import { createSession } from "../../server/auth/sessions.js";
import { postToLedger } from "../../server/customers/ledger.js";
import { insertRow, insertRows } from "../../server/database/inserts.js";

export const TEST_PASSWORD = "correct horse battery";

// Hashed once and inserted directly, because scrypt would dominate a shop per test.
const passwordHash = await hashPassword(TEST_PASSWORD);

const insertUser = async (
    server,
    orgId,
    { role, branchIds, name = ROLE_LABELS[role] },
) => {
    const { db } = server;
    const user = {
        id: randomUUID(),
        orgId,
        name,
        role,
        email: `${role}-${randomUUID().slice(0, 8)}@shop.test`,
    };
    await insertRow(db, "users", { ...user, passwordHash, createdAt: db.now });
    await insertRows(
        db,
        "user_branches",
        branchIds.map(branchId => ({ userId: user.id, branchId })),
    );
    const { token } = await createSession(db, user.id);
    return {
        ...createApiClient(server.url, token),
        user: { ...user, branchIds },
        credentials: { email: user.email, password: TEST_PASSWORD },
    };
};

/** Builds a sale line for `qty` of `product` at its price. */
export const buildLine = (product, qty = 1, fields = {}) => ({
    productId: product.id,
    qty: String(qty),
    unitPrice: product.price,
    ...fields,
});

/** Builds a POST /sales body. Unless `fields` has `payments`, the undiscounted amount is handed over in cash. */
export const buildSaleBody = (shift, lines, fields = {}) => ({
    id: randomUUID(),
    branchId: shift.branchId,
    shiftId: shift.id,
    lines,
    payments: [
        {
            method: "cash",
            amount: toMoney(
                sumDecimals(
                    lines.map(line =>
                        roundMoney(Big(line.qty).times(line.unitPrice)),
                    ),
                ),
            ),
        },
    ],
    ...fields,
});

/** The fields of a sale that charges `amount` to `customer`. */
export const buildAccountPayment = (customer, amount) => ({
    customerId: customer.id,
    payments: [{ method: "account", amount }],
});

/** Adds a user for each role to an existing organization, and returns the shop's clients and helpers. */
export const connectTestShop = async (
    server,
    { orgId, branchId, otherBranchId, timeZone },
) => {
    const addUser = (role, fields) =>
        insertUser(server, orgId, { role, branchIds: [branchId], ...fields });
    const clients = Object.fromEntries(
        await Promise.all(ROLES.map(async role => [role, await addUser(role)])),
    );
    const { admin } = clients;
    let productCount = 0;

    const addStock = (product, quantity, fields) =>
        admin.post("/movements", {
            productId: product.id,
            branchId,
            type: "in",
            quantity: String(quantity),
            ...fields,
        });

    return {
        ...clients,
        orgId,
        branchId,
        otherBranchId,
        addUser,
        addStock,

        addProduct: async ({ quantity = 100, minQuantity, ...fields } = {}) => {
            productCount += 1;
            const product = await admin.post("/products", {
                sku: `SKU-${productCount}`,
                name: `Product ${productCount}`,
                unit: "each",
                price: "100.00",
                cost: "60.00",
                ...fields,
            });
            if (quantity > 0) {
                await addStock(product, quantity);
            }
            if (minQuantity) {
                await admin.put(`/products/${product.id}/stock/${branchId}`, {
                    minQuantity,
                });
            }
            return product;
        },

        addCustomer: async ({ balance = 0, ...fields } = {}) => {
            const customer = await admin.post("/customers", {
                name: "Corner Café",
                creditLimit: "1000.00",
                ...fields,
            });
            const posting = {
                customerId: customer.id,
                branchId,
                amount: balance,
                source: "opening_balance",
            };
            await server.db.runTransaction(tx =>
                postToLedger(tx, { ...admin.user, timeZone }, [posting]),
            );
            return customer;
        },

        /** Opens a shift and adds `sell(lines, fields)` and `close(countedCash)`, which act as its user. */
        openShift: async (client = clients.cashier, fields) => {
            const shift = await client.post("/shifts", {
                branchId,
                openingFloat: "500.00",
                ...fields,
            });
            return {
                ...shift,
                sell: (lines, saleFields) =>
                    client.post(
                        "/sales",
                        buildSaleBody(shift, lines, saleFields),
                    ),
                close: (countedCash = "500.00") =>
                    client.post(`/shifts/${shift.id}/close`, { countedCash }),
            };
        },

        getStock: async (product, stockBranchId = branchId) => {
            const { quantity, reserved } = await admin.get(
                `/products/${product.id}?branchId=${stockBranchId}`,
            );
            return { quantity: Number(quantity), reserved: Number(reserved) };
        },

        getBalance: async customer =>
            (await admin.get(`/customers/${customer.id}`)).balance,

        listSales: async () => (await admin.get("/sales?limit=500")).items,

        listFlags: async () => (await admin.get("/flags")).items,
    };
};

/**
 * Creates an organization with the branches B1 (`branchId`) and B2 (`otherBranchId`), and an API
 * client for each role. All but the administrator work only at B1, where the helpers act by default.
 */
export const createTestShop = async (server, { timeZone = "UTC" } = {}) => {
    const [orgId, branchId, otherBranchId] = [
        randomUUID(),
        randomUUID(),
        randomUUID(),
    ];
    await insertRow(server.db, "organizations", {
        id: orgId,
        name: "Test Shop",
        currency: "USD",
        timeZone,
        createdAt: server.db.now,
    });
    await insertRows(server.db, "branches", [
        { id: branchId, orgId, name: "B1" },
        { id: otherBranchId, orgId, name: "B2" },
    ]);

    return connectTestShop(server, {
        orgId,
        branchId,
        otherBranchId,
        timeZone,
    });
};
