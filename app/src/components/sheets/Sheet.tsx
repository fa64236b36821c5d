import { useIsFocused } from "@react-navigation/native"
import { Caption } from "components/display/Caption"
import { Text } from "components/display/Text"
import { KeyboardAvoider } from "components/layout/KeyboardAvoider"
import { type ReactElement, type ReactNode, useEffect, useState } from "react"
import { useTranslation } from "react-i18next"
import {
  Keyboard,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { layout } from "styles/layout"
import { colors, radii, sizes, spacing } from "styles/tokens"

import { getSheetSurface } from "./sheetSurface"

type SheetProps = {
  title: string
  subtitle?: string
  onClose: () => void
  /** Pinned below the content: the sheet's buttons. */
  footer?: ReactNode
  /** Gives the sheet its full height and no scroll view, for a `List`. */
  isFullHeight?: boolean
  /** Keeps the sheet open during a request, so that its outcome is seen. */
  isBusy?: boolean
  children?: ReactNode
}

/** The handle, and the strip of backdrop that stays visible above it. */
const TOP_CLEARANCE = 56

/**
 * A bottom sheet, open while it is mounted. The `Modal` closes it on Android's
 * back button and on Escape, and keeps the screen reader's focus inside it.
 */
export function Sheet({
  title,
  subtitle,
  onClose,
  footer,
  isFullHeight = false,
  isBusy = false,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation()
  // Read once: replacing the surface would remount the content.
  const [{ Root, Panel }] = useState(getSheetSurface)
  // A notification can push a screen over the one that has the sheet.
  const isScreenFocused = useIsFocused()
  const insets = useSafeAreaInsets()
  const windowHeight = useWindowDimensions().height
  const [availableHeight, setAvailableHeight] = useState(windowHeight)
  const maxHeight = availableHeight - insets.top - TOP_CLEARANCE

  // `KeyboardAvoider` does not see a keyboard that was open before it mounted.
  useEffect(() => Keyboard.dismiss(), [])

  function requestClose(): void {
    if (!isBusy) {
      onClose()
    }
  }

  return (
    <Modal
      visible={isScreenFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={requestClose}
    >
      <Root style={styles.backdrop}>
        <KeyboardAvoider>
          <Pressable
            role="button"
            aria-label={t("common.close")}
            onPress={requestClose}
            style={styles.closeArea}
          />
          <View
            style={styles.column}
            onLayout={(event) =>
              setAvailableHeight(event.nativeEvent.layout.height)
            }
          >
            <Panel style={styles.sheet} canClose={!isBusy} onClose={onClose}>
              <View
                style={[
                  { maxHeight, paddingBottom: insets.bottom + spacing.lg },
                  isFullHeight && { height: maxHeight },
                ]}
              >
                <View style={styles.header}>
                  <Text role="heading" variant="title">
                    {title}
                  </Text>
                  {Boolean(subtitle) && <Caption>{subtitle}</Caption>}
                </View>
                {isFullHeight ? (
                  children
                ) : (
                  <ScrollView
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={[layout.gutter, layout.stack]}
                  >
                    {children}
                  </ScrollView>
                )}
                {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
              </View>
            </Panel>
          </View>
        </KeyboardAvoider>
      </Root>
    </Modal>
  )
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  // A browser's default outline style, "auto", ignores the width.
  closeArea: {
    position: "absolute",
    inset: 0,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  column: {
    flex: 1,
    width: "100%",
    maxWidth: sizes.maxSheetWidth,
    alignSelf: "center",
    pointerEvents: "box-none",
  },
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  header: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
  },
})
