import { useIsFocused } from "@react-navigation/native";
import memoizeOne from "memoize-one";
import { useSyncExternalStore } from "react";
import { useStore } from "zustand";
import { useRuntime } from "../Config/runtimeContext.js";
import { applyQueuedSales } from "../Offline/checkout.js";

const subscribeToNothing = () => () => {};
const getSharedView = memoizeOne(applyQueuedSales);

// Screens under the till must not recompute 50,000 products after each sale.
const useStoreWhileFocused = store =>
    useSyncExternalStore(
        useIsFocused() ? store.subscribe : subscribeToNothing,
        store.getState,
    );

export const useQueueEntries = () =>
    useStoreWhileFocused(useRuntime().saleQueue.store).entries;

export const useCatalogueState = () =>
    useStoreWhileFocused(useRuntime().catalogue.store);

/** Returns the local catalogue's queries, allowing for queued sales. The object changes with the data. */
export const useCatalogue = () => {
    const { view } = useCatalogueState();
    const entries = useQueueEntries();
    return getSharedView(view, entries);
};

/** Returns `selectValue(view)`, and renders again only when that changes. Queued sales are not allowed for. */
export const useCatalogueValue = selectValue =>
    useStore(useRuntime().catalogue.store, ({ view }) => selectValue(view));
