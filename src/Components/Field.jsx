import { StyleSheet, View } from "react-native";
import { space } from "../Config/theme.js";
import Text from "./Text.jsx";

/** Puts a label above a control, and its error or hint below. */
const Field = ({ label, hint, error, grow, children }) => (
    <View style={[styles.field, grow && styles.grow]}>
        {label && <Text variant="label">{label}</Text>}
        {children}
        {error && (
            <Text variant="caption" tone="danger" role="alert">
                {error}
            </Text>
        )}
        {!error && Boolean(hint) && (
            <Text variant="caption" tone="muted">
                {hint}
            </Text>
        )}
    </View>
);

const styles = StyleSheet.create({
    field: { gap: space.xs },
    grow: { flex: 1 },
});

export default Field;
