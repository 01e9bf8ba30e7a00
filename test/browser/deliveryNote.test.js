import assert from "node:assert/strict";
import { test } from "node:test";
import { extractText } from "unpdf";
import { buildDeliveryNote } from "../../src/Documents/deliveryNote.js";
import { setUpBrowserTests } from "../support/testBrowser.js";

const { openDevice } = await setUpBrowserTests();

test("a 120-line delivery note prints every line as text, under a header on every page", async () => {
    const lines = Array.from({ length: 120 }, (_, index) => ({
        sku: `S${index}`,
        name: `Piña <b>${index}</b> & crème`,
        unit: "kg",
        qtyOrdered: "2.500",
        qtyReceived: null,
    }));
    const order = {
        kind: "transfer",
        number: 1042,
        fromBranchName: "B1",
        toBranchName: "B2",
        createdAt: new Date(),
        timeline: [],
        lines,
    };
    const page = await (await openDevice()).page.context().newPage();
    await page.setContent(
        buildDeliveryNote(order, { organization: { name: "Shop" } }).html,
    );

    const { text: pageTexts } = await extractText(
        new Uint8Array(await page.pdf()),
    );
    const linePages = pageTexts.filter(text => text.includes("Piña"));
    assert.ok(linePages.length >= 3);
    linePages.forEach(text =>
        assert.match(text, /No\. SKU Product Quantity Received/),
    );
    assert.deepEqual(
        pageTexts.join("\n").match(/S\d+ Piña.*kg/g),
        lines.map(({ sku, name }) => `${sku} ${name} 2.5 kg`),
    );
});
