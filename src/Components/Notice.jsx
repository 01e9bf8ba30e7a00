import { StyleSheet, View } from "react-native";
import { corners, sizes, space, tones } from "../Config/theme.js";
import Icon from "./Icon.jsx";
import Row from "./Row.jsx";
import Text from "./Text.jsx";

const ICONS = {
    brand: "info",
    success: "check-circle",
    warning: "alert-triangle",
    danger: "alert-circle",
};

/** A tinted message. Renders nothing without one, so it can take `error?.message` directly. */
const Notice = ({ message, title, tone = "danger", accessory, children }) =>
    message ? (
        <View
            role="alert"
            aria-live="polite"
            style={[styles.notice, { backgroundColor: tones[tone].tint }]}
        >
            <Row>
                <Icon name={ICONS[tone]} tone={tone} />
                <View style={styles.text}>
                    {title && (
                        <Text variant="heading" tone={tone}>
                            {title}
                        </Text>
                    )}
                    <Text tone={tone}>{message}</Text>
                </View>
                {accessory}
            </Row>
            {children}
        </View>
    ) : null;

const styles = StyleSheet.create({
    notice: {
        padding: sizes.cardGap,
        gap: space.sm,
        borderRadius: corners.card,
    },
    text: { flex: 1 },
});

export default Notice;
