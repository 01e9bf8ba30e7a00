// West of Greenwich, so that code which confuses UTC with local days fails a test.
process.env.TZ = "America/Mexico_City";

const defineProject = platform => ({
    displayName: platform,
    preset: "@react-native/jest-preset",
    haste: {
        defaultPlatform: platform,
        platforms: ["android", "ios", "native"],
    },
    testMatch: ["<rootDir>/test/app/*.test.jsx"],
    setupFilesAfterEnv: ["<rootDir>/test/app/support/setUpJest.js"],
    // The preset does not transform .jsx files, or these libraries' ES modules.
    transform: { "\\.jsx$": "babel-jest" },
    transformIgnorePatterns: [
        "node_modules/(?!(@?react-native|@react-navigation|@shopify/flash-list|uuid))",
    ],
});

module.exports = {
    projects: ["android", "ios"].map(defineProject),
    // With an empty cache, a file's first test also transforms React Native.
    testTimeout: 120_000,
};
