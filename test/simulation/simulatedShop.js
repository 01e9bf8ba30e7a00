import { insertBulkProducts } from "../support/bulkProducts.js";
import { createTestShop } from "../support/testShop.js";
import { formatCents } from "./tally.js";

const TILL_COUNT = 8;
// Few products and customers, so that the tills contend for the same rows.
const SOLD_PRODUCT_COUNT = 24;
const CUSTOMER_COUNT = 8;
// Makes a full download of the catalogue longer than one page.
const UNSOLD_PRODUCT_COUNT = 2600;

/** Creates two branches with stock, credit customers, a manager of both and one cashier for each till. */
export const createSimulatedShop = async (server, random) => {
    const shop = await createTestShop(server);
    const branchIds = [shop.branchId, shop.otherBranchId];
    await insertBulkProducts(server.db, shop.orgId, UNSOLD_PRODUCT_COUNT);

    const products = [];
    for (let index = 0; index < SOLD_PRODUCT_COUNT; index += 1) {
        const product = await shop.addProduct({
            unit: random.drawItem(["each", "each", "kg"]),
            price: formatCents(random.drawInteger(50, 3000)),
            cost: "0.40",
            taxRate: random.drawItem(["0", "16"]),
            quantity: random.drawInteger(5, 80),
            minQuantity: "10",
        });
        await shop.addStock(product, random.drawInteger(5, 80), {
            branchId: shop.otherBranchId,
        });
        products.push(product);
    }

    const customers = [];
    for (let index = 0; index < CUSTOMER_COUNT; index += 1) {
        customers.push(
            await shop.addCustomer({
                name: `Customer ${index}`,
                creditLimit: String(index * 200),
            }),
        );
    }

    const addSession = async (role, userBranchIds) => {
        const { token, user } = await shop.addUser(role, {
            branchIds: userBranchIds,
        });
        return {
            serverUrl: server.url,
            token,
            user,
            branchId: userBranchIds[0],
        };
    };
    return {
        branchIds,
        products,
        customers,
        managerSession: await addSession("manager", branchIds),
        cashierSessions: await Promise.all(
            Array.from({ length: TILL_COUNT }, (_, index) =>
                addSession("cashier", [branchIds[index % branchIds.length]]),
            ),
        ),
    };
};
