import type { Role } from "@matula/domain/access/roles"
import type { InjectOptions } from "fastify"

import { server } from "../testServer"
import type { FrontRecords } from "./frontRecords"

export const SAMPLE_PERIOD = { startDate: "2027-01-01", endDate: "2027-01-08" }

export type RoleList = readonly [Role, ...Role[]]

export const ROLES_EXCEPT_RESTAURANT: RoleList = [
  "supervisor",
  "admin",
  "management",
  "spectator",
]

export type RouteRequest = {
  /** The value of `:id` in the route's path. */
  id?: string
  query?: Record<string, unknown>
  body?: InjectOptions["body"]
  headers?: Record<string, string>
  remoteAddress?: string
}

export type RouteCase = {
  /** The method and the path under /api, such as "GET /orders/:id". */
  route: string
  /** Tells apart several cases of one route. */
  variant?: string
  /**
   * What decides who may call the route:
   * - public: nothing, or a credential in the request itself
   * - session: the role in any company
   * - list: the role; the response covers the caller's scope
   * - company: the role in the company that the request names
   * - record: the role, and a scope that covers the record
   * - ownRecord: as record, and the caller created it
   */
  access: "public" | "session" | "list" | "company" | "record" | "ownRecord"
  roles: RoleList
  successStatus: number
  /** Returns a valid request about `records`, with every optional body field. */
  buildRequest?: (records: FrontRecords) => RouteRequest | Promise<RouteRequest>
}

export function getCaseTitle({ route, variant }: RouteCase) {
  return variant ? `${route} (${variant})` : route
}

export async function buildValidRequest(
  { buildRequest }: RouteCase,
  records: FrontRecords
): Promise<RouteRequest> {
  return (await buildRequest?.(records)) ?? {}
}

function encodeValue(value: unknown) {
  const text = typeof value === "string" ? value : JSON.stringify(value)
  // The round trip replaces a lone surrogate, which a URL cannot encode.
  return encodeURIComponent(Buffer.from(text).toString())
}

export function sendRouteRequest(
  { route }: RouteCase,
  { id = "", query = {}, body, headers, remoteAddress }: RouteRequest,
  { token }: { token?: string }
) {
  const [method, path = ""] = route.split(" ")

  const parameters = Object.entries(query).flatMap(([name, values]) =>
    [values].flat().map((value) => `${name}=${encodeValue(value)}`)
  )
  return server.inject({
    method: method as InjectOptions["method"],
    url: `/api${path.replace(":id", encodeValue(id))}?${parameters.join("&")}`,
    headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
    body,
    remoteAddress,
  })
}
