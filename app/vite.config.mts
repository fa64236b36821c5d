import path from "node:path"

import react from "@vitejs/plugin-react"
import { defineConfig } from "vite"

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

export default defineConfig(({ mode }) => ({
  root: path.join(import.meta.dirname, "web"),
  plugins: [react()],
  define: { __DEV__: mode === "development", global: "globalThis" },
  resolve: {
    alias: { "react-native": "react-native-web" },
    extensions,
    tsconfigPaths: true,
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: {
    outDir: path.join(import.meta.dirname, "dist"),
    emptyOutDir: true,
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 2500,
    rolldownOptions: { moduleTypes },
  },
}))
