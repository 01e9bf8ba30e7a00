import { HttpError } from "../http/errors.js";

export const createTooLargeError = message =>
    new HttpError(413, "too_large", message);

export const createUnreadableError = (
    message = "This is not a readable CSV or XLSX file. Save it in one of those formats, with no password.",
) => new HttpError(400, "unreadable_file", message);
