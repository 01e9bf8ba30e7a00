import { createSerialExecutor } from "../src/Offline/concurrency.js";

export const PDF_TIMEOUT_MS = 30_000;

const A4_SIZE_POINTS = { width: 595, height: 842 };

const PDF_OPTIONS = {
    ...A4_SIZE_POINTS,
    // Names only the temporary file; the shared copy gets the document's name.
    fileName: "document",
    // The iOS default is beige.
    bgColor: "#FFFFFF",
    base64: true,
};

/**
 * Returns a function that converts HTML to a base64 PDF. Conversions run one at a time under a
 * timeout, because on iOS an overlapping or failed conversion never settles.
 */
export const createPdfRenderer = generatePDF => {
    const runSerially = createSerialExecutor();

    const convertHtml = async html => {
        let timer;
        const timeout = new Promise((_resolve, reject) => {
            timer = setTimeout(
                () =>
                    reject(
                        new Error(`generatePDF exceeded ${PDF_TIMEOUT_MS} ms`),
                    ),
                PDF_TIMEOUT_MS,
            );
        });
        try {
            const { base64 } = await Promise.race([
                generatePDF({ ...PDF_OPTIONS, html }),
                timeout,
            ]);
            return base64;
        } catch (cause) {
            throw new Error("The PDF could not be made. Try again.", { cause });
        } finally {
            clearTimeout(timer);
        }
    };

    return html => runSerially(() => convertHtml(html));
};
