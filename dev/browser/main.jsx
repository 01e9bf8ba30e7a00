import { createRoot } from "react-dom/client";
import { network } from "../../adapters/network.js";
import { storage } from "../../adapters/storage.js";
import { createWebSocketNotifier } from "../../adapters/webSocketNotifier.js";
import { version } from "../../package.json";
import App from "../../src/App.jsx";
import { banners } from "./banners.js";
import DayPicker from "./DayPicker.jsx";
import { documents } from "./documents.js";
import { filePicker } from "./filePicker.js";
import Gradient from "./Gradient.jsx";
import { scanner } from "./scanner.jsx";

const services = {
    appVersion: version,
    server: {
        defaultUrl: `${window.location.origin}/api`,
        requiresHttps: false,
    },
    storage,
    network,
    notifier: createWebSocketNotifier(),
    banners,
    scanner,
    documents,
    filePicker,
    Gradient,
    DayPicker,
};

createRoot(document.getElementById("root")).render(<App services={services} />);
