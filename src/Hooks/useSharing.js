import { getCsvExport } from "../Api/exports.js";
import { useRuntime } from "../Config/runtimeContext.js";
import { useAction } from "./useAction.js";
import { useSession } from "./useSession.js";

/** An action that shares, as a PDF, the `{fileName, html}` that `buildDocument(session)` gives. */
export const useSharePdf = buildDocument => {
    const { documents } = useRuntime();
    const session = useSession();
    return useAction(
        async () => documents.sharePdf(await buildDocument(session)),
        { isReadOnly: true },
    );
};

/** An action that shares the server's CSV export `name`. */
export const useShareCsv = (name, params) => {
    const { documents } = useRuntime();
    return useAction(
        async () => {
            // Decoding the reply drops the byte order mark that spreadsheets need.
            const text = (await getCsvExport({ name, ...params })).replace(
                /^\uFEFF?/,
                "\uFEFF",
            );
            await documents.shareCsv({ fileName: name, text });
        },
        { isReadOnly: true },
    );
};
