import { memo } from "react";
import { formatQuantity } from "../../rules/format.js";
import { formatQuantityWithUnit, joinDetails } from "../Config/labels.js";
import { useSession } from "../Hooks/useSession.js";
import ListRow from "./ListRow.jsx";

const LOW_BADGE = { label: "Low", tone: "warning" };

const ProductRow = ({ product, stock, cartQty, onSelect }) => {
    const { formatMoney } = useSession();
    const cartBadge = cartQty && {
        label: `${formatQuantity(cartQty)} in cart`,
    };
    return (
        <ListRow
            title={product.name}
            details={joinDetails(product.sku, formatMoney(product.price))}
            badge={cartBadge ?? (stock.low && !product.archived && LOW_BADGE)}
            value={formatQuantityWithUnit(stock.quantity, product.unit)}
            valueTone={stock.low ? "warning" : "success"}
            valueDetails="in stock"
            onPress={() => onSelect(product)}
        />
    );
};

export default memo(ProductRow);
