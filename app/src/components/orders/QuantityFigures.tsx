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
const FULL_LABEL_MAX_BOTTLES = 99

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
  const { iceLiters, iceBottles } = quantities
  const mealFigures = listMealFigures(quantities)
  const hidesMeal = hidesZeros && mealFigures.some(({ value }) => value === 0)
  const fitsFullLabel =
    hidesMeal ||
    (width / fontScale >= FULL_LABEL_MIN_WIDTH &&
      iceBottles <= FULL_LABEL_MAX_BOTTLES)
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

  const figures = [...mealFigures, iceFigure]
  if (hidesZeros) {
    return <Figures figures={figures.filter(({ value }) => value !== 0)} />
  }

  const iceStyle = fitsFullLabel ? styles.ice : styles.narrowIce
  const columnStyles = [styles.coffee, styles.meal, styles.meal, iceStyle]
  return (
    <Figures
      figures={figures.map((figure, index) => ({
        ...figure,
        style: columnStyles[index],
      }))}
    />
  )
}

// Each column is as wide as its longest label, so none moves as values change.
const styles = StyleSheet.create({
  coffee: { minWidth: "14%" },
  meal: { minWidth: "21%" },
  ice: { minWidth: "38.5%" },
  narrowIce: { minWidth: "31%" },
})
