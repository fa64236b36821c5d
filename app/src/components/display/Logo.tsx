import { LOGO_PATH } from "@matula/domain/brand"
import type { ReactElement } from "react"
import Svg, { Path, Rect } from "react-native-svg"
import { colors } from "styles/tokens"

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="-12 -12 72 72" aria-hidden>
      <Rect
        x={-12}
        y={-12}
        width={72}
        height={72}
        rx={20}
        fill={colors.primary}
      />
      <Path
        d={LOGO_PATH}
        fill="none"
        stroke={colors.onPrimary}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  )
}
