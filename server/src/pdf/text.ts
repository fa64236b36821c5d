import { createRequire } from "node:module"

import { brandColors } from "@matula/domain/brand"

import type { Box, PdfDocument } from "./layout"

// Montserrat has no emoji, and a missing glyph prints as a box.
const EMOJI_PATTERN = /\p{Emoji_Presentation}|\P{ASCII}\uFE0F|\u200D/gu

const require = createRequire(import.meta.url)

function resolveFont(weight: string): string {
  return require.resolve(
    `@expo-google-fonts/montserrat/${weight}/Montserrat_${weight}.ttf`
  )
}

const MEDIUM_FONT = resolveFont("500Medium")
const BOLD_FONT = resolveFont("700Bold")

export type TextStyle = { font: string; size: number; color: string }

export const textStyles = {
  title: { font: BOLD_FONT, size: 16, color: brandColors.text },
  heading: { font: BOLD_FONT, size: 11, color: brandColors.text },
  body: { font: MEDIUM_FONT, size: 8.5, color: brandColors.text },
  bodyBold: { font: BOLD_FONT, size: 8.5, color: brandColors.text },
  caption: { font: MEDIUM_FONT, size: 7.5, color: brandColors.textSecondary },
  captionBold: { font: BOLD_FONT, size: 7.5, color: brandColors.textSecondary },
} satisfies Record<string, TextStyle>

export type TextAlignment = "left" | "center" | "right"

type TextPosition = Omit<Box, "height"> & { align?: TextAlignment }

function selectFont(document: PdfDocument, style: TextStyle): PdfDocument {
  return document.font(style.font).fontSize(style.size)
}

function removeEmoji(text: string): string {
  return text.replace(EMOJI_PATTERN, "")
}

export function measureTextHeight(
  document: PdfDocument,
  text: string,
  style: TextStyle,
  width: number
): number {
  return selectFont(document, style).heightOfString(removeEmoji(text), {
    width,
  })
}

/** Returns `style`, made smaller if `text` would not fit on one line. */
export function shrinkToFit(
  document: PdfDocument,
  text: string,
  style: TextStyle,
  width: number
): TextStyle {
  // One point of slack keeps a rounding error from wrapping the line.
  const scale = (width - 1) / selectFont(document, style).widthOfString(text)
  return scale < 1 ? { ...style, size: style.size * scale } : style
}

/** Draws `text` wrapped to `width`. It never starts a page. */
export function drawText(
  document: PdfDocument,
  text: string,
  style: TextStyle,
  { left, top, width, align }: TextPosition
): void {
  selectFont(document, style)
    .fillColor(style.color)
    .text(removeEmoji(text), left, top, {
      width,
      align,
      height: document.page.height,
    })
}
