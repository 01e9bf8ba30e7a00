import { useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";
import { ProductList } from "../../Components/index.js";
import { useTill } from "../../stores/cartStore.js";

const NO_PRODUCTS = {
    icon: "package",
    title: "No products yet",
    message: "A manager can add or import them under Products.",
};

const TillProducts = props => {
    const lines = useTill(till => till.cart.lines);
    // The list mounts a frame late, so that it never delays showing a finished sale's change.
    const isMounted = useDeferredValue(true, false);
    const getCartQty = productId =>
        lines.find(line => line.product.id === productId)?.qty;
    return (
        <View style={styles.pane}>
            {isMounted && (
                <ProductList
                    {...props}
                    empty={NO_PRODUCTS}
                    getCartQty={getCartQty}
                />
            )}
        </View>
    );
};

const styles = StyleSheet.create({ pane: { flex: 1 } });

export default TillProducts;
