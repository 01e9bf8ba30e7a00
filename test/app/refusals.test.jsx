import { fireEventAsync, screen } from "@testing-library/react-native";
import { approval } from "./support/records.js";
import { pressButtons, renderApp } from "./support/renderApp.jsx";

const FORBIDDEN = {
    status: 403,
    code: "forbidden",
    message: "You do not have permission to do this.",
};

test.each([
    ["a list", "GET /approvals", ["Approvals"]],
    [
        "an action",
        `POST /approvals/${approval.id}/approve`,
        ["Approvals", "Approve"],
    ],
    [
        "a sale",
        "POST /sales",
        ["Sell", "Green tea", "Charge $100.00", "Confirm sale"],
    ],
])(
    "a 403 on %s shows the permission message",
    async (_description, route, buttons) => {
        const { server } = await renderApp();
        server.failRoute(route, FORBIDDEN);

        await pressButtons(...buttons);

        expect(await screen.findByText(FORBIDDEN.message)).toBeOnTheScreen();
    },
);

test("a fresh install refuses an http:// server address", async () => {
    await renderApp({ session: {} });
    await fireEventAsync.changeText(
        await screen.findByLabelText("Server address"),
        "http://till.shop.test",
    );

    await pressButtons("Save address");

    expect(await screen.findByText(/must start with https:/)).toBeOnTheScreen();
});
