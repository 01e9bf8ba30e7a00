import { addMinutes } from "../../server/clock.js";
import { buildAccountPayment, buildLine, createTestShop } from "./testShop.js";

const padName = name =>
    `${name} with an unusually long name that goes on for sixty characters`
        .slice(0, 60)
        .trimEnd();

/** Fills a shop with one of everything, under 60-character names and with eight-digit amounts. */
export const createLongTextShop = async server => {
    const shop = await createTestShop(server);
    const { branchId, otherBranchId } = shop;
    const admin = await shop.addUser("admin", { name: padName("Owner") });
    await admin.patch(`/branches/${otherBranchId}`, {
        name: padName("Branch"),
    });
    const product = await shop.addProduct({
        name: padName("Product"),
        sku: "A",
        price: "12345678.90",
        cost: "10000000.00",
        category: padName("Category"),
        minQuantity: "99",
    });
    const customer = await shop.addCustomer({
        name: padName("Customer"),
        creditLimit: "20000000.00",
        phone: "202 555 0100",
    });
    const payment = buildAccountPayment(customer, product.price);

    const closedShift = await shop.openShift(admin);
    await closedShift.sell([buildLine(product, 2)]);
    await closedShift.close("12345678.90");
    const shift = await shop.openShift(admin, { openingFloat: "12345678.90" });
    const completedSale = await shift.sell([buildLine(product)], payment);
    const waitingSale = await shift.sell([buildLine(product)], payment);

    await admin.post("/promotions", {
        name: padName("Promotion"),
        kind: "percent",
        value: "5",
        startsAt: server.db.now,
        endsAt: addMinutes(server.db.now, 600),
    });
    const order = {
        toBranchId: otherBranchId,
        lines: [{ productId: product.id, qtyOrdered: "5" }],
    };
    for (const fields of [
        {
            kind: "replenishment",
            supplierName: padName("Supplier"),
            toBranchId: branchId,
        },
        {
            kind: "transfer",
            fromBranchId: branchId,
            driverId: shop.driver.user.id,
        },
    ]) {
        await admin.post(
            `/orders/${(await admin.post("/orders", { ...order, ...fields })).id}/send`,
        );
    }
    await admin.put("/counts/draft/lines", {
        branchId,
        productId: product.id,
        countedQty: "90",
    });
    await admin.post("/counts", { branchId });
    await admin.put("/counts/draft/lines", {
        branchId,
        productId: product.id,
        countedQty: "89",
    });
    await admin.post("/deletion-requests");
    await Promise.all(
        [admin, shop.driver].map(client =>
            client.post("/notifications/read", {}),
        ),
    );
    return { ...shop, admin, completedSale, waitingSale };
};

/** The administrator's screens and sheets as a tree of `[control to tap, ...what it leads to]`. */
export const buildAdminTour = ({ completedSale, waitingSale }) => [
    ["Notifications"],
    [
        "Settings",
        [/Active branch/],
        ["Change password"],
        [/Organization/],
        ["Deletion requests"],
        ["Request data deletion"],
    ],
    ["Sell", [/^Quantity of/], ["Discount"], ["Customer"], [/^Charge/]],
    [
        "Shift",
        ["Cash out"],
        ["Close shift"],
        ["All shifts", [/Short/, ["See the transactions"]]],
    ],
    ["Products", [/^Product with/, ["Edit product"], ["Record a movement"]]],
    ["Customers", [/^Customer with/, ["Edit customer"], ["Record payment"]]],
    [
        "Orders",
        ["New order", ["Add a product"]],
        [/Order 1001/, ["Assign driver"], ["Receive"]],
    ],
    ["Reports", ["Last 7 days"]],
    [
        "Sales",
        [new RegExp(completedSale.receiptCode), ["Void"], ["Return products"]],
        [new RegExp(waitingSale.receiptCode), ["Approve here"]],
    ],
    ["Promotions", [/^Promotion with/]],
    ["Approvals"],
    ["Stock count", ["Review 1 product"]],
    ["Needs attention", [/Cash difference/]],
    ["Users & roles", [/^Owner with/]],
    ["Branches", [/^Branch with/]],
];

/** Opens each stop of `tour`, calls `visitScreen(name)` there, and comes back. */
export const walkTour = async (device, tour, visitScreen) => {
    for (const [controlName, ...children] of tour) {
        await device.tap(controlName);
        await device.page
            .getByRole("progressbar")
            .first()
            .waitFor({ state: "detached" });
        await visitScreen(String(controlName));
        await walkTour(device, children, visitScreen);
        await device.tap(/^(Back|Close)$/);
    }
};
