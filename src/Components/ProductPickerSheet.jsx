import { useProductSearch } from "../Hooks/useProductSearch.js";
import ProductList from "./ProductList.jsx";
import ProductSearchBar from "./ProductSearchBar.jsx";
import Sheet from "./Sheet.jsx";
import Toolbar from "./Toolbar.jsx";

const ProductPickerSheet = ({ onSelect, onClose }) => {
    const search = useProductSearch();
    const selectProduct = product => {
        onSelect(product);
        onClose();
    };
    return (
        <Sheet title="Choose a product" hasList onClose={onClose}>
            <Toolbar>
                <ProductSearchBar
                    search={search}
                    focusKey="picker"
                    onProduct={selectProduct}
                />
            </Toolbar>
            <ProductList text={search.text} onSelect={selectProduct} />
        </Sheet>
    );
};

export default ProductPickerSheet;
