import { create } from "zustand";

/** Our own server's replies decide whether the app is online. */
export const useConnectionStore = create(() => ({
    isOnline: true,
    clockOffsetMs: 0,
}));

export const isOnline = () => useConnectionStore.getState().isOnline;

export const recordReply = serverTime =>
    useConnectionStore.setState({
        isOnline: true,
        clockOffsetMs: serverTime ? serverTime - Date.now() : 0,
    });

export const recordNoReply = () =>
    useConnectionStore.setState({ isOnline: false });

/** The phone's time, corrected by its last known offset from the server's. */
export const getServerTime = () =>
    new Date(Date.now() + useConnectionStore.getState().clockOffsetMs);
