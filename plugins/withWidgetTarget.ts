/** Completes the target that @bacons/apple-targets generates: resources, Info.plist, device family. */
import { execFileSync } from "node:child_process";
import { copyFileSync, mkdirSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";

import { XcodeProject } from "@bacons/xcode";
import { build as serializeProject } from "@bacons/xcode/json";
import plist from "@expo/plist";
import {
  type ConfigPlugin,
  IOSConfig,
  withDangerousMod,
  withFinalizedMod,
} from "expo/config-plugins";

import identifiers from "../src/services/ios/identifiers.json";

const IPHONE_DEVICE_FAMILY = "1";

/** Returns the names of the copied files. */
function copyFiles(sourceDirectory: string, extension: string, outputDirectory: string): string[] {
  const fileNames = readdirSync(sourceDirectory).filter((name) => name.endsWith(extension));
  for (const name of fileNames) {
    copyFileSync(path.join(sourceDirectory, name), path.join(outputDirectory, name));
  }
  return fileNames;
}

function writeResources(projectRoot: string): void {
  const targetDirectory = path.join(projectRoot, "targets/widget");
  // Xcode copies each file directly under assets/ to the bundle's root, where Swift looks it up.
  const assetDirectory = path.join(targetDirectory, "assets");
  rmSync(assetDirectory, { recursive: true, force: true });
  mkdirSync(assetDirectory);
  execFileSync("npm", ["run", "--silent", "build:widget"], { cwd: projectRoot, stdio: "inherit" });
  copyFiles(path.join(projectRoot, "assets/scenes"), ".jpg", assetDirectory);
  const fontFileNames = copyFiles(path.join(projectRoot, "assets/fonts"), ".ttf", assetDirectory);

  const infoPlist = plist.build({
    InlayIdentifiers: identifiers,
    NSExtension: { NSExtensionPointIdentifier: "com.apple.widgetkit-extension" },
    UIAppFonts: fontFileNames,
  });
  writeFileSync(path.join(targetDirectory, "Info.plist"), infoPlist);
}

/** @bacons/apple-targets gives a widget both device families, whatever the app supports. */
function restrictTargetsToIphone(projectRoot: string): void {
  const projectPath = IOSConfig.Paths.getPBXProjectPath(projectRoot);
  const project = XcodeProject.open(projectPath);
  for (const target of project.rootObject.props.targets) {
    target.setBuildSetting("TARGETED_DEVICE_FAMILY", IPHONE_DEVICE_FAMILY);
  }
  writeFileSync(projectPath, serializeProject(project.toJSON()));
}

const withWidgetTarget: ConfigPlugin = (config) => {
  const configWithResources = withDangerousMod(config, [
    "ios",
    (modConfig) => {
      writeResources(modConfig.modRequest.projectRoot);
      return modConfig;
    },
  ]);
  return withFinalizedMod(configWithResources, [
    "ios",
    (modConfig) => {
      restrictTargetsToIphone(modConfig.modRequest.projectRoot);
      return modConfig;
    },
  ]);
};

export default withWidgetTarget;
