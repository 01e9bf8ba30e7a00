import axios from "axios";

const REQUEST_TIMEOUT_MS = 10_000;

/** `status` is null when our server gave no answer. `message` is fit to show. */
export class ApiError extends Error {
    constructor({ status, code, message }) {
        super(message);
        this.name = "ApiError";
        this.status = status;
        this.code = code;
    }
}

export const createConnectionError = () =>
    new ApiError({
        status: null,
        code: "no_connection",
        message: "Needs connection",
    });

export const isConnectionError = error => error.code === "no_connection";

const createdRecords = new WeakSet();

/** False for the reply to a repeated create, which holds the record stored the first time. */
export const isNewlyCreated = record => createdRecords.has(record);

export const createClient = options =>
    axios.create({ timeout: REQUEST_TIMEOUT_MS, ...options });

// A proxy's or captive portal's page is not an answer from our server.
const convertToApiError = response =>
    typeof response?.data?.code === "string" && response.data.message
        ? new ApiError({ ...response.data, status: response.status })
        : createConnectionError();

/**
 * Makes `instance` address the session's server with its token, resolve to the reply's body and
 * reject with an ApiError. `onReply(serverTime)` and `onNoReply()` track the connection.
 */
export const connectClient = (
    instance,
    { getSession, onReply, onNoReply, onTokenRejected },
) => {
    const handleFailure = ({ config, response }) => {
        const error = convertToApiError(response);
        if (isConnectionError(error)) {
            onNoReply();
        } else if (
            error.code === "not_signed_in" &&
            config.headers.Authorization === `Bearer ${getSession().token}`
        ) {
            onTokenRejected();
        }
        throw error;
    };

    instance.interceptors.request.clear();
    instance.interceptors.request.use(
        config => {
            const { serverUrl, token } = getSession();
            config.baseURL = serverUrl;
            config.headers.Authorization = token
                ? `Bearer ${token}`
                : undefined;
            return config;
        },
        null,
        // The request goes out under the session that made it, even if a sign-out follows at once.
        { synchronous: true },
    );
    instance.interceptors.response.clear();
    instance.interceptors.response.use(response => {
        if (!/json|csv/.test(response.headers["content-type"])) {
            return handleFailure({});
        }
        onReply(Number(response.headers["x-server-time"]));
        if (response.status === 201) {
            createdRecords.add(response.data);
        }
        return response.data;
    }, handleFailure);
};

export const client = createClient();
