import { Pressable, StyleSheet } from "react-native";

/** The base of every control: a button role, and feedback when pressed or disabled. */
const Touchable = ({ onPress, disabled, style, ...props }) => (
    <Pressable
        role="button"
        {...props}
        disabled={disabled}
        onPress={() => onPress()}
        style={({ pressed }) => [style, (pressed || disabled) && styles.dimmed]}
    />
);

const styles = StyleSheet.create({ dimmed: { opacity: 0.55 } });

export default Touchable;
