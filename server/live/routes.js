import { HttpError } from "../http/errors.js";

export const liveRoutes = [
    {
        method: "GET",
        url: "/live",
        summary:
            "WebSocket that names topics with news; send the token as the first message",
        permission: "public",
        options: {
            wsHandler: (socket, { liveHub }) => liveHub.acceptSocket(socket),
        },
        handler: () => {
            throw new HttpError(
                400,
                "invalid_request",
                "This address needs a WebSocket.",
            );
        },
    },
];
