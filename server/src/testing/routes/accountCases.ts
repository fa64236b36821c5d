import { ROLES } from "@matula/domain/access/roles"

import { sendCode } from "../../auth/sendCode"
import { context, mailer } from "../testServer"
import { createFrontUser } from "./frontRecords"
import type { RouteCase } from "./RouteCase"

const publicAccess = { access: "public", roles: ROLES } as const
const sessionAccess = { access: "session", roles: ROLES } as const

export const accountCases: RouteCase[] = [
  { route: "GET /health", ...publicAccess, successStatus: 200 },
  { route: "GET /openapi.json", ...publicAccess, successStatus: 200 },
  // Without an upgrade. The event feed has its own isolation test.
  { route: "GET /events", ...publicAccess, successStatus: 404 },
  {
    route: "POST /auth/code",
    ...publicAccess,
    successStatus: 204,
    buildRequest: async (records) => ({
      body: { email: (await createFrontUser(records)).email },
    }),
  },
  {
    route: "POST /auth/verify",
    ...publicAccess,
    successStatus: 200,
    async buildRequest(records) {
      const { email } = await createFrontUser(records)
      await sendCode(context, email)
      const code = mailer.messages.at(-1)?.subject.slice(0, 6)
      return { body: { email, code } }
    },
  },
  { route: "GET /auth/session", ...sessionAccess, successStatus: 200 },
  { route: "DELETE /auth/session", ...sessionAccess, successStatus: 204 },
]
