/**
 * Delivers each notification's press once, although a cold start reports it both as an event and
 * as the initial notification. The latest press that found no handler is kept for the next one.
 */
export const createPressDispatcher = () => {
    const handlers = new Set();
    const dispatchedIds = new Set();
    let pendingPress = null;

    return {
        dispatchPress: press => {
            if (dispatchedIds.has(press.id)) {
                return;
            }
            dispatchedIds.add(press.id);
            if (handlers.size === 0) {
                pendingPress = press;
            }
            handlers.forEach(handler => handler(press));
        },

        addHandler: handler => {
            handlers.add(handler);
            if (pendingPress) {
                handler(pendingPress);
                pendingPress = null;
            }
            return () => handlers.delete(handler);
        },
    };
};
