import type { SessionMembership } from "@matula/domain/auth/schemas"
import { formatList } from "@matula/domain/format/formatList"
import type { ReportQuery } from "@matula/domain/reports/schemas"

import { matchOrdersInScope } from "../../access/scopeConditions"
import { matchAny } from "../../database/conditions"
import type { Database } from "../../database/createDatabase"
import { selectFronts } from "../../fronts/selectFronts"
import type { PdfHeader } from "../../pdf/createHeader"
import { selectSuppliers } from "../../suppliers/selectSuppliers"
import { selectTeams } from "../../teams/selectTeams"
import { coversAllFronts } from "../reportScope"

const MAX_LISTED_NAMES = 12

function formatNames(records: { name: string }[]): string {
  const names = records.slice(0, MAX_LISTED_NAMES).map(({ name }) => name)
  if (records.length > names.length) {
    names.push(`mais ${records.length - names.length}`)
  }
  return formatList(names) || "Fora do seu acesso"
}

/** A supplier is in scope when it serves a front in scope, or has its orders. */
function listSupplierNames(
  db: Database,
  memberships: SessionMembership[],
  supplierIds: string[]
): Promise<{ name: string }[]> {
  const servingIds = selectSuppliers(db, memberships)
    .clearSelect()
    .select("suppliers.id")
  const orders = db.selectFrom("orders").where(matchOrdersInScope(memberships))
  return db
    .selectFrom("suppliers")
    .select("name")
    .where(matchAny("suppliers.id", supplierIds))
    .where((eb) =>
      eb.or([
        eb("suppliers.id", "in", servingIds),
        eb.exists(orders.where("supplierId", "=", eb.ref("suppliers.id"))),
      ])
    )
    .orderBy("sortKey")
    .execute()
}

/** Names the query's filters. A record outside `memberships` stays unnamed. */
export async function describeFilters(
  db: Database,
  memberships: SessionMembership[],
  query: ReportQuery
): Promise<PdfHeader["details"]> {
  const { frontId, teamId, supplierId } = query
  const fronts = selectFronts(db, memberships)
    .where(matchAny("fronts.id", frontId))
    .orderBy("sortKey")
  const teams = selectTeams(db, memberships)
    .where(matchAny("teams.id", teamId))
    .orderBy("teams.sortKey")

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
      value: supplierId
        ? formatNames(await listSupplierNames(db, memberships, supplierId))
        : "Todos",
    },
  ]
}
