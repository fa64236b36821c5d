const path = require("node:path")

const { getDefaultConfig, mergeConfig } = require("@react-native/metro-config")

// These packages are both imported and required, which would bundle each twice:
// once as ES modules and once as CommonJS.
const dualPackagePattern = /^(@reduxjs\/toolkit|react-hook-form|zod)(\/|$)/

function resolveRequest(context, moduleName, platform) {
  const isESMImport = context.isESMImport || dualPackagePattern.test(moduleName)
  return context.resolveRequest(
    { ...context, isESMImport },
    moduleName,
    platform
  )
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Dependencies and the domain workspace are in the repository root.
  watchFolders: [path.resolve(__dirname, "..")],
  // Babel inlines this variable, and Metro's cache key ignores the environment.
  cacheVersion: `MATULA_API_URL=${process.env.MATULA_API_URL}`,
  resolver: { resolveRequest },
})
