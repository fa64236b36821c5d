import type { ImportCounts } from "@matula/domain/imports/schemas"
import { Card } from "components/display/Card"
import { Figures } from "components/display/Figures"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

type ImportFiguresProps = { counts: ImportCounts; rejectedLabel: string }

export function ImportFigures({
  counts: { createdCount, updatedCount, rejectedCount },
  rejectedLabel,
}: ImportFiguresProps): ReactElement {
  const { t } = useTranslation()
  return (
    <Card>
      <Figures
        figures={[
          {
            label: t("imports.counts.created", { count: createdCount }),
            value: createdCount,
          },
          {
            label: t("imports.counts.updated", { count: updatedCount }),
            value: updatedCount,
          },
          { label: rejectedLabel, value: rejectedCount, color: "error" },
        ]}
      />
    </Card>
  )
}
