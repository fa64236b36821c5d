import { accountCases } from "./accountCases"
import { listCases } from "./listCases"
import { orderCases } from "./orderCases"
import { organizationCases } from "./organizationCases"

/**
 * Every API route, with who may call it and a valid request. A case added here
 * gets the isolation tests and the invalid input tests.
 */
export const routeCases = [
  ...accountCases,
  ...listCases,
  ...organizationCases,
  ...orderCases,
]

export const routeNames = [...new Set(routeCases.map(({ route }) => route))]

/** Returns the first case of `route`. */
export function getRouteCase(route: string) {
  const routeCase = routeCases.find((candidate) => candidate.route === route)
  if (!routeCase) {
    throw new Error(`routeCases has no case for ${route}`)
  }
  return routeCase
}
