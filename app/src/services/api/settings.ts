import type { Settings } from "@matula/domain/settings/schemas"

import { api } from "./api"

const settingsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getSettings: build.query<Settings, string>({
      query: (companyId) => ({ url: "/settings", params: { companyId } }),
      providesTags: ["Company"],
    }),
    saveSettings: build.mutation<Settings, Settings & { companyId: string }>({
      query: ({ companyId, ...data }) => ({
        method: "PUT",
        url: "/settings",
        params: { companyId },
        data,
      }),
      invalidatesTags: ["Company"],
    }),
  }),
})

export const { useGetSettingsQuery, useSaveSettingsMutation } = settingsApi
