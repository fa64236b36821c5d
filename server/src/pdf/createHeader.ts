import { brandColors, LOGO_PATH } from "@matula/domain/brand"
import { formatTaxId } from "@matula/domain/format/formatTaxId"

import {
  type Block,
  type Box,
  drawRule,
  getContentWidth,
  type PdfDocument,
  type PdfSection,
} from "./layout"
import { drawText, measureTextHeight, shrinkToFit, textStyles } from "./text"

const LOGO_SIZE = 36
const LOGO_VIEW_BOX_SIZE = 72
const TITLE_INDENT = LOGO_SIZE + 12
const TITLE_HEIGHT = LOGO_SIZE + 18
const LABEL_WIDTH = 80

type Detail = { label: string; value: string }

export type PdfHeader = {
  title: string
  subtitle: string
  companies: { name: string; taxId: string }[]
  /** A line each, below the companies: a period, a filter, a note. */
  details: Detail[]
}

function drawLogo(document: PdfDocument, { left, top }: Box): void {
  document
    .save()
    .translate(left, top)
    .scale(LOGO_SIZE / LOGO_VIEW_BOX_SIZE)
    .roundedRect(0, 0, LOGO_VIEW_BOX_SIZE, LOGO_VIEW_BOX_SIZE, 20)
    .fill(brandColors.primary)
    .translate(12, 12)
    .path(LOGO_PATH)
    .lineWidth(3)
    .lineCap("round")
    .lineJoin("round")
    .stroke(brandColors.background)
    .restore()
}

function drawTitle(
  document: PdfDocument,
  { title, subtitle }: PdfHeader,
  box: Box
): void {
  const left = box.left + TITLE_INDENT
  const width = box.width - TITLE_INDENT
  const titleStyle = shrinkToFit(document, title, textStyles.title, width)
  const subtitleStyle = { ...textStyles.caption, size: 10 }
  drawLogo(document, box)
  drawText(document, title, titleStyle, { left, top: box.top, width })
  drawText(document, subtitle, subtitleStyle, {
    left,
    top: box.top + 22,
    width,
  })
  drawRule(document, box.top + LOGO_SIZE + 12, brandColors.primary)
}

function measureDetail(document: PdfDocument, { label, value }: Detail): Block {
  const width = getContentWidth(document) - LABEL_WIDTH
  const labelStyle = { ...textStyles.body, color: brandColors.textSecondary }
  return {
    height: measureTextHeight(document, value, textStyles.body, width),
    marginTop: 4,
    draw({ left, top }) {
      drawText(document, label, labelStyle, { left, top, width: LABEL_WIDTH })
      drawText(document, value, textStyles.body, {
        left: left + LABEL_WIDTH,
        top,
        width,
      })
    },
  }
}

export function createHeader(header: PdfHeader): PdfSection {
  const companyLabel = header.companies.length > 1 ? "Empresas" : "Empresa"
  const companyDetails = header.companies.map(({ name, taxId }, index) => ({
    label: index === 0 ? companyLabel : "",
    value: `${name} · CNPJ ${formatTaxId(taxId)}`,
  }))
  return (document) => [
    { height: TITLE_HEIGHT, draw: (box) => drawTitle(document, header, box) },
    ...[...companyDetails, ...header.details].map((detail) =>
      measureDetail(document, detail)
    ),
  ]
}
