import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { type ColorName, colors, radii } from "styles/tokens"

type ProgressBarProps = {
  /** From 0 to 1. */
  fraction: number
  accessibilityLabel: string
  color?: ColorName
}

export function ProgressBar({
  fraction,
  accessibilityLabel,
  color = "primary",
}: ProgressBarProps): ReactElement {
  const percent = Math.round(fraction * 100)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View
        style={[
          styles.track,
          { width: `${percent}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.divider,
  },
})
