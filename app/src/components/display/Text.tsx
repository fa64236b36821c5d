import { memo, type ReactElement } from "react"
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from "react-native"
import { type ColorName, colors, MAX_FONT_SCALE } from "styles/tokens"
import { type TextVariant, typography } from "styles/typography"

type TextProps = NativeTextProps & {
  variant?: TextVariant
  color?: ColorName
  align?: "center" | "right"
  "aria-live"?: "polite" | "assertive"
}

export const Text = memo(function Text({
  variant = "body",
  color = "text",
  align,
  style,
  "aria-live": liveRegion,
  ...textProps
}: TextProps): ReactElement {
  return (
    <NativeText
      // On Android, Text ignores `aria-live`.
      accessibilityLiveRegion={liveRegion}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  )
})
