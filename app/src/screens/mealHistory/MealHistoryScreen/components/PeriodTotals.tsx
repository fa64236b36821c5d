import { formatCount } from "@matula/domain/format/counts"
import { formatCurrency } from "@matula/domain/format/numbers"
import type { MealTotals } from "@matula/domain/mealHistory/schemas"
import { AmountRow } from "components/display/AmountRow"
import { Caption } from "components/display/Caption"
import { Card } from "components/display/Card"
import { Figures } from "components/display/Figures"
import { listMealFigures } from "components/orders/QuantityFigures"
import { TotalCost } from "components/reports/TotalCost"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { joinDetails } from "utils/joinDetails"
import { preventLineBreaks } from "utils/preventLineBreaks"
import { truncateName } from "utils/truncateName"

import { styles } from "../styles"

export function PeriodTotals({ totals }: { totals: MealTotals }): ReactElement {
  const { t } = useTranslation()
  const { notPickedUpCents, cancelledOrderCount, byTeam } = totals
  return (
    <Card style={styles.totals}>
      <View accessible>
        <Caption>
          {joinDetails(
            t("mealHistory.periodCost"),
            formatCount(totals.orderCount, "order")
          )}
        </Caption>
        <TotalCost cents={totals.totalCents} />
        {notPickedUpCents > 0 && (
          <Caption>
            {t("mealHistory.notPickedUp", {
              amount: formatCurrency(notPickedUpCents),
            })}
          </Caption>
        )}
        {cancelledOrderCount > 0 && (
          <Caption>
            {t("mealHistory.cancelled", { count: cancelledOrderCount })}
          </Caption>
        )}
      </View>
      <Figures figures={listMealFigures(totals)} />
      {byTeam.length > 0 && (
        <View style={styles.teamTotals}>
          {byTeam.map((team) => (
            <AmountRow
              key={team.teamId}
              label={joinDetails(
                truncateName(team.teamName),
                preventLineBreaks(formatCount(team.orderCount, "order"))
              )}
              value={formatCurrency(team.totalCents)}
            />
          ))}
        </View>
      )}
    </Card>
  )
}
