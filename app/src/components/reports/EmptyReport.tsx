import { Button } from "components/controls/Button"
import { EmptyState } from "components/feedback/EmptyState"
import ChartColumn from "lucide-react-native/icons/chart-column"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { useReportFilters } from "./useReportFilters"

export function EmptyReport(): ReactElement {
  const { t } = useTranslation()
  const { isDefault, clearSelection } = useReportFilters()
  return (
    <EmptyState
      icon={ChartColumn}
      title={t("reports.empty.title")}
      message={t("reports.empty.message")}
    >
      {!isDefault && (
        <Button
          variant="secondary"
          label={t("common.clearFilters")}
          onPress={clearSelection}
        />
      )}
    </EmptyState>
  )
}
