// Each package is also listed under <queries> in AndroidManifest.xml, or Android 11+ hides it.
export const WHATSAPP_APPS = [
    { packageName: "com.whatsapp", social: "whatsapp" },
    { packageName: "com.whatsapp.w4b", social: "whatsappbusiness" },
];

const getFullName = ({ baseName, extension }) => `${baseName}.${extension}`;

// Android finds the payload at a fixed offset, so the URL must carry no charset. The library's
// FileProvider does not serve the external cache, which is its default.
const buildShareOptions = ({ mimeType, base64 }) => ({
    url: `data:${mimeType};base64,${base64}`,
    type: mimeType,
    useInternalStorage: true,
    failOnCancel: false,
});

// shareSingle opens the Play Store and reports success if the app is missing, so check first.
const findInstalledWhatsApp = async Share => {
    for (const app of WHATSAPP_APPS) {
        const { isInstalled } = await Share.isPackageInstalled(app.packageName);
        if (isInstalled) {
            return app;
        }
    }
    return null;
};

/** Resolves to false if WhatsApp is missing or could not be opened. */
const shareToWhatsApp = async (Share, file) => {
    try {
        const app = await findInstalledWhatsApp(Share);
        if (!app) {
            return false;
        }
        // shareSingle ignores `filename` and reads `filenames`.
        await Share.shareSingle({
            ...buildShareOptions(file),
            social: app.social,
            filenames: [getFullName(file)],
        });
        return true;
    } catch {
        return false;
    }
};

/** Shares `file` (`{baseName, extension, mimeType, base64, prefersWhatsApp?}`) to WhatsApp or the share sheet. */
export const shareOnAndroid = async (Share, file) => {
    const isShared =
        file.prefersWhatsApp && (await shareToWhatsApp(Share, file));
    if (!isShared) {
        // Here the library appends the extension itself.
        await Share.open({
            ...buildShareOptions(file),
            filename: file.baseName,
        });
    }
};

/** Always opens the share sheet: on iOS the library cannot pass a document straight to WhatsApp. */
export const shareOnIos = (Share, file) =>
    Share.open({ ...buildShareOptions(file), filename: getFullName(file) });
