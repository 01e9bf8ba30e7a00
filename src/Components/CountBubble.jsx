import { StyleSheet, View } from "react-native";
import { corners, space, tones } from "../Config/theme.js";
import Text from "./Text.jsx";

const MAX_SHOWN_COUNT = 99;

/** A count in its parent's top right corner; nothing at 0. */
const CountBubble = ({ count }) =>
    count > 0 && (
        <View style={styles.bubble}>
            <Text variant="tag" tone="inverse" maxFontSizeMultiplier={1.2}>
                {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
            </Text>
        </View>
    );

const styles = StyleSheet.create({
    bubble: {
        position: "absolute",
        pointerEvents: "none",
        top: 3,
        right: 3,
        minWidth: 18,
        paddingHorizontal: space.xs,
        alignItems: "center",
        borderRadius: corners.pill,
        backgroundColor: tones.danger.text,
    },
});

export default CountBubble;
