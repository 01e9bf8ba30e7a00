/** What a live signal can be about. Each is also the first element of the app's query keys. */
export const LIVE_TOPICS = [
    "catalogue",
    "customers",
    "flags",
    "notifications",
    "orders",
    "organization",
    "sales",
    "shifts",
];

export const HEARTBEAT_INTERVAL_MS = 20_000;
