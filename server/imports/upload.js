import {
    FILE_TOO_LARGE_MESSAGE,
    MAX_IMPORT_BYTES,
} from "../../rules/imports.js";
import { HttpError } from "../http/errors.js";
import { createTooLargeError } from "./errors.js";

const MULTIPART_OVERHEAD_BYTES = 64 * 1024;
const UPLOAD_LIMITS = { fileSize: MAX_IMPORT_BYTES, files: 1, fields: 10 };

const createUploadError = () =>
    new HttpError(
        400,
        "invalid_input",
        'Send one file, as the multipart field "file".',
    );

/** Streams the upload to a temporary file, which is removed after the reply, and returns its path. */
export const saveUpload = async request => {
    if (!request.isMultipart()) {
        throw createUploadError();
    }
    const bodyBytes = Number(request.headers["content-length"]);
    if (bodyBytes > MAX_IMPORT_BYTES + MULTIPART_OVERHEAD_BYTES) {
        throw createTooLargeError(FILE_TOO_LARGE_MESSAGE);
    }
    const { files } = await request
        .saveRequestFiles({ limits: UPLOAD_LIMITS })
        .catch(error => {
            if (error.code === "FST_REQ_FILE_TOO_LARGE") {
                throw createTooLargeError(FILE_TOO_LARGE_MESSAGE);
            }
            // A failed system call, such as a write to a full disk, is not the request's fault.
            throw error.syscall ? error : createUploadError();
        });
    if (files.length === 0) {
        throw createUploadError();
    }
    return files[0].filepath;
};
