import { formatCount } from "@matula/domain/format/counts"
import { formatCurrency } from "@matula/domain/format/numbers"
import { MEALS } from "@matula/domain/orders/enums"
import type { CostTotals } from "@matula/domain/reports/schemas"
import { Text } from "components/display/Text"
import { MealMark } from "components/reports/MealMark"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { spacing } from "styles/tokens"

/** A column for each meal, with its quantity above its cost. */
export function MealAmounts({
  byMeal,
}: Pick<CostTotals, "byMeal">): ReactElement {
  return (
    <View style={styles.columns}>
      {MEALS.map((meal) => {
        const { quantity, totalCents } = byMeal[meal]
        return (
          <View key={meal} style={styles.column}>
            <View style={styles.quantity}>
              <MealMark meal={meal} size={8} />
              <Text variant="small" color="textSecondary">
                {formatCount(quantity, meal)}
              </Text>
            </View>
            <Text variant="caption" color={quantity > 0 ? "text" : "textMuted"}>
              {formatCurrency(totalCents)}
            </Text>
          </View>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  columns: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: spacing.xs,
    marginVertical: spacing.xs,
    marginRight: -spacing.sm,
  },
  // A column whose amount does not fit moves to the next line.
  column: { flexGrow: 1, minWidth: "33.3%", paddingRight: spacing.sm },
  quantity: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
})
