import type { QueryState } from "components/feedback/QueryContent"
import { useSelectedCompany } from "hooks/useSelectedCompany"
import {
  type Organization,
  useGetOrganizationQuery,
} from "services/api/organization"

export function useOrganizationQuery(): QueryState<Organization> {
  return useGetOrganizationQuery(useSelectedCompany().id)
}
