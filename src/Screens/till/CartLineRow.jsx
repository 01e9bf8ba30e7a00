import Big from "big.js";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { formatQuantity } from "../../../rules/format.js";
import { toQuantity } from "../../../rules/money.js";
import { DEFAULT_UNIT } from "../../../rules/products.js";
import {
    Badge,
    Card,
    IconButton,
    Row,
    Text,
    Touchable,
} from "../../Components/index.js";
import { describeDiscount } from "../../Config/labels.js";
import { sizes, space } from "../../Config/theme.js";
import { useSession } from "../../Hooks/useSession.js";
import { updateCartLine } from "../../stores/cartStore.js";

const CartLineRow = ({
    product,
    qty,
    amount,
    promotion,
    discount,
    isLow,
    onOpenSheet,
}) => {
    const { formatMoney } = useSession();
    const editLine = () => onOpenSheet({ name: "line", productId: product.id });
    const changeQuantity = step =>
        updateCartLine(product.id, { qty: toQuantity(Big(qty).plus(step)) });
    return (
        <Card style={styles.card}>
            <Touchable
                accessibilityHint="Edits the quantity and discount"
                style={styles.description}
                onPress={editLine}
            >
                <Text variant="label">{product.name}</Text>
                <Row wrap style={styles.details}>
                    <Text variant="caption" tone="muted">
                        {formatMoney(product.price)}{" "}
                        {product.unit === DEFAULT_UNIT
                            ? DEFAULT_UNIT
                            : `/ ${product.unit}`}
                    </Text>
                    {promotion && (
                        <Badge label={promotion.name} tone="success" />
                    )}
                    {discount && (
                        <Badge
                            label={describeDiscount(discount, formatMoney)}
                            tone="success"
                        />
                    )}
                    {isLow && <Badge label="Low" tone="warning" />}
                </Row>
            </Touchable>
            <View>
                <Text variant="strong" align="right">
                    {formatMoney(amount)}
                </Text>
                <View style={styles.stepper}>
                    <IconButton
                        icon="minus"
                        label={`One less ${product.name}`}
                        isFilled
                        onPress={() => changeQuantity(-1)}
                    />
                    <Touchable
                        aria-label={`Quantity of ${product.name}: ${formatQuantity(qty)}`}
                        style={styles.quantity}
                        onPress={editLine}
                    >
                        <Text variant="strong">{formatQuantity(qty)}</Text>
                    </Touchable>
                    <IconButton
                        icon="plus"
                        label={`One more ${product.name}`}
                        isFilled
                        onPress={() => changeQuantity(1)}
                    />
                </View>
            </View>
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { paddingVertical: space.sm, flexDirection: "row" },
    description: { flex: 1, justifyContent: "center" },
    details: { rowGap: 2 },
    stepper: { flexDirection: "row", justifyContent: "flex-end" },
    quantity: {
        minWidth: sizes.touchTarget,
        paddingHorizontal: space.xs,
        alignItems: "center",
        justifyContent: "center",
    },
});

export default memo(CartLineRow);
