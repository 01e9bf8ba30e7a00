import { client } from "./client.js";

// Covers a 20 MB upload on a slow connection, and the import itself.
const IMPORT_TIMEOUT_MS = 8 * 60_000;

/** Previews `file` or, with `commit`, imports it. `onProgress` receives the fraction uploaded. */
export const sendImportFile = ({
    kind,
    file,
    columns,
    onProgress,
    ...params
}) => {
    const form = new FormData();
    form.append("file", file);
    return client.post(`/imports/${kind}`, form, {
        params: { ...params, columns: JSON.stringify(columns) },
        headers: { "Content-Type": "multipart/form-data" },
        timeout: IMPORT_TIMEOUT_MS,
        onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
    });
};
