export const DEMO_PASSWORD = "tillgrove-demo";

export const DEMO_BRANCH_NAMES = ["Market Street", "Harbour", "Hillside"];

export const DEMO_LOGINS = {
    admin: { email: "admin@tillgrove.test", role: "admin" },
    manager: {
        email: "manager@tillgrove.test",
        name: "Manager",
        role: "manager",
        branchIndexes: [0, 1],
    },
    cashier: {
        email: "cashier@tillgrove.test",
        name: "Cashier",
        role: "cashier",
        branchIndexes: [0],
    },
    reliefCashier: {
        email: "relief@tillgrove.test",
        name: "Relief cashier",
        role: "cashier",
        branchIndexes: [0, 1, 2],
    },
    clerk: {
        email: "clerk@tillgrove.test",
        name: "Stock clerk",
        role: "clerk",
        branchIndexes: [0],
    },
    driver: {
        email: "driver@tillgrove.test",
        name: "Driver",
        role: "driver",
        branchIndexes: [0],
    },
};
