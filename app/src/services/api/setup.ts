import type { Setup } from "@matula/domain/setup/schemas"

import { api } from "./api"

const setupApi = api.injectEndpoints({
  endpoints: (build) => ({
    getSetup: build.query<Setup, string>({
      query: (companyId) => ({ url: "/setup", params: { companyId } }),
      providesTags: ["Company"],
    }),
  }),
})

export const { useGetSetupQuery } = setupApi
