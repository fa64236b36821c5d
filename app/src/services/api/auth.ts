import type {
  CodeRequest,
  CodeVerification,
  NewSession,
  Session,
} from "@matula/domain/auth/schemas"

import { api } from "./api"

// The session lives in its own slice, so these are mutations and are not cached.
export const authApi = api.injectEndpoints({
  endpoints: (build) => ({
    requestCode: build.mutation<null, CodeRequest>({
      query: (data) => ({ method: "POST", url: "/auth/code", data }),
    }),
    verifyCode: build.mutation<NewSession, CodeVerification>({
      query: (data) => ({ method: "POST", url: "/auth/verify", data }),
    }),
    loadSession: build.mutation<Session, void>({
      query: () => ({ url: "/auth/session" }),
    }),
    revokeSession: build.mutation<null, string | null>({
      query: (token) => ({
        method: "DELETE",
        url: "/auth/session",
        headers: { Authorization: `Bearer ${token}` },
      }),
    }),
  }),
})

export const { useRequestCodeMutation, useVerifyCodeMutation } = authApi
