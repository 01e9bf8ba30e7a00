import { listNotifications } from "../Api/notifications.js";
import { createJsonStorage } from "../Offline/jsonStorage.js";
import { getSession } from "../stores/sessionStore.js";
import { connectSessionClient, SESSION_KEY } from "./sessionClient.js";

const ANNOUNCED_IDS_KEY = "announcedNotificationIds";
const INBOX_PAGE_SIZE = 20;
const MAX_BANNER_COUNT = 5;

/** Shows a banner for the newest unread notifications that this phone has not announced yet. */
export const announceNewNotifications = async ({ storage, banners }) => {
    const { items } = await listNotifications({ limit: INBOX_PAGE_SIZE });
    const announcedIds = (await storage.readValue(ANNOUNCED_IDS_KEY)) ?? [];
    const newItems = items.filter(
        ({ id, readAt }) => !readAt && !announcedIds.includes(id),
    );
    await storage.writeValues({
        [ANNOUNCED_IDS_KEY]: items.map(({ id }) => id),
    });
    for (const notification of newItems.slice(0, MAX_BANNER_COUNT).reverse()) {
        await banners.showBanner(notification);
    }
};

/** The periodic background task. It may run with no App mounted, and then reads the session itself. */
export const checkInboxInBackground = async ({
    storage: asyncStorage,
    banners,
}) => {
    const storage = createJsonStorage(asyncStorage);
    const storedSession = await storage.readValue(SESSION_KEY);
    if (storedSession?.token) {
        connectSessionClient(() =>
            getSession().installationId ? getSession() : storedSession,
        );
        await announceNewNotifications({ storage, banners });
    }
};
