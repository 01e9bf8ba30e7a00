// Fixed records in the shapes that the server gives, cut down to the fields that the app reads.
export const TODAY = "2027-01-08";
export const createdAt = `${TODAY}T09:00:00.000Z`;

const buildId = prefix => `${prefix}0000-0000-4000-8000-000000000000`;

export const branch = {
    id: buildId("b001"),
    name: "High Street",
    active: true,
};
export const otherBranch = {
    id: buildId("b002"),
    name: "Harbour",
    active: true,
};

export const admin = {
    id: buildId("a001"),
    name: "Ada Admin",
    email: "ada@shop.test",
    role: "admin",
    branchIds: [branch.id, otherBranch.id],
    disabled: false,
};

export const driver = {
    id: buildId("a002"),
    name: "Dev Driver",
    email: "dev@shop.test",
    role: "driver",
    branchIds: [branch.id],
    disabled: false,
};

export const profile = {
    user: admin,
    organization: { name: "Test Shop", currency: "USD", timeZone: "UTC" },
    branches: [branch, otherBranch],
};

export const product = {
    id: buildId("c001"),
    sku: "TEA-1",
    barcode: "5000112637922",
    name: "Green tea",
    category: "Drinks",
    unit: "each",
    price: "100.00",
    taxRate: "0.000",
    searchText: "green tea tea-1",
    archived: false,
};

export const stockLevel = {
    quantity: "8.000",
    reserved: "1.000",
    minQuantity: "8.000",
};

export const customer = {
    id: buildId("c002"),
    name: "Corner Café",
    phone: "555 0100",
    taxId: null,
    creditLimit: "1000.00",
    balance: "950.00",
    searchText: "corner cafe",
    archived: false,
};

export const promotion = {
    id: buildId("c003"),
    name: "Autumn offer",
    kind: "percent",
    value: "10.00",
    productIds: null,
    firstDay: "2026-10-01",
    lastDay: "2026-10-31",
    startsAt: "2026-10-01T00:00:00.000Z",
    endsAt: "2026-10-31T00:00:00.000Z",
    active: true,
};

export const openShift = {
    id: buildId("d001"),
    branchId: branch.id,
    userId: admin.id,
    userName: admin.name,
    status: "open",
    openingFloat: "500.00",
    openedAt: createdAt,
    closedAt: null,
};

const ZERO_TOTALS = {
    cash: "0.00",
    card: "0.00",
    transfer: "0.00",
    account: "0.00",
};

export const closedShift = {
    ...openShift,
    id: buildId("d002"),
    status: "closed",
    closedAt: createdAt,
    countedCash: "590.00",
    expectedCash: "600.00",
    difference: "-10.00",
    cashIn: "0.00",
    cashOut: "0.00",
    cashTendered: "100.00",
    changeGiven: "0.00",
    saleCount: 1,
    salesTotal: "100.00",
    totals: { ...ZERO_TOTALS, cash: "100.00" },
    refunds: ZERO_TOTALS,
    debtPayments: ZERO_TOTALS,
    lateSales: [],
};

export const productLine = {
    id: buildId("e000"),
    productId: product.id,
    name: product.name,
    sku: product.sku,
    unit: product.unit,
};

export const sale = {
    id: buildId("e001"),
    branchId: branch.id,
    shiftStatus: "open",
    userName: admin.name,
    customerId: null,
    customerName: null,
    status: "completed",
    subtotal: "100.00",
    discountTotal: "0.00",
    total: "100.00",
    taxTotal: "0.00",
    change: "0.00",
    createdAt,
    lines: [
        {
            ...productLine,
            qty: "1.000",
            returnedQty: "0.000",
            unitPrice: "100.00",
            subtotal: "100.00",
            total: "100.00",
        },
    ],
    payments: [{ method: "cash", amount: "100.00", tendered: "100.00" }],
    returns: [],
    approval: null,
};

export const approval = {
    id: buildId("e003"),
    saleId: buildId("e002"),
    branchId: branch.id,
    requestedByName: admin.name,
    customerId: customer.id,
    customerName: customer.name,
    balance: customer.balance,
    creditLimit: customer.creditLimit,
    amountOver: "50.00",
    exceedsDiscountCap: false,
    total: sale.total,
    lines: sale.lines,
    expiresAt: `${TODAY}T12:30:00.000Z`,
};

export const pendingSale = {
    ...sale,
    id: approval.saleId,
    status: "pending_approval",
    customerId: customer.id,
    customerName: customer.name,
    payments: [{ method: "account", amount: "100.00", tendered: "100.00" }],
    approval,
};

export const order = {
    id: buildId("f001"),
    number: 1001,
    kind: "transfer",
    status: "sent",
    fromBranchId: otherBranch.id,
    fromBranchName: otherBranch.name,
    toBranchId: branch.id,
    toBranchName: branch.name,
    driverId: null,
    driverName: null,
    createdAt,
    lineCount: 1,
    lines: [{ ...productLine, qtyOrdered: "5.000", qtyReceived: null }],
    timeline: [{ status: "sent", userName: admin.name, createdAt }],
};

export const count = {
    id: buildId("f002"),
    userName: admin.name,
    createdAt,
    value: "-60.00",
    lines: [
        {
            ...productLine,
            countedQty: "7.000",
            expectedQty: "8.000",
            difference: "-1.000",
            value: "-60.00",
        },
    ],
};

export const notification = {
    id: buildId("f003"),
    kind: "low_stock",
    refId: product.id,
    title: "Green tea is low",
    body: "8 left at High Street.",
    createdAt,
    readAt: null,
};
