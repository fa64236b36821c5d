import { orderQuerySchema } from "@matula/domain/orders/schemas"
import mapValues from "lodash/mapValues"
import pickBy from "lodash/pickBy"
import type { OrderFilters } from "services/api/orders"

/** Strings only, so that they survive in a URL. A list is comma-separated. */
export type RouteParams = Record<string, string | undefined>

const filtersSchema = orderQuerySchema.omit({ cursor: true, limit: true })

export function toRouteParams(filters: OrderFilters): RouteParams {
  return pickBy(mapValues(filters, (value) => value?.toString()))
}

/** Returns undefined for a URL whose filters are invalid. */
export function parseRouteParams(
  params: RouteParams
): OrderFilters | undefined {
  const query = mapValues(params, (value) =>
    value?.includes(",") ? value.split(",") : value
  )
  return filtersSchema.safeParse(query).data
}
