import { useEffect, useState } from "react";
import {
    Keyboard,
    KeyboardAvoidingView,
    Platform,
    StyleSheet,
} from "react-native";

// Edge-to-edge Android reports a wrong frame as the keyboard hides, which would leave a gap.
const useIsAvoidanceEnabled = () => {
    const [isKeyboardVisible, setIsKeyboardVisible] = useState(() =>
        Keyboard.isVisible(),
    );
    useEffect(() => {
        const subscriptions = [
            Keyboard.addListener("keyboardDidShow", () =>
                setIsKeyboardVisible(true),
            ),
            Keyboard.addListener("keyboardDidHide", () =>
                setIsKeyboardVisible(false),
            ),
        ];
        return () =>
            subscriptions.forEach(subscription => subscription.remove());
    }, []);
    return Platform.OS === "ios" || isKeyboardVisible;
};

/** Fills the window and keeps its content above the keyboard. */
const KeyboardAvoider = ({ style, children }) => (
    <KeyboardAvoidingView
        behavior="padding"
        enabled={useIsAvoidanceEnabled()}
        style={[styles.fill, style]}
    >
        {children}
    </KeyboardAvoidingView>
);

const styles = StyleSheet.create({
    fill: { flex: 1, pointerEvents: "box-none" },
});

export default KeyboardAvoider;
