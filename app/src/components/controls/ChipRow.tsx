import { useIsWideLayout } from "hooks/useIsWideLayout"
import X from "lucide-react-native/icons/x"
import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, StyleSheet } from "react-native"
import { spacing } from "styles/tokens"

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
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={[styles.content, isWideLayout && styles.wrapping]}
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
  )
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  // A mouse wheel does not scroll horizontally.
  wrapping: { width: "100%", flexWrap: "wrap" },
})
