import assert from "node:assert/strict";
import { mock, test } from "node:test";
import { createDocuments } from "../../adapters/documents.js";

const DELIVERY_NOTE = { fileName: "delivery-note-1001", html: "<h1>Note</h1>" };
const PDF_SHARE_OPTIONS = {
    url: "data:application/pdf;base64,JVBERi0=",
    type: "application/pdf",
    useInternalStorage: true,
    failOnCancel: false,
};

const rejectCall = () => Promise.reject(new Error("Native call failed"));
const listOptions = ({ mock: { calls } }) =>
    calls.map(call => call.arguments[0]);

const setUpDocuments = (platform, installedPackages = []) => {
    const Share = {
        isPackageInstalled: mock.fn(async packageName => ({
            isInstalled: installedPackages.includes(packageName),
        })),
        shareSingle: mock.fn(async () => ({ success: true })),
        open: mock.fn(async () => ({ success: true })),
    };
    const generatePDF = async () => ({ base64: "JVBERi0=" });
    return {
        Share,
        documents: createDocuments({ platform, generatePDF, Share }),
    };
};

for (const [description, installedPackages, social] of [
    ["WhatsApp", ["com.whatsapp"], "whatsapp"],
    ["WhatsApp Business", ["com.whatsapp.w4b"], "whatsappbusiness"],
    ["both apps", ["com.whatsapp.w4b", "com.whatsapp"], "whatsapp"],
]) {
    test(`Android with ${description} shares straight to ${social}`, async () => {
        const { Share, documents } = setUpDocuments(
            "android",
            installedPackages,
        );

        await documents.sharePdf(DELIVERY_NOTE);

        assert.deepEqual(listOptions(Share.shareSingle), [
            {
                ...PDF_SHARE_OPTIONS,
                social,
                filenames: ["delivery-note-1001.pdf"],
            },
        ]);
        assert.equal(Share.open.mock.callCount(), 0);
    });
}

test("Android without WhatsApp opens the share sheet, with no extension in the name", async () => {
    const { Share, documents } = setUpDocuments("android");

    await documents.sharePdf(DELIVERY_NOTE);

    assert.deepEqual(listOptions(Share.open), [
        { ...PDF_SHARE_OPTIONS, filename: "delivery-note-1001" },
    ]);
    assert.equal(Share.shareSingle.mock.callCount(), 0);
});

for (const methodName of ["shareSingle", "isPackageInstalled"]) {
    test(`Android falls back to the share sheet when ${methodName} rejects`, async () => {
        const { Share, documents } = setUpDocuments("android", [
            "com.whatsapp",
        ]);
        Share[methodName].mock.mockImplementation(rejectCall);

        await documents.sharePdf(DELIVERY_NOTE);

        assert.deepEqual(listOptions(Share.open), [
            { ...PDF_SHARE_OPTIONS, filename: "delivery-note-1001" },
        ]);
    });
}

test("iOS opens the share sheet without looking for WhatsApp, with the extension in the name", async () => {
    const { Share, documents } = setUpDocuments("ios", ["com.whatsapp"]);

    await documents.sharePdf(DELIVERY_NOTE);

    assert.deepEqual(listOptions(Share.open), [
        { ...PDF_SHARE_OPTIONS, filename: "delivery-note-1001.pdf" },
    ]);
    assert.equal(Share.isPackageInstalled.mock.callCount(), 0);
    assert.equal(Share.shareSingle.mock.callCount(), 0);
});

test("a CSV is shared as UTF-8 in a data URL with no charset", async () => {
    const { Share, documents } = setUpDocuments("ios");
    const text = "\uFEFFname,price\nCafé ☕,€2\n";

    await documents.shareCsv({ fileName: "products", text });

    const [{ url, filename }] = listOptions(Share.open);
    assert.equal(
        url,
        `data:text/csv;base64,${Buffer.from(text).toString("base64")}`,
    );
    assert.equal(filename, "products.csv");
});

test("a share sheet failure rejects with a message for the user", async () => {
    const { Share, documents } = setUpDocuments("android");
    Share.open.mock.mockImplementation(rejectCall);

    await assert.rejects(documents.sharePdf(DELIVERY_NOTE), {
        message: "The file could not be shared. Try again.",
    });
});

test("Android offers a CSV in the share sheet even with WhatsApp", async () => {
    const { Share, documents } = setUpDocuments("android", ["com.whatsapp"]);

    await documents.shareCsv({ fileName: "products", text: "name" });

    assert.equal(Share.open.mock.callCount(), 1);
});
