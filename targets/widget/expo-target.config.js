/** Declares the widget extension to @bacons/apple-targets. Every file in this directory joins it. */
const { appGroup } = require("../../src/services/ios/identifiers.json");

/** @type {import("@bacons/apple-targets/app.plugin").ConfigFunction} */
module.exports = (config) => ({
  type: "widget",
  name: "InlayWidget",
  displayName: config.name,
  bundleIdentifier: ".widget",
  deploymentTarget: config.ios.deploymentTarget,
  frameworks: ["JavaScriptCore"],
  entitlements: { "com.apple.security.application-groups": [appGroup] },
});
