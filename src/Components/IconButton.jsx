import { StyleSheet } from "react-native";
import { corners, sizes, tones } from "../Config/theme.js";
import CountBubble from "./CountBubble.jsx";
import Icon from "./Icon.jsx";
import Touchable from "./Touchable.jsx";

const IconButton = ({
    icon,
    label,
    tone = "brand",
    isFilled,
    count,
    style,
    ...props
}) => (
    <Touchable
        {...props}
        aria-label={count > 0 ? `${label}, ${count} new` : label}
        style={[
            styles.button,
            isFilled && { backgroundColor: tones[tone].tint },
            style,
        ]}
    >
        <Icon name={icon} tone={tone} />
        <CountBubble count={count} />
    </Touchable>
);

const styles = StyleSheet.create({
    button: {
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        borderRadius: corners.pill,
        alignItems: "center",
        justifyContent: "center",
    },
});

export default IconButton;
