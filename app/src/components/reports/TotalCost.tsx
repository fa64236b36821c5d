import { formatCurrency } from "@matula/domain/format/numbers"
import { Text } from "components/display/Text"
import type { ReactElement } from "react"
import { useWindowDimensions } from "react-native"
import { spacing } from "styles/tokens"

/** The average for an amount in the `figureLarge` variant. */
const CHARACTER_WIDTH = 18
/** The gutter and a card's padding, on both sides. */
const HORIZONTAL_INSET = 2 * (spacing.gutter + spacing.md)

/** A screen's main amount, in a smaller size when it would not fit on one line. */
export function TotalCost({ cents }: { cents: number }): ReactElement {
  const { width, fontScale } = useWindowDimensions()
  const text = formatCurrency(cents)
  const isTooWide =
    text.length * CHARACTER_WIDTH * fontScale > width - HORIZONTAL_INSET
  return <Text variant={isTooWide ? "figure" : "figureLarge"}>{text}</Text>
}
