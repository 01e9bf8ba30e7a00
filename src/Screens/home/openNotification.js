import { markNotificationsRead } from "../../Api/notifications.js";
import { getNotificationKind } from "../../Config/notificationKinds.js";
import { getSession } from "../../stores/sessionStore.js";

/** Marks a notification as read and opens what it is about, if the user's role still allows it. */
export const openNotification = (navigation, notification) => {
    // Offline it stays unread, which loses nothing.
    markNotificationsRead(notification).catch(() => {});
    const [screen, params] = getNotificationKind(notification).getDestination(
        notification,
        getSession(),
    );
    if (navigation.getState()?.routeNames.includes(screen)) {
        navigation.navigate(screen, params);
    }
};
