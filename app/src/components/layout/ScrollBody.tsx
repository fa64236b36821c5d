import { useRefreshControl } from "components/lists/useRefreshControl"
import type { ReactElement, ReactNode, Ref } from "react"
import {
  ScrollView,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native"
import { spacing } from "styles/tokens"

type ScrollBodyProps = {
  ref?: Ref<ScrollView>
  children: ReactNode
  /** Enables pull to refresh. */
  onRefresh?: () => unknown
  contentStyle?: StyleProp<ViewStyle>
}

/** A screen's scrolling content, inside the gutter and evenly spaced. */
export function ScrollBody({
  ref,
  children,
  onRefresh,
  contentStyle,
}: ScrollBodyProps): ReactElement {
  const refreshControl = useRefreshControl(onRefresh)
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, contentStyle]}
    >
      {children}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.gutter, paddingTop: spacing.md },
})
