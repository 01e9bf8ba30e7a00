import { readdirSync } from "node:fs";
import { basename, join } from "node:path";
import {
    fireEventAsync,
    screen,
    waitFor,
    within,
} from "@testing-library/react-native";
import { Modal } from "react-native";
import { pressButtons, renderApp } from "./support/renderApp.jsx";
import { SIGNED_OUT_SESSION } from "./support/sessionStorage.js";

const FILL_CART = ["Sell", "Green tea"];
const PREVIEW_IMPORT = ["Products", "Import products", "Choose a file"];

/** How to open each sheet, by component name, and a text that it shows. */
const SHEET_CASES = {
    ApproveSheet: {
        buttons: ["Sales", /E002-0000/, "Approve here"],
        expected: "$50.00",
    },
    AssignDriverSheet: {
        buttons: ["Orders", /Transfer 1001/, "Assign driver"],
        expected: "Dev Driver",
    },
    BranchSheet: { buttons: ["Branches", "Harbour"], expected: "Edit branch" },
    CartDiscountSheet: {
        buttons: [...FILL_CART, "Discount"],
        expected: "Percent off",
    },
    CartLineSheet: {
        buttons: [...FILL_CART, "Back", "Sell", /^Quantity of Green tea/],
        expected: "Remove from cart",
    },
    CashMovementSheet: { buttons: ["Shift", "Cash out"], expected: "Reason" },
    ClearCartDialog: {
        buttons: [...FILL_CART, "Clear cart"],
        expected: "Clear the cart?",
    },
    ColumnSheet: {
        buttons: [...PREVIEW_IMPORT, "Price"],
        expected: "Price column",
    },
    ConfirmDialog: {
        buttons: ["Settings", "Request data deletion"],
        expected: "Request data deletion?",
    },
    CountLineSheet: {
        buttons: ["Stock count", "Green tea"],
        expected: "Replaces the earlier count of 7.",
    },
    CustomerPickerSheet: {
        buttons: ["Sell", "Customer"],
        expected: "Corner Café",
    },
    DateRangeSheet: {
        buttons: ["Reports", "Last 7 days"],
        expected: "2027-01-02",
    },
    FlagSheet: {
        buttons: ["Needs attention", "Cash difference"],
        expected: "The drawer was $10.00 short.",
    },
    ParkedCartsSheet: {
        buttons: [...FILL_CART, "Park", "Parked 1"],
        expected: "Green tea",
    },
    ProductPickerSheet: {
        buttons: ["Stock movement", "Choose a product"],
        expected: "Green tea",
    },
    ServerAddressSheet: {
        session: SIGNED_OUT_SESSION,
        buttons: ["Shop's server"],
        expected: "Server address",
    },
    VoidSheet: {
        buttons: ["Sales", "E001-0000", "Void"],
        expected: "Void this sale?",
    },
};

// These have no content of their own, and are rendered through the cases above.
const WRAPPER_NAMES = ["FormSheet", "Sheet", "TillSheet"];

const openSheet = async name => {
    const { session, buttons } = SHEET_CASES[name];
    await renderApp({ session });
    await pressButtons(...buttons);
    return waitFor(() =>
        screen.UNSAFE_root.find(({ type }) => type.name === name),
    );
};

test("every sheet and dialog in src/ has a case", () => {
    const componentNames = readdirSync(join(__dirname, "../../src"), {
        recursive: true,
    })
        .filter(path => /(Sheet|Dialog)\.jsx$/.test(path))
        .map(path => basename(path, ".jsx"));

    expect([...Object.keys(SHEET_CASES), ...WRAPPER_NAMES].sort()).toEqual(
        componentNames.sort(),
    );
});

test.each(Object.keys(SHEET_CASES))("%s opens", async name => {
    const sheet = await openSheet(name);

    expect(
        await within(sheet).findByText(SHEET_CASES[name].expected),
    ).toBeOnTheScreen();
});

test("an import's list of problems opens", async () => {
    await renderApp();

    await pressButtons(...PREVIEW_IMPORT, "See all 4");

    expect(await screen.findByText("Row 6 · Retail")).toBeOnTheScreen();
});

test("the system's back request closes a sheet and keeps its screen", async () => {
    await openSheet("BranchSheet");

    await fireEventAsync(screen.UNSAFE_getByType(Modal), "requestClose");

    expect(screen.queryByText("Edit branch")).not.toBeOnTheScreen();
    expect(screen.getByText("Harbour")).toBeOnTheScreen();
});
