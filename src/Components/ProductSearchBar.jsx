import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { useCatalogue } from "../Hooks/useCatalogue.js";
import CameraScanner from "./CameraScanner.jsx";
import IconButton from "./IconButton.jsx";
import Notice from "./Notice.jsx";
import SearchField from "./SearchField.jsx";

/**
 * Search, camera and keyboard-wedge scanning over the local catalogue. `search` comes from
 * useProductSearch. With a `focusKey`, the field takes the focus back each time the key changes,
 * without raising the keyboard, so that a wedge scanner always has somewhere to type.
 */
const ProductSearchBar = ({
    search,
    label = "Search or scan",
    focusKey,
    isPaused,
    onProduct,
}) => {
    const catalogue = useCatalogue();
    const isActive = useIsFocused() && !isPaused;
    const [isTyping, setIsTyping] = useState(false);
    const [blurCount, setBlurCount] = useState(0);
    const [unknownCode, setUnknownCode] = useState(null);
    const lastSubmittedText = useRef("");
    const { inputRef } = search;

    useEffect(() => {
        if (focusKey && isActive) {
            inputRef.current?.focus();
        }
    }, [focusKey, isActive, blurCount, inputRef]);

    // A tap on blank space dismisses the keyboard; the field stays ready unless another control took the focus.
    const handleBlur = ({ relatedTarget }) => {
        setIsTyping(false);
        if (!relatedTarget) {
            setBlurCount(blurCount + 1);
        }
    };

    const reportResult = (product, code) => {
        search.clearText();
        setUnknownCode(product ? null : code);
        if (product) {
            onProduct(product);
        }
    };

    const handleChangeText = text => {
        if (!text.startsWith(lastSubmittedText.current)) {
            lastSubmittedText.current = "";
        }
        setUnknownCode(null);
        search.setText(text);
    };

    // Clearing the native field is asynchronous, so a quick second scan can follow the first's text.
    const handleSubmit = ({ nativeEvent: { text } }) => {
        const isJoined =
            text.length > lastSubmittedText.current.length &&
            text.startsWith(lastSubmittedText.current);
        const code = (
            isJoined ? text.slice(lastSubmittedText.current.length) : text
        ).trim();
        const product =
            catalogue.findProductByCode(text.trim()) ??
            catalogue.findProductByCode(code);
        if (
            product ||
            (code &&
                catalogue.searchProducts({ text: code, limit: 1 }).length === 0)
        ) {
            lastSubmittedText.current = text;
            reportResult(product, code);
        }
    };

    return (
        <>
            <CameraScanner
                isPaused={isPaused}
                onScan={code =>
                    reportResult(catalogue.findProductByCode(code), code)
                }
            >
                <SearchField
                    ref={inputRef}
                    label={label}
                    grow
                    submitBehavior="submit"
                    blurOnSubmit={false}
                    showSoftInputOnFocus={!focusKey || isTyping}
                    onPressIn={() => setIsTyping(true)}
                    onBlur={handleBlur}
                    onChangeText={handleChangeText}
                    onSubmitEditing={handleSubmit}
                    accessory={
                        search.text !== "" && (
                            <IconButton
                                icon="x"
                                label="Clear search"
                                tone="muted"
                                onPress={search.clearText}
                            />
                        )
                    }
                />
            </CameraScanner>
            <Notice
                message={unknownCode && `No product matches ${unknownCode}.`}
            />
        </>
    );
};

export default ProductSearchBar;
