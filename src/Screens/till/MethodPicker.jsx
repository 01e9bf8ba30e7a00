import { StyleSheet } from "react-native";
import {
    PAYMENT_METHOD_LABELS,
    PAYMENT_METHODS,
} from "../../../rules/payments.js";
import { Icon, Row, Text, Touchable } from "../../Components/index.js";
import { corners, palette, sizes, space } from "../../Config/theme.js";

const METHOD_ICONS = {
    cash: "dollar-sign",
    card: "credit-card",
    transfer: "repeat",
    account: "book",
};

const MethodPicker = ({ value, onChange }) => (
    <Row role="radiogroup" aria-label="Payment method">
        {PAYMENT_METHODS.map(method => {
            const isSelected = method === value;
            const tone = isSelected ? "brand" : "default";
            return (
                <Touchable
                    key={method}
                    role="radio"
                    aria-label={PAYMENT_METHOD_LABELS[method]}
                    aria-checked={isSelected}
                    style={[styles.method, isSelected && styles.selected]}
                    onPress={() => onChange(method)}
                >
                    <Icon name={METHOD_ICONS[method]} tone={tone} />
                    <Text
                        variant="label"
                        tone={tone}
                        numberOfLines={1}
                        adjustsFontSizeToFit
                    >
                        {PAYMENT_METHOD_LABELS[method]}
                    </Text>
                </Touchable>
            );
        })}
    </Row>
);

const styles = StyleSheet.create({
    method: {
        flex: 1,
        paddingVertical: sizes.cardGap,
        alignItems: "center",
        gap: space.xs,
        borderWidth: 1,
        borderColor: palette.line,
        borderRadius: corners.card,
        backgroundColor: palette.surface,
    },
    selected: {
        borderColor: palette.accent,
        backgroundColor: palette.selected,
    },
});

export default MethodPicker;
