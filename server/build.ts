import { build } from "esbuild"

import packageManifest from "./package.json"

const bundledPackages = [
  // It is TypeScript source.
  "@matula/domain",
  // Node would take a fifth of the start-up time to load their 300 modules.
  "date-fns",
  "kysely",
]
const externalPackages = Object.keys(packageManifest.dependencies).filter(
  (name) => !bundledPackages.includes(name)
)

await build({
  entryPoints: ["src/main.ts"],
  outdir: "dist",
  bundle: true,
  platform: "node",
  format: "esm",
  target: "node20",
  sourcemap: true,
  external: externalPackages,
})
