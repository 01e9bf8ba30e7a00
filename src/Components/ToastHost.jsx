import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import {
    corners,
    elevations,
    palette,
    sizes,
    space,
    tones,
} from "../Config/theme.js";
import { hideToast, useToastStore } from "../stores/toastStore.js";
import Text from "./Text.jsx";

const SUCCESS_DURATION_MS = 2500;
const ERROR_DURATION_MS = 5000;

/** Shows the latest toast over the title bar, clear of the keyboard and the main action. */
const ToastHost = () => {
    const toast = useToastStore(state => state.toast);
    const { top } = useSafeAreaInsets();
    useEffect(() => {
        if (!toast) {
            return undefined;
        }
        AccessibilityInfo.announceForAccessibility(toast.message);
        const timer = setTimeout(
            hideToast,
            toast.isError ? ERROR_DURATION_MS : SUCCESS_DURATION_MS,
        );
        return () => clearTimeout(timer);
    }, [toast]);
    return (
        toast && (
            <View style={[styles.overlay, { top: top + space.sm }]}>
                <View
                    role="status"
                    style={[styles.toast, toast.isError && styles.error]}
                >
                    <Text variant="label" tone="inverse" align="center">
                        {toast.message}
                    </Text>
                </View>
            </View>
        )
    );
};

const styles = StyleSheet.create({
    overlay: {
        position: "absolute",
        left: 52,
        right: 52,
        alignItems: "center",
        pointerEvents: "none",
    },
    toast: {
        width: "100%",
        maxWidth: 420,
        padding: sizes.cardGap,
        borderRadius: corners.card,
        backgroundColor: palette.ink,
        ...elevations.floating,
    },
    error: { backgroundColor: tones.danger.text },
});

export default ToastHost;
