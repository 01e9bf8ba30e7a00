import {
    admin,
    approval,
    branch,
    closedShift,
    count,
    createdAt,
    customer,
    driver,
    notification,
    openShift,
    order,
    pendingSale,
    product,
    productLine,
    profile,
    promotion,
    sale,
    stockLevel,
    TODAY,
} from "./records.js";

export const buildList = (...items) => ({ items, next: null });

const buildReport = (item, summary = { total: "100.00" }) => ({
    ...buildList(item),
    summary,
});

const entry = { id: "1", branchId: branch.id, userName: admin.name, createdAt };
const buckets = {
    "0-30": "950.00",
    "31-60": "0.00",
    "61-90": "0.00",
    "90+": "0.00",
};
const branchTotal = { branchId: branch.id, name: branch.name, total: "100.00" };

/** The fixed JSON that the fake server gives for each route. */
export const DEFAULT_REPLIES = {
    "GET /health": { status: "ok" },
    "GET /config": {
        latestVersion: "1.0.0",
        minVersion: "1.0.0",
        storeUrl: "",
    },
    "GET /auth/profile": profile,
    "POST /auth/reset-code": {},
    "GET /dashboard": {
        today: TODAY,
        todaySales: "100.00",
        pendingApprovalCount: 1,
        openFlagCount: 2,
        incomingOrderCount: 1,
        unreadNotificationCount: 0,
        setup: {
            hasProducts: true,
            hasStaff: true,
            hasSales: true,
            hasClosedShift: false,
        },
    },
    "GET /catalogue/changes": {
        tables: {
            products: [product],
            stock: [{ id: product.id, ...stockLevel }],
            promotions: [promotion],
            customers: [customer],
        },
        reset: true,
        totalCount: 4,
        cursor: "cursor",
        hasMore: false,
    },
    "GET /notifications": buildList({
        ...notification,
        id: "1",
        readAt: createdAt,
    }),
    "POST /notifications/read": {},

    [`GET /products/${product.id}`]: {
        ...product,
        ...stockLevel,
        cost: "60.00",
        low: true,
        deletable: false,
        branches: [
            {
                ...stockLevel,
                branchId: branch.id,
                branchName: branch.name,
                low: true,
            },
        ],
    },
    "GET /movements": buildList({
        ...entry,
        type: "in",
        quantity: "8.000",
        quantityAfter: "8.000",
        reason: "Opening stock",
    }),
    "GET /counts/draft": count,
    [`GET /counts/${count.id}`]: count,
    "POST /imports/products": {
        columns: { name: "Item", price: "Retail" },
        fileColumns: [
            { header: "Item", example: "Oat milk" },
            { header: "Retail", example: "2.50" },
        ],
        samples: [{ sku: "OAT-1", name: "Oat milk", price: "2.50" }],
        questions: [],
        notices: [],
        created: 1,
        updated: 0,
        unchanged: 0,
        skipped: 4,
        problemCount: 4,
        problems: [3, 4, 5, 6].map(row => ({
            row,
            column: "Retail",
            message: "Enter a price.",
            skipped: true,
        })),
    },
    "GET /promotions": buildList(promotion),

    "GET /shifts": buildList(openShift),
    [`GET /shifts/${closedShift.id}`]: closedShift,
    [`GET /shifts/${openShift.id}/transactions`]: buildList({
        ...entry,
        type: "sale",
        saleId: sale.id,
        status: "completed",
        amount: sale.total,
        methods: ["cash"],
    }),
    "GET /sales": buildList(sale, pendingSale),
    [`GET /sales/${sale.id}`]: sale,
    [`GET /sales/${pendingSale.id}`]: pendingSale,
    "GET /approvals": buildList(approval),
    [`GET /customers/${customer.id}/ledger`]: buildList({
        ...entry,
        type: "charge",
        source: "opening_balance",
        amount: "950.00",
        balanceAfter: "950.00",
        businessDay: TODAY,
    }),

    "GET /orders": buildList(order),
    [`GET /orders/${order.id}`]: order,
    "GET /drivers": buildList(driver),

    "GET /users": buildList(admin, driver),
    "GET /deletion-requests": buildList({
        ...entry,
        status: "open",
        userName: driver.name,
        userEmail: driver.email,
    }),
    "GET /flags": buildList(
        {
            ...entry,
            kind: "cash_difference",
            refId: closedShift.id,
            amount: "-10.00",
            message: "The drawer was $10.00 short.",
        },
        {
            ...entry,
            id: "2",
            kind: "count_difference",
            refId: count.id,
            amount: "-60.00",
            message: "1 product differed.",
        },
    ),

    "GET /reports/overview": buildReport(branchTotal, {
        total: "100.00",
        previousTotal: "80.00",
        discounts: "0.00",
        returns: "0.00",
        tax: "0.00",
        margin: "40.00",
        count: 1,
        averageSale: "100.00",
    }),
    "GET /reports/sales-by-day": buildReport({
        day: TODAY,
        total: "100.00",
        count: 1,
    }),
    "GET /reports/top-products": buildList({
        ...productLine,
        qty: "1.000",
        total: "100.00",
    }),
    "GET /reports/payment-methods": buildReport({
        method: "cash",
        total: "100.00",
    }),
    "GET /reports/shift-differences": buildReport(
        {
            shiftId: closedShift.id,
            day: TODAY,
            branchName: branch.name,
            userName: admin.name,
            difference: "-10.00",
        },
        { total: "-10.00" },
    ),
    "GET /reports/receivables-ageing": buildReport(
        {
            customerId: customer.id,
            name: customer.name,
            balance: customer.balance,
            buckets,
        },
        { total: customer.balance, buckets },
    ),
    "GET /reports/stock-value": buildReport(
        { ...branchTotal, total: "480.00" },
        { total: "480.00" },
    ),
};
