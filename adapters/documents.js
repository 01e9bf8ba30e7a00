import { Base64 } from "js-base64";
import { createPdfRenderer } from "./pdfRenderer.js";
import { shareOnAndroid, shareOnIos } from "./shareFile.js";

/** Shares PDF and CSV files through react-native-html-to-pdf and react-native-share. Errors are fit to show. */
export const createDocuments = ({ platform, generatePDF, Share }) => {
    const renderPdf = createPdfRenderer(generatePDF);
    const shareOnPlatform =
        platform === "android" ? shareOnAndroid : shareOnIos;
    const shareFile = async file => {
        try {
            await shareOnPlatform(Share, file);
        } catch (cause) {
            throw new Error("The file could not be shared. Try again.", {
                cause,
            });
        }
    };

    return {
        sharePdf: async ({ fileName, html }) =>
            shareFile({
                baseName: fileName,
                extension: "pdf",
                prefersWhatsApp: true,
                mimeType: "application/pdf",
                base64: await renderPdf(html),
            }),

        shareCsv: ({ fileName, text }) =>
            shareFile({
                baseName: fileName,
                extension: "csv",
                mimeType: "text/csv",
                base64: Base64.encode(text),
            }),
    };
};
