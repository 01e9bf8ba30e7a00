import { coalesceCalls } from "../Offline/concurrency.js";
import { showErrorToast } from "./toastStore.js";

/** Loads `store` from `key`, then writes it back on each change. Resolves to the unsubscribe function. */
export const persistStore = async (store, storage, key) => {
    store.setState({
        ...store.getInitialState(),
        ...(await storage.readValue(key)),
    });
    return store.subscribe(
        coalesceCalls(() =>
            storage
                .writeValues({ [key]: store.getState() })
                .catch(() =>
                    showErrorToast(
                        "This phone could not save. Free some space.",
                    ),
                ),
        ),
    );
};
