import type { ReactElement } from "react"
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native"
import { layout } from "styles/layout"

type TouchableProps = Omit<PressableProps, "style"> & {
  style?: StyleProp<ViewStyle>
}

/** The base of every control: a button that dims while pressed. */
export function Touchable({
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && layout.pressed]}
      {...pressableProps}
    />
  )
}
