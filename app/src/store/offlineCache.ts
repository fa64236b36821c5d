import type { Middleware } from "@reduxjs/toolkit"
import { type InfiniteData, QueryStatus } from "@reduxjs/toolkit/query"
import sortBy from "lodash/sortBy"
import { createTransform, type PersistConfig } from "redux-persist"
import { api } from "services/api/api"

type ApiState = ReturnType<typeof api.reducer>
type Queries = ApiState["queries"]
type QueryEntry = NonNullable<Queries[string]>

/** Increase it when a response changes shape: another version is discarded. */
const CACHE_VERSION = 1
const MAX_ENTRY_COUNT = 100
const MAX_STORED_CHARACTERS = 1_500_000
const WRITE_INTERVAL_MS = 1000

// What the Today and Queue screens need is evicted last.
const ESSENTIAL_ENDPOINTS = ["listTeams", "getRoster", "listOpenOrders"]

function isSearchResult({ originalArgs }: QueryEntry): boolean {
  return Boolean(
    (originalArgs as { searchText?: string } | undefined)?.searchText
  )
}

/** The entries worth keeping for offline use, the most valuable first. */
function listOfflineEntries(queries: Queries): [string, QueryEntry][] {
  const entries = Object.entries(queries).flatMap<[string, QueryEntry]>(
    ([key, entry]) =>
      entry?.data === undefined || isSearchResult(entry) ? [] : [[key, entry]]
  )
  return sortBy(entries, [
    ([, entry]) => !ESSENTIAL_ENDPOINTS.includes(String(entry.endpointName)),
    ([, entry]) => -Number(entry.fulfilledTimeStamp),
  ]).slice(0, MAX_ENTRY_COUNT)
}

function keepFirstPage(data: unknown): unknown {
  const { pages, pageParams } = data as Partial<InfiniteData<unknown, unknown>>
  return pages && pageParams
    ? { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) }
    : data
}

function selectStoredQueries(queries: Queries): Record<string, object> {
  const storedQueries: Record<string, object> = {}
  let characterCount = 0
  for (const [key, entry] of listOfflineEntries(queries)) {
    // An entry that is refetching, or whose refetch failed, still has its data.
    const storedEntry = {
      ...entry,
      status: QueryStatus.fulfilled,
      error: undefined,
      data: keepFirstPage(entry.data),
    }
    const entryLength = JSON.stringify(storedEntry).length
    if (characterCount + entryLength <= MAX_STORED_CHARACTERS) {
      characterCount += entryLength
      storedQueries[key] = storedEntry
    }
  }
  return storedQueries
}

export const offlineCacheConfig: Omit<PersistConfig<ApiState>, "storage"> = {
  key: "cache",
  version: CACHE_VERSION,
  whitelist: ["queries"],
  throttle: WRITE_INTERVAL_MS,
  transforms: [
    createTransform(selectStoredQueries, null, { whitelist: ["queries"] }),
  ],
  migrate: (state) =>
    Promise.resolve(
      state?._persist.version === CACHE_VERSION ? state : undefined
    ),
}

/**
 * RTK Query removes an entry that no screen is showing, when it is invalidated
 * or after a minute. This keeps the entries that offline use needs.
 */
export const retainOfflineQueries: Middleware<object, { api: ApiState }> =
  (store) => (next) => (action) => {
    const isRetained =
      api.internalActions.removeQueryResult.match(action) &&
      listOfflineEntries(store.getState().api.queries).some(
        ([key]) => key === action.payload.queryCacheKey
      )
    return isRetained ? action : next(action)
  }
