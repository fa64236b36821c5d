import { formatCount } from "@matula/domain/format/counts"
import { formatCurrency } from "@matula/domain/format/numbers"
import { MEALS } from "@matula/domain/orders/enums"
import type { CostTotals } from "@matula/domain/reports/schemas"
import { Text } from "components/display/Text"
import { MealMark } from "components/reports/MealMark"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { layout } from "styles/layout"
import { spacing } from "styles/tokens"

/** A line for each meal that was ordered, with its quantity and cost. */
export function MealAmounts({
  byMeal,
}: Pick<CostTotals, "byMeal">): ReactElement {
  return (
    <View style={styles.lines}>
      {MEALS.filter((meal) => byMeal[meal].quantity > 0).map((meal) => (
        <View key={meal} style={layout.row}>
          <MealMark meal={meal} size={8} />
          <Text variant="caption" style={layout.fill}>
            {formatCount(byMeal[meal].quantity, meal)}
          </Text>
          <Text variant="caption">
            {formatCurrency(byMeal[meal].totalCents)}
          </Text>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({ lines: { marginVertical: spacing.xs } })
