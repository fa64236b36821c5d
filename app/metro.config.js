const path = require("node:path")

const { getDefaultConfig, mergeConfig } = require("@react-native/metro-config")

// These packages are both imported and required, which would bundle each twice:
// once as ES modules and once as CommonJS.
const isEsmByPackage = new Map([
  ["@reduxjs/toolkit", true],
  ["react-hook-form", true],
  // Metro always resolves `zod/v4/core` to CommonJS.
  ["zod", false],
])

function resolveRequest(context, moduleName, platform) {
  const isESMImport = isEsmByPackage.get(moduleName) ?? context.isESMImport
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
