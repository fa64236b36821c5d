import type { ListFilters } from "@matula/domain/api/lists"
import type { Supplier, SupplierQuery } from "@matula/domain/suppliers/schemas"

import { api } from "./api"
import { fetchAllPages } from "./paging"

const suppliersApi = api.injectEndpoints({
  endpoints: (build) => ({
    listSuppliers: build.query<Supplier[], ListFilters<SupplierQuery>>({
      queryFn: (filters, _api, _options, sendRequest) =>
        fetchAllPages(sendRequest, "/suppliers", filters),
      providesTags: ["Company"],
    }),
  }),
})

export const { useListSuppliersQuery } = suppliersApi
