import { StyleSheet, View } from "react-native";
import { sizes } from "../Config/theme.js";
import Badge from "./Badge.jsx";
import Card from "./Card.jsx";
import IconDisc from "./IconDisc.jsx";
import Row from "./Row.jsx";
import Text from "./Text.jsx";

const renderDetails = details =>
    Boolean(details) && (
        <Text variant="caption" tone="muted" style={styles.detailsText}>
            {details}
        </Text>
    );

/** One record in a list: a title over its details and badge, with a value or `children` at the right. */
const ListRow = ({
    title,
    details,
    badge,
    icon,
    iconTone,
    value,
    valueTone,
    valueDetails,
    children,
    ...props
}) => (
    <Card {...props} style={styles.card}>
        {icon && <IconDisc icon={icon} tone={iconTone} />}
        <View style={styles.main}>
            <Text variant="label">{title}</Text>
            {badge ? (
                <Row wrap style={styles.details}>
                    {renderDetails(details)}
                    <Badge {...badge} />
                </Row>
            ) : (
                renderDetails(details)
            )}
        </View>
        {Boolean(value) && (
            <View style={styles.value}>
                <Text variant="strong" tone={valueTone} align="right">
                    {value}
                </Text>
                {Boolean(valueDetails) && (
                    <Text variant="caption" tone="muted" align="right">
                        {valueDetails}
                    </Text>
                )}
            </View>
        )}
        {children}
    </Card>
);

const styles = StyleSheet.create({
    card: {
        minHeight: 56,
        paddingVertical: sizes.cardGap,
        flexDirection: "row",
        alignItems: "center",
        gap: sizes.cardGap,
    },
    main: { flex: 1 },
    details: { rowGap: 2 },
    detailsText: { flexShrink: 1 },
    value: { maxWidth: "50%" },
});

export default ListRow;
