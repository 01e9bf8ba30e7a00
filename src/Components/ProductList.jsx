import { useEffect, useMemo, useRef, useState } from "react";
import { useCatalogue } from "../Hooks/useCatalogue.js";
import CatalogueContent from "./CatalogueContent.jsx";
import ProductRow from "./ProductRow.jsx";
import RecordList from "./RecordList.jsx";
import StateMessage from "./StateMessage.jsx";

// FlashList lays out every item it is given, so results are handed over as the user scrolls.
const INITIAL_ROW_COUNT = 40;
// Each keystroke renders every drawn row again, so none is drawn ahead until the user scrolls.
const SCROLLING_DRAW_DISTANCE = 250;
const NO_MATCH = {
    icon: "search",
    title: "No products found",
    message: "Try another name, SKU or barcode.",
};

const getRowIndex = (_product, index) => String(index);

/** The local catalogue's products that match the filter props. `empty` replaces the no-match state. */
const ProductList = ({
    text,
    category,
    lowOnly,
    archived,
    empty,
    header,
    getCartQty,
    onSelect,
}) => {
    const catalogue = useCatalogue();
    const listRef = useRef(null);
    const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
    const [isScrolled, setIsScrolled] = useState(false);
    const { searchProducts } = catalogue;
    const products = useMemo(
        () =>
            searchProducts({
                text,
                category,
                lowOnly,
                archived,
                limit: rowCount,
            }),
        [searchProducts, text, category, lowOnly, archived, rowCount],
    );
    useEffect(() => {
        listRef.current?.scrollToOffset({ offset: 0, animated: false });
        setRowCount(INITIAL_ROW_COUNT);
    }, [text, category, lowOnly, archived]);

    return (
        <CatalogueContent>
            <RecordList
                ref={listRef}
                records={products}
                getKey={getRowIndex}
                drawDistance={isScrolled ? SCROLLING_DRAW_DISTANCE : 0}
                onScroll={({ nativeEvent }) =>
                    setIsScrolled(nativeEvent.contentOffset.y > 0)
                }
                header={header}
                emptyState={
                    <StateMessage {...(text || !empty ? NO_MATCH : empty)} />
                }
                onEndReached={() =>
                    products.length === rowCount && setRowCount(rowCount * 2)
                }
                renderRecord={product => (
                    <ProductRow
                        product={product}
                        stock={catalogue.getStock(product.id)}
                        cartQty={getCartQty?.(product.id)}
                        onSelect={onSelect}
                    />
                )}
            />
        </CatalogueContent>
    );
};

export default ProductList;
