import { ROLES_BY_PERMISSION } from "../../rules/permissions.js";
import { defineId } from "../../rules/schemas/fields.js";
import { parseInput } from "../../rules/schemas/parseInput.js";
import { authenticateToken, readBearerToken } from "../auth/sessions.js";
import {
    assertBranchAccess,
    assertOrganizationBranch,
    assertPermission,
} from "./access.js";
import {
    createUnreadableValueError,
    HttpError,
    requireRecord,
} from "./errors.js";

const MAX_JSON_DEPTH = 8;
const idField = defineId("Id");

const exceedsDepth = (value, remainingDepth) =>
    typeof value === "object" &&
    value !== null &&
    (remainingDepth === 0 ||
        Object.values(value).some(child =>
            exceedsDepth(child, remainingDepth - 1),
        ));

const assertInputShape = input => {
    if (
        typeof input !== "object" ||
        Array.isArray(input) ||
        exceedsDepth(input, MAX_JSON_DEPTH)
    ) {
        throw new HttpError(
            400,
            "invalid_input",
            `The body must be a JSON object at most ${MAX_JSON_DEPTH} levels deep.`,
        );
    }
};

const buildValidator = parse => rawInput => {
    const input = rawInput ?? {};
    try {
        assertInputShape(input);
        return { value: parse(input) };
    } catch (error) {
        // yup throws a TypeError on a key that Object.prototype has, such as "toString".
        return {
            error:
                error instanceof TypeError
                    ? createUnreadableValueError()
                    : error,
        };
    }
};

const createAuthorizer = permission => async request => {
    request.user = await authenticateToken(
        request.db,
        readBearerToken(request.headers),
    );
    assertPermission(request.user, permission);
};

// Every path parameter is a uuid.
const normalizePathIds = async ({ params }) => {
    for (const [name, value] of Object.entries(params)) {
        requireRecord(idField.isValidSync(value), "record");
        params[name] = idField.cast(value);
    }
};

const createBranchGuard =
    route =>
    async ({ user, params, query, body }) => {
        const assertBranch = route.allowsOtherBranches
            ? assertOrganizationBranch
            : assertBranchAccess;
        const branchIds = [
            params.branchId,
            route.query && query.branchId,
            route.body && body.branchId,
        ];
        branchIds
            .filter(Boolean)
            .forEach(branchId => assertBranch(user, branchId));
    };

/**
 * Registers `{method, url, summary, permission, query?, body?, parseBody?, handler, options?}`.
 *
 * `permission` is a key of the permission table, or "public". `query` and `body` are yup
 * schemas; `parseBody` is a faster equivalent of `body`. A `branchId` in the path, query or body
 * must be one of the user's branches, or with `allowsOtherBranches` one of the organization's.
 * `options` go to Fastify.
 */
export const registerRoute = (app, route) => {
    const { method, url, summary, permission, query, body, handler, options } =
        route;
    const isPublic = permission === "public";
    if (!isPublic && !Object.hasOwn(ROLES_BY_PERMISSION, permission)) {
        throw new Error(
            `Route ${method} ${url} has an unknown permission: ${permission}`,
        );
    }
    app.route({
        method,
        url,
        handler,
        schema: {
            summary,
            description: isPublic
                ? "Needs no token."
                : `Roles: ${ROLES_BY_PERMISSION[permission].join(", ")}.`,
            security: isPublic ? [] : [{ bearerToken: [] }],
            ...(query && { querystring: query }),
            ...(body && { body }),
        },
        validatorCompiler: ({ schema }) =>
            buildValidator(
                (schema === body && route.parseBody) ||
                    (input => parseInput(schema, input)),
            ),
        onRequest: isPublic ? [] : [createAuthorizer(permission)],
        preValidation: normalizePathIds,
        preHandler: isPublic ? [] : [createBranchGuard(route)],
        ...options,
    });
};
