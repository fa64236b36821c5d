import { readFile, writeFile } from "node:fs/promises"
import path from "node:path"
import { promisify } from "node:util"
import zlib from "node:zlib"

import type { Plugin } from "vite"

const COMPRESSIBLE_FILE_PATTERN = /\.(js|css|html|svg)$/

const compressWithBrotli = promisify(zlib.brotliCompress)
const compressWithGzip = promisify(zlib.gzip)

async function writeCompressedCopies(filePath: string): Promise<void> {
  const content = await readFile(filePath)
  await writeFile(`${filePath}.br`, await compressWithBrotli(content))
  await writeFile(
    `${filePath}.gz`,
    await compressWithGzip(content, { level: 9 })
  )
}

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
      await Promise.all(filePaths.map(writeCompressedCopies))
    },
  }
}
