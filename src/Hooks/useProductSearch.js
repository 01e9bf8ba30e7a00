import { useCallback, useDeferredValue, useRef, useState } from "react";

/** The state behind a ProductSearchBar. `text` lags the keyboard, so a long list never delays a keystroke. */
export const useProductSearch = () => {
    const inputRef = useRef(null);
    const [typedText, setText] = useState("");
    const deferredText = useDeferredValue(typedText);
    const clearText = useCallback(() => {
        inputRef.current?.clear();
        setText("");
    }, []);
    return { inputRef, text: typedText && deferredText, setText, clearText };
};
