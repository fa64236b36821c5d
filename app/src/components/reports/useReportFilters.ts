import type { ReportQuery } from "@matula/domain/reports/schemas"
import { resolvePeriod } from "@matula/domain/time/calendar"
import { useClock } from "hooks/useClock"
import { useSelectedCompany } from "hooks/useSelectedCompany"
import intersection from "lodash/intersection"
import isEqual from "lodash/isEqual"
import { useAppDispatch, useAppSelector } from "store/hooks"
import {
  DEFAULT_REPORT_SELECTION,
  type ReportSelection,
  saveReportSelection,
  selectReportSelection,
} from "store/reportFilters/slice"

type ReportFilters = {
  selection: ReportSelection
  /** The selection as the API takes it. */
  filters: ReportQuery
  isDefault: boolean
  updateSelection: (changes: Partial<ReportSelection>) => void
  clearSelection: () => void
}

/** The remembered filters that the reports, the statement and exports share. */
export function useReportFilters(): ReportFilters {
  const dispatch = useAppDispatch()
  const { today } = useClock()
  const { id: optionId, companyIds } = useSelectedCompany()
  const storedSelection = useAppSelector((state) =>
    selectReportSelection(state, optionId)
  )
  // The user may have lost access to a remembered company.
  const selection = {
    ...storedSelection,
    companyId:
      companyIds.length > 1
        ? intersection(storedSelection.companyId, companyIds)
        : [],
  }
  const { period, ...idFilters } = selection

  function updateSelection(changes: Partial<ReportSelection>): void {
    dispatch(
      saveReportSelection({ optionId, selection: { ...selection, ...changes } })
    )
  }

  return {
    selection,
    filters: {
      ...idFilters,
      ...resolvePeriod(period, today),
      companyId:
        selection.companyId.length > 0 ? selection.companyId : companyIds,
    },
    isDefault: isEqual(selection, DEFAULT_REPORT_SELECTION),
    updateSelection,
    clearSelection: () => updateSelection(DEFAULT_REPORT_SELECTION),
  }
}
