import path from "node:path"

import react from "@vitejs/plugin-react"
import { defineConfig } from "vite"

import { precompressAssets } from "./precompressAssets.mjs"
import { transformWorklets } from "./transformWorklets.mjs"

// `.web.*` selects the browser files of the React Native libraries.
const extensions = [
  ".web.tsx",
  ".web.ts",
  ".web.js",
  ".tsx",
  ".ts",
  ".mjs",
  ".js",
  ".json",
]
// Those libraries publish JSX in `.js` files.
const moduleTypes = { ".js": "jsx" } as const
// These lack `sideEffects: false`, which keeps the calendar's unused agenda and
// timeline in the bundle, with Moment and all of Lodash.
const calendarPackages =
  /node_modules.(react-native-calendars|recyclerlistview|moment|lodash)\b/

export default defineConfig(({ mode }) => ({
  root: path.join(import.meta.dirname, "web"),
  plugins: [react(), transformWorklets(), precompressAssets()],
  define: { __DEV__: mode === "development", global: "globalThis" },
  resolve: {
    alias: { "react-native": "react-native-web" },
    extensions,
    tsconfigPaths: true,
  },
  optimizeDeps: {
    rolldownOptions: {
      plugins: [transformWorklets()],
      resolve: { extensions },
      moduleTypes,
    },
  },
  build: {
    outDir: path.join(import.meta.dirname, "dist"),
    emptyOutDir: true,
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 2500,
    rolldownOptions: {
      moduleTypes,
      // Brotli takes most of the build's time, which this check would report.
      checks: { bundlerTimings: false },
      treeshake: {
        moduleSideEffects: [{ test: calendarPackages, sideEffects: false }],
      },
    },
  },
}))
