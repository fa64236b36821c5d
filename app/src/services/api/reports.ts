import type { Page } from "@matula/domain/api/lists"
import type {
  EmployeeCost,
  Report,
  ReportQuery,
  SupplierStatement,
} from "@matula/domain/reports/schemas"
import type { QueryState } from "components/feedback/QueryContent"
import { useIsScreenActive } from "hooks/useIsScreenActive"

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

export const { useListEmployeeCostsInfiniteQuery } = reportsApi

// Every order event invalidates these two aggregates. A hidden screen keeps its
// data without a subscription, and refetches when it is shown again.
const { getReport, getSupplierStatement } = reportsApi.endpoints

export function useGetReportQuery(filters: ReportQuery): QueryState<Report> {
  const skip = !useIsScreenActive()
  return {
    ...getReport.useQuerySubscription(filters, { skip }),
    ...getReport.useQueryState(filters),
  }
}

export function useGetSupplierStatementQuery(
  filters: ReportQuery
): QueryState<SupplierStatement> {
  const skip = !useIsScreenActive()
  return {
    ...getSupplierStatement.useQuerySubscription(filters, { skip }),
    ...getSupplierStatement.useQueryState(filters),
  }
}
