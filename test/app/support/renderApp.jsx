import { act, fireEventAsync, screen } from "@testing-library/react-native";
import { Text, View } from "react-native";
import Gradient from "../../../adapters/Gradient.jsx";
import { client } from "../../../src/Api/client.js";
import App from "../../../src/App.jsx";
import { useCameraStore } from "../../../src/stores/cameraStore.js";
import { useConnectionStore } from "../../../src/stores/connectionStore.js";
import { useToastStore } from "../../../src/stores/toastStore.js";
import { createFakeServer } from "./fakeServer.js";
import { createLoggingNotifier } from "./loggingNotifier.js";
import { renderWithTextCheck } from "./renderWithTextCheck.jsx";
import { createSessionStorage, SIGNED_IN_SESSION } from "./sessionStorage.js";

// The persisted stores are reset by the app's own start-up.
const UNPERSISTED_STORES = [useCameraStore, useConnectionStore, useToastStore];

const createServices = session => ({
    appVersion: "1.0.0",
    server: { defaultUrl: null, requiresHttps: true },
    storage: createSessionStorage(session),
    network: { onChange: () => () => {} },
    notifier: createLoggingNotifier(),
    banners: {
        requestPermission: async () => true,
        showBanner: jest.fn(),
        onPress: () => () => {},
    },
    scanner: { requestPermission: async () => true, Viewfinder: View },
    documents: { sharePdf: jest.fn(), shareCsv: jest.fn() },
    filePicker: {
        pickSpreadsheet: async () => ({
            uri: "file:///products.csv",
            name: "products.csv",
            type: "text/csv",
            size: 120,
        }),
    },
    Gradient,
    DayPicker: ({ day }) => <Text>{day}</Text>,
    initialMetrics: {
        frame: { x: 0, y: 0, width: 390, height: 844 },
        insets: { top: 47, right: 0, bottom: 34, left: 0 },
    },
});

/** Runs the timers that fall due in the next `durationMs`, and renders the result. */
export const advanceTime = durationMs =>
    act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Starts the whole app against a fake server. `replies` and `services` replace single defaults. */
export const renderApp = async ({
    session = SIGNED_IN_SESSION,
    replies,
    services,
} = {}) => {
    const server = createFakeServer(replies);
    client.defaults.adapter = server.adapter;
    UNPERSISTED_STORES.forEach(store =>
        store.setState(store.getInitialState()),
    );
    const allServices = { ...createServices(session), ...services };
    renderWithTextCheck(<App services={allServices} />);
    await advanceTime(0);
    return { server, services: allServices };
};

/** Presses the named buttons in turn. An open sheet is rendered last, so it wins over the screen behind it. */
export const pressButtons = async (...names) => {
    for (const name of names) {
        const buttons = await screen.findAllByRole("button", {
            name,
            disabled: false,
        });
        await fireEventAsync.press(buttons.at(-1));
    }
};
