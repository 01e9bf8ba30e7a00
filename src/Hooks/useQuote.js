import { useMemo } from "react";
import { quoteCart } from "../Offline/checkout.js";
import { useTill } from "../stores/cartStore.js";
import { getServerTime } from "../stores/connectionStore.js";
import { useCatalogue } from "./useCatalogue.js";

/** Returns the cart in hand with its prices and its customer. */
export const useQuote = () => {
    const { cart } = useTill();
    const catalogue = useCatalogue();
    return useMemo(
        () => ({
            cart,
            quote: quoteCart(cart, catalogue, getServerTime()),
            customer: catalogue.getCustomer(cart.customerId),
        }),
        [cart, catalogue],
    );
};
