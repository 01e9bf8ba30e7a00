// Runs the steps of a phone build that need neither the Android SDK nor Xcode.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import {
    existsSync,
    mkdtempSync,
    readdirSync,
    readFileSync,
    rmSync,
    statSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { basename, join } from "node:path";
import { findForbiddenSources } from "./bundleSources.js";

const PLATFORMS = ["android", "ios"];
const PROJECT_ROOT = join(import.meta.dirname, "../..");
const HERMESC_BY_HOST = {
    darwin: "osx-bin/hermesc",
    linux: "linux64-bin/hermesc",
    win32: "win64-bin/hermesc.exe",
};

const getPackagePath = (...segments) =>
    join(PROJECT_ROOT, "node_modules", ...segments);
const readJson = path => JSON.parse(readFileSync(path, "utf8"));
const formatFileSize = path => `${(statSync(path).size / 1e6).toFixed(1)} MB`;

const runCommand = (file, args, environment) =>
    execFileSync(file, args, {
        cwd: PROJECT_ROOT,
        env: { ...process.env, ...environment },
        encoding: "utf8",
        stdio: "pipe",
    });

const runReactNative = (command, options, environment) =>
    runCommand(
        process.execPath,
        [
            getPackagePath("react-native/cli.js"),
            command,
            ...Object.entries(options).flatMap(([name, value]) => [
                `--${name}`,
                value,
            ]),
        ],
        environment,
    );

const listNativeLibraries = () =>
    Object.keys(
        readJson(join(PROJECT_ROOT, "package.json")).dependencies,
    ).filter(name => existsSync(getPackagePath(name, "android")));

const checkAutolinking = platform => {
    const { project, dependencies } = JSON.parse(
        runReactNative("config", { platform }),
    );
    assert.ok(
        project[platform],
        `No native project was found for platform=${platform}`,
    );
    const libraries = listNativeLibraries();
    const unlinked = libraries.filter(
        name => !dependencies[name]?.platforms[platform],
    );
    assert.deepEqual(unlinked, [], `Not autolinked: ${unlinked}`);
    return `${libraries.length} libraries autolinked`;
};

const checkCodegen = (platform, outputDirectory) => {
    const outputPath = join(outputDirectory, "codegen");
    // Codegen never deletes its temporary directories.
    runReactNative(
        "codegen",
        { platform, outputPath },
        { TMPDIR: outputDirectory },
    );
    const fileNames = readdirSync(outputPath, { recursive: true }).map(path =>
        basename(path),
    );
    const specNames = listNativeLibraries()
        .map(
            name =>
                readJson(getPackagePath(name, "package.json")).codegenConfig
                    ?.name,
        )
        .filter(Boolean);
    const missing = specNames.filter(name => !fileNames.includes(`${name}.h`));
    assert.deepEqual(missing, [], `No header was generated for: ${missing}`);
    return `${specNames.length} codegen specs generated`;
};

const checkBundle = (platform, outputDirectory) => {
    const bundlePath = join(outputDirectory, "index.bundle");
    const sourceMapPath = `${bundlePath}.map`;
    runReactNative("bundle", {
        platform,
        dev: "false",
        "entry-file": "index.js",
        // Gradle and Xcode also leave minification to Hermes.
        minify: "false",
        "bundle-output": bundlePath,
        "sourcemap-output": sourceMapPath,
        "assets-dest": outputDirectory,
    });
    const { sources } = readJson(sourceMapPath);
    assert.ok(
        sources.includes(join(PROJECT_ROOT, "src/App.jsx")),
        "The source map does not list src/App.jsx by its absolute path",
    );
    const forbidden = findForbiddenSources(sources, PROJECT_ROOT);
    assert.deepEqual(
        forbidden,
        [],
        `The release bundle contains: ${forbidden}`,
    );
    return `release bundle of ${sources.length} modules, none from dev/, test/, bench/ or server/`;
};

const checkBytecode = (_platform, outputDirectory) => {
    const bytecodePath = join(outputDirectory, "index.hbc");
    runCommand(
        getPackagePath(
            "hermes-compiler/hermesc",
            HERMESC_BY_HOST[process.platform],
        ),
        [
            "-O",
            "-w",
            "-emit-binary",
            `-out=${bytecodePath}`,
            join(outputDirectory, "index.bundle"),
        ],
    );
    return `${formatFileSize(bytecodePath)} of Hermes bytecode`;
};

const CHECKS = [checkAutolinking, checkCodegen, checkBundle, checkBytecode];

for (const platform of PLATFORMS) {
    const outputDirectory = mkdtempSync(
        join(tmpdir(), `tillgrove-${platform}-`),
    );
    try {
        for (const runCheck of CHECKS) {
            console.log(`${platform}: ${runCheck(platform, outputDirectory)}`);
        }
    } finally {
        rmSync(outputDirectory, { recursive: true });
    }
}
