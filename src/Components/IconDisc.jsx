import { StyleSheet, View } from "react-native";
import { corners, tones } from "../Config/theme.js";
import Icon from "./Icon.jsx";

const IconDisc = ({ icon, tone = "brand", size = 40 }) => (
    <View
        style={[
            styles.disc,
            { width: size, height: size, backgroundColor: tones[tone].tint },
        ]}
    >
        <Icon name={icon} tone={tone} size={size / 2} />
    </View>
);

const styles = StyleSheet.create({
    disc: {
        borderRadius: corners.pill,
        alignItems: "center",
        justifyContent: "center",
    },
});

export default IconDisc;
