import { discountFormSchema } from "../../../rules/schemas/sales.js";
import { FormSheet } from "../../Components/index.js";
import { useTill } from "../../stores/cartStore.js";
import DiscountFields from "./DiscountFields.jsx";
import { getDiscountDefaults, toDiscount, useCartForm } from "./useCartForm.js";

const CartDiscountSheet = ({ onClose }) => {
    const form = useCartForm({
        schema: discountFormSchema,
        defaultValues: getDiscountDefaults(useTill(till => till.cart.discount)),
        applyValues: (cart, values) => ({
            ...cart,
            discount: toDiscount(values),
        }),
        onSuccess: onClose,
    });
    return (
        <FormSheet
            form={form}
            focusField="value"
            title="Discount on the cart"
            submitLabel="Apply"
            onClose={onClose}
        >
            <DiscountFields form={form} />
        </FormSheet>
    );
};

export default CartDiscountSheet;
