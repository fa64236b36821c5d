import { companyQuerySchema } from "@matula/domain/api/parameters"
import { settingsSchema } from "@matula/domain/settings/schemas"

import type { ApiServer, ServerContext } from "../context"
import { getSettings } from "./getSettings"
import { saveSettings } from "./saveSettings"

export function registerSettingsRoutes(
  api: ApiServer,
  { db, clock }: ServerContext
): void {
  api.get(
    "/settings",
    {
      config: { permission: "readSettings" },
      schema: {
        querystring: companyQuerySchema,
        response: { 200: settingsSchema },
      },
    },
    ({ scope, query }) => getSettings(db, scope, query.companyId)
  )

  api.put(
    "/settings",
    {
      config: { permission: "manageCompany" },
      schema: {
        querystring: companyQuerySchema,
        body: settingsSchema,
        response: { 200: settingsSchema },
      },
    },
    ({ scope, query, body }) =>
      saveSettings(db, scope, query.companyId, body, clock.now())
  )
}
