import {
    startTransition,
    useCallback,
    useEffect,
    useRef,
    useState,
} from "react";

const SCANNER_PAUSE_MS = 80;

/** The state behind a ProductSearchBar. `text` lags the keyboard, so a long list never delays a keystroke. */
export const useProductSearch = () => {
    const inputRef = useRef(null);
    const timerRef = useRef(null);
    const [typedText, setTypedText] = useState("");

    // A wedge scanner types a barcode's digits in a burst, and searching each prefix would slow the scan.
    const setText = useCallback(text => {
        clearTimeout(timerRef.current);
        const applyText = () => startTransition(() => setTypedText(text));
        if (/^\d+$/.test(text)) {
            timerRef.current = setTimeout(applyText, SCANNER_PAUSE_MS);
        } else {
            applyText();
        }
    }, []);

    const clearText = useCallback(() => {
        inputRef.current?.clear();
        clearTimeout(timerRef.current);
        setTypedText("");
    }, []);

    useEffect(() => () => clearTimeout(timerRef.current), []);
    return { inputRef, text: typedText, setText, clearText };
};
