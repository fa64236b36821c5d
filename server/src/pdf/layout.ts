import { brandColors } from "@matula/domain/brand"

/** Every length in this module is in points. */
export const PAGE_MARGIN = 36
export const FOOTER_HEIGHT = 20

export type PdfDocument = PDFKit.PDFDocument

export type Box = { left: number; top: number; width: number; height: number }

/** Full-width content that a page break never splits. */
export type Block = {
  height: number
  draw: (box: Box) => void
  /** Omitted at the top of a page. */
  marginTop?: number
  /** Forbids a page break after this block. */
  keepsWithNext?: boolean
  /** Forbids a page break before this block. */
  keepsWithPrevious?: boolean
  /** Drawn above this block when it starts a page. */
  repeatedHeader?: Block
}

/** Measures a part of a document. A generator is consumed a page at a time. */
export type PdfSection = (document: PdfDocument) => Iterable<Block>

export function getContentWidth(document: PdfDocument): number {
  return document.page.width - 2 * PAGE_MARGIN
}

export function drawRule(
  document: PdfDocument,
  top: number,
  color: string = brandColors.divider
): void {
  document
    .moveTo(PAGE_MARGIN, top)
    .lineTo(document.page.width - PAGE_MARGIN, top)
    .lineWidth(0.6)
    .stroke(color)
}
