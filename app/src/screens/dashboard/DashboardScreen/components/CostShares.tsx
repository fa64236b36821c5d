import { formatCurrency } from "@matula/domain/format/numbers"
import { ExpandButton } from "components/controls/ExpandButton"
import { Touchable } from "components/controls/Touchable"
import { ProgressBar } from "components/display/ProgressBar"
import { Text } from "components/display/Text"
import orderBy from "lodash/orderBy"
import sumBy from "lodash/sumBy"
import { type ReactElement, useState } from "react"
import { View } from "react-native"
import { layout } from "styles/layout"

import { styles } from "../../styles"

type CostSharesProps = {
  shares: { id: string; name: string; monthCostCents: number }[]
  expandLabel: string
  onPressShare: (id: string) => void
}

// More rows would push the fronts that have a problem off the first screen.
const MAX_SHARES_WITHOUT_TOGGLE = 2

/** The month's cost by company or by front, largest first. */
export function CostShares({
  shares,
  expandLabel,
  onPressShare,
}: CostSharesProps): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false)
  const hasToggle = shares.length > MAX_SHARES_WITHOUT_TOGGLE
  const totalCents = sumBy(shares, "monthCostCents")
  if (shares.length < 2 || totalCents === 0) {
    return null
  }

  return (
    <>
      {hasToggle && (
        <View style={styles.costToggle}>
          <ExpandButton
            label={expandLabel}
            isExpanded={isExpanded}
            onChange={setIsExpanded}
          />
        </View>
      )}
      {(isExpanded || !hasToggle) &&
        orderBy(shares, "monthCostCents", "desc").map((share) => (
          <Touchable
            key={share.id}
            aria-label={`${share.name}: ${formatCurrency(share.monthCostCents)}`}
            onPress={() => onPressShare(share.id)}
            style={styles.costShare}
          >
            <View style={layout.row}>
              <Text variant="caption" numberOfLines={1} style={layout.fill}>
                {share.name}
              </Text>
              <Text variant="caption">
                {formatCurrency(share.monthCostCents)}
              </Text>
            </View>
            <View aria-hidden>
              <ProgressBar
                fraction={share.monthCostCents / totalCents}
                accessibilityLabel={share.name}
              />
            </View>
          </Touchable>
        ))}
    </>
  )
}
