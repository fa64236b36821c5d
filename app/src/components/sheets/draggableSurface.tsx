import BottomSheet, { BottomSheetView } from "@gorhom/bottom-sheet"
import { type ReactElement, useState } from "react"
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
  // `BottomSheet` can stop at a wrong position when its container and content
  // resize together. So the keyboard moves this container, and never shrinks it.
  const [minHeight, setMinHeight] = useState(0)
  return (
    <View
      style={[styles.container, { minHeight }]}
      onLayout={(event) => setMinHeight(event.nativeEvent.layout.height)}
    >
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
    </View>
  )
}

export const draggableSurface: SheetSurface = {
  Root: GestureHandlerRootView,
  Panel: DraggablePanel,
}

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    bottom: 0,
    width: "100%",
    height: "100%",
    pointerEvents: "box-none",
  },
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
