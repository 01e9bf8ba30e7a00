import { create } from "zustand";

export const useToastStore = create(() => ({ toast: null }));

export const showToast = message =>
    useToastStore.setState({ toast: { message, isError: false } });

export const showErrorToast = message =>
    useToastStore.setState({ toast: { message, isError: true } });

export const hideToast = () => useToastStore.setState({ toast: null });
