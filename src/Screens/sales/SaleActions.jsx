import { useNavigation } from "@react-navigation/native";
import {
    findVoidObstacle,
    getReturnableQuantity,
} from "../../../rules/refunds.js";
import { withdrawSale } from "../../Api/sales.js";
import {
    Button,
    RequestButton,
    Row,
    SheetButton,
} from "../../Components/index.js";
import { useSession } from "../../Hooks/useSession.js";
import {
    addToCart,
    parkCart,
    setCartCustomer,
} from "../../stores/cartStore.js";
import { showErrorToast } from "../../stores/toastStore.js";
import ApproveSheet from "./ApproveSheet.jsx";
import VoidSheet from "./VoidSheet.jsx";

export const hasSaleActions = sale =>
    sale.status !== "voided" &&
    sale.lines.some(line => getReturnableQuantity(line).gt(0));

const SaleActions = ({ sale }) => {
    const navigation = useNavigation();
    const { activeBranchId, getBranchName } = useSession();

    // Without its manual discounts, which may be why it was rejected.
    const reopenCart = () => {
        if (sale.branchId !== activeBranchId) {
            showErrorToast(
                `Switch to ${getBranchName(sale.branchId)} to reopen this sale.`,
            );
            return;
        }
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
                <RequestButton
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
