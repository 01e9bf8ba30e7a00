import { startTransition, useEffect, useState } from "react";
import { getTill, useCartStore } from "../../stores/cartStore.js";

const hasCartLines = () => getTill().cart.lines.length > 0;

/** Whether the cart has lines, as a transition: for controls that may follow the cart by a frame. */
export const useDeferredHasLines = () => {
    const [hasLines, setHasLines] = useState(hasCartLines);
    useEffect(
        () =>
            useCartStore.subscribe(() =>
                startTransition(() => setHasLines(hasCartLines())),
            ),
        [],
    );
    return hasLines;
};
