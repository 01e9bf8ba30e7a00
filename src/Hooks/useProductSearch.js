import { useCallback, useEffect, useMemo, useRef, useState } from "react";

const MIN_TYPING_GAP_MS = 30;
const SCANNER_PAUSE_MS = 80;

/** The search `text`, and the `field` for a ProductSearchBar. */
export const useProductSearch = () => {
    const inputRef = useRef(null);
    const timerRef = useRef(null);
    const idleSinceRef = useRef(0);
    const [typedText, setTypedText] = useState("");

    // Keystrokes that queued up behind a render count as a burst.
    useEffect(() => {
        idleSinceRef.current = Date.now();
    }, [typedText]);

    // A wedge scanner types its code, usually digits, in a burst, and searching each prefix would slow the scan.
    const setText = useCallback(text => {
        const isBurst = Date.now() - idleSinceRef.current < MIN_TYPING_GAP_MS;
        idleSinceRef.current = Date.now();
        clearTimeout(timerRef.current);
        if (isBurst || /^\d+$/.test(text)) {
            timerRef.current = setTimeout(
                () => setTypedText(text),
                SCANNER_PAUSE_MS,
            );
        } else {
            setTypedText(text);
        }
    }, []);

    const clearText = useCallback(() => {
        inputRef.current?.clear();
        clearTimeout(timerRef.current);
        setTypedText("");
    }, []);

    const focusInput = useCallback(() => {
        if (!inputRef.current?.isFocused()) {
            inputRef.current?.focus();
        }
    }, []);

    useEffect(() => () => clearTimeout(timerRef.current), []);
    const hasText = typedText !== "";
    const field = useMemo(
        () => ({ inputRef, hasText, setText, clearText, focusInput }),
        [hasText, setText, clearText, focusInput],
    );
    return { text: typedText, field };
};
