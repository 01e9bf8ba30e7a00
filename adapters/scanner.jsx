import { useEffect, useState, useSyncExternalStore } from "react";
import { AppState, StyleSheet } from "react-native";
// Used only inside functions, so that Metro's inline requires load it at the first scan. Android
// reads the device list once on load, and can find it empty just after start-up.
import {
    Camera,
    useCameraDevice,
    useCodeScanner,
} from "react-native-vision-camera";
import { createScanFilter } from "./scanFilter.js";

// Linear codes that both platforms support. QR is left out: on packaging it is usually a web link.
const CODE_TYPES = [
    "ean-13",
    "ean-8",
    "upc-a",
    "upc-e",
    "code-128",
    "code-39",
    "code-93",
    "itf",
];

const subscribeToAppState = listener => {
    const subscription = AppState.addEventListener("change", listener);
    return () => subscription.remove();
};

const isAppActive = () => AppState.currentState === "active";

const Viewfinder = ({ isActive, onScan, onError }) => {
    const device = useCameraDevice("back");
    const isInForeground = useSyncExternalStore(
        subscribeToAppState,
        isAppActive,
    );
    const [filterNewValues] = useState(createScanFilter);
    const codeScanner = useCodeScanner({
        codeTypes: CODE_TYPES,
        onCodeScanned: codes =>
            filterNewValues(codes, Date.now()).forEach(value => onScan(value)),
    });

    useEffect(() => {
        if (isActive && !device) {
            onError(new Error("No camera device has position=back"));
        }
    }, [isActive, device, onError]);

    return device ? (
        <Camera
            device={device}
            isActive={isActive && isInForeground}
            codeScanner={codeScanner}
            // The default surface view ignores its parent's rounded corners.
            androidPreviewViewType="texture-view"
            style={StyleSheet.absoluteFill}
            onError={onError}
        />
    ) : null;
};

export const scanner = {
    // Always a request: Android reports the status "denied" before the user has been asked.
    requestPermission: async () =>
        (await Camera.requestCameraPermission()) === "granted",
    Viewfinder,
};
