import type { Page } from "@matula/domain/api/lists"
import { QueryContent, type QueryState } from "components/feedback/QueryContent"
import { Skeleton } from "components/feedback/Skeleton"
import { type ReactElement, useMemo } from "react"

import { List, type ListProps } from "./List"

/** The result of an RTK Query infinite query hook. */
export type PagedQueryState<Item> = QueryState<{ pages: Page<Item>[] }> & {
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

/** A `List` that loads the next page at its end, with every query state. */
export function PagedList<Item extends { id: string | number }>({
  query,
  renderItem,
  emptyState,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const pages = query.currentData?.pages
  const items = useMemo(
    () => pages?.flatMap((page) => page.items) ?? [],
    [pages]
  )

  return (
    <QueryContent query={query}>
      {() => (
        <List
          data={items}
          keyExtractor={(item) => String(item.id)}
          renderItem={({ item, index }) => renderItem(item, items[index - 1])}
          onRefresh={query.refetch}
          onEndReached={() => query.hasNextPage && query.fetchNextPage()}
          onEndReachedThreshold={1}
          ListEmptyComponent={emptyState}
          ListFooterComponent={
            query.isFetchingNextPage ? <Skeleton rowCount={2} /> : null
          }
          {...listProps}
        />
      )}
    </QueryContent>
  )
}
