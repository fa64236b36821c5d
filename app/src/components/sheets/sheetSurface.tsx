import type { ComponentType, ReactElement, ReactNode } from "react"
import {
  type StyleProp,
  StyleSheet,
  View,
  type ViewProps,
  type ViewStyle,
} from "react-native"
import { spacing } from "styles/tokens"

export type SheetPanelProps = {
  style: StyleProp<ViewStyle>
  canClose: boolean
  onClose: () => void
  children: ReactNode
}

export type SheetSurface = {
  /** Fills the modal. */
  Root: ComponentType<ViewProps>
  Panel: ComponentType<SheetPanelProps>
}

function FixedPanel({ style, children }: SheetPanelProps): ReactElement {
  return <View style={[style, styles.fixedPanel]}>{children}</View>
}

const fixedSurface: SheetSurface = { Root: View, Panel: FixedPanel }
let currentSurface = fixedSurface

/** A sheet neither slides nor drags until `loadDraggableSurface` succeeds. */
export function getSheetSurface(): SheetSurface {
  return currentSurface
}

/**
 * Reanimated and Gesture Handler are a fifth of the app's JavaScript, so they
 * load after the first screen. In a browser, that download can fail.
 */
export async function loadDraggableSurface(): Promise<void> {
  currentSurface = await import("./draggableSurface").then(
    ({ draggableSurface }) => draggableSurface,
    () => fixedSurface
  )
}

const styles = StyleSheet.create({
  fixedPanel: { marginTop: "auto", paddingTop: spacing.xl },
})
