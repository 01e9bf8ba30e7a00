import { useEffect, useState } from "react";
import { useProductSearch } from "../Hooks/useProductSearch.js";
import ProductList from "./ProductList.jsx";
import ProductSearchBar from "./ProductSearchBar.jsx";
import Sheet from "./Sheet.jsx";
import Toolbar from "./Toolbar.jsx";

const ProductPickerSheet = ({ onSelect, onClose }) => {
    const search = useProductSearch();
    const [isClosing, setIsClosing] = useState(false);
    // One paused render comes before the unmount, because iOS can hang on an active camera.
    useEffect(() => {
        if (isClosing) {
            onClose();
        }
    }, [isClosing, onClose]);

    const selectProduct = product => {
        onSelect(product);
        setIsClosing(true);
    };
    return (
        <Sheet
            title="Choose a product"
            hasList
            onClose={() => setIsClosing(true)}
        >
            <Toolbar>
                <ProductSearchBar
                    field={search.field}
                    focusKey="picker"
                    isPaused={isClosing}
                    onProduct={selectProduct}
                />
            </Toolbar>
            <ProductList text={search.text} onSelect={selectProduct} />
        </Sheet>
    );
};

export default ProductPickerSheet;
