import { HEARTBEAT_INTERVAL_MS, LIVE_TOPICS } from "../../rules/topics.js";
import { authenticateToken } from "../auth/sessions.js";

const AUTHENTICATION_TIMEOUT_MS = 5000;

const isAddressedTo = (user, { orgId, branchId, userId }) =>
    orgId === user.orgId &&
    (!branchId || user.branchIds.includes(branchId)) &&
    (!userId || userId === user.id);

const sendTopics = (socket, topics) => socket.send(JSON.stringify({ topics }));

/** Holds this process's WebSockets. A message names topics with news and carries no data. */
export const createLiveHub = db => {
    const usersBySocket = new Map();

    // Repeated at each heartbeat, so a revoked token or a changed branch reaches an open socket.
    const authenticateSocket = async (socket, token, topics) => {
        try {
            const user = await authenticateToken(db, token);
            if (socket.readyState === socket.OPEN) {
                usersBySocket.set(socket, user);
                sendTopics(socket, topics);
            }
        } catch {
            socket.close();
        }
    };

    /** The client's first message is its token; the reply lists every topic, so it catches up. */
    const acceptSocket = socket => {
        const authenticationTimer = setTimeout(
            () => socket.terminate(),
            AUTHENTICATION_TIMEOUT_MS,
        );
        let heartbeatTimer;
        socket.once("message", message => {
            const token = message.toString();
            clearTimeout(authenticationTimer);
            authenticateSocket(socket, token, LIVE_TOPICS);
            heartbeatTimer = setInterval(
                () => authenticateSocket(socket, token, []),
                HEARTBEAT_INTERVAL_MS,
            );
        });
        socket.on("close", () => {
            clearTimeout(authenticationTimer);
            clearInterval(heartbeatTimer);
            usersBySocket.delete(socket);
        });
    };

    const deliverSignals = signals => {
        for (const [socket, user] of usersBySocket) {
            const topics = new Set(
                signals
                    .filter(signal => isAddressedTo(user, signal))
                    .map(({ topic }) => topic),
            );
            if (topics.size > 0) {
                sendTopics(socket, [...topics]);
            }
        }
    };

    const requestCatchUp = () =>
        usersBySocket.forEach((_user, socket) =>
            sendTopics(socket, LIVE_TOPICS),
        );

    return { acceptSocket, deliverSignals, requestCatchUp };
};
