import { useCompanyTeams } from "hooks/useCompanyTeams"
import { useSelectedCompany } from "hooks/useSelectedCompany"
import uniqBy from "lodash/uniqBy"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useListFrontsQuery } from "services/api/fronts"
import { useListSuppliersQuery } from "services/api/suppliers"
import { useAppSelector } from "store/hooks"
import { selectMemberships } from "store/session/slice"
import { joinDetails } from "utils/joinDetails"

import { type FilterProps, OptionFilter } from "./OptionFilter"

/** Returns a function that names a company only under "Todas as empresas". */
function useCompanyDescription(): (companyId: string) => string | undefined {
  const { companyIds } = useSelectedCompany()
  const memberships = useAppSelector(selectMemberships)
  return (companyId) =>
    companyIds.length > 1
      ? memberships.find((membership) => membership.companyId === companyId)
          ?.companyName
      : undefined
}

export function FrontFilter(props: FilterProps<string>): ReactElement {
  const { t } = useTranslation()
  const describeCompany = useCompanyDescription()
  const query = useListFrontsQuery({
    companyId: useSelectedCompany().companyIds,
  })
  const options = (query.currentData ?? []).map((front) => ({
    value: front.id,
    label: front.name,
    description: describeCompany(front.companyId),
  }))
  return (
    <OptionFilter
      title={t("common.front")}
      options={options}
      optionsQuery={query}
      {...props}
    />
  )
}

export function TeamFilter(props: FilterProps<string>): ReactElement {
  const { t } = useTranslation()
  const describeCompany = useCompanyDescription()
  const query = useCompanyTeams()
  const options = (query.currentData ?? []).map((team) => ({
    value: team.id,
    label: team.name,
    description: joinDetails(team.frontName, describeCompany(team.companyId)),
  }))
  return (
    <OptionFilter
      title={t("common.team")}
      options={options}
      optionsQuery={query}
      {...props}
    />
  )
}

export function SupplierFilter(props: FilterProps<string>): ReactElement {
  const { t } = useTranslation()
  const query = useListSuppliersQuery({
    companyId: useSelectedCompany().companyIds,
  })
  // A supplier of several companies is listed once for each.
  const options = uniqBy(query.currentData, "id").map(({ id, name }) => ({
    value: id,
    label: name,
  }))
  return (
    <OptionFilter
      title={t("common.supplier")}
      options={options}
      optionsQuery={query}
      {...props}
    />
  )
}
