import { StyleSheet, View } from "react-native";
import LinearGradient from "react-native-linear-gradient";

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

// LinearGradient is a legacy view, which iOS insets by its own padding. So it is only the backdrop.
const Gradient = ({ colors, style, children }) => (
    <View style={[styles.container, style]}>
        <LinearGradient
            colors={colors}
            start={TOP_LEFT}
            end={BOTTOM_RIGHT}
            style={StyleSheet.absoluteFill}
        />
        {children}
    </View>
);

const styles = StyleSheet.create({ container: { overflow: "hidden" } });

export default Gradient;
