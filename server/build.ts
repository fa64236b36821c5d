import { build } from "esbuild"

import packageManifest from "./package.json"

// The domain workspace is TypeScript source, so it is bundled with the server.
const externalPackages = Object.keys(packageManifest.dependencies).filter(
  (name) => name !== "@matula/domain"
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
