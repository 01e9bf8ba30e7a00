import { STATUS_CODES } from "node:http";
import { ValidationError } from "yup";
import { RuleError } from "../../rules/errors.js";
import { createUnreadableValueError, HttpError } from "./errors.js";

const UNIQUE_VIOLATION = "23505";
const NUMERIC_OUT_OF_RANGE = "22003";
const DATA_EXCEPTION_CLASS = /^22...$/;

const DUPLICATE_MESSAGES = {
    products_sku_unique: "Another product already has this SKU.",
    products_barcode_unique: "Another product already has this barcode.",
    users_email_unique: "Another account already uses this email.",
    shifts_one_open: "You already have an open shift at this branch.",
    return_lines_pkey: "A line is listed twice in this return.",
};

const convertToRefusal = error => {
    if (error instanceof HttpError) {
        return error;
    }
    if (error instanceof RuleError) {
        return new HttpError(409, error.code, error.message);
    }
    if (ValidationError.isError(error)) {
        return new HttpError(400, "invalid_input", error.message);
    }
    if (error.code === UNIQUE_VIOLATION) {
        return new HttpError(
            409,
            "duplicate",
            DUPLICATE_MESSAGES[error.constraint] ??
                "This id is already in use.",
        );
    }
    if (error.code === NUMERIC_OUT_OF_RANGE) {
        return new HttpError(
            409,
            "out_of_range",
            "The result would be too large to store.",
        );
    }
    if (DATA_EXCEPTION_CLASS.test(error.code)) {
        return createUnreadableValueError();
    }
    if (error.code === "FST_ERR_CTP_BODY_TOO_LARGE") {
        return new HttpError(
            413,
            "too_large",
            "A request can be at most 1 MB.",
        );
    }
    if (error.statusCode >= 400 && error.statusCode < 500) {
        return new HttpError(
            error.statusCode,
            "invalid_request",
            error.message,
        );
    }
    return null;
};

export const handleError = (error, request, reply) => {
    const refusal = convertToRefusal(error);
    if (refusal) {
        return reply
            .code(refusal.statusCode)
            .send({ code: refusal.code, message: refusal.message });
    }
    // Only the stack is logged: a database error's other fields quote row values.
    request.log.error(
        {
            method: request.method,
            route: request.routeOptions.url,
            stack: error.stack,
        },
        "request failed",
    );
    return reply.code(500).send({
        code: "server_error",
        message: "The server had a problem. Please try again.",
    });
};

const CLIENT_ERROR_REFUSALS = {
    HPE_HEADER_OVERFLOW: [
        431,
        "too_large",
        "A request's address and headers can be at most 16 KB.",
    ],
    ERR_HTTP_REQUEST_TIMEOUT: [
        408,
        "timeout",
        "The request took too long to arrive.",
    ],
};

/** Answers a request that Node's HTTP parser rejected, for which there is only the socket. */
export const handleClientError = (error, socket) => {
    const [status, code, message] = CLIENT_ERROR_REFUSALS[error.code] ?? [
        400,
        "invalid_request",
        "The request is not valid HTTP.",
    ];
    const body = JSON.stringify({ code, message });
    if (socket.writable) {
        socket.write(
            `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nContent-Type: application/json\r\nContent-Length: ${body.length}\r\nConnection: close\r\n\r\n${body}`,
        );
    }
    socket.destroy();
};
