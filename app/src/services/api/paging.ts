import type { Page } from "@matula/domain/api/lists"
import { MAX_PAGE_SIZE } from "@matula/domain/limits"
import type { AxiosRequestConfig } from "axios"
import type { baseQuery } from "services/http/baseQuery"
import type { RequestError } from "services/http/errors"

export type Cursor = string | null

type SendRequest = (config: AxiosRequestConfig) => ReturnType<typeof baseQuery>

/** The `infiniteQueryOptions` of every paged list. */
export const cursorPaging = {
  initialPageParam: null,
  getNextPageParam: (lastPage: Page<unknown>): Cursor => lastPage.nextCursor,
}

/** A `queryFn` body for a short list that a screen needs whole. */
export async function fetchAllPages<Item>(
  sendRequest: SendRequest,
  url: string,
  filters: object
): Promise<{ data: Item[] } | { error: RequestError }> {
  const items: Item[] = []
  let cursor: Cursor = null
  do {
    const params = { ...filters, cursor, limit: MAX_PAGE_SIZE }
    const result = await sendRequest({ url, params })
    if (result.error) {
      return { error: result.error }
    }
    const page = result.data as Page<Item>
    items.push(...page.items)
    cursor = page.nextCursor
  } while (cursor)
  return { data: items }
}
