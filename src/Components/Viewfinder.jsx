import { useIsFocused } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useRuntime } from "../Config/runtimeContext.js";
import { corners, palette } from "../Config/theme.js";

/** The camera's picture. The camera stops while another screen covers this one. */
const Viewfinder = ({ isActive, ...props }) => {
    const { scanner } = useRuntime();
    const isFocused = useIsFocused();
    return (
        <View style={styles.frame}>
            <scanner.Viewfinder {...props} isActive={isActive && isFocused} />
        </View>
    );
};

const styles = StyleSheet.create({
    frame: {
        height: 150,
        overflow: "hidden",
        borderRadius: corners.card,
        backgroundColor: palette.ink,
    },
});

export default Viewfinder;
