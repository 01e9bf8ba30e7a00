import { useNavigation } from "@react-navigation/native";
import { memo, useEffect, useRef, useState } from "react";
import { useRuntime } from "../Config/runtimeContext.js";
import CameraScanner from "./CameraScanner.jsx";
import IconButton from "./IconButton.jsx";
import Notice from "./Notice.jsx";
import SearchField from "./SearchField.jsx";

/**
 * Search, camera and keyboard-wedge scanning over the local catalogue. `field` comes from
 * useProductSearch. With a `focusKey`, the field takes the focus back each time the key changes,
 * without raising the keyboard, so that a wedge scanner always has somewhere to type.
 */
const ProductSearchBar = ({
    field,
    label = "Search or scan",
    focusKey,
    isPaused,
    onProduct,
}) => {
    const navigation = useNavigation();
    const { catalogue } = useRuntime();
    const getView = () => catalogue.store.getState().view;
    const [isTyping, setIsTyping] = useState(false);
    const [blurCount, setBlurCount] = useState(0);
    const [unknownCode, setUnknownCode] = useState(null);
    const lastSubmittedText = useRef("");
    const { inputRef, focusInput } = field;

    useEffect(() => {
        const takeFocus = () => {
            if (focusKey && !isPaused && navigation.isFocused()) {
                focusInput();
            }
        };
        takeFocus();
        return navigation.addListener("focus", takeFocus);
    }, [focusKey, isPaused, blurCount, navigation, focusInput]);

    // A tap on blank space dismisses the keyboard; the field stays ready unless another control took the focus.
    const handleBlur = ({ relatedTarget }) => {
        setIsTyping(false);
        if (!relatedTarget) {
            setBlurCount(blurCount + 1);
        }
    };

    const reportResult = (product, code) => {
        field.clearText();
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
        field.setText(text);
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
            getView().findProductByCode(text.trim()) ??
            getView().findProductByCode(code);
        if (
            product ||
            (code &&
                getView().searchProducts({ text: code, limit: 1 }).length === 0)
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
                    reportResult(getView().findProductByCode(code), code)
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
                        field.hasText && (
                            <IconButton
                                icon="x"
                                label="Clear search"
                                tone="muted"
                                onPress={field.clearText}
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

export default memo(ProductSearchBar);
