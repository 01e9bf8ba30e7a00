import { fileURLToPath } from "node:url";
import react from "@vitejs/plugin-react";

const resolvePath = relativePath =>
    fileURLToPath(new URL(relativePath, import.meta.url));

// .web.js selects the libraries' own browser files; this project has none.
const EXTENSIONS = [".web.js", ".mjs", ".js", ".jsx", ".json"];
// react-native-animatable ships JSX in .js files.
const MODULE_TYPES = { ".js": "jsx" };

export const BROWSER_BUILD_DIRECTORY = resolvePath("../build/browser");

/** Draws the app through react-native-web, with /api proxied to `serverUrl`. */
export const createViteConfig = ({ mode, serverUrl }) => ({
    configFile: false,
    root: resolvePath("./browser"),
    mode,
    logLevel: "warn",
    plugins: [react()],
    define: { global: "globalThis", __DEV__: String(mode !== "production") },
    resolve: {
        alias: [{ find: /^react-native$/, replacement: "react-native-web" }],
        extensions: EXTENSIONS,
    },
    optimizeDeps: {
        rolldownOptions: {
            resolve: { extensions: EXTENSIONS },
            moduleTypes: MODULE_TYPES,
        },
    },
    build: {
        outDir: BROWSER_BUILD_DIRECTORY,
        emptyOutDir: true,
        chunkSizeWarningLimit: 2000,
        rolldownOptions: { moduleTypes: MODULE_TYPES },
    },
    server: {
        host: "127.0.0.1",
        proxy: {
            "/api": {
                target: serverUrl,
                ws: true,
                rewrite: path => path.replace(/^\/api/, ""),
            },
        },
    },
});
