import { readFile, writeFile } from "node:fs/promises"
import path from "node:path"
import { brotliCompressSync, gzipSync } from "node:zlib"

import type { Plugin } from "vite"

const COMPRESSIBLE_FILE_PATTERN = /\.(js|css|html|svg)$/

/**
 * Writes a `.br` and a `.gz` copy of each text file of the build. Browsers ask
 * for Brotli only over HTTPS.
 */
export function precompressAssets(): Plugin {
  return {
    name: "precompress-assets",
    async writeBundle({ dir: outputDirectory = "" }, bundle) {
      const filePaths = Object.keys(bundle)
        .filter((fileName) => COMPRESSIBLE_FILE_PATTERN.test(fileName))
        .map((fileName) => path.join(outputDirectory, fileName))
      for (const filePath of filePaths) {
        const content = await readFile(filePath)
        await writeFile(`${filePath}.br`, brotliCompressSync(content))
        await writeFile(`${filePath}.gz`, gzipSync(content, { level: 9 }))
      }
    },
  }
}
