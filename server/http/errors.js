/** A refusal with an HTTP status. `message` is shown to the user as is. */
export class HttpError extends Error {
    constructor(statusCode, code, message) {
        super(message);
        this.name = "HttpError";
        this.statusCode = statusCode;
        this.code = code;
    }
}

export const createForbiddenError = (
    message = "You do not have permission to do this.",
) => new HttpError(403, "forbidden", message);

export const createUnreadableValueError = () =>
    new HttpError(
        400,
        "invalid_input",
        "A value in the request could not be read.",
    );

/** Returns `record`, or refuses with a 404 that names `recordName`. */
export const requireRecord = (record, recordName) => {
    if (!record) {
        throw new HttpError(
            404,
            "not_found",
            `That ${recordName} was not found.`,
        );
    }
    return record;
};
