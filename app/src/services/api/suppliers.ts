import type { ListFilters } from "@matula/domain/api/lists"
import type {
  NewSupplier,
  Supplier,
  SupplierQuery,
  SupplierUpdate,
} from "@matula/domain/suppliers/schemas"

import { api } from "./api"
import { fetchAllPages } from "./paging"

const suppliersApi = api.injectEndpoints({
  endpoints: (build) => ({
    listSuppliers: build.query<Supplier[], ListFilters<SupplierQuery>>({
      queryFn: (filters, _api, _options, sendRequest) =>
        fetchAllPages(sendRequest, "/suppliers", filters),
      providesTags: ["Company"],
    }),
    createSupplier: build.mutation<Supplier, NewSupplier>({
      query: (data) => ({ method: "POST", url: "/suppliers", data }),
      invalidatesTags: ["Company"],
    }),
    updateSupplier: build.mutation<
      Supplier,
      SupplierUpdate & { id: string; companyId: string }
    >({
      query: ({ id, companyId, ...data }) => ({
        method: "PATCH",
        url: `/suppliers/${id}`,
        params: { companyId },
        data,
      }),
      invalidatesTags: ["Company"],
    }),
  }),
})

export const {
  useListSuppliersQuery,
  useCreateSupplierMutation,
  useUpdateSupplierMutation,
} = suppliersApi
