import type { ListFilters, Page } from "@matula/domain/api/lists"
import type { Employee, EmployeeQuery } from "@matula/domain/employees/schemas"

import { api } from "./api"
import { type Cursor, cursorPaging } from "./paging"

const employeesApi = api.injectEndpoints({
  endpoints: (build) => ({
    listEmployees: build.infiniteQuery<
      Page<Employee>,
      ListFilters<EmployeeQuery>,
      Cursor
    >({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg, pageParam }) => ({
        url: "/employees",
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ["Company"],
    }),
  }),
})

export const { useListEmployeesInfiniteQuery } = employeesApi
