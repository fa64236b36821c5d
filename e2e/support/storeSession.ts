import type { BrowserContext } from "@playwright/test"

import { createSession } from "../../server/src/auth/sessions"
import { callApi } from "./api"
import type { Backend } from "./startBackend"

/** Gives the device's first page the storage that a sign-in leaves. */
export async function storeSession(
  context: BrowserContext,
  backend: Backend,
  email: string
) {
  const user = await backend.db
    .selectFrom("users")
    .select("id")
    .where("email", "=", email)
    .executeTakeFirstOrThrow()
  const token = await createSession(backend.db, user.id, new Date())
  const response = await callApi(backend, { token }, "GET", "/auth/session")
  const items = {
    "matula:token": token,
    // redux-persist stores each field of a slice as a JSON string.
    "matula:session": JSON.stringify({ current: await response.text() }),
    hasStoredSession: "true",
  }

  await context.addInitScript((initialItems) => {
    if (location.protocol === "http:" && !localStorage.hasStoredSession) {
      Object.assign(localStorage, initialItems)
    }
  }, items)
}
