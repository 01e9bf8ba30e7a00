import {
    useCallback,
    useDeferredValue,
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
    const deferredText = useDeferredValue(typedText);

    // A wedge scanner types a barcode's digits in a burst, and searching each prefix would slow the scan.
    const setText = useCallback(text => {
        clearTimeout(timerRef.current);
        if (/^\d+$/.test(text)) {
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
        setText("");
    }, [setText]);

    useEffect(() => () => clearTimeout(timerRef.current), []);
    return { inputRef, text: typedText && deferredText, setText, clearText };
};
