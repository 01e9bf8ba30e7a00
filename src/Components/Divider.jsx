import { StyleSheet, View } from "react-native";
import { palette } from "../Config/theme.js";

const Divider = () => <View style={styles.line} />;

const styles = StyleSheet.create({
    line: { height: StyleSheet.hairlineWidth, backgroundColor: palette.line },
});

export default Divider;
