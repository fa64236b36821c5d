import type { WorkBook } from "xlsx"

export type WorkbookReader = {
  /**
   * Parses the first `rowCount` filled rows of each sheet. Returns null when no
   * sheet has more. The library's `sheetRows` option saves little time: it
   * decodes the rows and strings that it discards.
   */
  parseHead: (rowCount: number) => WorkBook | null
  parseAll: () => WorkBook
}
