import type { SessionMembership } from "@matula/domain/auth/schemas"

import type { Database } from "../database/createDatabase"
import type { PdfHeader } from "./createHeader"

/** Returns the companies of `memberships`, for a document's header. */
export function listPdfCompanies(
  db: Database,
  memberships: SessionMembership[]
): Promise<PdfHeader["companies"]> {
  const companyIds = memberships.map((membership) => membership.companyId)
  return db
    .selectFrom("companies")
    .select(["name", "taxId"])
    .where("id", "in", companyIds)
    .orderBy((eb) => eb.fn("to_sort_key", ["name"]))
    .execute()
}
