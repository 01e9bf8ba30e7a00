import assert from "node:assert/strict";
import { test } from "node:test";
import { findForbiddenSources } from "./bundleSources.js";

const PROJECT_ROOT = "/home/dev/tillgrove";

const findForbiddenPaths = paths =>
    findForbiddenSources(
        paths.map(path => `${PROJECT_ROOT}/${path}`),
        PROJECT_ROOT,
    );

test("tooling and server files are forbidden in a release bundle", () => {
    const paths = [
        "dev/demo/logins.js",
        "test/app/fakeServer.js",
        "bench/main.js",
        "server/settings.js",
    ];

    assert.deepEqual(findForbiddenPaths(paths), paths);
});

test("app files and a library's own dev directory are allowed", () => {
    const paths = [
        "index.js",
        "adapters/storage.js",
        "src/App.jsx",
        "rules/money.js",
        "node_modules/library/dev/index.js",
    ];

    assert.deepEqual(findForbiddenPaths(paths), []);
});
