import Big from "big.js";
import { useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { toMoney } from "../../../rules/money.js";
import { StateMessage } from "../../Components/index.js";
import { sizes, space } from "../../Config/theme.js";
import { useCatalogue } from "../../Hooks/useCatalogue.js";
import CartLineRow from "./CartLineRow.jsx";
import { useSharedQuote } from "./useQuote.js";

const MIN_ROW_HEIGHT = 80;

// Draws the rows down to a window's height past the scroll position. Unlike a virtualized list it
// measures none, so a scan renders only its own row.
const CartLines = ({ onOpenSheet }) => {
    const catalogue = useCatalogue();
    const { lines } = useSharedQuote();
    const [passedRowCount, setPassedRowCount] = useState(0);
    const rowCount =
        passedRowCount +
        Math.ceil(useWindowDimensions().height / MIN_ROW_HEIGHT);
    const handleScroll = ({ nativeEvent }) =>
        setPassedRowCount(
            Math.ceil(
                Math.max(nativeEvent.contentOffset.y, 0) / MIN_ROW_HEIGHT,
            ),
        );
    return (
        <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.lines}
            scrollEventThrottle={32}
            onScroll={handleScroll}
        >
            {lines.length === 0 && (
                <StateMessage
                    icon="shopping-cart"
                    title="The cart is empty"
                    message="Scan a product, or tap one in the list."
                />
            )}
            {lines.slice(0, rowCount).map(line => (
                <CartLineRow
                    key={line.productId}
                    product={line.product}
                    qty={line.qty}
                    amount={toMoney(
                        Big(line.subtotal).minus(line.lineDiscount),
                    )}
                    promotion={line.promotion}
                    discount={line.discount}
                    isLow={catalogue.getStock(line.productId).low}
                    onOpenSheet={onOpenSheet}
                />
            ))}
        </ScrollView>
    );
};

const styles = StyleSheet.create({
    lines: {
        flexGrow: 1,
        paddingHorizontal: space.md,
        paddingVertical: sizes.cardGap,
        gap: space.sm,
    },
});

export default CartLines;
