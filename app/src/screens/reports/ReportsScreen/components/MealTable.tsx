import { mealLabels } from "@matula/domain/format/labels"
import { formatCurrency, formatNumber } from "@matula/domain/format/numbers"
import { MEALS } from "@matula/domain/orders/enums"
import type { Report } from "@matula/domain/reports/schemas"
import { calculateAverageCents } from "@matula/domain/reports/totals"
import { SectionTitle } from "components/display/SectionTitle"
import { CostRow } from "components/reports/CostRow"
import { useOpenReportOrders } from "components/reports/useOpenReportOrders"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { joinDetails } from "utils/joinDetails"

export function MealTable({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation()
  const openOrders = useOpenReportOrders()
  return (
    <View>
      <SectionTitle title={t("reports.meals.title")} />
      {MEALS.map((meal) => {
        const { quantity, totalCents } = report.byMeal[meal]
        const price = formatCurrency(
          calculateAverageCents(totalCents, quantity)
        )
        return (
          <CostRow
            key={meal}
            meal={meal}
            title={mealLabels[meal]}
            subtitle={joinDetails(
              t("reports.meals.quantity", { quantity: formatNumber(quantity) }),
              quantity > 0 && t("reports.meals.averagePrice", { price })
            )}
            totalCents={totalCents}
            onPress={
              quantity > 0
                ? () => openOrders(mealLabels[meal], { meal: [meal] })
                : undefined
            }
          />
        )
      })}
    </View>
  )
}
