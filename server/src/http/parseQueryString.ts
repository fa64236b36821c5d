import { parse, type ParsedUrlQuery } from "node:querystring"

/** A parameter without a value, such as `startDate=`, counts as omitted. */
export function parseQueryString(queryString: string): ParsedUrlQuery {
  // The default `maxKeys` silently drops the parameters after the 1,000th.
  const parameters = parse(queryString, "&", "=", { maxKeys: 0 })
  return Object.fromEntries(
    Object.entries(parameters).filter(([, value]) => value !== "")
  )
}
