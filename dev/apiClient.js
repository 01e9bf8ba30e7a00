/**
 * A client of the HTTP API for scripts and tests. `sendRequest` resolves to `{status, body}`;
 * the other methods resolve to the body, or reject with an error that has `status` and `code`.
 */
export const createApiClient = (serverUrl, token) => {
    const sendRequest = async (method, path, body) => {
        const isJson = body !== undefined && !(body instanceof FormData);
        const response = await fetch(serverUrl + path, {
            method,
            headers: {
                ...(token && { authorization: `Bearer ${token}` }),
                ...(isJson && { "content-type": "application/json" }),
            },
            body: isJson ? JSON.stringify(body) : body,
        });
        const hasJsonBody = response.headers
            .get("content-type")
            ?.includes("json");
        return {
            status: response.status,
            headers: response.headers,
            body: await (hasJsonBody ? response.json() : response.text()),
        };
    };

    const bindMethod = method => async (path, requestBody) => {
        const { status, body } = await sendRequest(method, path, requestBody);
        if (status >= 400) {
            throw Object.assign(
                new Error(
                    `${method} ${path} answered ${status}: ${body.message}`,
                ),
                { status, code: body.code },
            );
        }
        return body;
    };

    return {
        token,
        sendRequest,
        get: bindMethod("GET"),
        post: bindMethod("POST"),
        put: bindMethod("PUT"),
        patch: bindMethod("PATCH"),
        delete: bindMethod("DELETE"),
    };
};

export const signInApiClient = async (serverUrl, credentials) => {
    const { token, user } = await createApiClient(serverUrl).post(
        "/auth/login",
        credentials,
    );
    return { ...createApiClient(serverUrl, token), user };
};
