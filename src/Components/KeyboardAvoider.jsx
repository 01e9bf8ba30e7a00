import { useSyncExternalStore } from "react";
import {
    Keyboard,
    KeyboardAvoidingView,
    Platform,
    StyleSheet,
    View,
} from "react-native";

const subscribeToKeyboard = listener => {
    const subscriptions = ["keyboardDidShow", "keyboardDidHide"].map(event =>
        Keyboard.addListener(event, listener),
    );
    return () => subscriptions.forEach(subscription => subscription.remove());
};

const getKeyboardHeight = () => Keyboard.metrics()?.height ?? 0;

// KeyboardAvoidingView misses a keyboard that is already open when it mounts. Android's height
// excludes the navigation bar, which the content's own bottom inset covers.
const AndroidKeyboardAvoider = ({ style, children }) => {
    const paddingBottom = useSyncExternalStore(
        subscribeToKeyboard,
        getKeyboardHeight,
    );
    return (
        <View style={[styles.fill, style, { paddingBottom }]}>{children}</View>
    );
};

const IosKeyboardAvoider = ({ style, children }) => (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, style]}>
        {children}
    </KeyboardAvoidingView>
);

/** Fills the window and keeps its content above the keyboard. */
const KeyboardAvoider =
    Platform.OS === "android" ? AndroidKeyboardAvoider : IosKeyboardAvoider;

const styles = StyleSheet.create({
    fill: { flex: 1, pointerEvents: "box-none" },
});

export default KeyboardAvoider;
