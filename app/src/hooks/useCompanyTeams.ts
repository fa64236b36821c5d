import type { Team } from "@matula/domain/teams/schemas"
import type { QueryState } from "components/feedback/QueryContent"
import { useListTeamsQuery } from "services/api/teams"

import { useSelectedCompany } from "./useSelectedCompany"

/** The selected company's teams, the inactive ones included. */
export function useCompanyTeams(): QueryState<Team[]> {
  return useListTeamsQuery({ companyId: useSelectedCompany().companyIds })
}
