import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { useRuntime } from "../Config/runtimeContext.js";
import { corners } from "../Config/theme.js";
import { recordCameraRefusal, useCameraStore } from "../stores/cameraStore.js";
import { showErrorToast } from "../stores/toastStore.js";
import IconButton from "./IconButton.jsx";
import Row from "./Row.jsx";
import Viewfinder from "./Viewfinder.jsx";

/**
 * Puts a camera button beside `children` and the viewfinder below them. It is not a modal, so
 * the cart stays visible and a scan can open a sheet. Hidden once the permission is refused.
 */
const CameraScanner = ({ isPaused, onScan, children }) => {
    const { scanner } = useRuntime();
    const isRefused = useCameraStore(camera => camera.isRefused);

    const [phase, setPhase] = useState("closed");

    // iOS can hang if an active camera is unmounted, so it renders inactive first.
    useEffect(() => {
        if (phase === "closing") {
            setPhase("closed");
        }
    }, [phase]);

    const openCamera = async () => {
        if (await scanner.requestPermission()) {
            setPhase("open");
        } else {
            recordCameraRefusal();
            showErrorToast(
                "The camera is not allowed. Search by name or code instead.",
            );
        }
    };
    const handleError = () => {
        setPhase("closing");
        showErrorToast(
            "The camera is not available. Search by name or code instead.",
        );
    };

    const isOpen = phase === "open";
    return (
        <>
            <Row>
                {children}
                {!isRefused && (
                    <IconButton
                        icon={isOpen ? "camera-off" : "maximize"}
                        label={isOpen ? "Stop scanning" : "Scan a barcode"}
                        tone="inverse"
                        isFilled
                        style={styles.button}
                        onPress={
                            isOpen ? () => setPhase("closing") : openCamera
                        }
                    />
                )}
            </Row>
            {phase !== "closed" && (
                <Viewfinder
                    isActive={isOpen && !isPaused}
                    onScan={onScan}
                    onError={handleError}
                />
            )}
        </>
    );
};

const styles = StyleSheet.create({
    button: { width: 50, height: 50, borderRadius: corners.card },
});

export default CameraScanner;
