import { mealColors } from "@matula/domain/brand"
import type { Meal } from "@matula/domain/orders/enums"
import type { ReactElement } from "react"
import { View } from "react-native"

/** A square in the meal's chart colour. */
export function MealMark({
  meal,
  size = 12,
}: {
  meal: Meal
  size?: number
}): ReactElement {
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 4,
        backgroundColor: mealColors[meal],
      }}
    />
  )
}
