import { useState } from "react";
import {
    FILE_TOO_LARGE_MESSAGE,
    MAX_IMPORT_BYTES,
} from "../../../rules/imports.js";
import { sendImportFile } from "../../Api/imports.js";
import { useRuntime } from "../../Config/runtimeContext.js";
import { useAction } from "../../Hooks/useAction.js";
import { useSession } from "../../Hooks/useSession.js";

/**
 * The steps of an import: pick a file, preview it again after each answer, then commit. The server
 * keeps nothing between them, so every request carries the file and all answers so far.
 */
export const useImport = kind => {
    const { filePicker } = useRuntime();
    const { activeBranchId: branchId } = useSession();
    const [draft, setDraft] = useState(null);
    const [preview, setPreview] = useState(null);
    const [result, setResult] = useState(null);
    const [uploadedFraction, setUploadedFraction] = useState(0);

    const sendDraft = async request => {
        if (request.file.size > MAX_IMPORT_BYTES) {
            throw new Error(FILE_TOO_LARGE_MESSAGE);
        }
        setUploadedFraction(0);
        return sendImportFile({
            ...request,
            kind,
            branchId,
            onProgress: setUploadedFraction,
        });
    };
    const previewAction = useAction(sendDraft, {
        isReadOnly: true,
        showsErrorInline: true,
        onSuccess: setPreview,
    });
    const commitAction = useAction(
        () => sendDraft({ ...draft, commit: true }),
        {
            showsErrorInline: true,
            onSuccess: setResult,
        },
    );

    const previewDraft = nextDraft => {
        commitAction.clearError();
        setDraft(nextDraft);
        previewAction.run(nextDraft);
    };
    const pickAction = useAction(() => filePicker.pickSpreadsheet(), {
        isReadOnly: true,
        onSuccess: file => {
            if (file) {
                setPreview(null);
                previewDraft({ file, columns: {} });
            }
        },
    });

    return {
        file: draft?.file,
        preview,
        result,
        uploadedFraction,
        previewError: previewAction.error,
        commitError: commitAction.error,
        isCommitting: commitAction.isPending,
        isBusy: previewAction.isPending || commitAction.isPending,
        pickFile: pickAction.run,
        retryPreview: () => previewDraft(draft),
        applyAnswer: answer =>
            previewDraft({
                ...draft,
                ...answer,
                columns: { ...draft.columns, ...answer.columns },
            }),
        commitImport: commitAction.run,
    };
};
