import type { Page } from "@matula/domain/api/lists"
import type {
  EmployeeCost,
  Report,
  ReportQuery,
  SupplierStatement,
} from "@matula/domain/reports/schemas"

import { api } from "./api"
import { type Cursor, cursorPaging } from "./paging"

const reportsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getReport: build.query<Report, ReportQuery>({
      query: (params) => ({ url: "/reports", params }),
      providesTags: ["Orders", "Company"],
    }),
    listEmployeeCosts: build.infiniteQuery<
      Page<EmployeeCost>,
      ReportQuery & { searchText?: string },
      Cursor
    >({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg, pageParam }) => ({
        url: "/reports/employees",
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ["Orders", "Company"],
    }),
    getSupplierStatement: build.query<SupplierStatement, ReportQuery>({
      query: (params) => ({ url: "/supplier-statements", params }),
      providesTags: ["Orders", "Company"],
    }),
  }),
})

export const {
  useGetReportQuery,
  useListEmployeeCostsInfiniteQuery,
  useGetSupplierStatementQuery,
} = reportsApi
