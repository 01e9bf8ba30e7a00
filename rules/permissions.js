export const ROLE_LABELS = {
    admin: "Administrator",
    manager: "Manager",
    cashier: "Cashier",
    clerk: "Stock clerk",
    driver: "Driver",
};

export const ROLES = Object.keys(ROLE_LABELS);

const ADMINS = ["admin"];
const MANAGERS = [...ADMINS, "manager"];
const SELLERS = [...MANAGERS, "cashier"];
const STOCK_STAFF = [...MANAGERS, "clerk"];

/** The one table behind the Home tiles, the navigator and every route's guard. */
export const ROLES_BY_PERMISSION = {
    "account.use": ROLES,

    "products.view": [...SELLERS, "clerk"],
    "products.manage": MANAGERS,
    "costs.view": STOCK_STAFF,
    "stock.move": STOCK_STAFF,
    "stock.adjustBelowZero": MANAGERS,
    "promotions.manage": MANAGERS,
    "data.import": MANAGERS,
    "data.export": MANAGERS,

    "sales.create": SELLERS,
    "sales.view": SELLERS,
    "sales.exceedDiscountCap": MANAGERS,
    "sales.reverse": MANAGERS,
    "shifts.run": SELLERS,
    "shifts.supervise": MANAGERS,

    "customers.serve": SELLERS,
    "customers.manage": MANAGERS,
    "customers.setCredit": ADMINS,
    "approvals.decide": MANAGERS,

    "orders.view": [...STOCK_STAFF, "driver"],
    "orders.manage": MANAGERS,
    "orders.receive": STOCK_STAFF,
    "orders.deliver": [...MANAGERS, "driver"],
    "deliveries.viewOwn": ["driver"],

    "reports.view": MANAGERS,
    "flags.review": MANAGERS,
    "organization.manage": ADMINS,
};

export const hasPermission = (user, permission) =>
    ROLES_BY_PERMISSION[permission].includes(user.role);
