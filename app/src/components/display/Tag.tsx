import type { LucideIcon } from "lucide-react-native"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { layout } from "styles/layout"
import {
  colors,
  radii,
  spacing,
  type Tone,
  toneBackgrounds,
} from "styles/tokens"

import { Icon } from "./Icon"
import { Text } from "./Text"

type TagProps = {
  label: string
  tone: Tone
  icon?: LucideIcon
  /** Fills the pill, so that it stands out among other tags. */
  isSolid?: boolean
}

/** A small tinted pill that states a status. */
export function Tag({ label, tone, icon, isSolid }: TagProps): ReactElement {
  const color = isSolid ? "onPrimary" : tone
  const backgroundColor = isSolid ? colors[tone] : toneBackgrounds[tone]
  return (
    <View style={[styles.tag, { backgroundColor }]}>
      {icon && <Icon icon={icon} color={color} size={14} />}
      <Text variant="tag" color={color} numberOfLines={1} style={layout.shrink}>
        {label}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    maxWidth: "100%",
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
})
