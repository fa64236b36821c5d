import type { ListFilters } from "@matula/domain/api/lists"
import type {
  Employee,
  EmployeeMove,
  EmployeePage,
  EmployeeQuery,
  EmployeeUpdate,
  MoveResult,
  NewEmployee,
} from "@matula/domain/employees/schemas"

import { api } from "./api"
import { type Cursor, cursorPaging, fetchAllPages } from "./paging"

export type EmployeeFilters = ListFilters<EmployeeQuery>

export const employeesApi = api.injectEndpoints({
  endpoints: (build) => ({
    listEmployees: build.infiniteQuery<EmployeePage, EmployeeFilters, Cursor>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg, pageParam }) => ({
        url: "/employees",
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ["Company"],
    }),
    /** A mutation, so that thousands of rows stay out of the offline cache. */
    loadAllEmployees: build.mutation<Employee[], EmployeeFilters>({
      queryFn: (filters, _api, _options, sendRequest) =>
        fetchAllPages(sendRequest, "/employees", filters),
    }),
    getEmployee: build.query<Employee, string>({
      query: (employeeId) => ({
        url: `/employees/${encodeURIComponent(employeeId)}`,
      }),
      providesTags: ["Company"],
    }),
    createEmployee: build.mutation<Employee, NewEmployee>({
      query: (data) => ({ method: "POST", url: "/employees", data }),
      invalidatesTags: ["Company"],
    }),
    updateEmployee: build.mutation<Employee, EmployeeUpdate & { id: string }>({
      query: ({ id, ...data }) => ({
        method: "PATCH",
        url: `/employees/${id}`,
        data,
      }),
      invalidatesTags: ["Company"],
    }),
    moveEmployees: build.mutation<MoveResult, EmployeeMove>({
      query: (data) => ({ method: "POST", url: "/employees/move", data }),
      invalidatesTags: ["Company"],
    }),
  }),
})

export const {
  useListEmployeesInfiniteQuery,
  useLoadAllEmployeesMutation,
  useGetEmployeeQuery,
  useCreateEmployeeMutation,
  useUpdateEmployeeMutation,
  useMoveEmployeesMutation,
} = employeesApi
