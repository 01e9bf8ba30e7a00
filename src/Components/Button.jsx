import { ActivityIndicator, StyleSheet } from "react-native";
import { corners, palette, sizes, space, tones } from "../Config/theme.js";
import Icon from "./Icon.jsx";
import Text from "./Text.jsx";
import Touchable from "./Touchable.jsx";

const VARIANTS = {
    primary: { tone: "inverse", colors: { backgroundColor: palette.brand } },
    danger: { tone: "inverse", colors: { backgroundColor: tones.danger.text } },
    outline: {
        tone: "brand",
        colors: {
            backgroundColor: palette.surface,
            borderColor: palette.brand,
        },
    },
    dangerOutline: {
        tone: "danger",
        colors: {
            backgroundColor: palette.surface,
            borderColor: tones.danger.text,
        },
    },
    link: { tone: "brand" },
};

const Button = ({
    label,
    icon,
    variant = "primary",
    isBusy,
    disabled,
    grow,
    style,
    ...props
}) => {
    const { tone, colors } = VARIANTS[variant];
    return (
        <Touchable
            aria-label={label}
            {...props}
            aria-busy={isBusy}
            disabled={disabled || isBusy}
            style={[styles.button, colors, grow && styles.grow, style]}
        >
            {isBusy && (
                <ActivityIndicator color={tones[tone].text} aria-hidden />
            )}
            {!isBusy && icon && <Icon name={icon} tone={tone} size={18} />}
            <Text
                variant={variant === "link" ? "label" : "heading"}
                tone={tone}
                align="center"
                style={styles.label}
            >
                {label}
            </Text>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    button: {
        minHeight: sizes.control,
        paddingHorizontal: sizes.cardGap,
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: space.sm,
        borderRadius: corners.card,
        borderWidth: 1,
        borderColor: "transparent",
    },
    grow: { flexGrow: 1, flexShrink: 1 },
    label: { flexShrink: 1 },
});

export default Button;
