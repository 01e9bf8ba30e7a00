import escapeHtml from "escape-html";
import { palette } from "../src/Config/theme.js";
import { createPressDispatcher } from "./pressDispatcher.js";

/** System notifications, through the exports of react-native-notify-kit. Create it at start-up. */
export const createBanners = ({
    platform,
    notifee,
    AndroidImportance,
    AuthorizationStatus,
    EventType,
}) => {
    // On Android the library parses the title and body as HTML.
    const formatText = text =>
        platform === "android" ? escapeHtml(text) : text;
    const { dispatchPress, addHandler } = createPressDispatcher();
    const handlePress = ({ id, data }) =>
        dispatchPress({ id, kind: data.kind, refId: data.refId ?? null });
    const handleEvent = async ({ type, detail }) => {
        if (type === EventType.PRESS) {
            handlePress(detail.notification);
        }
    };
    const checkInitialNotification = async () => {
        // On failure the notification is still listed under the bell.
        const initial = await notifee
            .getInitialNotification()
            .catch(() => null);
        if (initial) {
            handlePress(initial.notification);
        }
    };
    notifee.onBackgroundEvent(handleEvent);

    return {
        requestPermission: async () => {
            const { authorizationStatus } = await notifee.requestPermission();
            return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
        },

        showBanner: async ({ id, kind, refId, title, body }) => {
            const channelId = await notifee.createChannel({
                id: "alerts",
                name: "Shop alerts",
                importance: AndroidImportance.HIGH,
                sound: "default",
            });
            // The library throws on a null body or a null value in `data`.
            await notifee.displayNotification({
                id,
                title: formatText(title),
                body: formatText(body ?? ""),
                data: refId ? { kind, refId } : { kind },
                android: {
                    channelId,
                    smallIcon: "ic_notification",
                    color: palette.brand,
                    pressAction: { id: "default" },
                },
                ios: { sound: "default" },
            });
        },

        onPress: handler => {
            const removeHandler = addHandler(handler);
            const removeListener = notifee.onForegroundEvent(handleEvent);
            checkInitialNotification();
            return () => {
                removeHandler();
                removeListener();
            };
        },
    };
};
