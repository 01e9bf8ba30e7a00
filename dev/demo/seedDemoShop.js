import moment from "moment";
import { toQuantity } from "../../rules/money.js";
import { getAvailableQuantity } from "../../rules/stock.js";
import { addMinutes } from "../../server/clock.js";
import { createRandom } from "../random.js";
import { setUpShop } from "./setUpShop.js";
import { finishShift, makeDemoSale, tradeShift } from "./trade.js";

// Within the lifetime of the tokens issued on the first day.
const TRADING_DAY_COUNT = 28;
const OPEN_FLAG_COUNT = 5;

const getPastTime = (daysAgo, hour) =>
    moment().subtract(daysAgo, "days").startOf("day").hour(hour).toDate();

const tradePastDays = async shop => {
    for (let daysAgo = TRADING_DAY_COUNT; daysAgo > 0; daysAgo--) {
        for (const [index, branch] of shop.branches.entries()) {
            const cashier = index === 0 ? shop.cashier : shop.reliefCashier;
            shop.clock.setTime(getPastTime(daysAgo, 8));
            await finishShift(
                shop,
                cashier,
                await tradeShift(shop, cashier, branch.id, 9 * 60),
            );
        }
    }
    const { items: flags } = await shop.admin.get("/flags");
    for (const flag of flags.slice(OPEN_FLAG_COUNT)) {
        await shop.admin.post(`/flags/${flag.id}/seen`, {
            note: "Checked with the cashier.",
        });
    }
};

const createOrders = async ({
    admin,
    driver,
    branches,
    products,
    random,
    clock,
}) => {
    const [mainBranch, otherBranch] = branches;
    const supplierOrder = {
        kind: "replenishment",
        supplierName: "Valley Wholesale",
        toBranchId: mainBranch.id,
    };
    const transfer = {
        kind: "transfer",
        fromBranchId: otherBranch.id,
        toBranchId: mainBranch.id,
        driverId: driver.user.id,
    };
    const plans = [
        [transfer, ["send", "deliver", "receive"]],
        [supplierOrder, ["send"]],
        [transfer, ["send"]],
        [supplierOrder, []],
    ];
    for (const [index, [header, actions]] of plans.entries()) {
        const lines = products
            .slice(index * 20, index * 20 + 4)
            .map(({ id }) => ({
                productId: id,
                qtyOrdered: random.drawInteger(3, 12),
            }));
        const order = await admin.post("/orders", { ...header, lines });
        for (const action of actions) {
            clock.advanceMinutes(5);
            await admin.post(`/orders/${order.id}/${action}`, {
                lines: lines.map(line => ({
                    ...line,
                    qtyReceived: line.qtyOrdered,
                })),
            });
        }
    }
};

const runDownStock = async ({
    clerk,
    branches: [{ id: branchId }],
    products,
    random,
}) => {
    for (const { id: productId } of products.filter(
        (_product, index) => index % 17 === 8,
    )) {
        const { quantity, reserved } = await clerk.get(
            `/products/${productId}?branchId=${branchId}`,
        );
        const excess = toQuantity(
            getAvailableQuantity({ quantity, reserved }).minus(
                random.drawInteger(1, 3),
            ),
        );
        await clerk.post("/movements", {
            productId,
            branchId,
            type: "out",
            quantity: excess,
            reason: "Past its date",
        });
    }
};

/** Builds the demo shop through the HTTP API, moving `clock` through four weeks of trade up to now. */
export const seedDemoShop = async (server, clock) => {
    const random = createRandom("demo");
    clock.setTime(getPastTime(TRADING_DAY_COUNT, 7));
    const shop = { ...(await setUpShop(server, random)), random, clock };
    await tradePastDays(shop);

    clock.setTime(addMinutes(new Date(), -120));
    await createOrders(shop);
    const { shift } = await tradeShift(
        shop,
        shop.reliefCashier,
        shop.branches[0].id,
        90,
    );
    const newCustomer = await shop.reliefCashier.post("/customers", {
        name: "Pop-up Taquería",
    });
    await makeDemoSale(shop, shop.reliefCashier, shift, {
        method: "account",
        customer: newCustomer,
    });
    await runDownStock(shop);
};
