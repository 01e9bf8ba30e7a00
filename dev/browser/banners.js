import { createDomElement } from "./dom.js";

const BANNER_DURATION_MS = 5000;
const pressHandlers = new Set();

export const banners = {
    requestPermission: async () => true,

    showBanner: async notification => {
        const banner = createDomElement("button", {
            className: "stand-in banner",
            textContent: notification.title,
            title: notification.body,
            onclick: () => {
                banner.remove();
                pressHandlers.forEach(handler => handler(notification));
            },
        });
        document.querySelector(".banner")?.remove();
        document.body.append(banner);
        setTimeout(() => banner.remove(), BANNER_DURATION_MS);
    },

    onPress: handler => {
        pressHandlers.add(handler);
        return () => pressHandlers.delete(handler);
    },
};
