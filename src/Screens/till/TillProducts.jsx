import { ProductList } from "../../Components/index.js";
import { useTill } from "../../stores/cartStore.js";

const NO_PRODUCTS = {
    icon: "package",
    title: "No products yet",
    message: "A manager can add or import them under Products.",
};

const TillProducts = props => {
    const lines = useTill(till => till.cart.lines);
    const getCartQty = productId =>
        lines.find(line => line.product.id === productId)?.qty;
    return (
        <ProductList {...props} empty={NO_PRODUCTS} getCartQty={getCartQty} />
    );
};

export default TillProducts;
