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
import { StyleSheet, useWindowDimensions } from "react-native"
import { joinDetails } from "utils/joinDetails"

/** The window width that fits "Gelo · 23 garrafões" beside the three meals. */
const FULL_LABEL_MIN_WIDTH = 360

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
  const { width, fontScale } = useWindowDimensions()
  const fitsFullLabel = hidesZeros || width / fontScale >= FULL_LABEL_MIN_WIDTH
  const { iceLiters, iceBottles } = quantities
  const iceFigure =
    iceLiters > 0
      ? {
          value: formatLiters(iceLiters),
          label: joinDetails(
            fitsFullLabel && t("orders.ice"),
            formatCount(iceBottles, "bottle")
          ),
        }
      : { value: 0, label: t("orders.ice") }

  const iceStyle = fitsFullLabel ? styles.ice : styles.narrowIce
  const columnStyles = [styles.coffee, styles.meal, styles.meal, iceStyle]
  const figures = [...listMealFigures(quantities), iceFigure]
    .map((figure, index) => ({ ...figure, style: columnStyles[index] }))
    .filter(({ value }) => !hidesZeros || value !== 0)
  return <Figures figures={figures} />
}

// Each column is as wide as its longest label, so none moves as values change.
const styles = StyleSheet.create({
  coffee: { minWidth: "14%" },
  meal: { minWidth: "21.5%" },
  ice: { minWidth: "38.5%" },
  narrowIce: { minWidth: "31%" },
})
