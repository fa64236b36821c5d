const path = require("node:path")

module.exports = {
  presets: ["module:@react-native/babel-preset"],
  plugins: [
    [
      "module-resolver",
      { root: [path.join(__dirname, "src")], extensions: [".ts", ".tsx"] },
    ],
    ["transform-inline-environment-variables", { include: ["MATULA_API_URL"] }],
    // zod uses `export * as`, which the preset does not transform.
    "@babel/plugin-transform-export-namespace-from",
    // Must be the last plugin.
    "react-native-worklets/plugin",
  ],
  // Metro implements `import()` itself; Jest does not.
  env: { test: { plugins: ["@babel/plugin-transform-dynamic-import"] } },
}
