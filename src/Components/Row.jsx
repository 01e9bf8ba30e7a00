import { StyleSheet, View } from "react-native";
import { space } from "../Config/theme.js";

const Row = ({ wrap, alignTop, style, ...props }) => (
    <View
        {...props}
        style={[
            styles.row,
            wrap && styles.wrap,
            alignTop && styles.alignTop,
            style,
        ]}
    />
);

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: space.sm },
    wrap: { flexWrap: "wrap" },
    alignTop: { alignItems: "flex-start" },
});

export default Row;
