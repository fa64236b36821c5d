import { Touchable } from "components/controls/Touchable"
import { Caption } from "components/display/Caption"
import { Card } from "components/display/Card"
import { Icon } from "components/display/Icon"
import { Text } from "components/display/Text"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { layout } from "styles/layout"
import { spacing, type Tone, toneBackgrounds } from "styles/tokens"

export type Tile = {
  label: string
  value: string
  tone?: Tone
  onPress?: () => void
}

function TileCell({ label, value, tone, onPress }: Tile): ReactElement {
  const labelColor = tone ?? "textSecondary"
  const cellProps = { "aria-label": `${label}: ${value}`, style: styles.cell }
  const card = (
    <Card
      style={[styles.card, tone && { backgroundColor: toneBackgrounds[tone] }]}
    >
      <View style={[layout.row, styles.labelRow]}>
        <Caption color={labelColor}>{label}</Caption>
        {onPress && <Icon icon={ChevronRight} color={labelColor} size={16} />}
      </View>
      <Text variant="heading" color={tone}>
        {value}
      </Text>
    </Card>
  )
  return onPress ? (
    <Touchable onPress={onPress} {...cellProps}>
      {card}
    </Touchable>
  ) : (
    <View accessible role="group" {...cellProps}>
      {card}
    </View>
  )
}

/** Labelled values, two to a row. One that needs more room takes a whole row. */
export function TileGrid({ tiles }: { tiles: Tile[] }): ReactElement {
  return (
    <View style={styles.grid}>
      {tiles.map((tile) => (
        <TileCell key={tile.label} {...tile} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
  cell: { flexGrow: 1, minWidth: "50%", padding: spacing.xs },
  card: { gap: 0, borderWidth: 0, paddingVertical: spacing.sm },
  labelRow: { justifyContent: "space-between" },
})
