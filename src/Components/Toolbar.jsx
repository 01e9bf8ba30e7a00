import { StyleSheet, View } from "react-native";
import { sizes, space } from "../Config/theme.js";

/** Holds the search field and filters that stay above a list. */
const Toolbar = ({ children }) => (
    <View style={styles.toolbar}>{children}</View>
);

const styles = StyleSheet.create({
    toolbar: {
        paddingHorizontal: space.md,
        paddingTop: sizes.cardGap,
        paddingBottom: space.xs,
        gap: space.sm,
    },
});

export default Toolbar;
