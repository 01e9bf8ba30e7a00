import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import {
    ChipGroup,
    ProductList,
    ProductSearchBar,
    Screen,
    Toolbar,
} from "../../Components/index.js";
import { palette, sizes } from "../../Config/theme.js";
import { useCatalogue } from "../../Hooks/useCatalogue.js";
import { useProductSearch } from "../../Hooks/useProductSearch.js";
import { useQuote } from "../../Hooks/useQuote.js";
import { addToCart } from "../../stores/cartStore.js";
import CartLines from "./CartLines.jsx";
import CheckoutBar from "./CheckoutBar.jsx";
import LastSaleNotice from "./LastSaleNotice.jsx";
import TillSheet from "./TillSheet.jsx";

const CART_TAB = Symbol("cart");
const ALL_PRODUCTS_TAB = null;
const NO_PRODUCTS = {
    icon: "package",
    title: "No products yet",
    message: "A manager can add or import them under Products.",
};

const Till = () => {
    const navigation = useNavigation();
    const isWide = useWindowDimensions().width >= sizes.wideScreen;
    const categories = useCatalogue().listCategories();
    const { cart, quote, customer } = useQuote();
    const search = useProductSearch();
    const [chosenTab, setTab] = useState(CART_TAB);
    const [sheet, setSheet] = useState(null);

    const hasLines = cart.lines.length > 0;
    const hasCartTab = hasLines && !isWide;
    const tab =
        chosenTab === CART_TAB && !hasCartTab ? ALL_PRODUCTS_TAB : chosenTab;
    const isSearching = search.text !== "";
    const tabs = useMemo(
        () => [
            ...(hasCartTab
                ? [{ value: CART_TAB, label: "Cart", icon: "shopping-cart" }]
                : []),
            { value: ALL_PRODUCTS_TAB, label: "All" },
            ...categories.map(category => ({
                value: category,
                label: category,
            })),
        ],
        [hasCartTab, categories],
    );

    // Browsing stays on the list for the next tap; a search or a scan returns to the cart.
    const addProduct = (product, nextTab) => {
        addToCart(product);
        search.clearText();
        setTab(nextTab);
    };

    const cartLines = <CartLines lines={quote.lines} onOpenSheet={setSheet} />;
    const checkout = (
        <CheckoutBar
            cart={cart}
            quote={quote}
            customer={customer}
            onOpenSheet={setSheet}
            onCharge={() => navigation.navigate("Payment")}
        />
    );
    return (
        <Screen
            title="Point of sale"
            hasList
            isWide
            actions={[
                hasLines && {
                    icon: "trash-2",
                    label: "Clear cart",
                    onPress: () => setSheet({ name: "clear" }),
                },
            ]}
        >
            <View style={styles.panes}>
                <View style={styles.mainPane}>
                    <Toolbar>
                        <ProductSearchBar
                            search={search}
                            focusKey={`${cart.id} ${String(tab)}`}
                            isPaused={Boolean(sheet)}
                            onProduct={product => addProduct(product, CART_TAB)}
                        />
                        <ChipGroup
                            label="Show"
                            scrolls
                            options={tabs}
                            value={isSearching ? ALL_PRODUCTS_TAB : tab}
                            onChange={setTab}
                        />
                        <LastSaleNotice />
                    </Toolbar>
                    {tab === CART_TAB && !isSearching ? (
                        cartLines
                    ) : (
                        <ProductList
                            text={search.text}
                            category={isSearching ? null : tab}
                            empty={NO_PRODUCTS}
                            getCartQty={productId =>
                                cart.lines.find(
                                    line => line.product.id === productId,
                                )?.qty
                            }
                            onSelect={product =>
                                addProduct(
                                    product,
                                    isSearching ? CART_TAB : tab,
                                )
                            }
                        />
                    )}
                    {!isWide && checkout}
                </View>
                {isWide && (
                    <View style={styles.cartPane}>
                        {cartLines}
                        {checkout}
                    </View>
                )}
            </View>
            {sheet && <TillSheet {...sheet} onClose={() => setSheet(null)} />}
        </Screen>
    );
};

const styles = StyleSheet.create({
    panes: { flex: 1, flexDirection: "row" },
    mainPane: { flex: 1 },
    cartPane: { width: 400, borderLeftWidth: 1, borderLeftColor: palette.line },
});

export default Till;
