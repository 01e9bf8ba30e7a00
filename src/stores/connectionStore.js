import { create } from "zustand";
import { getSession, updateSession } from "./sessionStore.js";

const CLOCK_TOLERANCE_MS = 2000;

/** Our own server's replies decide whether the app is online. */
export const useConnectionStore = create(() => ({ isOnline: true }));

export const isOnline = () => useConnectionStore.getState().isOnline;

export const recordReply = serverTime => {
    useConnectionStore.setState({ isOnline: true });
    // Kept in the session so that it outlives a restart; network jitter is not worth a write.
    const clockOffsetMs = serverTime - Date.now();
    if (
        Math.abs(clockOffsetMs - getSession().clockOffsetMs) >
        CLOCK_TOLERANCE_MS
    ) {
        updateSession({ clockOffsetMs });
    }
};

export const recordNoReply = () =>
    useConnectionStore.setState({ isOnline: false });

/** The phone's time, corrected by its last known offset from the server's. */
export const getServerTime = () =>
    new Date(Date.now() + getSession().clockOffsetMs);
