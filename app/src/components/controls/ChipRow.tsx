import { Icon } from "components/display/Icon"
import { useIsWideLayout } from "hooks/useIsWideLayout"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import X from "lucide-react-native/icons/x"
import { type ReactElement, type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, StyleSheet, View } from "react-native"
import { colors, spacing } from "styles/tokens"

import { Chip } from "./Chip"

type ChipRowProps = {
  /** Adds a first chip that clears the filters. */
  onClear?: () => void
  children: ReactNode
}

/** A row of chips that scrolls to the screen's edges. Use it inside the gutter. */
export function ChipRow({ onClear, children }: ChipRowProps): ReactElement {
  const { t } = useTranslation()
  const isWideLayout = useIsWideLayout()
  const [visibleWidth, setVisibleWidth] = useState(Infinity)
  const [contentWidth, setContentWidth] = useState(0)
  const [isScrolled, setIsScrolled] = useState(false)
  const hasOverflow = contentWidth - spacing.gutter > visibleWidth

  return (
    <View
      style={styles.container}
      onLayout={(event) => setVisibleWidth(event.nativeEvent.layout.width)}
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          isWideLayout && styles.wrapping,
        ]}
        scrollEventThrottle={100}
        onContentSizeChange={(width) => setContentWidth(width)}
        onScroll={(event) =>
          setIsScrolled(event.nativeEvent.contentOffset.x > 0)
        }
      >
        {onClear && (
          <Chip
            icon={X}
            color="primary"
            label={t("common.clear")}
            onPress={onClear}
          />
        )}
        {children}
      </ScrollView>
      {/* When the edge falls between two chips, the row would look complete. */}
      {hasOverflow && !isScrolled && (
        <View testID="overflow-indicator" style={styles.overflowIndicator}>
          <Icon
            icon={ChevronRight}
            color="textSecondary"
            size={spacing.gutter}
          />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { marginHorizontal: -spacing.gutter },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  // A mouse wheel does not scroll horizontally.
  wrapping: { width: "100%", flexWrap: "wrap" },
  overflowIndicator: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    justifyContent: "center",
    backgroundColor: colors.background,
    pointerEvents: "none",
  },
})
