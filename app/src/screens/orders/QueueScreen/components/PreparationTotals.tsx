import { formatCount } from "@matula/domain/format/counts"
import type { OrderSummary } from "@matula/domain/orders/schemas"
import { STATUSES_BEFORE_READY } from "@matula/domain/orders/status"
import { Caption } from "components/display/Caption"
import { Card } from "components/display/Card"
import { Figures } from "components/display/Figures"
import { listMealFigures } from "components/orders/QuantityFigures"
import sumBy from "lodash/sumBy"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { joinDetails } from "utils/joinDetails"

/** The sum of the given orders that are not ready yet. */
export function PreparationTotals({
  orders,
}: {
  orders: OrderSummary[]
}): ReactElement {
  const { t } = useTranslation()
  const ordersToPrepare = orders.filter((order) =>
    STATUSES_BEFORE_READY.includes(order.status)
  )
  const mealFigures = listMealFigures({
    coffeeQty: sumBy(ordersToPrepare, "coffeeQty"),
    lunchQty: sumBy(ordersToPrepare, "lunchQty"),
    dinnerQty: sumBy(ordersToPrepare, "dinnerQty"),
  })
  const bottleCount = sumBy(ordersToPrepare, "iceBottles")

  return (
    <Card>
      <Caption variant="captionStrong">
        {joinDetails(
          t("queue.toPrepare"),
          formatCount(ordersToPrepare.length, "order")
        )}
      </Caption>
      <Figures
        figures={[
          ...mealFigures,
          {
            value: bottleCount,
            label: t("queue.bottles", { count: bottleCount }),
          },
        ]}
      />
    </Card>
  )
}
