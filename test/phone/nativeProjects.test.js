import assert from "node:assert/strict";
import { existsSync, readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { WHATSAPP_APPS } from "../../adapters/shareFile.js";
import { fonts, palette } from "../../src/Config/theme.js";

const ANDROID_MAIN = "android/app/src/main";
const IOS_IMAGES = "ios/Tillgrove/Images.xcassets";
const FONT_FILES = Object.values(fonts)
    .map(name => `${name}.ttf`)
    .sort();

const resolvePath = path => join(import.meta.dirname, "../..", path);
const readText = path => readFileSync(resolvePath(path), "utf8");
const listCaptures = (text, pattern) =>
    [...text.matchAll(pattern)].map(match => match[1]);

const manifest = readText(`${ANDROID_MAIN}/AndroidManifest.xml`);
const appGradle = readText("android/app/build.gradle");
const gradleProperties = readText("android/gradle.properties");
const infoPlist = readText("ios/Tillgrove/Info.plist");
const xcodeProject = readText("ios/Tillgrove.xcodeproj/project.pbxproj");

/** Returns the strings under a top-level Info.plist `key`, whether it holds one or an array. */
const getPlistStrings = key => {
    const [, remainder = ""] = infoPlist.split(`<key>${key}</key>`);
    return listCaptures(remainder.split("<key>")[0], /<string>(.*)<\/string>/g);
};

test("package.json, Gradle and both Xcode configurations have one version", () => {
    const { version } = JSON.parse(readText("package.json"));

    assert.deepEqual(listCaptures(appGradle, /versionName "(.+)"/g), [version]);
    assert.deepEqual(listCaptures(xcodeProject, /MARKETING_VERSION = (.+);/g), [
        version,
        version,
    ]);
});

test("Gradle and both Xcode configurations have one build number", () => {
    const [versionCode] = listCaptures(appGradle, /versionCode (\d+)/g);

    assert.deepEqual(
        listCaptures(xcodeProject, /CURRENT_PROJECT_VERSION = (\d+);/g),
        [versionCode, versionCode],
    );
});

test("both projects start the component that index.js registers", () => {
    const { name } = JSON.parse(readText("app.json"));
    const activity = readText(
        `${ANDROID_MAIN}/java/com/tillgrove/app/MainActivity.kt`,
    );
    const appDelegate = readText("ios/Tillgrove/AppDelegate.swift");

    assert.deepEqual(
        listCaptures(activity, /getMainComponentName.* = "(.+)"/g),
        [name],
    );
    assert.deepEqual(listCaptures(appDelegate, /withModuleName: "(.+)"/g), [
        name,
    ]);
});

test("Android declares the camera, network and notification permissions only", () => {
    assert.deepEqual(listCaptures(manifest, /permission\.(\w+)" \/>/g), [
        "CAMERA",
        "INTERNET",
        "POST_NOTIFICATIONS",
    ]);
});

test("every permission in a library's manifest is needed or removed", () => {
    const { dependencies } = JSON.parse(readText("package.json"));
    const removedPermissions = listCaptures(
        manifest,
        /permission\.(\w+)" tools:node="remove"/g,
    );
    const mergedPermissions = Object.keys(dependencies)
        .map(
            name => `node_modules/${name}/android/src/main/AndroidManifest.xml`,
        )
        .filter(path => existsSync(resolvePath(path)))
        .flatMap(path =>
            listCaptures(readText(path), /android\.permission\.(\w+)/g),
        )
        .filter(permission => !removedPermissions.includes(permission));

    assert.deepEqual(
        new Set(mergedPermissions),
        new Set([
            "ACCESS_NETWORK_STATE",
            "INTERNET",
            "POST_NOTIFICATIONS",
            "RECEIVE_BOOT_COMPLETED",
            "VIBRATE",
            "WAKE_LOCK",
        ]),
    );
});

test("Android installs on a device with no camera", () => {
    assert.deepEqual(
        listCaptures(manifest, /hardware\.([\w.]+)" android:required="false"/g),
        ["camera", "camera.autofocus"],
    );
});

test("Android can see each WhatsApp package that the share adapter looks for", () => {
    assert.deepEqual(
        listCaptures(manifest, /<package android:name="(.+)"/g),
        WHATSAPP_APPS.map(app => app.packageName),
    );
});

test("Android neither backs up nor transfers the app's data", () => {
    assert.match(manifest, /allowBackup="false"/);
    assert.match(manifest, /dataExtractionRules="@xml\/data_extraction_rules"/);
});

test("connecting a scanner does not restart the Android activity", () => {
    assert.match(
        manifest,
        /configChanges="keyboard\|keyboardHidden\|navigation\|/,
    );
});

test("Android is edge-to-edge on every version", () => {
    assert.match(gradleProperties, /^edgeToEdgeEnabled=true$/m);
});

test("the camera is built for barcodes only", () => {
    assert.match(gradleProperties, /^VisionCamera_enableCodeScanner=true$/m);
    assert.match(
        gradleProperties,
        /^VisionCamera_enableFrameProcessors=false$/m,
    );
    assert.deepEqual(
        listCaptures(readText("ios/Podfile"), /^\$VCEnable(\w+) = false$/gm),
        ["Location", "FrameProcessors"],
    );
});

test("the Android release is signed from Gradle properties, never with the debug key", () => {
    assert.deepEqual(listCaptures(appGradle, /signingConfig\b(?: =)? (.+)/g), [
        'signingConfigs.findByName("release")',
    ]);
    assert.doesNotMatch(appGradle, /debug\.keystore|Password ["']/);
});

test("every Android resource that is referenced exists", () => {
    const resourcePaths = readdirSync(resolvePath(`${ANDROID_MAIN}/res`), {
        recursive: true,
    });
    const resourceXml = resourcePaths
        .filter(path => path.endsWith(".xml"))
        .map(path => readText(`${ANDROID_MAIN}/res/${path}`))
        .join("");
    const definedNames = [
        ...listCaptures(resourcePaths.join(), /(\w+)\.(?:xml|png)/g),
        ...listCaptures(resourceXml, /<(?:color|string|style) name="(\w+)"/g),
    ];
    // The abc_ resources come from AppCompat.
    const referencedNames = [
        ...listCaptures(manifest + resourceXml, /@\w+\/(?!abc_)(\w+)/g),
        ...listCaptures(readText("adapters/banners.js"), /smallIcon: "(\w+)"/g),
    ];

    assert.ok(referencedNames.includes("ic_notification"));
    assert.deepEqual(
        referencedNames.filter(name => !definedNames.includes(name)),
        [],
    );
});

test("Android's colours match the app's palette", () => {
    const colors = readText(`${ANDROID_MAIN}/res/values/colors.xml`);

    assert.deepEqual(listCaptures(colors, /name="(?:brand|page)">(#\w+)/g), [
        palette.brand,
        palette.page,
    ]);
});

test("both platforms stay light in dark mode", () => {
    assert.match(
        readText(`${ANDROID_MAIN}/res/values/styles.xml`),
        /"AppTheme" parent="Theme\.AppCompat\.Light/,
    );
    assert.deepEqual(getPlistStrings("UIUserInterfaceStyle"), ["Light"]);
});

test("Android packages every font of the theme", () => {
    assert.match(appGradle, /main\.assets\.srcDir "\.\.\/\.\.\/assets"/);
    assert.deepEqual(
        readdirSync(resolvePath("assets/fonts"))
            .filter(name => name.endsWith(".ttf"))
            .sort(),
        FONT_FILES,
    );
});

test("iOS packages every font of the theme", () => {
    assert.deepEqual(
        listCaptures(xcodeProject, /([\w-]+\.ttf) in Resources \*\/,/g).sort(),
        FONT_FILES,
    );
});

test("iOS registers the theme's fonts and the icon font", () => {
    assert.deepEqual(getPlistStrings("UIAppFonts").sort(), [
        "Feather.ttf",
        ...FONT_FILES,
    ]);
});

// The App Store requires the photo library's because react-native-share links to it.
test("iOS has a purpose string for the camera, local network and photo library only", () => {
    assert.deepEqual(listCaptures(infoPlist, /<key>NS(\w+)UsageDescription/g), [
        "Camera",
        "LocalNetwork",
        "PhotoLibrary",
    ]);
    assert.doesNotMatch(infoPlist, /<string><\/string>/);
});

test("iOS permits the background fetch task", () => {
    assert.deepEqual(getPlistStrings("UIBackgroundModes"), ["fetch"]);
    assert.deepEqual(getPlistStrings("BGTaskSchedulerPermittedIdentifiers"), [
        "com.transistorsoft.fetch",
    ]);
});

test("the iOS icon is 1024 pixels square with no alpha channel, as the App Store requires", () => {
    const png = readFileSync(
        resolvePath(`${IOS_IMAGES}/AppIcon.appiconset/AppIcon.png`),
    );
    const header = {
        width: png.readUInt32BE(16),
        height: png.readUInt32BE(20),
        colorType: png[25],
    };
    const rgbColorType = 2;

    assert.deepEqual(header, {
        width: 1024,
        height: 1024,
        colorType: rgbColorType,
    });
});
