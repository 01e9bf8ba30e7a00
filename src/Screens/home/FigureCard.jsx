import { StyleSheet } from "react-native";
import { Card, Icon, Text } from "../../Components/index.js";
import { useRuntime } from "../../Config/runtimeContext.js";
import { corners, sizes, space } from "../../Config/theme.js";

const MAX_LARGE_VALUE_LENGTH = 10;

const FigureCard = ({ icon, colors, value, label, onPress }) => {
    const { Gradient } = useRuntime();
    return (
        <Card
            isCentered
            aria-label={`${value} ${label}`}
            style={styles.card}
            onPress={onPress}
        >
            <Gradient colors={colors} style={styles.icon}>
                <Icon name={icon} tone="inverse" />
            </Gradient>
            <Text
                variant={
                    value.length > MAX_LARGE_VALUE_LENGTH ? "strong" : "title"
                }
                align="center"
            >
                {value}
            </Text>
            <Text variant="caption" tone="muted" align="center">
                {label}
            </Text>
        </Card>
    );
};

const styles = StyleSheet.create({
    card: {
        flexGrow: 1,
        paddingHorizontal: space.sm,
        paddingVertical: sizes.cardGap,
        gap: 0,
        justifyContent: "space-between",
    },
    icon: {
        width: 40,
        height: 40,
        marginBottom: space.xs,
        borderRadius: corners.card,
        alignItems: "center",
        justifyContent: "center",
    },
});

export default FigureCard;
