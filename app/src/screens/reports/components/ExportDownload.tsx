import type { ExportQuery } from "@matula/domain/reports/schemas"
import { Button } from "components/controls/Button"
import { DownloadStatus } from "components/feedback/DownloadStatus"
import { Notice } from "components/feedback/Notice"
import { useFileDownload } from "hooks/useFileDownload"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

type ExportDownloadProps = { query: ExportQuery; onShared: () => void }

export function ExportDownload({
  query,
  onShared,
}: ExportDownloadProps): ReactElement {
  const { t } = useTranslation()
  const { state, startDownload } = useFileDownload(onShared)
  const format = query.format.toUpperCase()
  return (
    <>
      {/* The button below is the retry. */}
      {state.status === "failed" ? (
        <Notice tone="error" message={state.message} />
      ) : (
        <DownloadStatus state={state} />
      )}
      <Button
        label={t("reports.export.submit", { format })}
        isLoading={state.status === "downloading"}
        onPress={() => startDownload({ url: "/reports/export", params: query })}
      />
    </>
  )
}
