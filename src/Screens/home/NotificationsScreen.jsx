import {
    listNotifications,
    markNotificationsRead,
} from "../../Api/notifications.js";
import { ListRow, PagedList, Screen } from "../../Components/index.js";
import { formatRecentTime } from "../../Config/dates.js";
import { joinDetails } from "../../Config/labels.js";
import { getNotificationKind } from "../../Config/notificationKinds.js";
import { useAction } from "../../Hooks/useAction.js";
import { useServerList } from "../../Hooks/useServerData.js";
import { openNotification } from "./openNotification.js";

const EMPTY = {
    icon: "bell",
    title: "No notifications",
    message: "Anything that needs you will appear here.",
};

const NotificationsScreen = ({ navigation }) => {
    const query = useServerList({
        name: "notifications",
        request: listNotifications,
        topics: ["notifications"],
    });
    const markAllRead = useAction(() => markNotificationsRead({}));
    const hasUnread = query.data?.some(({ readAt }) => !readAt);
    return (
        <Screen
            title="Notifications"
            hasList
            actions={[
                hasUnread && {
                    icon: "check",
                    label: "Mark all as read",
                    onPress: markAllRead.run,
                },
            ]}
        >
            <PagedList
                query={query}
                empty={EMPTY}
                renderRecord={notification => (
                    <ListRow
                        icon={getNotificationKind(notification).icon}
                        iconTone={getNotificationKind(notification).tone}
                        title={notification.title}
                        details={joinDetails(
                            formatRecentTime(notification.createdAt),
                            notification.body,
                        )}
                        badge={!notification.readAt && { label: "New" }}
                        onPress={() =>
                            openNotification(navigation, notification)
                        }
                    />
                )}
            />
        </Screen>
    );
};

export default NotificationsScreen;
