import { ConfirmDialog } from "../../Components/index.js";
import { clearCart } from "../../stores/cartStore.js";

const ClearCartDialog = ({ onClose }) => (
    <ConfirmDialog
        title="Clear the cart?"
        message="Its products, discounts and customer will be removed."
        confirmLabel="Clear"
        isDestructive
        onConfirm={() => {
            clearCart();
            onClose();
        }}
        onClose={onClose}
    />
);

export default ClearCartDialog;
