import memoizeOne from "memoize-one";
import { useMemo } from "react";
import { useCatalogue } from "../../Hooks/useCatalogue.js";
import { quoteCart } from "../../Offline/checkout.js";
import { useTill } from "../../stores/cartStore.js";
import { getServerTime } from "../../stores/connectionStore.js";

/** Returns the cart in hand with its prices and its customer. */
export const useQuote = () => {
    const cart = useTill(till => till.cart);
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

const getSharedQuote = memoizeOne((cart, catalogue) =>
    quoteCart(cart, catalogue, getServerTime()),
);

/** The cart's prices, worked out once for all the parts of the till that show them. */
export const useSharedQuote = () =>
    getSharedQuote(
        useTill(till => till.cart),
        useCatalogue(),
    );
