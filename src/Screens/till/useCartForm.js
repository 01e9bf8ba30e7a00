import { RuleError } from "../../../rules/errors.js";
import {
    DISCOUNT_CAP_MESSAGE,
    needsDiscountApproval,
} from "../../../rules/pricing.js";
import { toInputText } from "../../Config/labels.js";
import { useCatalogue } from "../../Hooks/useCatalogue.js";
import { useSession } from "../../Hooks/useSession.js";
import { useSubmitForm } from "../../Hooks/useSubmitForm.js";
import { quoteCart } from "../../Offline/checkout.js";
import { replaceCart, useTill } from "../../stores/cartStore.js";
import { getServerTime } from "../../stores/connectionStore.js";

export const getDiscountDefaults = discount => ({
    kind: discount?.kind ?? "percent",
    value: toInputText(discount?.value),
});

export const toDiscount = ({ kind, value }) =>
    Number(value) > 0 ? { kind, value } : null;

/** A form that edits the cart through `applyValues(cart, values)`, if the result passes the discount rules. */
export const useCartForm = ({ applyValues, ...formOptions }) => {
    const { user } = useSession();
    const cart = useTill(till => till.cart);
    const catalogue = useCatalogue();
    const saveCart = values => {
        const editedCart = applyValues(cart, values);
        const quote = quoteCart(editedCart, catalogue, getServerTime());
        if (quote.error?.code === "discount_exceeds_amount") {
            throw quote.error;
        }
        if (needsDiscountApproval(user, quote) && !values.requestApproval) {
            throw new RuleError("manager_required", DISCOUNT_CAP_MESSAGE);
        }
        replaceCart(editedCart);
    };
    return useSubmitForm({
        ...formOptions,
        request: saveCart,
        isReadOnly: true,
    });
};
