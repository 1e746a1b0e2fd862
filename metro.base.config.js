const { getDefaultConfig } = require("expo/metro-config")

/** Metro's settings for the entry in this folder. */
module.exports = (entryFolder) => {
  const config = getDefaultConfig(entryFolder)
  // Most of a nested entry's code lies outside its folder.
  config.watchFolders = [__dirname]
  // These are written into the code, and Metro would go on using the old values from its cache.
  config.cacheVersion = JSON.stringify(
    Object.entries(process.env).filter(([name]) => name.startsWith("EXPO_PUBLIC_")),
  )
  // Babel converts the imports, as in the tests. Expo's own way adds a getter for every export.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: false, inlineRequires: false },
  })
  return config
}
