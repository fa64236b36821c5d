import { brandColors } from "@matula/domain/brand"
import type { Font } from "fontkit"

import { boldFont, mediumFont } from "./fonts"
import type { Box, PdfDocument } from "./layout"

// Montserrat has no emoji, and a missing glyph prints as a box.
const EMOJI_PATTERN = /\p{Emoji_Presentation}|\P{ASCII}\uFE0F|\u200D/gu
/** Unused width that keeps a rounding error from wrapping a line. */
const WRAP_MARGIN = 1

export type TextStyle = { font: Font; size: number; color: string }

export const textStyles = {
  title: { font: boldFont, size: 16, color: brandColors.text },
  heading: { font: boldFont, size: 11, color: brandColors.text },
  body: { font: mediumFont, size: 8.5, color: brandColors.text },
  bodyBold: { font: boldFont, size: 8.5, color: brandColors.text },
  caption: { font: mediumFont, size: 7.5, color: brandColors.textSecondary },
  captionBold: { font: boldFont, size: 7.5, color: brandColors.textSecondary },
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
  const printedText = removeEmoji(text)
  // Most text fits on one line, and skips the slow search for line breaks.
  return selectFont(document, style).widthOfString(printedText) <=
    width - WRAP_MARGIN
    ? document.currentLineHeight(true)
    : document.heightOfString(printedText, { width })
}

/** Returns `style`, made smaller if `text` would not fit on one line. */
export function shrinkToFit(
  document: PdfDocument,
  text: string,
  style: TextStyle,
  width: number
): TextStyle {
  const scale =
    (width - WRAP_MARGIN) / selectFont(document, style).widthOfString(text)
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
