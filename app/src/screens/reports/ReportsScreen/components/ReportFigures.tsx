import { formatCount } from "@matula/domain/format/counts"
import { formatCurrency, formatNumber } from "@matula/domain/format/numbers"
import { listReportFigures } from "@matula/domain/reports/listReportFigures"
import type { Report } from "@matula/domain/reports/schemas"
import { SectionTitle } from "components/display/SectionTitle"
import { type Tile, TileGrid } from "components/reports/TileGrid"
import { useOpenReportOrders } from "components/reports/useOpenReportOrders"
import { useClock } from "hooks/useClock"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { layout } from "styles/layout"

export function ReportFigures({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation()
  const { today } = useClock()
  const openOrders = useOpenReportOrders()
  const tiles: Tile[] = [
    { label: t("orders.title"), value: formatNumber(report.orderCount) },
    ...listReportFigures(report, today),
    {
      label: t("reports.previousPeriod"),
      value: formatCurrency(report.previousTotalCents),
    },
    {
      label: t("reports.cancelledOrders"),
      value: formatCount(report.cancelledOrderCount, "order"),
      ...(report.cancelledOrderCount > 0 && {
        onPress: () =>
          openOrders(t("reports.cancelledOrders"), { status: ["cancelled"] }),
      }),
    },
  ]
  return (
    <View style={layout.tightStack}>
      <SectionTitle title={t("reports.figuresTitle")} />
      <TileGrid tiles={tiles} />
    </View>
  )
}
