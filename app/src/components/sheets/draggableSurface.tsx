import BottomSheet, { BottomSheetView } from "@gorhom/bottom-sheet"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { colors, radii, spacing } from "styles/tokens"

import type { SheetPanelProps, SheetSurface } from "./sheetSurface"

function SheetHandle(): ReactElement {
  return <View style={styles.handle} />
}

function DraggablePanel({
  style,
  canClose,
  onClose,
  children,
}: SheetPanelProps): ReactElement {
  return (
    <BottomSheet
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      animationConfigs={{ duration: 200 }}
      enablePanDownToClose={canClose}
      enableContentPanningGesture={false}
      // Over-drag pads the sheet's bottom, and a browser can scroll that into view.
      enableOverDrag={false}
      overDragResistanceFactor={0}
      android_keyboardInputMode="adjustResize"
      backgroundComponent={null}
      handleComponent={SheetHandle}
      style={style}
      onClose={onClose}
    >
      <BottomSheetView>{children}</BottomSheetView>
    </BottomSheet>
  )
}

export const draggableSurface: SheetSurface = {
  Root: GestureHandlerRootView,
  Panel: DraggablePanel,
}

const styles = StyleSheet.create({
  handle: {
    width: 40,
    height: 4,
    alignSelf: "center",
    marginTop: spacing.sm,
    marginBottom: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.chipBorder,
  },
})
