import { readFileSync } from "node:fs"
import { createRequire } from "node:module"

import { create, type Font } from "fontkit"

const require = createRequire(import.meta.url)

function openFont(weight: string): Font {
  const path = require.resolve(
    `@expo-google-fonts/montserrat/${weight}/Montserrat_${weight}.ttf`
  )
  // A TTF file holds one font, never a collection.
  return create(readFileSync(path)) as Font
}

// Documents share these: decoding a font's tables costs more than drawing a page.
export const mediumFont = openFont("500Medium")
export const boldFont = openFont("700Bold")
