import { StyleSheet, View } from "react-native";
import Row from "./Row.jsx";
import Text from "./Text.jsx";

/** A label with its right-aligned value. */
const ValueRow = ({ label, details, value, tone, isTotal }) => (
    <Row alignTop>
        <View style={styles.label}>
            <Text variant={isTotal ? "heading" : "body"} tone={tone}>
                {label}
            </Text>
            {Boolean(details) && (
                <Text variant="caption" tone="muted">
                    {details}
                </Text>
            )}
        </View>
        <Text
            variant={isTotal ? "heading" : "strong"}
            tone={tone}
            align="right"
            style={styles.value}
        >
            {value}
        </Text>
    </Row>
);

const styles = StyleSheet.create({
    label: { flex: 1 },
    value: { maxWidth: "65%" },
});

export default ValueRow;
