import { useNavigation } from "@react-navigation/native";
import { useCallback, useEffect, useMemo, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import {
    ChipGroup,
    ProductSearchBar,
    Screen,
    Toolbar,
} from "../../Components/index.js";
import { palette, sizes } from "../../Config/theme.js";
import { useCatalogue } from "../../Hooks/useCatalogue.js";
import { useProductSearch } from "../../Hooks/useProductSearch.js";
import { addToCart, useCartStore, useTill } from "../../stores/cartStore.js";
import CartLines from "./CartLines.jsx";
import CheckoutBar from "./CheckoutBar.jsx";
import LastSaleNotice from "./LastSaleNotice.jsx";
import TillProducts from "./TillProducts.jsx";
import TillSheet from "./TillSheet.jsx";

// The other tabs are categories. The automatic one shows the cart if it has lines, and else all products.
const AUTOMATIC_TAB = Symbol("automatic");
const CART_TAB = Symbol("cart");
const ALL_PRODUCTS_TAB = null;

const resolveTab = (chosenTab, { hasLines, isWide }) => {
    if (chosenTab !== AUTOMATIC_TAB && chosenTab !== CART_TAB) {
        return chosenTab;
    }
    return !isWide && (hasLines || chosenTab === CART_TAB)
        ? CART_TAB
        : ALL_PRODUCTS_TAB;
};

const Till = () => {
    const navigation = useNavigation();
    const isWide = useWindowDimensions().width >= sizes.wideScreen;
    const categories = useCatalogue().listCategories();
    const hasLines = useTill(till => till.cart.lines.length > 0);
    const search = useProductSearch();
    const [chosenTab, setTab] = useState(AUTOMATIC_TAB);
    const [sheet, setSheet] = useState(null);

    const { clearText, inputRef } = search;
    const isSearching = search.text !== "";
    const tab = isSearching
        ? ALL_PRODUCTS_TAB
        : resolveTab(chosenTab, { hasLines, isWide });
    const tabs = useMemo(
        () => [
            ...(isWide
                ? []
                : [{ value: CART_TAB, label: "Cart", icon: "shopping-cart" }]),
            { value: ALL_PRODUCTS_TAB, label: "All" },
            ...categories.map(category => ({
                value: category,
                label: category,
            })),
        ],
        [isWide, categories],
    );

    // A search or a scan returns to the cart; browsing stays on the list for the next tap.
    const addFoundProduct = useCallback(
        product => {
            addToCart(product);
            clearText();
            setTab(AUTOMATIC_TAB);
        },
        [clearText],
    );
    const addBrowsedProduct = useCallback(
        product => {
            addToCart(product);
            setTab(tab);
        },
        [tab],
    );

    // Otherwise the Enter that ends the next scan would press the button that changed the cart.
    useEffect(
        () =>
            useCartStore.subscribe(
                () =>
                    !sheet &&
                    navigation.isFocused() &&
                    inputRef.current?.focus(),
            ),
        [sheet, navigation, inputRef],
    );

    const cartLines = <CartLines onOpenSheet={setSheet} />;
    const checkout = <CheckoutBar onOpenSheet={setSheet} />;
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
                            focusKey={String(tab)}
                            isPaused={Boolean(sheet)}
                            onProduct={addFoundProduct}
                        />
                        <ChipGroup
                            label="Show"
                            scrolls
                            options={tabs}
                            value={tab}
                            onChange={setTab}
                        />
                        <LastSaleNotice />
                    </Toolbar>
                    {tab === CART_TAB ? (
                        cartLines
                    ) : (
                        <TillProducts
                            text={search.text}
                            category={tab}
                            onSelect={
                                isSearching
                                    ? addFoundProduct
                                    : addBrowsedProduct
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
