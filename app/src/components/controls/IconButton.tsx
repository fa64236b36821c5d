import { Icon } from "components/display/Icon"
import type { LucideIcon } from "lucide-react-native"
import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { type ColorName, sizes } from "styles/tokens"

import { Touchable } from "./Touchable"

type IconButtonProps = {
  icon: LucideIcon
  accessibilityLabel: string
  onPress: () => void
  color?: ColorName
  isDisabled?: boolean
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  color = "primary",
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon icon={icon} color={color} size={24} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  disabled: { opacity: 0.3 },
})
