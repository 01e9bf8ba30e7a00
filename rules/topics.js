/** What a live signal can be about. */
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
