/** Asserts on the Xcode project and the extension's resources that `expo prebuild` has generated. */
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { runInNewContext } from "node:vm";

import { PBXCopyFilesBuildPhase, XcodeProject } from "@bacons/xcode";
import plist from "@expo/plist";
import { openSync } from "fontkit";

import { BACKGROUNDS } from "../../src/core/appearance/backgrounds";
import { FONT_FAMILIES } from "../../src/core/appearance/fonts";
import identifiers from "../../src/services/ios/identifiers.json";

const ASSET_DIRECTORY = "targets/widget/assets";
const PLUGINS_SUBFOLDER_SPEC = 13;

const { targets } = XcodeProject.open("ios/Inlay.xcodeproj/project.pbxproj").rootObject.props;
const [appTarget, widgetTarget] = ["Inlay", "InlayWidget"].map((name) =>
  targets.find((target) => target.props.name === name),
);

/** `filePath` is relative to ios/. The clone has ordinary prototypes, which `deepEqual` compares. */
function readPlist(filePath) {
  return structuredClone(plist.parse(readFileSync(path.join("ios", filePath), "utf8")));
}

for (const [target, bundleIdentifier] of [
  [appTarget, identifiers.bundleIdentifier],
  [widgetTarget, `${identifiers.bundleIdentifier}.widget`],
]) {
  for (const configuration of target.props.buildConfigurationList.props.buildConfigurations) {
    const settings = configuration.props.buildSettings;
    const name = `${target.props.name} (${configuration.props.name})`;

    test(`${name} is for iPhone on iOS 17`, () => {
      assert.equal(settings.PRODUCT_BUNDLE_IDENTIFIER, bundleIdentifier);
      assert.equal(String(settings.TARGETED_DEVICE_FAMILY), "1");
      assert.equal(Number(settings.IPHONEOS_DEPLOYMENT_TARGET), 17);
    });

    test(`${name} has the App Group, the identifiers and a privacy manifest`, () => {
      assert.deepEqual(readPlist(settings.CODE_SIGN_ENTITLEMENTS), {
        "com.apple.security.application-groups": [identifiers.appGroup],
      });
      assert.deepEqual(readPlist(settings.INFOPLIST_FILE).InlayIdentifiers, identifiers);
      const manifestPath = path.join(settings.INFOPLIST_FILE, "../PrivacyInfo.xcprivacy");
      assert.equal(readPlist(manifestPath).NSPrivacyTracking, false);
    });
  }
}

test("the app builds and embeds the extension", () => {
  assert.ok(appTarget.props.dependencies.some(({ props }) => props.target === widgetTarget));
  const { props } = appTarget.props.buildPhases.find((phase) => PBXCopyFilesBuildPhase.is(phase));
  assert.equal(props.dstSubfolderSpec, PLUGINS_SUBFOLDER_SPEC);
  assert.deepEqual(
    props.files.map((file) => file.props.fileRef.props.path),
    ["InlayWidget.appex"],
  );
});

test("the extension's resources are copied to its bundle's root", () => {
  const [group] = widgetTarget.props.fileSystemSynchronizedGroups;
  assert.equal(group.props.path, "widget");
  assert.deepEqual(group.props.explicitFolders, []);
});

test("the extension lists and contains every typeface under its PostScript name", () => {
  const { UIAppFonts } = readPlist(widgetTarget.getDefaultBuildSetting("INFOPLIST_FILE"));
  assert.deepEqual(
    new Set(UIAppFonts.map((name) => openSync(path.join(ASSET_DIRECTORY, name)).postscriptName)),
    new Set(FONT_FAMILIES.flatMap((family) => Object.values(family.faces))),
  );
});

test("the extension contains every scene", () => {
  const fileNames = BACKGROUNDS.map(({ id }) => `${id}.jpg`);
  assert.deepEqual(
    fileNames.filter((name) => !existsSync(path.join(ASSET_DIRECTORY, name))),
    [],
  );
});

test("runtime.js defines InlayRuntime.buildTimeline on the global object", () => {
  const globalObject = {};
  runInNewContext(readFileSync(path.join(ASSET_DIRECTORY, "runtime.js"), "utf8"), globalObject);
  assert.equal(typeof globalObject.InlayRuntime.buildTimeline, "function");
});

test("the app's Info.plist has the scheme, background mode, scene, backups and permissions", () => {
  const infoPlist = readPlist(appTarget.getDefaultBuildSetting("INFOPLIST_FILE"));
  assert.ok(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes.includes(identifiers.urlScheme));
  assert.ok(infoPlist.UIBackgroundModes.includes("processing"));
  assert.ok(infoPlist.UIApplicationSceneManifest.UISceneConfigurations);
  assert.equal(infoPlist.RCTAsyncStorageExcludeFromBackup, false);
  // A Release build drops the local network string if it is the default of expo-dev-client.
  assert.match(infoPlist.NSLocalNetworkUsageDescription, /^Inlay /);
  assert.deepEqual(
    new Set(Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription"))),
    new Set(["NSLocalNetworkUsageDescription", "NSPhotoLibraryUsageDescription"]),
  );
});

test("the local modules autolink", () => {
  const command = ["expo-modules-autolinking", "resolve", "--platform", "apple", "--json"];
  const { modules } = JSON.parse(execFileSync("npx", command, { encoding: "utf8" }));
  const getClassNames = (packageName) => {
    const linkedModule = modules.find((module) => module.packageName === packageName);
    return [
      ...linkedModule.modules.map((entry) => entry.class),
      ...linkedModule.appDelegateSubscribers,
    ];
  };
  assert.deepEqual(getClassNames("store-billing"), ["StoreBillingModule"]);
  assert.deepEqual(getClassNames("widget-bridge"), [
    "WidgetBridgeModule",
    "URLCacheAppDelegateSubscriber",
  ]);
});
