import { formatCount } from "@matula/domain/format/counts"
import { formatCurrency } from "@matula/domain/format/numbers"
import type { Report } from "@matula/domain/reports/schemas"
import { AmountRow } from "components/display/AmountRow"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { joinDetails } from "utils/joinDetails"
import { preventLineBreaks } from "utils/preventLineBreaks"

export function TotalRow({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation()
  return (
    <AmountRow
      isTotal
      label={joinDetails(
        t("common.total"),
        preventLineBreaks(formatCount(report.orderCount, "order"))
      )}
      value={formatCurrency(report.totalCents)}
    />
  )
}
