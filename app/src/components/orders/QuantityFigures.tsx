import { formatCount } from "@matula/domain/format/counts"
import { mealLabels, mealPluralLabels } from "@matula/domain/format/labels"
import { formatLiters } from "@matula/domain/format/numbers"
import { MEALS } from "@matula/domain/orders/enums"
import {
  getMealQuantity,
  type MealQuantities,
  type OrderQuantities,
} from "@matula/domain/orders/quantities"
import { type Figure, Figures } from "components/display/Figures"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { joinDetails } from "utils/joinDetails"

type QuantityFiguresProps = {
  quantities: OrderQuantities
  hidesZeros?: boolean
}

export function listMealFigures(quantities: MealQuantities): Figure[] {
  return MEALS.map((meal) => {
    const value = getMealQuantity(quantities, meal)
    return {
      value,
      label: value === 1 ? mealLabels[meal] : mealPluralLabels[meal],
    }
  })
}

export function QuantityFigures({
  quantities,
  hidesZeros = false,
}: QuantityFiguresProps): ReactElement {
  const { t } = useTranslation()
  const { iceLiters, iceBottles } = quantities
  const hasIce = iceLiters > 0
  const figures = [
    ...listMealFigures(quantities),
    {
      value: hasIce ? formatLiters(iceLiters) : 0,
      label: joinDetails(
        t("orders.ice"),
        hasIce && formatCount(iceBottles, "bottle")
      ),
    },
  ]
  return (
    <Figures
      figures={figures.filter(({ value }) => !hidesZeros || value !== 0)}
    />
  )
}
