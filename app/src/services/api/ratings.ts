import type { ListFilters, Page } from "@matula/domain/api/lists"
import type { OrderSummary } from "@matula/domain/orders/schemas"
import type {
  ComplianceQuery,
  ComplianceReport,
  Rating,
  RatingQuery,
  RatingSubmission,
} from "@matula/domain/ratings/schemas"

import { api } from "./api"
import type { OrderFilters } from "./orders"
import { type Cursor, cursorPaging, fetchAllPages } from "./paging"

export type RatingFilters = ListFilters<RatingQuery>

export const ratingsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listRatings: build.infiniteQuery<Page<Rating>, RatingFilters, Cursor>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg, pageParam }) => ({
        url: "/ratings",
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ["Ratings"],
    }),
    getRating: build.query<Rating, string>({
      query: (orderId) => ({
        url: `/orders/${encodeURIComponent(orderId)}/rating`,
      }),
      providesTags: ["Ratings"],
    }),
    getCompliance: build.query<ComplianceReport, ComplianceQuery>({
      query: (params) => ({ url: "/ratings/compliance", params }),
      providesTags: ["Ratings"],
    }),
    listUnratedOrders: build.query<OrderSummary[], OrderFilters>({
      queryFn: (filters, _api, _options, sendRequest) =>
        fetchAllPages(sendRequest, "/orders", filters),
      // Without `startDate` in the key, yesterday's entry still opens offline.
      serializeQueryArgs: ({ queryArgs }) => ({
        companyId: queryArgs.companyId,
      }),
      providesTags: ["Orders"],
    }),
    submitRating: build.mutation<
      Rating,
      RatingSubmission & { orderId: string }
    >({
      query: ({ orderId, ...data }) => ({
        method: "POST",
        url: `/orders/${orderId}/rating`,
        data,
      }),
      invalidatesTags: ["Orders", "Ratings"],
    }),
  }),
})

export const {
  useListRatingsInfiniteQuery,
  useGetRatingQuery,
  useGetComplianceQuery,
  useListUnratedOrdersQuery,
} = ratingsApi
