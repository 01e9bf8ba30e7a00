import { StyleSheet, View } from "react-native";
import { corners, space, tones } from "../Config/theme.js";
import Text from "./Text.jsx";

const Badge = ({ label, tone = "brand" }) => (
    <View style={[styles.badge, { backgroundColor: tones[tone].tint }]}>
        <Text variant="tag" tone={tone} numberOfLines={1}>
            {label}
        </Text>
    </View>
);

const styles = StyleSheet.create({
    badge: {
        maxWidth: "100%",
        paddingHorizontal: space.sm,
        paddingVertical: 1,
        borderRadius: corners.pill,
    },
});

export default Badge;
