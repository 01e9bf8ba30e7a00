import Big from "big.js";
import { toMoney } from "../../../rules/money.js";
import { RecordList, StateMessage } from "../../Components/index.js";
import { useCatalogue } from "../../Hooks/useCatalogue.js";
import CartLineRow from "./CartLineRow.jsx";

const getLineKey = line => line.productId;

const CartLines = ({ lines, onOpenSheet }) => {
    const catalogue = useCatalogue();
    return (
        <RecordList
            records={lines}
            getKey={getLineKey}
            emptyState={
                <StateMessage
                    icon="shopping-cart"
                    title="The cart is empty"
                    message="Scan a product, or tap one in the list."
                />
            }
            renderRecord={line => (
                <CartLineRow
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
            )}
        />
    );
};

export default CartLines;
