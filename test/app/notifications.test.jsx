import { act, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { createBanners } from "../../adapters/banners.js";
import { createFakeNotifyKit, EVENT_TYPES } from "../phone/fakeNotifyKit.js";
import { notification } from "./support/records.js";
import { advanceTime, renderApp } from "./support/renderApp.jsx";
import { buildList } from "./support/replies.js";
import { SIGNED_IN_SESSION } from "./support/sessionStorage.js";

const signalUnreadNotification = async ({ server, services }) => {
    server.setReply("GET /notifications", buildList(notification));
    services.notifier.triggerMessage({ topics: ["notifications"] });
    await advanceTime(0);
};

test("the notifier is registered with the session's token and server", async () => {
    const { token, serverUrl } = SIGNED_IN_SESSION;

    const { services } = await renderApp();

    expect(services.notifier.log).toEqual([
        { event: "register", token, serverUrl },
    ]);
});

test("a triggered onMessage shows a banner", async () => {
    const app = await renderApp();
    expect(app.services.banners.showBanner).not.toHaveBeenCalled();

    await signalUnreadNotification(app);

    expect(app.services.banners.showBanner).toHaveBeenCalledWith(notification);
});

test("a repeated onMessage does not show the same banner again", async () => {
    const app = await renderApp();

    await signalUnreadNotification(app);
    await signalUnreadNotification(app);

    expect(app.services.banners.showBanner).toHaveBeenCalledTimes(1);
});

test("a banner press that cold-starts the app opens its subject", async () => {
    const notifyKit = createFakeNotifyKit();
    const banners = createBanners({ platform: Platform.OS, ...notifyKit });
    await banners.showBanner(notification);
    await notifyKit.emitBackgroundEvent(
        EVENT_TYPES.PRESS,
        notifyKit.displayedNotifications[0],
    );

    await renderApp({ services: { banners } });

    expect(
        await screen.findByText("Movements at High Street"),
    ).toBeOnTheScreen();
});

test.each([
    ["the active branch", SIGNED_IN_SESSION.activeBranchId, "Archived"],
    ["another branch", "other-branch-id", "Choose a branch"],
])(
    "a low-stock summary of %s leads to that branch's list",
    async (_subject, refId, expectedText) => {
        const notifyKit = createFakeNotifyKit();
        const banners = createBanners({ platform: Platform.OS, ...notifyKit });
        await renderApp({ services: { banners } });
        await banners.showBanner({
            ...notification,
            kind: "low_stock_summary",
            refId,
        });

        await act(() =>
            notifyKit.emitBackgroundEvent(
                EVENT_TYPES.PRESS,
                notifyKit.displayedNotifications.at(-1),
            ),
        );

        expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
);
