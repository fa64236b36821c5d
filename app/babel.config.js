const path = require("node:path")

const PRESET = "module:@react-native/babel-preset"

module.exports = {
  presets: [PRESET],
  overrides: [
    {
      exclude: /node_modules/,
      plugins: [
        [
          "module-resolver",
          { root: [path.join(__dirname, "src")], extensions: [".ts", ".tsx"] },
        ],
        [
          "transform-inline-environment-variables",
          { include: ["MATULA_API_URL"] },
        ],
      ],
    },
    {
      plugins: [
        // zod uses `export * as`, which the preset does not transform.
        "@babel/plugin-transform-export-namespace-from",
        // Must be the last plugin.
        "react-native-worklets/plugin",
      ],
    },
  ],
  env: {
    test: {
      presets: [
        [
          PRESET,
          {
            // Loads a module on first use, as Metro's inline requires do.
            lazyImportExportTransform: () => true,
            // Keeps native classes, which render faster than transpiled ones.
            unstable_transformProfile: "hermes-stable",
          },
        ],
      ],
      // Metro implements `import()` itself; Jest does not.
      plugins: ["@babel/plugin-transform-dynamic-import"],
    },
  },
}
