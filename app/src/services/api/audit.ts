import type { ListFilters, Page } from "@matula/domain/api/lists"
import type { AuditEntry, AuditQuery } from "@matula/domain/audit/schemas"

import { api } from "./api"
import { type Cursor, cursorPaging } from "./paging"

const auditApi = api.injectEndpoints({
  endpoints: (build) => ({
    listAuditEntries: build.infiniteQuery<
      Page<AuditEntry>,
      ListFilters<AuditQuery>,
      Cursor
    >({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg, pageParam }) => ({
        url: "/audit-entries",
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ["Company"],
    }),
  }),
})

export const { useListAuditEntriesInfiniteQuery } = auditApi
