export const EVENT_TYPES = { DISMISSED: 0, PRESS: 1 };

/** A stand-in for the exports of react-native-notify-kit, with functions that emit its events. */
export const createFakeNotifyKit = ({
    initialNotification,
    authorizationStatus = 1,
} = {}) => {
    const foregroundObservers = new Set();
    const displayedNotifications = [];
    let backgroundObserver;

    return {
        AndroidImportance: { HIGH: 4 },
        AuthorizationStatus: { AUTHORIZED: 1 },
        EventType: EVENT_TYPES,
        notifee: {
            requestPermission: async () => ({ authorizationStatus }),
            createChannel: async ({ id }) => id,
            displayNotification: async notification => {
                displayedNotifications.push(notification);
            },
            getInitialNotification: async () =>
                initialNotification
                    ? { notification: initialNotification }
                    : null,
            onBackgroundEvent: observer => {
                backgroundObserver = observer;
            },
            onForegroundEvent: observer => {
                foregroundObservers.add(observer);
                return () => foregroundObservers.delete(observer);
            },
        },
        displayedNotifications,
        emitBackgroundEvent: (type, notification) =>
            backgroundObserver({ type, detail: { notification } }),
        emitForegroundEvent: (type, notification) =>
            foregroundObservers.forEach(observer =>
                observer({ type, detail: { notification } }),
            ),
    };
};
