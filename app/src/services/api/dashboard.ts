import type {
  Dashboard,
  DashboardQuery,
} from "@matula/domain/dashboard/schemas"

import { api } from "./api"

const dashboardApi = api.injectEndpoints({
  endpoints: (build) => ({
    getDashboard: build.query<Dashboard, DashboardQuery>({
      query: (params) => ({ url: "/dashboard", params }),
      providesTags: ["Orders", "Company"],
    }),
  }),
})

export const { useGetDashboardQuery } = dashboardApi
