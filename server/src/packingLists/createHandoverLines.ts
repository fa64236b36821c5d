import { brandColors } from "@matula/domain/brand"

import type { Box, PdfDocument, PdfSection } from "../pdf/layout"
import { drawText, textStyles } from "../pdf/text"

const LABELS = ["Entregue por (restaurante)", "Recebido por (equipe)"]
const HEIGHT = 42
const LINE_GAP = 32

function drawLines(document: PdfDocument, box: Box): void {
  const width = (box.width - LINE_GAP) / LABELS.length
  const top = box.top + box.height - textStyles.caption.size
  LABELS.forEach((label, index) => {
    const left = box.left + index * (width + LINE_GAP)
    document.rect(left, top - 4, width, 0.6).fill(brandColors.textSecondary)
    drawText(document, label, textStyles.caption, { left, top, width })
  })
}

/** Two signature lines. They never stand alone on a page. */
export function createHandoverLines(): PdfSection {
  return (document) => [
    {
      height: HEIGHT,
      keepsWithPrevious: true,
      draw: (box) => drawLines(document, box),
    },
  ]
}
