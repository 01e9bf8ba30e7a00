import { StyleSheet, View } from "react-native";
import { corners, elevations, palette, space } from "../Config/theme.js";
import Row from "./Row.jsx";
import Text from "./Text.jsx";
import Touchable from "./Touchable.jsx";

const Card = ({ title, accessory, isCentered, children, style, ...props }) => {
    const Container = props.onPress ? Touchable : View;
    return (
        <Container
            {...props}
            style={[styles.card, isCentered && styles.centered, style]}
        >
            {title && (
                <Row>
                    <Text variant="heading" role="heading" aria-level={2} grow>
                        {title}
                    </Text>
                    {accessory}
                </Row>
            )}
            {children}
        </Container>
    );
};

const styles = StyleSheet.create({
    card: {
        padding: space.md,
        gap: space.sm,
        borderRadius: corners.card,
        backgroundColor: palette.surface,
        ...elevations.card,
    },
    centered: { alignItems: "center", gap: space.xs },
});

export default Card;
