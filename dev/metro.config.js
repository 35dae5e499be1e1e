const { getDefaultConfig } = require("expo/metro-config")
const path = require("node:path")

const config = getDefaultConfig(__dirname)
config.resolver.assetExts.push("wasm")
// The preview shares the tests' in-memory Google Drive.
config.watchFolders.push(path.join(__dirname, "../test/support"))

module.exports = config
