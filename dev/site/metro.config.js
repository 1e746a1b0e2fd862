const path = require("node:path")
const { getDefaultConfig } = require("expo/metro-config")

// Most of this entry's code lies outside its folder.
module.exports = { ...getDefaultConfig(__dirname), watchFolders: [path.join(__dirname, "../..")] }
