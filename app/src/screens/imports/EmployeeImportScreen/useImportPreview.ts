import type {
  ImportPreview,
  ImportRequest,
} from "@matula/domain/imports/schemas"
import { useCallback, useEffect, useState } from "react"
import { usePreviewImportMutation } from "services/api/imports"

type PreviewState = {
  /** Undefined while the dry run is pending, and after it fails. */
  preview: ImportPreview | undefined
  error: unknown
  sentFraction: number
  refreshPreview: () => void
}

/** The server's dry run of `request`. */
export function useImportPreview({
  companyId,
  fileName,
  rows,
}: ImportRequest): PreviewState {
  const [previewImport, { data, error }] = usePreviewImportMutation()
  const [sentFraction, setSentFraction] = useState(0)

  const refreshPreview = useCallback(() => {
    void previewImport({
      request: { companyId, fileName, rows },
      onProgress: setSentFraction,
    })
  }, [previewImport, companyId, fileName, rows])

  useEffect(() => refreshPreview(), [refreshPreview])

  return { preview: data, error, sentFraction, refreshPreview }
}
