import { useState } from "react";
import { Platform, StyleSheet, TextInput } from "react-native";
import {
    corners,
    palette,
    sizes,
    space,
    textStyles,
    tones,
} from "../Config/theme.js";
import Field from "./Field.jsx";
import Icon from "./Icon.jsx";
import IconButton from "./IconButton.jsx";
import Row from "./Row.jsx";

const VERBATIM = { autoCapitalize: "none", autoCorrect: false };

const KEYBOARDS = {
    text: {},
    code: VERBATIM,
    email: { ...VERBATIM, inputMode: "email", autoComplete: "email" },
    url: { ...VERBATIM, inputMode: "url" },
    password: VERBATIM,
    phone: { inputMode: "tel" },
    integer: { inputMode: "numeric" },
    decimal: { inputMode: "decimal", selectTextOnFocus: true },
    // The iOS decimal pad has no minus sign.
    signedDecimal: {
        keyboardType:
            Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric",
    },
};

/** `kind` picks the keyboard. A field with an `icon` shows its label as the placeholder. */
const TextField = ({
    label,
    kind = "text",
    icon,
    isPill,
    hint,
    error,
    grow,
    accessory,
    onBlur,
    ...inputProps
}) => {
    const [isFocused, setIsFocused] = useState(false);
    const [isRevealed, setIsRevealed] = useState(false);
    const handleBlur = event => {
        setIsFocused(false);
        onBlur?.(event);
    };
    return (
        <Field
            label={icon ? null : label}
            hint={hint}
            error={error}
            grow={grow}
        >
            <Row
                style={[
                    styles.box,
                    isPill && styles.pill,
                    isFocused && styles.focused,
                    error && styles.invalid,
                ]}
            >
                {icon && <Icon name={icon} tone={isPill ? "brand" : "muted"} />}
                <TextInput
                    aria-label={label}
                    placeholder={icon && label}
                    placeholderTextColor={palette.mutedInk}
                    secureTextEntry={kind === "password" && !isRevealed}
                    {...KEYBOARDS[kind]}
                    {...inputProps}
                    onFocus={() => setIsFocused(true)}
                    onBlur={handleBlur}
                    style={styles.input}
                />
                {kind === "password" && (
                    <IconButton
                        icon={isRevealed ? "eye-off" : "eye"}
                        label={isRevealed ? "Hide password" : "Show password"}
                        tone="muted"
                        onPress={() => setIsRevealed(!isRevealed)}
                    />
                )}
                {accessory}
            </Row>
        </Field>
    );
};

const styles = StyleSheet.create({
    box: {
        paddingLeft: sizes.cardGap,
        paddingRight: space.xs,
        borderWidth: 1,
        borderColor: palette.fieldBorder,
        borderRadius: corners.field,
        backgroundColor: palette.surface,
    },
    pill: { paddingLeft: space.md, borderRadius: corners.pill },
    focused: {
        borderColor: palette.brand,
        boxShadow: `0 0 0 1px ${palette.brand}`,
    },
    invalid: { borderColor: tones.danger.text },
    input: {
        ...textStyles.input,
        flex: 1,
        minWidth: 0,
        minHeight: sizes.control,
        padding: 0,
        color: palette.ink,
        outlineStyle: "solid",
        outlineWidth: 0,
    },
});

export default TextField;
