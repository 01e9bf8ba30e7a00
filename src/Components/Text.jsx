import { memo } from "react";
import { StyleSheet, Text as NativeText } from "react-native";
import { textStyles, tones } from "../Config/theme.js";

const Text = ({
    variant = "body",
    tone = "default",
    align,
    grow,
    style,
    ...props
}) => (
    <NativeText
        {...props}
        style={[
            variantStyles[variant],
            toneStyles[tone],
            align === "center" && styles.center,
            align === "right" && styles.right,
            grow && styles.grow,
            style,
        ]}
    />
);

const variantStyles = StyleSheet.create(textStyles);

const toneStyles = StyleSheet.create(
    Object.fromEntries(
        Object.entries(tones).map(([name, { text }]) => [
            name,
            { color: text },
        ]),
    ),
);

const styles = StyleSheet.create({
    center: { textAlign: "center" },
    right: { textAlign: "right" },
    grow: { flex: 1 },
});

export default memo(Text);
