import { DEFAULT_UNIT } from "../../../rules/products.js";
import { rankPromotions } from "../../../rules/promotions.js";
import { cartLineFormSchema } from "../../../rules/schemas/sales.js";
import {
    Button,
    FormChoice,
    FormSheet,
    FormText,
} from "../../Components/index.js";
import { toInputText, toRecordOptions } from "../../Config/labels.js";
import { useCatalogue } from "../../Hooks/useCatalogue.js";
import { applyLineChanges, updateCartLine } from "../../stores/cartStore.js";
import { getServerTime } from "../../stores/connectionStore.js";
import DiscountFields from "./DiscountFields.jsx";
import { getDiscountDefaults, toDiscount, useCartForm } from "./useCartForm.js";
import { useQuote } from "./useQuote.js";

const BEST_PROMOTION = "best";

const CartLineSheet = ({ productId, onClose }) => {
    const line = useQuote().quote.lines.find(
        candidate => candidate.productId === productId,
    );
    const promotions = rankPromotions(
        useCatalogue().listPromotions(),
        line,
        getServerTime(),
    ).map(({ promotion }) => promotion);
    const form = useCartForm({
        schema: cartLineFormSchema,
        defaultValues: {
            ...getDiscountDefaults(line.discount),
            qty: toInputText(line.qty),
            promotionId:
                line.promotionId === undefined
                    ? BEST_PROMOTION
                    : line.promotionId,
        },
        applyValues: (cart, values) =>
            applyLineChanges(cart, productId, {
                qty: values.qty,
                discount: toDiscount(values),
                promotionId:
                    values.promotionId === BEST_PROMOTION
                        ? undefined
                        : values.promotionId,
            }),
        onSuccess: onClose,
    });
    const removeLine = () => {
        onClose();
        updateCartLine(productId, { qty: 0 });
    };
    return (
        <FormSheet
            form={form}
            focusField="qty"
            title={line.product.name}
            submitLabel="Apply"
            secondaryAction={
                <Button
                    label="Remove from cart"
                    variant="link"
                    onPress={removeLine}
                />
            }
            onClose={onClose}
        >
            <FormText
                form={form}
                name="qty"
                label="Quantity"
                kind="decimal"
                hint={
                    line.product.unit !== DEFAULT_UNIT &&
                    `In ${line.product.unit}`
                }

                isLast
            />
            {promotions.length > 0 && (
                <FormChoice
                    form={form}
                    name="promotionId"
                    label="Promotion"
                    options={[
                        { value: BEST_PROMOTION, label: "Best offer" },
                        ...toRecordOptions(promotions),
                        { value: null, label: "None" },
                    ]}
                />
            )}
            <DiscountFields form={form} />
        </FormSheet>
    );
};

export default CartLineSheet;
