import { useNavigation } from "@react-navigation/native";
import {
    findVoidObstacle,
    getReturnableQuantity,
} from "../../../rules/refunds.js";
import { withdrawSale } from "../../Api/sales.js";
import {
    ActionButton,
    Button,
    Row,
    SheetButton,
} from "../../Components/index.js";
import {
    addToCart,
    parkCart,
    setCartCustomer,
} from "../../stores/cartStore.js";
import ApproveSheet from "./ApproveSheet.jsx";
import VoidSheet from "./VoidSheet.jsx";

export const hasSaleActions = sale =>
    sale.status !== "voided" &&
    sale.lines.some(line => getReturnableQuantity(line).gt(0));

const SaleActions = ({ sale }) => {
    const navigation = useNavigation();

    // Without its manual discounts, which may be why it was rejected.
    const reopenCart = () => {
        parkCart();
        for (const {
            productId,
            qty,
            name,
            unit,
            unitPrice,
        } of sale.lines.toReversed()) {
            addToCart({ id: productId, name, unit, price: unitPrice }, qty);
        }
        setCartCustomer(sale.customerId);
        navigation.popTo("Till");
    };

    if (sale.status === "rejected") {
        return (
            <Button
                label="Reopen in the till"
                icon="shopping-cart"
                onPress={reopenCart}
            />
        );
    }
    if (sale.status === "pending_approval") {
        return (
            <Row>
                <ActionButton
                    label="Withdraw"
                    variant="dangerOutline"
                    request={() => withdrawSale(sale.id)}
                    grow
                />
                <SheetButton
                    label="Approve here"
                    grow
                    renderSheet={close => (
                        <ApproveSheet sale={sale} onClose={close} />
                    )}
                />
            </Row>
        );
    }
    return (
        <Row>
            {!findVoidObstacle(sale) && (
                <SheetButton
                    label="Void"
                    variant="dangerOutline"
                    grow
                    renderSheet={close => (
                        <VoidSheet sale={sale} onClose={close} />
                    )}
                />
            )}
            <Button
                label="Return products"
                variant="outline"
                grow
                onPress={() => navigation.navigate("Return", { sale })}
            />
        </Row>
    );
};

export default SaleActions;
