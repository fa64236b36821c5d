import type { LucideIcon } from "lucide-react-native"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { layout } from "styles/layout"
import { radii, spacing, type Tone, toneBackgrounds } from "styles/tokens"

import { Icon } from "./Icon"
import { Text } from "./Text"

type TagProps = { label: string; tone: Tone; icon?: LucideIcon }

/** A small tinted pill that states a status. */
export function Tag({ label, tone, icon }: TagProps): ReactElement {
  return (
    <View style={[styles.tag, { backgroundColor: toneBackgrounds[tone] }]}>
      {icon && <Icon icon={icon} color={tone} size={14} />}
      <Text variant="tag" color={tone} numberOfLines={1} style={layout.shrink}>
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
