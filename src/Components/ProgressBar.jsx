import { StyleSheet, View } from "react-native";
import { corners, palette } from "../Config/theme.js";

const ProgressBar = ({ fraction }) => (
    <View style={styles.track} aria-hidden>
        <View
            style={[
                styles.fill,
                { width: `${Math.min(Math.max(fraction || 0, 0), 1) * 100}%` },
            ]}
        />
    </View>
);

const styles = StyleSheet.create({
    track: {
        alignSelf: "stretch",
        borderRadius: corners.pill,
        backgroundColor: palette.control,
    },
    fill: {
        height: 6,
        borderRadius: corners.pill,
        backgroundColor: palette.accent,
    },
});

export default ProgressBar;
