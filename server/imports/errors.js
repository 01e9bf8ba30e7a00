import { HttpError } from "../http/errors.js";

export const createTooLargeError = message =>
    new HttpError(413, "too_large", message);

export const createUnreadableError = (
    message = "This file could not be read. Save it as CSV or XLSX, with no password, and try again.",
) => new HttpError(400, "unreadable_file", message);
