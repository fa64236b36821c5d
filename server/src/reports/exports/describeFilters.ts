import type { SessionMembership } from "@matula/domain/auth/schemas"
import { formatList } from "@matula/domain/format/formatList"
import type { ReportQuery } from "@matula/domain/reports/schemas"

import {
  matchFrontsInScope,
  matchTeamsInScope,
} from "../../access/scopeConditions"
import { matchAny } from "../../database/conditions"
import type { Database } from "../../database/createDatabase"
import type { PdfHeader } from "../../pdf/createHeader"
import { coversAllFronts } from "../reportScope"

const MAX_LISTED_NAMES = 12

function formatNames(records: { name: string }[]): string {
  const names = records.slice(0, MAX_LISTED_NAMES).map(({ name }) => name)
  if (records.length > names.length) {
    names.push(`mais ${records.length - names.length}`)
  }
  return formatList(names) || "Fora do seu acesso"
}

/** Names the query's filters. A record outside `memberships` stays unnamed. */
export async function describeFilters(
  db: Database,
  memberships: SessionMembership[],
  query: ReportQuery
): Promise<PdfHeader["details"]> {
  const { frontId, teamId, supplierId } = query
  const companyIds = memberships.map((membership) => membership.companyId)
  const fronts = db
    .selectFrom("fronts")
    .select("name")
    .where(matchFrontsInScope(memberships))
    .where(matchAny("fronts.id", frontId))
    .orderBy("searchKey")
  const teams = db
    .selectFrom("teams")
    .select("name")
    .where(matchTeamsInScope(memberships))
    .where(matchAny("teams.id", teamId))
    .orderBy("searchKey")
  const suppliers = db
    .selectFrom("suppliers")
    .innerJoin("supplierCompanies", "supplierId", "suppliers.id")
    .select("name")
    .where(matchAny("supplierCompanies.companyId", companyIds))
    .where(matchAny("suppliers.id", supplierId))
    .groupBy("suppliers.id")
    .orderBy("searchKey")

  return [
    {
      label: "Frentes",
      // A reader must not take a narrowed membership's total for the company's.
      value: coversAllFronts(memberships, query)
        ? "Todas"
        : formatNames(await fronts.execute()),
    },
    {
      label: "Equipes",
      value: teamId ? formatNames(await teams.execute()) : "Todas",
    },
    {
      label: "Restaurantes",
      value: supplierId ? formatNames(await suppliers.execute()) : "Todos",
    },
  ]
}
