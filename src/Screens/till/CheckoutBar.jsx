import { ScrollView, StyleSheet, View } from "react-native";
import { Button, Chip, Notice, Row, ValueRow } from "../../Components/index.js";
import { describeDiscount } from "../../Config/labels.js";
import { palette, space } from "../../Config/theme.js";
import { useSession } from "../../Hooks/useSession.js";
import { parkCart, useTill } from "../../stores/cartStore.js";

const CheckoutBar = ({ cart, quote, customer, onOpenSheet, onCharge }) => {
    const { formatMoney } = useSession();
    const { parkedCarts } = useTill();
    const hasLines = cart.lines.length > 0;
    return (
        <View style={styles.bar}>
            <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                keyboardShouldPersistTaps="handled"
            >
                <Row>
                    {parkedCarts.length > 0 && (
                        <Chip
                            icon="layers"
                            label={`Parked ${parkedCarts.length}`}
                            isSelected
                            onPress={() => onOpenSheet({ name: "parked" })}
                        />
                    )}
                    <Chip
                        icon="user"
                        label={customer?.name ?? "Customer"}
                        isSelected={Boolean(customer)}
                        onPress={() => onOpenSheet({ name: "customer" })}
                    />
                    {hasLines && (
                        <Chip
                            icon="percent"
                            label={
                                cart.discount
                                    ? describeDiscount(
                                          cart.discount,
                                          formatMoney,
                                      )
                                    : "Discount"
                            }
                            isSelected={Boolean(cart.discount)}
                            onPress={() => onOpenSheet({ name: "discount" })}
                        />
                    )}
                    {hasLines && (
                        <Chip icon="pause" label="Park" onPress={parkCart} />
                    )}
                </Row>
            </ScrollView>
            {quote.subtotal !== quote.total && (
                <View>
                    <ValueRow
                        label="Subtotal"
                        value={formatMoney(quote.subtotal)}
                    />
                    <ValueRow
                        label="Discounts"
                        value={formatMoney(-quote.discountTotal)}
                        tone="success"
                    />
                </View>
            )}
            <Notice message={quote.error?.message} />
            <Button
                label={`Charge ${formatMoney(quote.total)}`}
                disabled={!hasLines || Boolean(quote.error)}
                onPress={onCharge}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    bar: {
        paddingHorizontal: space.md,
        paddingVertical: space.sm,
        gap: space.sm,
        borderTopWidth: StyleSheet.hairlineWidth,
        borderTopColor: palette.line,
        backgroundColor: palette.surface,
    },
});

export default CheckoutBar;
