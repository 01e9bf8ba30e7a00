/** A notifier that appends to `log` and has no transport. `triggerMessage` calls the onMessage handlers. */
export const createLoggingNotifier = () => {
    const handlers = new Set();
    const log = [];
    return {
        log,
        register: (token, serverUrl) => {
            log.push({ event: "register", token, serverUrl });
        },
        onMessage: handler => {
            handlers.add(handler);
            return () => handlers.delete(handler);
        },
        triggerMessage: message => {
            log.push({ event: "message", ...message });
            handlers.forEach(handler => handler(message));
        },
    };
};
