import { buffer } from "node:stream/consumers"
import { setImmediate } from "node:timers/promises"

import { formatDateTime } from "@matula/domain/format/dates"
import PDFDocument from "pdfkit"

import { createHeader, type PdfHeader } from "./createHeader"
import {
  type Block,
  FOOTER_HEIGHT,
  getContentWidth,
  PAGE_MARGIN,
  type PdfDocument,
  type PdfSection,
} from "./layout"
import { paginateBlocks, type PositionedBlock } from "./paginateBlocks"
import { drawText, textStyles } from "./text"

export const PDF_CONTENT_TYPE = "application/pdf"

const PAGE_NUMBER_WIDTH = 90

type PdfOptions = PdfHeader & {
  orientation: "portrait" | "landscape"
  /** The issuing user's name in the company. */
  issuedBy: string
  issuedAt: Date
}

function* measureSections(
  document: PdfDocument,
  sections: PdfSection[]
): Generator<Block> {
  for (const measureSection of sections) {
    yield* measureSection(document)
  }
}

function drawBlocks(document: PdfDocument, blocks: PositionedBlock[]): void {
  const width = getContentWidth(document)
  for (const { block, offset } of blocks) {
    const top = PAGE_MARGIN + offset
    block.draw({ left: PAGE_MARGIN, top, width, height: block.height })
  }
}

/** Identifies the document on every page, since printed pages get separated. */
function drawFooter(
  document: PdfDocument,
  { title, issuedBy, issuedAt }: PdfOptions,
  pageLabel: string
): void {
  const left = PAGE_MARGIN
  const top = document.page.height - PAGE_MARGIN - textStyles.caption.size
  const width = getContentWidth(document)
  drawText(
    document,
    `Matula · ${title} · Emitido por ${issuedBy} em ${formatDateTime(issuedAt)}`,
    textStyles.caption,
    { left, top, width: width - PAGE_NUMBER_WIDTH }
  )
  drawText(document, pageLabel, textStyles.caption, {
    left,
    top,
    width,
    align: "right",
  })
}

/**
 * Renders an A4 document. Pagination runs first, so each page knows the page
 * count and is compressed as soon as it is drawn. Both passes yield to the
 * event loop after every page.
 */
export async function renderPdf(
  options: PdfOptions,
  sections: PdfSection[]
): Promise<Buffer> {
  const document = new PDFDocument({
    size: "A4",
    layout: options.orientation,
    margin: PAGE_MARGIN,
    lang: "pt-BR",
    info: {
      Title: options.title,
      Author: options.issuedBy,
      Creator: "Matula",
      CreationDate: options.issuedAt,
    },
  })

  const blocks = measureSections(document, [createHeader(options), ...sections])
  const pageHeight = document.page.height - 2 * PAGE_MARGIN - FOOTER_HEIGHT
  const pages: PositionedBlock[][] = []
  for (const page of paginateBlocks(blocks, pageHeight)) {
    pages.push(page)
    await setImmediate()
  }

  for (const [index, page] of pages.entries()) {
    if (index > 0) {
      document.addPage()
    }
    drawBlocks(document, page)
    drawFooter(document, options, `Página ${index + 1} de ${pages.length}`)
    await setImmediate()
  }
  document.end()
  return buffer(document)
}
