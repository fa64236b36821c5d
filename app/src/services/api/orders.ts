import type { ListFilters, Page } from "@matula/domain/api/lists"
import type {
  Order,
  OrderQuery,
  OrderSubmission,
  OrderSummary,
  StatusChange,
} from "@matula/domain/orders/schemas"
import { UNFINISHED_STATUSES } from "@matula/domain/orders/status"

import { api } from "./api"
import { type Cursor, cursorPaging, fetchAllPages } from "./paging"

export type OrderFilters = ListFilters<OrderQuery>

type OpenOrderFilters = { companyId: string[]; today: string }

export const ordersApi = api.injectEndpoints({
  endpoints: (build) => ({
    listOrders: build.infiniteQuery<Page<OrderSummary>, OrderFilters, Cursor>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg, pageParam }) => ({
        url: "/orders",
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ["Orders"],
    }),
    /** Every unfinished order of today or later. */
    listOpenOrders: build.query<OrderSummary[], OpenOrderFilters>({
      queryFn: ({ companyId, today }, _api, _options, sendRequest) =>
        fetchAllPages(sendRequest, "/orders", {
          companyId,
          startDate: today,
          status: UNFINISHED_STATUSES,
        }),
      // Without `today` in the key, yesterday's entry still opens offline.
      serializeQueryArgs: ({ queryArgs }) => ({
        companyId: queryArgs.companyId,
      }),
      providesTags: ["Orders"],
    }),
    getOrder: build.query<Order, string>({
      query: (orderId) => ({ url: `/orders/${encodeURIComponent(orderId)}` }),
      providesTags: ["Orders"],
    }),
    submitOrder: build.mutation<Order, OrderSubmission>({
      query: (data) => ({ method: "POST", url: "/orders", data }),
      invalidatesTags: ["Orders"],
    }),
    changeOrderStatus: build.mutation<
      Order,
      StatusChange & { orderId: string }
    >({
      query: ({ orderId, ...data }) => ({
        method: "POST",
        url: `/orders/${orderId}/status`,
        data,
      }),
      invalidatesTags: ["Orders"],
    }),
  }),
})

export const {
  useListOrdersInfiniteQuery,
  useListOpenOrdersQuery,
  useGetOrderQuery,
  useChangeOrderStatusMutation,
} = ordersApi
