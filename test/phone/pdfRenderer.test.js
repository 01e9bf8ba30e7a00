import assert from "node:assert/strict";
import { mock, test } from "node:test";
import { setImmediate as flushPromises } from "node:timers/promises";
import {
    createPdfRenderer,
    PDF_TIMEOUT_MS,
} from "../../adapters/pdfRenderer.js";

test("HTML is converted to a white A4 page in base64", async () => {
    const generatePDF = mock.fn(async () => ({ base64: "JVBERi0=" }));

    const base64 = await createPdfRenderer(generatePDF)("<p>Note</p>");

    assert.equal(base64, "JVBERi0=");
    assert.deepEqual(generatePDF.mock.calls[0].arguments, [
        {
            html: "<p>Note</p>",
            fileName: "document",
            width: 595,
            height: 842,
            bgColor: "#FFFFFF",
            base64: true,
        },
    ]);
});

test("a conversion starts only after the previous one ends", async () => {
    const events = [];
    const renderPdf = createPdfRenderer(async ({ html }) => {
        events.push(`start ${html}`);
        await flushPromises();
        events.push(`end ${html}`);
        return { base64: html };
    });

    await Promise.all([renderPdf("A"), renderPdf("B")]);

    assert.deepEqual(events, ["start A", "end A", "start B", "end B"]);
});

test("a conversion that never settles times out and lets the next one run", async t => {
    t.mock.timers.enable({ apis: ["setTimeout"] });
    const generatePDF = mock.fn(async ({ html }) => ({ base64: html }));
    generatePDF.mock.mockImplementationOnce(() => new Promise(() => {}));
    const renderPdf = createPdfRenderer(generatePDF);
    const [firstResult, secondResult] = [renderPdf("A"), renderPdf("B")];

    await flushPromises();
    t.mock.timers.tick(PDF_TIMEOUT_MS);

    await assert.rejects(firstResult, {
        message: "The PDF could not be made. Try again.",
    });
    assert.equal(await secondResult, "B");
});
