import coerce from "semver/functions/coerce.js";

/** False if either version is unreadable, so a phone that reports "unknown" is never blocked. */
export const isVersionBelow = (installedVersion, requiredVersion) => {
    const [installed, required] = [
        coerce(installedVersion),
        coerce(requiredVersion),
    ];
    return Boolean(installed && required) && installed.compare(required) < 0;
};
