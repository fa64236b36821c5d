import { brandColors } from "@matula/domain/brand"

import {
  type Box,
  getContentWidth,
  type PdfDocument,
  type PdfSection,
} from "./layout"
import {
  drawText,
  measureTextHeight,
  shrinkToFit,
  type TextStyle,
  textStyles,
} from "./text"

const FIGURES_PADDING = 12

function createTextSection(
  text: string,
  style: TextStyle,
  flow: { marginTop: number; keepsWithNext?: boolean }
): PdfSection {
  return (document) => [
    {
      ...flow,
      height: measureTextHeight(
        document,
        text,
        style,
        getContentWidth(document)
      ),
      draw: (box) => drawText(document, text, style, box),
    },
  ]
}

export function createHeading(text: string): PdfSection {
  return createTextSection(text, textStyles.heading, {
    marginTop: 16,
    keepsWithNext: true,
  })
}

export function createCaption(text: string): PdfSection {
  return createTextSection(text, textStyles.caption, { marginTop: 6 })
}

/** Reserves a full-width box for free drawing, such as a chart. */
export function createDrawing(
  height: number,
  draw: (document: PdfDocument, box: Box) => void
): PdfSection {
  return (document) => [
    { height, marginTop: 12, draw: (box) => draw(document, box) },
  ]
}

/** A card of large values, each above its label. */
export function createFigures(
  figures: { label: string; value: string }[],
  style: TextStyle = textStyles.title
): PdfSection {
  const valueOffset = 9
  const labelOffset = valueOffset + 1.4 * style.size
  const height = labelOffset + textStyles.caption.size + FIGURES_PADDING

  return createDrawing(height, (document, box) => {
    document
      .roundedRect(box.left, box.top, box.width, box.height, 6)
      .fill(brandColors.surfaceMuted)

    const step = (box.width - FIGURES_PADDING) / figures.length
    const width = step - FIGURES_PADDING
    const valueTop = box.top + valueOffset
    const labelTop = box.top + labelOffset
    figures.forEach(({ label, value }, index) => {
      const left = box.left + FIGURES_PADDING + index * step
      const valueStyle = shrinkToFit(document, value, style, width)
      const labelStyle = shrinkToFit(document, label, textStyles.caption, width)
      drawText(document, value, valueStyle, { left, top: valueTop, width })
      drawText(document, label, labelStyle, { left, top: labelTop, width })
    })
  })
}
