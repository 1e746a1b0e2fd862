const { getDefaultConfig } = require("expo/metro-config")

/** Metro's settings for the entry in this folder. */
module.exports = (entryFolder) => ({
  ...getDefaultConfig(entryFolder),
  // Most of a nested entry's code lies outside its folder.
  watchFolders: [__dirname],
  // These are written into the code, and Metro would go on using the old values from its cache.
  cacheVersion: JSON.stringify(
    Object.entries(process.env).filter(([name]) => name.startsWith("EXPO_PUBLIC_")),
  ),
})
