import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { Button, Notice, ValueRow } from "../../Components/index.js";
import { palette, space } from "../../Config/theme.js";
import { useSession } from "../../Hooks/useSession.js";
import CartChips from "./CartChips.jsx";
import { useSharedQuote } from "./useQuote.js";

const CheckoutBar = ({ onOpenSheet }) => {
    const navigation = useNavigation();
    const { formatMoney } = useSession();
    const quote = useSharedQuote();
    const hasLines = quote.lines.length > 0;
    return (
        <View style={styles.bar}>
            <CartChips onOpenSheet={onOpenSheet} />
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
                onPress={() => navigation.navigate("Payment")}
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

export default memo(CheckoutBar);
