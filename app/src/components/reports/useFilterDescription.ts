import { formatList } from "@matula/domain/format/formatList"
import { useSelectedCompany } from "hooks/useSelectedCompany"
import { useTranslation } from "react-i18next"
import { useListFrontsQuery } from "services/api/fronts"
import { useListSuppliersQuery } from "services/api/suppliers"
import { useListTeamsQuery } from "services/api/teams"
import { useAppSelector } from "store/hooks"
import { selectCompanyOptions } from "store/session/slice"
import { truncateName } from "utils/truncateName"

import { useReportFilters } from "./useReportFilters"

const ID_FILTERS = ["companyId", "supplierId", "frontId", "teamId"] as const

/** "Filtrado por Sede e 2 equipes"; undefined when only a period is chosen. */
export function useFilterDescription(): string | undefined {
  const { t } = useTranslation()
  const { selection } = useReportFilters()
  const { supplierId, frontId, teamId } = selection
  const params = { companyId: useSelectedCompany().companyIds }
  const companies = useAppSelector(selectCompanyOptions)
  const suppliers = useListSuppliersQuery(params, {
    skip: supplierId.length === 0,
  })
  const fronts = useListFrontsQuery(params, { skip: frontId.length === 0 })
  const teams = useListTeamsQuery(params, { skip: teamId.length === 0 })
  const recordsByFilter = {
    companyId: companies.map(({ id, label }) => ({ id, name: label })),
    supplierId: suppliers.data,
    frontId: fronts.data,
    teamId: teams.data,
  }

  const labels = ID_FILTERS.filter((name) => selection[name].length > 0).map(
    (name) => {
      const ids = selection[name]
      const record = recordsByFilter[name]?.find(({ id }) => id === ids[0])
      return record && ids.length === 1
        ? truncateName(record.name)
        : t(`reports.filterCounts.${name}`, { count: ids.length })
    }
  )
  return labels.length > 0
    ? t("reports.filteredBy", { filters: formatList(labels) })
    : undefined
}
