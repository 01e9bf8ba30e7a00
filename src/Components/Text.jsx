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
            alignmentStyles[align],
            grow && alignmentStyles.grow,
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

const alignmentStyles = {
    center: { textAlign: "center" },
    right: { textAlign: "right" },
    grow: { flex: 1 },
};

export default Text;
