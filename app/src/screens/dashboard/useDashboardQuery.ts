import type { Dashboard } from "@matula/domain/dashboard/schemas"
import type { QueryState } from "components/feedback/QueryContent"
import { useSelectedCompany } from "hooks/useSelectedCompany"
import { useGetDashboardQuery } from "services/api/dashboard"

// No event announces that an order became overdue, or that the date changed.
const POLLING_INTERVAL_MS = 30_000

/** The dashboard's screens share this cache entry, so each opens at once. */
export function useDashboardQuery(): QueryState<Dashboard> {
  return useGetDashboardQuery(
    { companyId: useSelectedCompany().companyIds },
    { pollingInterval: POLLING_INTERVAL_MS }
  )
}
