import { createApi } from "@reduxjs/toolkit/query/react"
import { baseQuery } from "services/http/baseQuery"

/**
 * The event feed invalidates these tags. `Orders` is anything derived from
 * orders, reports included; `Company` is anything an administrator edits.
 */
export const TAGS = ["Orders", "Ratings", "Company"] as const
export type Tag = (typeof TAGS)[number]

/** Each resource's file adds its endpoints with `injectEndpoints`. */
export const api = createApi({
  baseQuery,
  tagTypes: TAGS,
  // A restored cache entry is shown at once and refetched.
  refetchOnMountOrArgChange: true,
  // The default waits for every pending request, so one slow upload would
  // delay all live updates.
  invalidationBehavior: "immediately",
  endpoints: () => ({}),
})
