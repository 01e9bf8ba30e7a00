import Big from "big.js";
import { ScrollView, StyleSheet } from "react-native";
import { toMoney } from "../../../rules/money.js";
import { StateMessage } from "../../Components/index.js";
import { sizes, space } from "../../Config/theme.js";
import { useCatalogue } from "../../Hooks/useCatalogue.js";
import CartLineRow from "./CartLineRow.jsx";
import { useSharedQuote } from "./useQuote.js";

// Not virtualized: a scan then renders one row and measures none.
const CartLines = ({ onOpenSheet }) => {
    const catalogue = useCatalogue();
    const { lines } = useSharedQuote();
    return (
        <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.lines}
        >
            {lines.length === 0 && (
                <StateMessage
                    icon="shopping-cart"
                    title="The cart is empty"
                    message="Scan a product, or tap one in the list."
                />
            )}
            {lines.map(line => (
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
