import { AppState } from "react-native";
import { hasPermission } from "../../rules/permissions.js";
import { LIVE_TOPICS } from "../../rules/topics.js";
import { checkHealth } from "../Api/home.js";
import { coalesceCalls } from "../Offline/concurrency.js";
import {
    isOnline,
    recordNoReply,
    useConnectionStore,
} from "../stores/connectionStore.js";
import {
    getScopeKey,
    getSession,
    useSessionStore,
} from "../stores/sessionStore.js";
import { announceNewNotifications } from "./inboxCheck.js";
import { refreshOpenShift, refreshProfile } from "./sessionRefresh.js";

const OFFLINE_PROBE_INTERVAL_MS = 3000;
// Covers a network that blocks WebSockets.
const POLL_INTERVAL_MS = 60_000;

// A background refresh has nobody to tell; the offline strip shows the cause and the next one retries.
const ignoreFailure = () => {};

const startInterval = (callback, intervalMs) => {
    const timer = setInterval(callback, intervalMs);
    return () => clearInterval(timer);
};

/** Calls `listener` now and whenever the selected value changes. Returns the unsubscribe function. */
const watchStore = (store, selectValue, listener) => {
    listener(selectValue(store.getState()));
    return store.subscribe((state, previousState) => {
        if (selectValue(state) !== selectValue(previousState)) {
            listener(selectValue(state));
        }
    });
};

const getCatalogueScopeKey = session =>
    session.activeBranchId
        ? `${getScopeKey(session)} ${session.user.role}`
        : null;

/** Refreshes caches and sends the queue on a live signal, on reconnecting, on foregrounding and on a timer. */
export const startSynchronizer = runtime => {
    const { catalogue, saleQueue, queryClient, notifier, network, banners } =
        runtime;

    const cacheRefreshers = {
        catalogue: catalogue.syncChanges,
        notifications: () => announceNewNotifications(runtime),
        organization: refreshProfile,
        shifts: refreshOpenShift,
    };
    const refreshTopic = async topic => {
        if (getSession().token) {
            await Promise.allSettled([
                cacheRefreshers[topic]?.(),
                queryClient.invalidateQueries({
                    predicate: query => query.meta.topics.includes(topic),
                }),
            ]);
        }
    };
    const topicRefreshers = new Map(
        LIVE_TOPICS.map(topic => [
            topic,
            coalesceCalls(() => refreshTopic(topic)),
        ]),
    );
    const refreshTopics = topics =>
        Promise.all(topics.map(topic => topicRefreshers.get(topic)?.()));

    const refreshAll = () => {
        saleQueue.flushEntries();
        queryClient.invalidateQueries({
            predicate: query => query.state.status === "error",
        });
        refreshTopics(LIVE_TOPICS);
    };

    const probeServer = () => {
        if (!isOnline() && getSession().serverUrl) {
            checkHealth().catch(ignoreFailure);
        }
    };

    const handleTokenChange = token => {
        queryClient.clear();
        notifier.register(token, getSession().serverUrl);
        if (token) {
            banners.requestPermission().catch(ignoreFailure);
            refreshAll();
        }
    };

    const handleScopeChange = scopeKey => {
        queryClient.removeQueries();
        // A driver's scope has no branch: it clears the previous user's copy and downloads nothing.
        const { user, activeBranchId } = getSession();
        const hasCatalogue = scopeKey && hasPermission(user, "products.view");
        catalogue.setScope(scopeKey, hasCatalogue ? activeBranchId : null);
        refreshTopics(["shifts"]);
    };

    const appStateSubscription = AppState.addEventListener(
        "change",
        state => state === "active" && refreshAll(),
    );
    const stopFunctions = [
        notifier.onMessage(({ topics }) => refreshTopics(topics)),
        network.onChange(isConnected =>
            isConnected ? probeServer() : recordNoReply(),
        ),
        watchStore(useSessionStore, getCatalogueScopeKey, handleScopeChange),
        watchStore(
            useSessionStore,
            session => session.token,
            handleTokenChange,
        ),
        watchStore(
            useConnectionStore,
            connection => connection.isOnline,
            isConnected => isConnected && refreshAll(),
        ),
        startInterval(probeServer, OFFLINE_PROBE_INTERVAL_MS),
        startInterval(refreshAll, POLL_INTERVAL_MS),
        () => appStateSubscription.remove(),
        () => notifier.register(null),
    ];

    return {
        /** Resolves once the visible queries and the local caches show this phone's own write. */
        refreshAfterWrite: () =>
            Promise.all([
                queryClient.invalidateQueries(),
                catalogue.store.getState().isComplete &&
                    catalogue.syncChanges(),
                refreshTopics(["organization"]),
            ]),
        stop: () => stopFunctions.forEach(stop => stop()),
    };
};
