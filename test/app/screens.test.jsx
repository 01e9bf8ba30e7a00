import {
    fireEventAsync,
    screen,
    waitFor,
    within,
} from "@testing-library/react-native";
import { getAvailableScreens } from "../../src/Routes/screens.js";
import { admin, branch, driver, profile } from "./support/records.js";
import { pressButtons, renderApp } from "./support/renderApp.jsx";
import {
    SIGNED_IN_SESSION,
    SIGNED_OUT_SESSION,
} from "./support/sessionStorage.js";

const FUTURE_CONFIG = { minVersion: "2.0.0", storeUrl: "https://store.test" };
const ORDER_ROW = "Transfer 1001";

/** How to reach each screen, and the `expected` texts that it shows once its data has loaded. */
const SCREEN_CASES = {
    SignIn: { session: SIGNED_OUT_SESSION, expected: ["Version 1.0.0"] },
    ResetPassword: {
        session: SIGNED_OUT_SESSION,
        buttons: ["Forgot password?"],
        expected: ["Email me a code"],
    },
    NewPassword: {
        session: SIGNED_OUT_SESSION,
        setUpState: async () =>
            fireEventAsync.changeText(
                await screen.findByLabelText("Email"),
                admin.email,
            ),
        buttons: ["Forgot password?", "Email me a code"],
        expected: [/If ada@shop.test has an account/],
    },
    UpdateRequired: {
        replies: { "GET /config": FUTURE_CONFIG },
        expected: [/needs 2.0.0 or later/],
    },
    BranchPicker: {
        session: { ...SIGNED_IN_SESSION, activeBranchId: null },
        expected: ["Harbour"],
    },
    Home: { expected: ["Welcome, Ada Admin", "$100.00", "3 of 4 done"] },
    Notifications: {
        buttons: ["Notifications"],
        expected: ["Green tea is low"],
    },
    Settings: { buttons: ["Settings"], expected: ["1.0.0"] },
    ChangePassword: {
        buttons: ["Settings", "Change password"],
        expected: ["Current password"],
    },

    Till: { buttons: ["Sell", "Green tea"], expected: ["Charge $100.00"] },
    Payment: {
        buttons: ["Sell", "Green tea", "Charge $100.00"],
        expected: ["$100.00"],
    },
    UnsentSales: {
        setUpState: ({ server }) =>
            server.failRoute("POST /sales", { status: 503 }),
        buttons: [
            "Sell",
            "Green tea",
            "Charge $100.00",
            "Confirm sale",
            /1 sale waiting to send/,
        ],
        expected: ["Waiting to send"],
    },
    Sales: { buttons: ["Sales"], expected: ["E001-0000"] },
    SaleDetail: { buttons: ["Sales", "E001-0000"], expected: ["Green tea"] },
    Return: {
        buttons: ["Sales", "E001-0000", "Return products"],
        expected: ["Up to 1"],
    },
    Approvals: { buttons: ["Approvals"], expected: ["$50.00 over the limit"] },

    Shift: { buttons: ["Shift"], expected: ["Sale E001-0000"] },
    Shifts: { buttons: ["Shift", "All shifts"], expected: ["Ada Admin"] },
    ShiftTransactions: {
        buttons: ["Shift", "All shifts", "Ada Admin"],
        expected: ["Sale E001-0000"],
    },
    CloseShift: {
        buttons: ["Shift", "Close shift"],
        expected: ["Counted cash"],
    },
    ClosingSummary: {
        buttons: [
            "Needs attention",
            "Cash difference",
            "Open the closing summary",
        ],
        expected: ["$590.00"],
    },

    Products: { buttons: ["Products"], expected: ["Green tea"] },
    ProductDetail: {
        buttons: ["Products", "Green tea"],
        expected: ["TEA-1", "Stock in · Opening stock"],
    },
    ProductForm: {
        buttons: ["Products", "Green tea", "Edit product"],
        expected: ["Archive product"],
    },
    Import: {
        buttons: ["Products", "Import products", "Choose a file"],
        expected: ["Oat milk", "Import 1 product"],
    },
    StockMovement: {
        buttons: ["Products", "Green tea", "Record a movement"],
        expected: ["8 in stock"],
    },
    StockCount: { buttons: ["Stock count"], expected: ["Green tea"] },
    CountReview: {
        buttons: ["Stock count", "Review 1 product"],
        expected: ["Expected 8, counted 7"],
    },
    CountDetail: {
        buttons: ["Needs attention", "Count difference", "Open the count"],
        expected: ["Expected 8, counted 7"],
    },
    Promotions: { buttons: ["Promotions"], expected: ["Autumn offer"] },
    PromotionForm: {
        buttons: ["Promotions", "Autumn offer"],
        expected: ["Switch off"],
    },

    Customers: { buttons: ["Customers"], expected: ["Corner Café"] },
    CustomerDetail: {
        buttons: ["Customers", "Corner Café"],
        expected: ["Balance $950.00"],
    },
    CustomerForm: {
        buttons: ["Customers", "Corner Café", "Edit customer"],
        expected: ["Archive customer"],
    },
    DebtPayment: {
        buttons: ["Customers", "Corner Café", "Record payment"],
        expected: ["$950.00"],
    },

    Orders: { buttons: ["Orders"], expected: [ORDER_ROW] },
    OrderDetail: { buttons: ["Orders", ORDER_ROW], expected: ["Green tea"] },
    OrderForm: {
        buttons: ["Orders", "New order", "Add a product", "Green tea"],
        expected: ["Dev Driver", "Green tea"],
    },
    ReceiveOrder: {
        buttons: ["Orders", ORDER_ROW, "Receive"],
        expected: ["5 ordered"],
    },
    Deliveries: {
        session: { ...SIGNED_IN_SESSION, user: driver },
        replies: { "GET /auth/profile": { ...profile, user: driver } },
        buttons: ["Deliveries"],
        expected: [ORDER_ROW],
    },

    Reports: {
        buttons: ["Reports"],
        expected: [
            "+25%",
            "Fri 8 Jan · 1 sale",
            "1 sold",
            "Cash",
            "Ada Admin",
            "Corner Café",
            "$480.00",
        ],
    },
    Flags: { buttons: ["Needs attention"], expected: ["Cash difference"] },
    Users: { buttons: ["Users & roles"], expected: ["Dev Driver"] },
    UserForm: {
        buttons: ["Users & roles", "Dev Driver"],
        expected: ["Sees only their own deliveries."],
    },
    Branches: { buttons: ["Branches"], expected: ["Harbour"] },
    Organization: {
        buttons: ["Settings", "Organization"],
        expected: ["Time zone"],
    },
    DeletionRequests: {
        buttons: ["Settings", "Deletion requests"],
        expected: ["Dev Driver"],
    },
};

// One session for each branch of getAvailableScreens.
const ROUTED_SCREENS = Object.assign(
    {},
    ...[
        { user: null },
        { user: admin, appConfig: FUTURE_CONFIG },
        { user: admin, activeBranchId: null },
        { user: admin, activeBranchId: branch.id, hasPermission: () => true },
    ].map(session => getAvailableScreens(session, "1.0.0")),
);

test("every routed screen has a case", () => {
    expect(Object.keys(SCREEN_CASES).sort()).toEqual(
        Object.keys(ROUTED_SCREENS).sort(),
    );
});

test.each(Object.entries(SCREEN_CASES))(
    "%s renders with its data",
    async (name, { setUpState, buttons = [], expected, ...appOptions }) => {
        const app = await renderApp(appOptions);
        await setUpState?.(app);

        await pressButtons(...buttons);

        const container = await waitFor(() =>
            screen.UNSAFE_getByType(ROUTED_SCREENS[name]),
        );
        for (const text of expected) {
            const [element] = await within(container).findAllByText(text);
            expect(element).toBeOnTheScreen();
        }
    },
);
