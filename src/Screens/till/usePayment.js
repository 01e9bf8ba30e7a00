import Big from "big.js";
import { useCallback, useRef, useState } from "react";
import { parseDecimalInput } from "../../../rules/decimalInput.js";
import { RuleError } from "../../../rules/errors.js";
import { getMaximum, sumDecimals, toMoney } from "../../../rules/money.js";
import { PAYMENT_METHODS } from "../../../rules/payments.js";
import { defineMoney } from "../../../rules/schemas/decimalFields.js";
import { useRuntime } from "../../Config/runtimeContext.js";
import { useSession } from "../../Hooks/useSession.js";
import {
    applyQueuedSales,
    prepareSale,
    quoteCart,
    reviewPayment,
} from "../../Offline/checkout.js";
import { finishCart, renewCartId } from "../../stores/cartStore.js";
import { getServerTime } from "../../stores/connectionStore.js";
import { getSession } from "../../stores/sessionStore.js";
import { showErrorToast } from "../../stores/toastStore.js";
import { useQuote } from "./useQuote.js";

export const SPLIT = "split";

const REPRICING_CODES = ["price_changed", "promotion_invalid"];

const amountField = defineMoney("Amount");

/** With one method the whole total goes on it, unless a cash amount was typed. */
const buildTenders = ({ mode, amountTexts, total }) => {
    const parseAmount = method =>
        amountField.validateSync(amountTexts[method] ?? "");
    if (mode === SPLIT) {
        return PAYMENT_METHODS.map(method => ({
            method,
            amount: parseAmount(method),
        })).filter(({ amount }) => amount);
    }
    return [{ method: mode, amount: parseAmount(mode) ?? total }];
};

/** The Payment screen's state. `review` holds the settlement, or the `error` that stops it. */
export const usePayment = ({ onFinished }) => {
    const { saleQueue, catalogue } = useRuntime();
    const { user, openShift, formatMoney } = useSession();
    const { cart, customer, quote: currentQuote } = useQuote();
    // The total that the customer was told changes only after the server has refused it.
    const [quote, setQuote] = useState(currentQuote);
    const [{ mode, amountTexts }, setInput] = useState({
        mode: "cash",
        amountTexts: {},
    });

    const submittingRef = useRef(false);

    const reviewInput = () => {
        try {
            const tenders = buildTenders({
                mode,
                amountTexts,
                total: quote.total,
            });
            return {
                tenders,
                ...reviewPayment({ quote, tenders, customer, user }),
            };
        } catch (error) {
            return { error };
        }
    };
    const review = reviewInput();

    const sendSale = async () => {
        if (!openShift) {
            throw new RuleError(
                "shift_closed",
                "Your shift was closed. Go back and open a new one.",
            );
        }
        const frozenSale = prepareSale({
            cart,
            quote,
            customer,
            user,
            tenders: review.tenders,
            shift: openShift,
            time: getServerTime(),
        });
        return saleQueue.submitSale(frozenSale).catch(async error => {
            // The queue keeps the id of a sale that was not made, until the server has abandoned it.
            if (saleQueue.findEntry(cart.id)) {
                renewCartId(cart.id);
            }
            if (REPRICING_CODES.includes(error.code)) {
                await catalogue.syncChanges();
                const view = applyQueuedSales(
                    catalogue.store.getState().view,
                    saleQueue.store.getState().entries,
                );
                setQuote(quoteCart(cart, view, getServerTime()));
            }
            throw error;
        });
    };

    const submitSale = async () => {
        submittingRef.current = true;
        const sale = await sendSale().finally(() => {
            submittingRef.current = false;
        });
        finishCart(sale);
        if (getSession().user) {
            // In the same tick, so that the till renders once.
            onFinished();
        } else {
            showErrorToast(
                `The sale is complete, with ${formatMoney(sale.change)} change. Sign in again to send it.`,
            );
        }
    };
    const isSubmitting = useCallback(() => submittingRef.current, []);
    const changeInput = input => isSubmitting() || setInput(input);

    const setAmountText = (method, text) =>
        changeInput({ mode, amountTexts: { ...amountTexts, [method]: text } });

    const fillRemainder = method => {
        const otherAmounts = PAYMENT_METHODS.filter(
            other => other !== method,
        ).map(other => parseDecimalInput(amountTexts[other] ?? "") ?? 0);
        setAmountText(
            method,
            toMoney(
                getMaximum(
                    Big(quote.total).minus(sumDecimals(otherAmounts)),
                    0,
                ),
            ),
        );
    };

    return {
        quote,
        customer,
        mode,
        amountTexts,
        review,
        submitSale,
        isSubmitting,
        setAmountText,
        fillRemainder,
        setMode: nextMode => changeInput({ mode: nextMode, amountTexts: {} }),
    };
};
