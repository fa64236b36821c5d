import type { Front } from "@matula/domain/fronts/schemas"

import { matchAny } from "../database/conditions"
import type { Database } from "../database/createDatabase"
import { ApiError } from "../http/ApiError"
import { FRONT_COLUMNS } from "./selectFronts"

/** Returns the fronts sorted by name. Refuses an id that is not the company's. */
export async function requireFronts(
  db: Database,
  companyId: string,
  frontIds: string[]
): Promise<Front[]> {
  const fronts = await db
    .selectFrom("fronts")
    .select(FRONT_COLUMNS)
    .where("companyId", "=", companyId)
    .where(matchAny("fronts.id", frontIds))
    .orderBy("sortKey")
    .execute()
  const unknownId = frontIds.find(
    (id) => !fronts.some((front) => front.id === id)
  )
  if (unknownId) {
    throw new ApiError("not_found", { resource: "front", id: unknownId })
  }
  return fronts
}
