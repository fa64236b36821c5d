import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from "@shopify/flash-list"
import { useIsWideLayout } from "hooks/useIsWideLayout"
import type { ReactElement, Ref } from "react"
import { StyleSheet } from "react-native"
import { spacing } from "styles/tokens"

import { useRefreshControl } from "./useRefreshControl"

export type ListProps<Item> = Omit<FlashListProps<Item>, "onRefresh"> & {
  ref?: Ref<FlashListRef<Item>>
  /** Enables pull to refresh, which lasts until a returned promise settles. */
  onRefresh?: () => unknown
}

/** A virtualized list inside the screen gutter. */
export function List<Item>({
  onRefresh,
  ...listProps
}: ListProps<Item>): ReactElement {
  const refreshControl = useRefreshControl(onRefresh)
  const isWideLayout = useIsWideLayout()
  return (
    <FlashList
      // Moving the tab bar resets a browser's scroll offset without a scroll
      // event, so the list would keep rendering rows outside the viewport.
      key={String(isWideLayout)}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      // The default would leave a new first row above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      // Lets a keyboard scroll a list whose rows are not controls.
      tabIndex={0}
      {...listProps}
    />
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
})
