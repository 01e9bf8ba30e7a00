import { createDomElement } from "./dom.js";

const createButton = (textContent, onclick) =>
    createDomElement("button", { className: "stand-in", textContent, onclick });

export const documents = {
    sharePdf: async ({ fileName, html }) => {
        const frame = createDomElement("iframe", {
            title: `${fileName}.pdf`,
            srcdoc: html,
            sandbox: "allow-same-origin allow-modals",
        });
        const dialog = createDomElement("dialog", {
            className: "document-preview",
            onclose: () => dialog.remove(),
        });
        dialog.append(
            frame,
            createButton("Close preview", () => dialog.close()),
            createButton("Print to PDF", () => frame.contentWindow.print()),
        );
        document.body.append(dialog);
        dialog.showModal();
    },

    shareCsv: async ({ fileName, text }) => {
        const href = URL.createObjectURL(
            new Blob([text], { type: "text/csv" }),
        );
        createDomElement("a", { href, download: `${fileName}.csv` }).click();
    },
};
