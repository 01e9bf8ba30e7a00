import which from "which";

const CANDIDATES = [
    "chromium",
    "chromium-browser",
    "google-chrome",
    "google-chrome-stable",
    "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
    "/Applications/Chromium.app/Contents/MacOS/Chromium",
    "C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe",
];

export const findChromium = () => {
    const candidates = process.env.CHROMIUM_PATH
        ? [process.env.CHROMIUM_PATH]
        : CANDIDATES;
    const executablePath = candidates
        .map(candidate => which.sync(candidate, { nothrow: true }))
        .find(Boolean);
    if (!executablePath) {
        throw new Error(
            "Chromium was not found. Install Chromium or Chrome, or set CHROMIUM_PATH to its executable.",
        );
    }
    return executablePath;
};
