export const liveRoutes = [
    {
        method: "GET",
        url: "/live",
        summary:
            "WebSocket that names topics with news; send the token as the first message",
        permission: "public",
        options: { websocket: true },
        handler: (socket, { liveHub }) => liveHub.acceptSocket(socket),
    },
];
