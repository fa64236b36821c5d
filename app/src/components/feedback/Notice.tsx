import { TextButton } from "components/controls/TextButton"
import { Touchable } from "components/controls/Touchable"
import { Icon } from "components/display/Icon"
import { Text } from "components/display/Text"
import type { LucideIcon } from "lucide-react-native"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import CircleAlert from "lucide-react-native/icons/circle-alert"
import CircleCheck from "lucide-react-native/icons/circle-check"
import Info from "lucide-react-native/icons/info"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { layout } from "styles/layout"
import {
  radii,
  sizes,
  spacing,
  type Tone,
  toneBackgrounds,
} from "styles/tokens"

type NoticeAction = {
  label: string
  onPress: () => void
  isDisabled?: boolean
}

type NoticeProps = {
  message: string
  tone?: Tone
  icon?: LucideIcon
  /** Makes the whole notice a button, with a chevron. */
  onPress?: () => void
  /** Text buttons below the message. */
  actions?: NoticeAction[]
}

const ICON_SIZE = 18

const defaultIcons: Record<Tone, LucideIcon> = {
  primary: Info,
  info: Info,
  neutral: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  error: CircleAlert,
}

export function Notice({
  message,
  tone = "warning",
  icon = defaultIcons[tone],
  onPress,
  actions = [],
}: NoticeProps): ReactElement {
  const containerStyle = [
    styles.notice,
    { backgroundColor: toneBackgrounds[tone] },
  ]
  const messageRow = (
    <View style={layout.row}>
      <View style={!onPress && styles.firstLineIcon}>
        <Icon icon={icon} color={tone} size={ICON_SIZE} />
      </View>
      <Text
        role={tone === "error" ? "alert" : undefined}
        variant={onPress ? "captionStrong" : "caption"}
        color={tone}
        style={layout.fill}
      >
        {message}
      </Text>
      {onPress && <Icon icon={ChevronRight} color={tone} size={ICON_SIZE} />}
    </View>
  )

  if (onPress) {
    return (
      <Touchable
        onPress={() => onPress()}
        style={[containerStyle, styles.button]}
      >
        {messageRow}
      </Touchable>
    )
  }
  return (
    <View aria-live="polite" style={containerStyle}>
      {messageRow}
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <TextButton
              key={action.label}
              color={tone}
              trailingIcon={ChevronRight}
              {...action}
            />
          ))}
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  firstLineIcon: { alignSelf: "flex-start" },
  button: { minHeight: sizes.touchTarget, justifyContent: "center" },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.lg,
    marginLeft: ICON_SIZE + spacing.sm,
    marginVertical: -spacing.sm,
  },
})
