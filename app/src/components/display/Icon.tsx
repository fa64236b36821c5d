import type { LucideIcon } from "lucide-react-native"
import { memo, type ReactElement } from "react"
import { View } from "react-native"
import { type ColorName, colors } from "styles/tokens"

type IconProps = {
  icon: LucideIcon
  color?: ColorName
  size?: number
  strokeWidth?: number
}

/** A decorative icon; its control or text carries the accessibility label. */
export const Icon = memo(function Icon({
  icon: Glyph,
  color = "text",
  size = 22,
  strokeWidth = 2,
}: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={strokeWidth} />
    </View>
  )
})
