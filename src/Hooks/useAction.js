import { useMutation } from "@tanstack/react-query";
import { useCallback, useRef } from "react";
import { useRuntime } from "../Config/runtimeContext.js";
import { showErrorToast, showToast } from "../stores/toastStore.js";

/**
 * Runs a user's action one tap at a time. On success it refreshes what is on screen, unless
 * `isReadOnly`. A failure shows as a toast, unless the caller shows `error` inline.
 */
export const useAction = (
    request,
    { successMessage, onSuccess, showsErrorInline, isReadOnly } = {},
) => {
    const { refreshAfterWrite } = useRuntime();
    const runningRef = useRef(false);
    const mutation = useMutation({
        mutationFn: input => request(input),
        gcTime: 0,
        onSuccess: async () => {
            if (!isReadOnly) {
                await refreshAfterWrite();
            }
            if (successMessage) {
                showToast(successMessage);
            }
        },
        onError: error => showsErrorInline || showErrorToast(error.message),
        onSettled: () => {
            runningRef.current = false;
        },
    });
    const run = input => {
        if (!runningRef.current) {
            runningRef.current = true;
            // Passed here, onSuccess is skipped once the component is gone, so it cannot navigate late.
            mutation.mutate(input, {
                onSuccess: result => onSuccess?.(result),
            });
        }
    };
    const isRunning = useCallback(() => runningRef.current, []);
    return {
        run,
        isRunning,
        isPending: mutation.isPending,
        error: mutation.error,
        clearError: mutation.reset,
    };
};
