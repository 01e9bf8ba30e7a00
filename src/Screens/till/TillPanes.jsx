import { useNavigation } from "@react-navigation/native";
import {
    Activity,
    memo,
    useCallback,
    useDeferredValue,
    useEffect,
    useMemo,
    useState,
} from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import {
    ChipGroup,
    ProductSearchBar,
    Toolbar,
} from "../../Components/index.js";
import { palette, sizes } from "../../Config/theme.js";
import { useCatalogueValue } from "../../Hooks/useCatalogue.js";
import { useProductSearch } from "../../Hooks/useProductSearch.js";
import { addToCart, useCartStore, useTill } from "../../stores/cartStore.js";
import CartLines from "./CartLines.jsx";
import CheckoutBar from "./CheckoutBar.jsx";
import LastSaleNotice from "./LastSaleNotice.jsx";
import TillProducts from "./TillProducts.jsx";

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

const TillPanes = ({ isPaused, onOpenSheet }) => {
    const navigation = useNavigation();
    const isWide = useWindowDimensions().width >= sizes.wideScreen;
    const categories = useCatalogueValue(view => view.listCategories());
    const hasLines = useTill(till => till.cart.lines.length > 0);
    const search = useProductSearch();
    const [chosenTab, setTab] = useState(AUTOMATIC_TAB);

    const { clearText, focusInput } = search.field;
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
    const category = tab === CART_TAB ? ALL_PRODUCTS_TAB : tab;
    const addBrowsedProduct = useCallback(
        product => {
            addToCart(product);
            setTab(category);
        },
        [category],
    );

    // Otherwise the Enter that ends the next scan would press the button that changed the cart.
    useEffect(
        () =>
            useCartStore.subscribe(
                () => !isPaused && navigation.isFocused() && focusInput(),
            ),
        [isPaused, navigation, focusInput],
    );

    // The chips and the list follow a frame later, so that they delay neither a sale's first line nor its change.
    const deferredTab = useDeferredValue(tab);
    const showsCart = tab === CART_TAB;
    const showsProducts =
        isSearching || (!showsCart && deferredTab !== CART_TAB);
    const cartLines = <CartLines onOpenSheet={onOpenSheet} />;
    const checkout = <CheckoutBar onOpenSheet={onOpenSheet} />;
    return (
        <View style={styles.panes}>
            <View style={styles.mainPane}>
                <Toolbar>
                    <ProductSearchBar
                        field={search.field}
                        focusKey={String(chosenTab)}
                        isPaused={isPaused}
                        onProduct={addFoundProduct}
                    />
                    <ChipGroup
                        label="Show"
                        scrolls
                        options={tabs}
                        value={deferredTab}
                        onChange={setTab}
                    />
                    <LastSaleNotice />
                </Toolbar>
                <View style={styles.mainPane}>
                    <Activity mode={showsProducts ? "visible" : "hidden"}>
                        <TillProducts
                            text={search.text}
                            category={category}
                            onSelect={
                                isSearching
                                    ? addFoundProduct
                                    : addBrowsedProduct
                            }
                        />
                    </Activity>
                    {!isWide && (
                        <Activity mode={showsCart ? "visible" : "hidden"}>
                            {cartLines}
                        </Activity>
                    )}
                </View>
                {!isWide && checkout}
            </View>
            {isWide && (
                <View style={styles.cartPane}>
                    {cartLines}
                    {checkout}
                </View>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    panes: { flex: 1, flexDirection: "row" },
    mainPane: { flex: 1 },
    cartPane: { width: 400, borderLeftWidth: 1, borderLeftColor: palette.line },
});

export default memo(TillPanes);
