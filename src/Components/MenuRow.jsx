import { StyleSheet, View } from "react-native";
import { sizes, space } from "../Config/theme.js";
import Icon from "./Icon.jsx";
import Text from "./Text.jsx";
import Touchable from "./Touchable.jsx";

/** A row inside a card that leads somewhere. */
const MenuRow = ({ icon, tone = "brand", label, details, value, onPress }) => (
    <Touchable style={styles.row} onPress={onPress}>
        {icon && <Icon name={icon} tone={tone} />}
        <View style={styles.label}>
            <Text>{label}</Text>
            {Boolean(details) && (
                <Text variant="caption" tone="muted">
                    {details}
                </Text>
            )}
        </View>
        {Boolean(value) && (
            <Text variant="strong" tone={tone}>
                {value}
            </Text>
        )}
        <Icon name="chevron-right" tone="muted" />
    </Touchable>
);

const styles = StyleSheet.create({
    row: {
        minHeight: sizes.touchTarget,
        flexDirection: "row",
        alignItems: "center",
        gap: space.sm,
    },
    label: { flex: 1 },
});

export default MenuRow;
