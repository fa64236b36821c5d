const path = require("node:path")

const { getDefaultConfig, mergeConfig } = require("@react-native/metro-config")

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Dependencies and the domain workspace are in the repository root.
  watchFolders: [path.resolve(__dirname, "..")],
  // Babel inlines this variable, and Metro's cache key ignores the environment.
  cacheVersion: `MATULA_API_URL=${process.env.MATULA_API_URL}`,
})
