import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from "@shopify/flash-list"
import { useIsWideLayout } from "hooks/useIsWideLayout"
import { type ReactElement, type RefObject, useEffect, useRef } from "react"
import { StyleSheet } from "react-native"
import { spacing } from "styles/tokens"

import { useRefreshControl } from "./useRefreshControl"

export type ListProps<Item> = Omit<FlashListProps<Item>, "onRefresh"> & {
  ref?: RefObject<FlashListRef<Item> | null>
  /** Enables pull to refresh, which lasts until a returned promise settles. */
  onRefresh?: () => unknown
}

/** A virtualized list inside the screen gutter. */
export function List<Item>({
  ref,
  onRefresh,
  ...listProps
}: ListProps<Item>): ReactElement {
  const defaultRef = useRef<FlashListRef<Item>>(null)
  const listRef = ref ?? defaultRef
  const refreshControl = useRefreshControl(onRefresh)
  const isWideLayout = useIsWideLayout()
  const wasWideLayout = useRef(isWideLayout)

  // Moving the tab bar resets a browser's scroll offset without a scroll event,
  // so the list would keep rendering rows outside the viewport.
  useEffect(() => {
    const list = listRef.current
    if (list && isWideLayout !== wasWideLayout.current) {
      const offset = list.getAbsoluteLastScrollOffset()
      list.scrollToOffset({ offset, animated: false })
    }
    wasWideLayout.current = isWideLayout
  }, [listRef, isWideLayout])

  return (
    <FlashList
      ref={listRef}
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
