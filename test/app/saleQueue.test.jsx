import { screen } from "@testing-library/react-native";
import { advanceTime, pressButtons, renderApp } from "./support/renderApp.jsx";

const ROUTE = "POST /sales";
const WAITING_TEXT = /1 sale waiting to send/;
// Longer than the request timeout plus the queue's longest backoff.
const RETRY_WINDOW_MS = 45_000;

const FAULTS = {
    "a 5xx reply": server =>
        server.failRoute(ROUTE, {
            status: 500,
            code: "server_error",
            message: "Something went wrong.",
        }),
    "a reply slower than the timeout": server =>
        server.delayRoute(ROUTE, 60_000),
};

const sellProduct = () =>
    pressButtons("Sell", "Green tea", "Charge $100.00", "Confirm sale");

test("an answered sale is sent once and never queued", async () => {
    const { server } = await renderApp();

    await sellProduct();

    expect(await screen.findByText("Sale complete")).toBeOnTheScreen();
    expect(screen.queryByText(WAITING_TEXT)).not.toBeOnTheScreen();
    expect(server.listRequestBodies(ROUTE)).toHaveLength(1);
});

describe.each(Object.entries(FAULTS))(
    "after %s",
    (_description, injectFault) => {
        const sellWithFault = async () => {
            const { server } = await renderApp();
            injectFault(server);
            await sellProduct();
            await screen.findByText("Sale complete");
            return server;
        };

        test("the sale stays queued while its retries fail", async () => {
            const server = await sellWithFault();

            await advanceTime(RETRY_WINDOW_MS);

            expect(server.listRequestBodies(ROUTE).length).toBeGreaterThan(2);
            expect(screen.getByText(WAITING_TEXT)).toBeOnTheScreen();
        });

        test("the sale is recorded once when the server recovers", async () => {
            const server = await sellWithFault();
            const [{ id: saleId }] = server.listRequestBodies(ROUTE);
            const failedRequestCount = server.listRequestBodies(ROUTE).length;

            server.restoreRoute(ROUTE);
            await advanceTime(RETRY_WINDOW_MS);

            expect(server.listSaleIds()).toEqual([saleId]);
            expect(server.listRequestBodies(ROUTE)).toHaveLength(
                failedRequestCount + 1,
            );
            expect(screen.queryByText(WAITING_TEXT)).not.toBeOnTheScreen();
        });
    },
);
