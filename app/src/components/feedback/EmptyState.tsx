import { IconBadge } from "components/display/IconBadge"
import { Text } from "components/display/Text"
import type { LucideIcon } from "lucide-react-native"
import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { spacing, type Tone } from "styles/tokens"

type EmptyStateProps = {
  icon: LucideIcon
  title: string
  /** Says what to do next. */
  message: string
  tone?: Tone
  /** A button for that next step. */
  children?: ReactNode
}

export function EmptyState({
  icon,
  title,
  message,
  tone = "primary",
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconBadge icon={icon} tone={tone} />
      <View style={styles.text}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    alignItems: "center",
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  text: { gap: spacing.xs, width: "100%", maxWidth: 360 },
})
