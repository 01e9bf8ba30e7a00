import { ActivityIndicator, StyleSheet } from "react-native";
import { palette, space } from "../Config/theme.js";

const LoadingState = () => (
    <ActivityIndicator
        size="large"
        color={palette.brand}
        aria-label="Loading"
        style={styles.indicator}
    />
);

const styles = StyleSheet.create({
    indicator: { flexGrow: 1, padding: space.xl },
});

export default LoadingState;
