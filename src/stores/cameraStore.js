import { create } from "zustand";

// Not persisted: the permission can be granted in the phone's settings before the next start.
export const useCameraStore = create(() => ({ isRefused: false }));

export const recordCameraRefusal = () =>
    useCameraStore.setState({ isRefused: true });
