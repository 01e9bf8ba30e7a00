import { isAbsolute, relative, sep } from "node:path";

const SHIPPED_ROOTS = [
    "index.js",
    "app.json",
    "adapters",
    "src",
    "rules",
    "node_modules",
];

/**
 * Returns those of a source map's `sources` that must not be in a release bundle, relative to
 * `projectRoot`. Metro's own generated modules have no absolute path and are skipped.
 */
export const findForbiddenSources = (sources, projectRoot) =>
    sources
        .filter(source => isAbsolute(source))
        .map(source => relative(projectRoot, source))
        .filter(path => !SHIPPED_ROOTS.includes(path.split(sep)[0]));
