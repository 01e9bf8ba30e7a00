import { addMinutes } from "../../server/clock.js";
import { createOrganization } from "../../server/organization/organizations.js";
import { signInApiClient } from "../apiClient.js";
import { DEMO_BRANCH_NAMES, DEMO_LOGINS, DEMO_PASSWORD } from "./logins.js";
import { buildDemoProducts } from "./products.js";

const CREDIT_LIMITS = {
    "Corner Café": 600,
    "Harbour Guesthouse": 1500,
    "Hillside School Kitchen": 1000,
    "Bistró Azul": 800,
    "Rowing Club": 400,
    "Little Oaks Nursery": 500,
};

const createRecords = async (client, path, records) => {
    const createdRecords = [];
    for (const record of records) {
        createdRecords.push(await client.post(path, record));
    }
    return createdRecords;
};

const createStaff = async (server, admin, branches) => {
    const { admin: _admin, ...logins } = DEMO_LOGINS;
    const entries = Object.entries(logins).map(
        async ([key, { branchIndexes, ...login }]) => {
            const user = {
                ...login,
                password: DEMO_PASSWORD,
                branchIds: branchIndexes.map(index => branches[index].id),
            };
            await admin.post("/users", user);
            return [key, await signInApiClient(server.url, user)];
        },
    );
    return Object.fromEntries(await Promise.all(entries));
};

const stockBranch = async (admin, branchId, products, random) => {
    for (const { id: productId } of products) {
        await admin.put(`/products/${productId}/stock/${branchId}`, {
            minQuantity: random.drawInteger(4, 12),
        });
        await admin.post("/movements", {
            productId,
            branchId,
            type: "in",
            quantity: random.drawInteger(55, 120),
            reason: "Opening stock",
        });
    }
};

const buildPromotions = (products, now) => {
    const findIds = pattern =>
        products.filter(({ name }) => pattern.test(name)).map(({ id }) => id);
    const period = { startsAt: now, endsAt: addMinutes(now, 365 * 24 * 60) };
    return [
        {
            ...period,
            name: "3 for 2",
            kind: "buy_x_get_y",
            buyQty: 2,
            getQty: 1,
            productIds: findIds(/coffee|chocolate/),
        },
        {
            ...period,
            name: "Wine 15% off",
            kind: "percent",
            value: "15",
            productIds: findIds(/wine/),
        },
        {
            ...period,
            name: "Pizza night",
            kind: "fixed",
            value: "1.00",
            productIds: findIds(/pizza/),
        },
    ];
};

/** Creates the demo organization with its branches, staff, stock, customers and promotions. */
export const setUpShop = async (server, random) => {
    const credentials = {
        email: DEMO_LOGINS.admin.email,
        password: DEMO_PASSWORD,
    };
    const [branchName, ...otherBranchNames] = DEMO_BRANCH_NAMES;
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    await createOrganization(server.db, {
        ...credentials,
        name: "Greenway Grocers",
        branchName,
        currency: "USD",
        timeZone,
    });

    const admin = await signInApiClient(server.url, credentials);
    await createRecords(
        admin,
        "/branches",
        otherBranchNames.map(name => ({ name })),
    );
    const { items: branches } = await admin.get("/branches");
    const products = await createRecords(
        admin,
        "/products",
        buildDemoProducts(random),
    );
    for (const branch of branches) {
        await stockBranch(admin, branch.id, products, random);
    }
    return {
        ...(await createStaff(server, admin, branches)),
        admin,
        branches,
        products,
        promotions: await createRecords(
            admin,
            "/promotions",
            buildPromotions(products, server.db.now),
        ),
        customers: await createRecords(
            admin,
            "/customers",
            Object.entries(CREDIT_LIMITS).map(([name, creditLimit], index) => ({
                name,
                creditLimit,
                phone: `202 555 01${index}0`,
            })),
        ),
    };
};
