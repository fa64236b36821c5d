import type { ImportRow } from "@matula/domain/imports/schemas"
import { showErrorToast } from "components/feedback/toasts"
import { useRuntime } from "hooks/useRuntime"
import type { PickedFile } from "platform/FilePicker"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { requireImportableSize } from "utils/workbook/requireImportableSize"

type Source = { file: PickedFile; fileName: string; sheetName?: string }

export type Spreadsheet = Source &
  (
    | { status: "reading" }
    | { status: "failed"; error: unknown }
    | { status: "parsed"; rows: ImportRow[] }
  )

type SpreadsheetControls = {
  /** Null until a file is picked. */
  spreadsheet: Spreadsheet | null
  pickFile: () => void
  selectSheet: (sheetName: string) => void
}

/** Resolves once the pending render is on the screen. */
function waitForPaint(): Promise<void> {
  return new Promise((resolve) =>
    requestAnimationFrame(() => setTimeout(resolve))
  )
}

async function readRows({ file, sheetName }: Source): Promise<ImportRow[]> {
  requireImportableSize(file.sizeBytes ?? 0)
  const [bytes, { parseEmployeeWorkbook }] = await Promise.all([
    file.readBytes(),
    import("utils/parseEmployeeWorkbook"),
  ])
  // Parsing blocks the JavaScript thread, so the spinner has to be drawn first.
  await waitForPaint()
  return parseEmployeeWorkbook(bytes, sheetName)
}

export function useSpreadsheet(): SpreadsheetControls {
  const { t } = useTranslation()
  const { filePicker } = useRuntime().platformServices
  const [spreadsheet, setSpreadsheet] = useState<Spreadsheet | null>(null)

  async function readSpreadsheet(source: Source): Promise<void> {
    setSpreadsheet({ ...source, status: "reading" })
    try {
      setSpreadsheet({
        ...source,
        status: "parsed",
        rows: await readRows(source),
      })
    } catch (error) {
      setSpreadsheet({ ...source, status: "failed", error })
    }
  }

  function pickFile(): void {
    filePicker.pickSpreadsheet().then(
      (file) =>
        file &&
        readSpreadsheet({
          file,
          fileName: file.name ?? t("imports.unnamedFile"),
        }),
      () => showErrorToast(t("imports.pickFailed"))
    )
  }

  function selectSheet(sheetName: string): void {
    if (spreadsheet) {
      const { file, fileName } = spreadsheet
      void readSpreadsheet({ file, fileName, sheetName })
    }
  }

  return { spreadsheet, pickFile, selectSheet }
}
