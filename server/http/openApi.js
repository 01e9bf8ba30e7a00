import { readFileSync } from "node:fs";
import swagger from "@fastify/swagger";
import { convertSchema } from "@sodaru/yup-to-json-schema";

const { version } = JSON.parse(
    readFileSync(new URL("../../package.json", import.meta.url)),
);

const convertRouteSchema = ({ schema, url }) => ({
    url,
    schema: {
        ...schema,
        tags: [url.split("/")[1]],
        body: schema.body && convertSchema(schema.body),
        querystring: schema.querystring && convertSchema(schema.querystring),
    },
});

export const registerOpenApi = app =>
    app.register(swagger, {
        openapi: {
            openapi: "3.1.0",
            info: { title: "Tillgrove", version },
            components: {
                securitySchemes: {
                    bearerToken: { type: "http", scheme: "bearer" },
                },
            },
        },
        transform: convertRouteSchema,
    });
