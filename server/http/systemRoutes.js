import sql from "sql-template-tag";

export const systemRoutes = [
    {
        method: "GET",
        url: "/health",
        summary: "Check that the server can reach its database",
        permission: "public",
        handler: ({ db }) => db.queryRow(sql`select 'ok' as status`),
    },
    {
        method: "GET",
        url: "/config",
        summary: "Get the app's latest and minimum versions and its store page",
        permission: "public",
        handler: async ({ settings }) => settings.appConfig,
    },
    {
        method: "GET",
        url: "/openapi.json",
        summary: "Get this API's OpenAPI description",
        permission: "public",
        handler: async ({ server }) => server.swagger(),
    },
];
