/** dev/ is a project root of its own, so Metro must also watch the parent's src and node_modules. */
const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

module.exports = { ...getDefaultConfig(__dirname), watchFolders: [path.dirname(__dirname)] };
