import { Touchable } from "components/controls/Touchable"
import { Icon } from "components/display/Icon"
import { RowContent } from "components/lists/RowContent"
import type { LucideIcon } from "lucide-react-native"
import BellRing from "lucide-react-native/icons/bell-ring"
import CircleAlert from "lucide-react-native/icons/circle-alert"
import CircleCheck from "lucide-react-native/icons/circle-check"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from "react-native-toast-message"
import {
  colors,
  radii,
  shadows,
  sizes,
  spacing,
  type Tone,
} from "styles/tokens"

type ToastCardProps = ToastConfigParams<unknown> & {
  icon: LucideIcon
  tone: Tone
}

function ToastCard({
  text1,
  text2,
  isVisible,
  onPress,
  hide,
  icon,
  tone,
}: ToastCardProps): ReactElement | null {
  function handlePress(): void {
    hide()
    onPress()
  }

  if (!isVisible || !text1) {
    return null
  }
  return (
    <View role="status" aria-live="assertive" style={styles.container}>
      <Touchable onPress={handlePress} style={styles.card}>
        <RowContent
          title={text1}
          subtitle={text2}
          leading={<Icon icon={icon} color={tone} />}
        />
      </Touchable>
    </View>
  )
}

const toastConfig: ToastConfig = {
  success: (toast) => (
    <ToastCard {...toast} icon={CircleCheck} tone="success" />
  ),
  error: (toast) => <ToastCard {...toast} icon={CircleAlert} tone="error" />,
  event: (toast) => <ToastCard {...toast} icon={BellRing} tone="primary" />,
}

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets()
  return <Toast config={toastConfig} topOffset={insets.top + spacing.sm} />
}

const styles = StyleSheet.create({
  container: {
    width: "100%",
    maxWidth: sizes.maxSheetWidth,
    paddingHorizontal: spacing.sm,
  },
  card: {
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.background,
    boxShadow: shadows.floating,
  },
})
