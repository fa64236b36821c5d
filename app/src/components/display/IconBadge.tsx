import type { LucideIcon } from "lucide-react-native"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { radii, spacing, type Tone, toneBackgrounds } from "styles/tokens"

import { Icon } from "./Icon"

/** A large icon in a tinted circle. */
export function IconBadge({
  icon,
  tone,
}: {
  icon: LucideIcon
  tone: Tone
}): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: toneBackgrounds[tone] }]}>
      <Icon icon={icon} color={tone} size={32} />
    </View>
  )
}

const styles = StyleSheet.create({
  badge: { alignSelf: "center", padding: spacing.lg, borderRadius: radii.pill },
})
