/** The Expo configuration from which `expo prebuild` generates the Xcode project. */
import type { ExpoConfig } from "expo/config";

import packageJson from "./package.json";
import identifiers from "./src/services/ios/identifiers.json";

const LIGHT_BACKGROUND_COLOR = "#EFEDEA";
const DARK_BACKGROUND_COLOR = "#1A1817";

/** Apple's reason code for each required-reason API that React Native or an Expo module calls. */
const ACCESSED_API_REASONS = {
  NSPrivacyAccessedAPICategoryDiskSpace: "E174.1",
  NSPrivacyAccessedAPICategoryFileTimestamp: "C617.1",
  NSPrivacyAccessedAPICategorySystemBootTime: "35F9.1",
  NSPrivacyAccessedAPICategoryUserDefaults: "CA92.1",
};

const config: ExpoConfig = {
  name: "Inlay",
  slug: "inlay",
  version: packageJson.version,
  scheme: identifiers.urlScheme,
  platforms: ["ios"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/brand/icon.png",
  ios: {
    appleTeamId: process.env.APPLE_TEAM_ID,
    bundleIdentifier: identifiers.bundleIdentifier,
    buildNumber: "1",
    deploymentTarget: "17.0",
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
    entitlements: { "com.apple.security.application-groups": [identifiers.appGroup] },
    infoPlist: {
      InlayIdentifiers: identifiers,
      NSLocalNetworkUsageDescription:
        "Inlay fetches your widget's data from a server on your network when you connect one.",
      RCTAsyncStorageExcludeFromBackup: false,
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([type, reason]) => ({
        NSPrivacyAccessedAPIType: type,
        NSPrivacyAccessedAPITypeReasons: [reason],
      })),
    },
  },
  plugins: [
    "expo-router",
    "expo-background-task",
    // An app built with Xcode 27 does not launch without the UIScene life cycle.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    ["expo-dev-client", { addGeneratedScheme: false }],
    [
      "expo-image-picker",
      {
        photosPermission: "Inlay uses the photo you choose as the background of your widget.",
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/brand/splash.png",
        imageWidth: 160,
        backgroundColor: LIGHT_BACKGROUND_COLOR,
        dark: { image: "./assets/brand/splash-dark.png", backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
    "@bacons/apple-targets",
    "./plugins/withWidgetTarget.ts",
  ],
  experiments: { reactCompiler: true },
};

export default config;
