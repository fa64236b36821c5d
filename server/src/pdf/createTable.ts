import { brandColors } from "@matula/domain/brand"

import {
  type Block,
  drawRule,
  getContentWidth,
  type PdfDocument,
  type PdfSection,
} from "./layout"
import {
  drawText,
  measureTextHeight,
  shrinkToFit,
  type TextAlignment,
  type TextStyle,
  textStyles,
} from "./text"

const CELL_PADDING = 4
/** With room for fewer rows, a table starts on the next page. */
const MIN_FIRST_PAGE_ROWS = 3

type PdfColumn = {
  title: string
  /** Relative to the other columns' weights. */
  weight: number
  /** A number is aligned right, and shrinks rather than wraps. */
  isNumeric?: boolean
}

export type PdfRow = {
  cells: string[]
  /** In these rows, a text cell extends over the empty cells after it. */
  kind?: "group" | "subtotal" | "total"
}

type PdfTable = {
  columns: PdfColumn[]
  rows: PdfRow[]
  minRowHeight?: number
}

type RowKind = NonNullable<PdfRow["kind"]> | "header" | "data"

type Cell = {
  text: string
  offset: number
  width: number
  align: TextAlignment
}

type MeasuredCell = Cell & { style: TextStyle; height: number }

const rowStyles: Record<RowKind, { text: TextStyle; background?: string }> = {
  header: {
    text: textStyles.captionBold,
    background: brandColors.surfaceMuted,
  },
  data: { text: textStyles.body },
  group: { text: { ...textStyles.bodyBold, color: brandColors.primary } },
  subtotal: { text: textStyles.bodyBold },
  total: { text: textStyles.bodyBold, background: brandColors.primaryTint },
}

function positionCells(
  columns: PdfColumn[],
  texts: string[],
  kind: RowKind,
  tableWidth: number
): Cell[] {
  const totalWeight = columns.reduce((sum, column) => sum + column.weight, 0)
  const cells: Cell[] = []
  let offset = 0
  for (const [index, column] of columns.entries()) {
    const columnWidth = (tableWidth * column.weight) / totalWeight
    const text = texts[index]
    const previousCell = cells.at(-1)
    if (text) {
      cells.push({
        text,
        offset: offset + CELL_PADDING,
        width: columnWidth - 2 * CELL_PADDING,
        align: column.isNumeric ? "right" : "left",
      })
    } else if (kind !== "data" && previousCell?.align === "left") {
      previousCell.width += columnWidth
    }
    offset += columnWidth
  }
  return cells
}

function measureCell(
  document: PdfDocument,
  cell: Cell,
  kind: RowKind
): MeasuredCell {
  const rowStyle = rowStyles[kind].text
  const style =
    cell.align === "right" && kind !== "header"
      ? shrinkToFit(document, cell.text, rowStyle, cell.width)
      : rowStyle
  const height = measureTextHeight(document, cell.text, style, cell.width)
  // A leading spread would give each of up to 60,000 cells its own hidden class.
  return { style, height, ...cell }
}

function measureRow(
  document: PdfDocument,
  { columns, minRowHeight = 0 }: PdfTable,
  texts: string[],
  kind: RowKind
): Block {
  const tableWidth = getContentWidth(document)

  // Runs again when the row is drawn, so that waiting rows hold no cells in memory.
  function measureCells(): MeasuredCell[] {
    return positionCells(columns, texts, kind, tableWidth).map((cell) =>
      measureCell(document, cell, kind)
    )
  }

  return {
    height: Math.max(
      kind === "data" ? minRowHeight : 0,
      ...measureCells().map((cell) => cell.height + 2 * CELL_PADDING)
    ),
    draw({ left, top, width, height }) {
      const { background } = rowStyles[kind]
      if (background) {
        document.rect(left, top, width, height).fill(background)
      } else {
        drawRule(document, top + height)
      }
      for (const cell of measureCells()) {
        drawText(document, cell.text, cell.style, {
          left: left + cell.offset,
          top: top + (height - cell.height) / 2,
          width: cell.width,
          align: cell.align,
        })
      }
    },
  }
}

/** The header repeats on each page, and no page starts with a sum. */
export function createTable(table: PdfTable): PdfSection {
  return function* measureTable(document) {
    const titles = table.columns.map((column) => column.title)
    const header = measureRow(document, table, titles, "header")
    yield { ...header, marginTop: 8, keepsWithNext: true }

    for (const [index, { cells, kind }] of table.rows.entries()) {
      const isSum = kind === "subtotal" || kind === "total"
      yield {
        ...measureRow(document, table, cells, kind ?? "data"),
        repeatedHeader: header,
        keepsWithNext: kind === "group",
        keepsWithPrevious: isSum || index < MIN_FIRST_PAGE_ROWS,
      }
    }
  }
}
