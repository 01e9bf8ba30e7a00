import js from "@eslint/js";
import reactNativeConfig from "@react-native/eslint-config/flat";
import globals from "globals";

const TOOLING = "(^|/)(dev|test|bench)/";
const SERVER = "(^|/)server/";
const APP = "(^|/)src/";
const ADAPTERS = "(^|/)adapters/";
const NODE_BUILTINS = "^node:";
const REACT = "^(react|react-native|@tanstack/react-query|zustand)$";
const PHONE_ONLY_LIBRARIES =
    "^(@react-native-(async-storage|community|documents)/|react-native-(background-fetch|device-info|gesture-handler|get-random-values|html-to-pdf|linear-gradient|notify-kit|share|vision-camera))";
const OUTSIDE_APP = [
    TOOLING,
    SERVER,
    ADAPTERS,
    NODE_BUILTINS,
    PHONE_ONLY_LIBRARIES,
];

const restrictImports = (files, regexes) => ({
    files,
    rules: {
        "no-restricted-imports": [
            "error",
            {
                patterns: regexes.map(regex => ({
                    regex,
                    caseSensitive: true,
                    message: "Imports run one way: see docs/architecture.md.",
                })),
            },
        ],
    },
});

const HERMES_MESSAGE = "Hermes or React Native lacks this.";
const MISSING_GLOBALS = [
    "Buffer",
    "crypto",
    "document",
    "FinalizationRegistry",
    "structuredClone",
    "TextDecoder",
    "URL",
    "URLSearchParams",
    "window",
];
const MISSING_METHODS = ["formatToParts", "toBase64", "toSorted"];
const MISSING_STATICS = {
    AbortSignal: ["timeout"],
    Array: ["fromAsync"],
    Intl: [
        "DisplayNames",
        "ListFormat",
        "Locale",
        "PluralRules",
        "RelativeTimeFormat",
        "Segmenter",
        "supportedValuesOf",
    ],
    Map: ["groupBy"],
    Object: ["groupBy"],
    Promise: ["withResolvers"],
    StyleSheet: ["absoluteFillObject"],
};

export default [
    { ignores: ["android/", "ios/", "build/", "coverage/", "vendor/"] },
    js.configs.recommended,
    ...reactNativeConfig,
    {
        files: ["**/*.js", "**/*.jsx", "**/*.cjs"],
        rules: {
            "no-unused-vars": [
                "error",
                { argsIgnorePattern: "^_", varsIgnorePattern: "^_" },
            ],
            "prefer-const": "error",
            "react-native/no-unused-styles": "error",
            "react/no-unstable-nested-components": [
                "error",
                { allowAsProps: true },
            ],
        },
    },
    {
        files: ["server/**", "dev/**", "test/**", "bench/**", "*.cjs"],
        languageOptions: { globals: globals.node },
    },
    {
        files: [
            "dev/browser/**",
            "test/browser/**",
            "test/support/**",
            "bench/**",
        ],
        languageOptions: { globals: globals.browser },
    },
    { files: ["test/app/**"], languageOptions: { globals: globals.jest } },
    {
        files: ["index.js", "adapters/**", "src/**", "rules/**"],
        rules: {
            "no-restricted-globals": [
                "error",
                ...MISSING_GLOBALS.map(name => ({
                    name,
                    message: HERMES_MESSAGE,
                })),
            ],
            "no-restricted-properties": [
                "error",
                ...MISSING_METHODS.map(property => ({
                    property,
                    message: HERMES_MESSAGE,
                })),
                ...Object.entries(MISSING_STATICS).flatMap(
                    ([object, properties]) =>
                        properties.map(property => ({
                            object,
                            property,
                            message: HERMES_MESSAGE,
                        })),
                ),
            ],
            "no-restricted-syntax": [
                "error",
                {
                    selector:
                        "MetaProperty, StaticBlock, ExportAllDeclaration[exported]",
                    message: HERMES_MESSAGE,
                },
                {
                    selector:
                        "MemberExpression[property.name=/^(map|filter|find|some|every|reduce|take|toArray|forEach)$/] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]",
                    message:
                        "Hermes lacks iterator helpers: spread the iterator into an array.",
                },
                {
                    selector: "Property[key.name='fontWeight']",
                    message:
                        "Choose a Poppins face with fontFamily: fontWeight falls back to the system font.",
                },
            ],
        },
    },
    restrictImports(
        ["index.js", "adapters/**"],
        [TOOLING, SERVER, NODE_BUILTINS],
    ),
    restrictImports(["server/**"], [TOOLING, APP, ADAPTERS]),
    restrictImports(["rules/**"], [...OUTSIDE_APP, APP, REACT]),
    restrictImports(["src/**"], OUTSIDE_APP),
    restrictImports(
        ["src/Components/**"],
        [...OUTSIDE_APP, "/(Screens|Routes)/"],
    ),
    restrictImports(
        ["src/{Hooks,stores}/**"],
        [...OUTSIDE_APP, "/(Screens|Routes|Components)/"],
    ),
    restrictImports(
        ["src/{Api,Offline,Documents}/**"],
        [...OUTSIDE_APP, REACT, "/(Screens|Routes|Components|Hooks|stores)/"],
    ),
];
