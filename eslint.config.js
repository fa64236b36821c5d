import javascript from "@eslint/js"
import { defineConfig, globalIgnores } from "eslint/config"
import importSort from "eslint-plugin-simple-import-sort"
import globals from "globals"
import typescript from "typescript-eslint"

const testFiles = ["**/__tests__/**", "**/testing/**", "e2e/**"]

/** Production code reaches other directories only through `@matula/domain`. */
function restrictImports(files, forbiddenPackages) {
  const patterns = [
    {
      regex: "^(\\.\\./)+(app|server|domain|dev|e2e|benchmarks)/",
      message: "Cross a workspace boundary only through @matula/domain.",
    },
    {
      regex: "(^|/)testing/",
      message: "Production code must not import test support.",
    },
    { group: forbiddenPackages },
  ]
  return {
    files,
    ignores: testFiles,
    rules: { "no-restricted-imports": ["error", { patterns }] },
  }
}

// The host globals that React Native and Hermes provide.
const reactNativeGlobals = [
  "AbortController",
  "Blob",
  "FormData",
  "TextEncoder",
  "WebSocket",
  "atob",
  "btoa",
  "cancelAnimationFrame",
  "clearInterval",
  "clearTimeout",
  "console",
  "fetch",
  "queueMicrotask",
  "requestAnimationFrame",
  "setInterval",
  "setTimeout",
]
const missingGlobals = [
  ...Object.keys({ ...globals.browser, ...globals.node }),
  "Atomics",
  "FinalizationRegistry",
  "SharedArrayBuffer",
].filter((name) => !reactNativeGlobals.includes(name))

// The TypeScript target already excludes built-ins later than ES2023.
const missingProperties = [
  { property: "toSorted" },
  { property: "throwIfAborted" },
  { property: "formatRange" },
  {
    object: "Intl",
    allowProperties: ["Collator", "DateTimeFormat", "NumberFormat"],
  },
]

const hermesMessage = "Hermes lacks it. Put browser code in platform/web."

/** Jest and the browser have these built-ins, so only lint can catch their use. */
const restrictToHermes = {
  files: ["app/src/**", "domain/src/**", "dev/app/**"],
  ignores: [...testFiles, "app/src/platform/web/**"],
  rules: {
    "no-restricted-globals": [
      "error",
      {
        globals: missingGlobals.map((name) => ({
          name,
          message: hermesMessage,
        })),
        checkGlobalObject: true,
      },
    ],
    "no-restricted-properties": [
      "error",
      ...missingProperties.map((entry) => ({
        ...entry,
        message: hermesMessage,
      })),
    ],
  },
}

export default defineConfig(
  globalIgnores(["**/dist/", "app/android/", "**/test-results/"]),
  javascript.configs.recommended,
  {
    plugins: { "import-sort": importSort },
    rules: {
      curly: "error",
      eqeqeq: "error",
      "no-nested-ternary": "error",
      "import-sort/imports": "error",
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: globals.node } },
  {
    files: ["**/*.{ts,tsx,mts}"],
    extends: [typescript.configs.recommended],
    // React's rules, and those that need types, are in .oxlintrc.json.
    rules: {
      "@typescript-eslint/explicit-function-return-type": [
        "error",
        { allowExpressions: true },
      ],
      "@typescript-eslint/no-empty-object-type": [
        "error",
        { allowInterfaces: "with-single-extends" },
      ],
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_" },
      ],
    },
  },
  {
    files: testFiles,
    rules: { "@typescript-eslint/explicit-function-return-type": "off" },
  },
  {
    files: ["app/src/**", "dev/app/**"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "ImportSpecifier[imported.name=/^(startTransition|useDeferredValue)$/]",
          message:
            "FlashList mutates its layout while it renders, so an interrupted render with new data crashes it. Debounce instead.",
        },
      ],
    },
  },
  restrictToHermes,
  restrictImports(["domain/src/**"], ["@matula/*", "node:*"]),
  restrictImports(["server/src/**"], ["@matula/app"]),
  restrictImports(
    ["app/src/**", "app/web/**", "app/index.js"],
    ["@matula/server", "node:*"]
  )
)
