import { HEARTBEAT_INTERVAL_MS } from "../rules/topics.js";

const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 8000;
const SILENCE_TIMEOUT_MS = HEARTBEAT_INTERVAL_MS * 1.5;

/** The notifier over a WebSocket to our own server. It reconnects with backoff; the server then names every topic. */
export const createWebSocketNotifier = () => {
    const handlers = new Set();
    let activeSocket = null;
    let reconnectTimer;
    let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;

    const closeSocket = () => {
        const socket = activeSocket;
        activeSocket = null;
        clearTimeout(reconnectTimer);
        socket?.close();
    };

    const openSocket = (token, serverUrl) => {
        closeSocket();
        const socket = new WebSocket(
            `${serverUrl.replace(/^http/, "ws")}/live`,
        );
        activeSocket = socket;

        const scheduleReconnect = delayMs => {
            clearTimeout(reconnectTimer);
            reconnectTimer = setTimeout(
                () => openSocket(token, serverUrl),
                delayMs,
            );
        };
        // Android never times a socket out, so a missed heartbeat counts as a close.
        scheduleReconnect(SILENCE_TIMEOUT_MS);

        // Android ignores close() while connecting, so a superseded socket can still open.
        socket.onopen = () =>
            socket === activeSocket ? socket.send(token) : socket.close();
        socket.onmessage = ({ data }) => {
            if (socket === activeSocket) {
                reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
                scheduleReconnect(SILENCE_TIMEOUT_MS);
                handlers.forEach(handler => handler(JSON.parse(data)));
            }
        };
        socket.onclose = () => {
            if (socket === activeSocket) {
                scheduleReconnect(reconnectDelayMs);
                reconnectDelayMs = Math.min(
                    reconnectDelayMs * 2,
                    MAX_RECONNECT_DELAY_MS,
                );
            }
        };
    };

    return {
        register: (token, serverUrl) =>
            token ? openSocket(token, serverUrl) : closeSocket(),
        onMessage: handler => {
            handlers.add(handler);
            return () => handlers.delete(handler);
        },
    };
};
