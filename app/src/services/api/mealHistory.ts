import type { MealHistory } from "@matula/domain/mealHistory/schemas"
import type { Period } from "@matula/domain/time/calendar"

import { api } from "./api"

const mealHistoryApi = api.injectEndpoints({
  endpoints: (build) => ({
    getMealHistory: build.query<MealHistory, Period & { employeeId: string }>({
      query: ({ employeeId, ...params }) => ({
        url: `/employees/${encodeURIComponent(employeeId)}/meal-history`,
        params,
      }),
      providesTags: ["Orders", "Company"],
    }),
  }),
})

export const { useGetMealHistoryQuery } = mealHistoryApi
