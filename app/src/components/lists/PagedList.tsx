import type { Page } from "@matula/domain/api/lists"
import type { FlashListRef, ListRenderItemInfo } from "@shopify/flash-list"
import { QueryContent, type QueryState } from "components/feedback/QueryContent"
import { Skeleton } from "components/feedback/Skeleton"
import {
  type ReactElement,
  useCallback,
  useEffect,
  useMemo,
  useRef,
} from "react"
import { StyleSheet, View } from "react-native"
import { layout } from "styles/layout"

import { List, type ListProps } from "./List"

/** The result of an RTK Query infinite query hook. */
export type PagedQueryState<Item> = QueryState<{ pages: Page<Item>[] }> & {
  /** The latest result, which may be that of a previous argument. */
  data?: { pages: Page<Item>[] }
  originalArgs?: unknown
  hasNextPage: boolean
  isFetchingNextPage: boolean
  fetchNextPage: () => unknown
}

type PagedListProps<Item> = Omit<ListProps<Item>, "data" | "renderItem"> & {
  query: PagedQueryState<Item>
  /** `previousItem` lets a row start a section, such as a new date. */
  renderItem: (item: Item, previousItem: Item | undefined) => ReactElement
  emptyState: ReactElement | null
}

/**
 * A `List` that loads the next page at its end, with every query state. While a
 * new search or filter loads, the previous rows stay mounted, but disabled:
 * recycling them takes less time than mounting new ones.
 */
export function PagedList<Item extends { id: string | number }>({
  query,
  renderItem,
  emptyState,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null)
  const isOutdated = !query.currentData && !query.error
  const visibleData = isOutdated ? query.data : query.currentData
  const items = useMemo(
    () => visibleData?.pages.flatMap((page) => page.items) ?? [],
    [visibleData]
  )
  // A new `renderItem` function makes the list render every mounted row.
  const renderRow = useCallback(
    ({ item, index }: ListRenderItemInfo<Item>) =>
      renderItem(item, items[index - 1]),
    [renderItem, items]
  )

  const queryKey = JSON.stringify(query.originalArgs)
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [queryKey])

  return (
    <QueryContent query={{ ...query, currentData: visibleData }}>
      {() => (
        <View
          aria-disabled={isOutdated}
          // A flattened view would reparent the list when its opacity changes.
          collapsable={false}
          style={[layout.fill, isOutdated && styles.outdated]}
        >
          <List
            ref={listRef}
            data={items}
            keyExtractor={(item) => String(item.id)}
            renderItem={renderRow}
            onRefresh={query.refetch}
            onEndReached={() => query.hasNextPage && query.fetchNextPage()}
            onEndReachedThreshold={1}
            ListEmptyComponent={
              isOutdated ? <Skeleton rowCount={6} /> : emptyState
            }
            ListFooterComponent={
              query.isFetchingNextPage ? <Skeleton rowCount={2} /> : null
            }
            {...listProps}
          />
        </View>
      )}
    </QueryContent>
  )
}

const styles = StyleSheet.create({
  outdated: { opacity: 0.4, pointerEvents: "none" },
})
