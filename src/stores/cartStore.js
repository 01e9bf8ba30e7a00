import Big from "big.js";
import { v4 as createUuid } from "uuid";
import { create } from "zustand";
import { toQuantity } from "../../rules/money.js";
import { getScopeKey, getSession, useSessionStore } from "./sessionStore.js";

const EMPTY_CART = { id: null, lines: [], discount: null, customerId: null };
const EMPTY_TILL = { cart: EMPTY_CART, parkedCarts: [], lastSale: null };

/** One till for each user and branch, so a colleague signing in neither sees nor loses a cart. */
export const useCartStore = create(() => ({ tills: {} }));

export const useTill = selectValue => {
    const scopeKey = useSessionStore(getScopeKey);
    return useCartStore(({ tills }) =>
        selectValue(tills[scopeKey] ?? EMPTY_TILL),
    );
};

export const getTill = () =>
    useCartStore.getState().tills[getScopeKey(getSession())] ?? EMPTY_TILL;

const updateTill = buildChanges =>
    useCartStore.setState(({ tills }) => {
        const scopeKey = getScopeKey(getSession());
        const till = getTill();
        return {
            tills: { ...tills, [scopeKey]: { ...till, ...buildChanges(till) } },
        };
    });

// Found by cart id, because the session may have ended while the sale was being sent.
const updateTillByCartId = (cartId, buildChanges) =>
    useCartStore.setState(({ tills }) => ({
        tills: Object.fromEntries(
            Object.entries(tills).map(([scopeKey, till]) => [
                scopeKey,
                till.cart.id === cartId
                    ? { ...till, ...buildChanges(till) }
                    : till,
            ]),
        ),
    }));

// The server ignores a repeated id, so different contents must never share one.
const updateCart = buildChanges =>
    updateTill(({ cart }) => ({
        cart: { ...cart, ...buildChanges(cart), id: createUuid() },
        lastSale: null,
    }));

/** Returns `cart` with `changes` applied to one product's line. A quantity of 0 or less removes it. */
export const applyLineChanges = (cart, productId, changes) => {
    const lines = cart.lines
        .map(line =>
            line.product.id === productId ? { ...line, ...changes } : line,
        )
        .filter(line => Big(line.qty).gt(0));
    // An emptied cart must not pass its discount on to the next customer.
    return {
        ...cart,
        lines,
        discount: lines.length > 0 ? cart.discount : null,
    };
};

/** Adds `qty` of a product and moves its line to the top. */
export const addToCart = (product, qty = 1) =>
    updateCart(({ lines }) => {
        const line = lines.find(
            candidate => candidate.product.id === product.id,
        );
        const updatedLine = {
            ...line,
            product,
            qty: toQuantity(Big(qty).plus(line?.qty ?? 0)),
        };
        return {
            lines: [updatedLine, ...lines.filter(other => other !== line)],
        };
    });

export const updateCartLine = (productId, changes) =>
    updateCart(cart => applyLineChanges(cart, productId, changes));

export const replaceCart = cart => updateCart(() => cart);

export const setCartCustomer = customerId => updateCart(() => ({ customerId }));

export const clearCart = () => replaceCart(EMPTY_CART);

export const renewCartId = cartId =>
    updateTillByCartId(cartId, ({ cart }) => ({
        cart: { ...cart, id: createUuid() },
    }));

export const finishCart = sale =>
    updateTillByCartId(sale.id, () => ({ cart: EMPTY_CART, lastSale: sale }));

export const parkCart = () =>
    updateTill(({ cart, parkedCarts }) => ({
        cart: EMPTY_CART,
        parkedCarts:
            cart.lines.length > 0
                ? [
                      ...parkedCarts,
                      { ...cart, parkedAt: new Date().toISOString() },
                  ]
                : parkedCarts,
    }));

/** Takes a parked cart in hand, parking the current one. */
export const resumeCart = cart => {
    parkCart();
    updateTill(({ parkedCarts }) => ({
        cart,
        parkedCarts: parkedCarts.filter(({ id }) => id !== cart.id),
        lastSale: null,
    }));
};
