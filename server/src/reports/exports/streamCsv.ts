import { Readable } from "node:stream"

import { type Options, stringify } from "csv-stringify/sync"

import {
  type ExportColumn,
  type ExportRow,
  type ExportTable,
  formatCell,
} from "./table"

export const CSV_CONTENT_TYPE = "text/csv; charset=utf-8"

/** What Brazilian Excel opens by double click. */
const CSV_OPTIONS: Options = {
  delimiter: ";",
  record_delimiter: "windows",
  escape_formulas: true,
}

function formatRow(columns: ExportColumn[], { cells }: ExportRow): string[] {
  return columns.map((column, index) => {
    const text = formatCell(cells[index] ?? null, column)
    // A number has a decimal comma and no thousands separator.
    return column.kind === "text" ? text : text.replaceAll(".", "")
  })
}

async function* generateChunks({
  columns,
  rowBatches,
}: ExportTable): AsyncGenerator<string> {
  const titles = columns.map((column) => column.title)
  yield stringify([titles], { ...CSV_OPTIONS, bom: true })
  for await (const rows of rowBatches) {
    const records = rows
      .filter((row) => row.kind !== "group")
      .map((row) => formatRow(columns, row))
    yield stringify(records, CSV_OPTIONS)
  }
}

/** The next batch of rows is read only as the client consumes the stream. */
export function streamCsv(table: ExportTable): Readable {
  return Readable.from(generateChunks(table), { objectMode: false })
}
