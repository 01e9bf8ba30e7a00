import { StyleSheet } from "react-native";
import { corners, palette, sizes, space } from "../Config/theme.js";
import Icon from "./Icon.jsx";
import Text from "./Text.jsx";
import Touchable from "./Touchable.jsx";

const Chip = ({ label, icon, isSelected, ...props }) => {
    const tone = isSelected ? "brand" : "default";
    return (
        <Touchable
            {...props}
            style={[styles.chip, isSelected && styles.selected]}
        >
            {icon && <Icon name={icon} tone={tone} size={16} />}
            <Text
                variant="label"
                tone={tone}
                numberOfLines={1}
                style={styles.label}
            >
                {label}
            </Text>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    chip: {
        minHeight: sizes.touchTarget,
        minWidth: sizes.touchTarget,
        maxWidth: 280,
        paddingHorizontal: 14,
        flexDirection: "row",
        alignItems: "center",
        gap: space.xs,
        borderRadius: corners.pill,
        borderWidth: 1,
        borderColor: palette.control,
        backgroundColor: palette.control,
    },
    selected: {
        borderColor: palette.accent,
        backgroundColor: palette.selected,
    },
    label: { flexShrink: 1 },
});

export default Chip;
