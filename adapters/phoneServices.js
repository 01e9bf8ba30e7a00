import DateTimePicker, {
    DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import * as documentPicker from "@react-native-documents/picker";
import { Platform } from "react-native";
import { getVersion } from "react-native-device-info";
import { generatePDF } from "react-native-html-to-pdf";
import notifee, {
    AndroidImportance,
    AuthorizationStatus,
    EventType,
} from "react-native-notify-kit";
import Share from "react-native-share";
import { createBanners } from "./banners.js";
import { createAndroidDayPicker, createIosDayPicker } from "./dayPickers.jsx";
import { createDocuments } from "./documents.js";
import { createFilePicker } from "./filePicker.js";
import Gradient from "./Gradient.jsx";
import { network } from "./network.js";
import { scanner } from "./scanner.jsx";
import { storage } from "./storage.js";
import { createWebSocketNotifier } from "./webSocketNotifier.js";

/** The phone's implementations of the interfaces in docs/architecture.md. */
export const createPhoneServices = () => ({
    appVersion: getVersion(),
    server: { defaultUrl: null, requiresHttps: true },
    storage,
    network,
    notifier: createWebSocketNotifier(),
    banners: createBanners({
        platform: Platform.OS,
        notifee,
        AndroidImportance,
        AuthorizationStatus,
        EventType,
    }),
    scanner,
    documents: createDocuments({ platform: Platform.OS, generatePDF, Share }),
    filePicker: createFilePicker(documentPicker),
    Gradient,
    DayPicker:
        Platform.OS === "android"
            ? createAndroidDayPicker(DateTimePickerAndroid)
            : createIosDayPicker(DateTimePicker),
});
