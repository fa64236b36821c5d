import { CommonActions, useNavigation } from "@react-navigation/native"
import { useHasReportsTab } from "navigation/conditions"
import { useAppDispatch } from "store/hooks"
import {
  DEFAULT_REPORT_SELECTION,
  type ReportSelection,
  saveReportSelection,
} from "store/reportFilters/slice"

import { useSelectedCompany } from "./useSelectedCompany"

/**
 * Returns a function that opens the Reports screen. Its `selection` replaces
 * the remembered filters; without one they stay.
 */
export function useOpenReport(): (
  selection?: Partial<ReportSelection>
) => void {
  const navigation = useNavigation()
  const dispatch = useAppDispatch()
  const optionId = useSelectedCompany().id
  const hasReportsTab = useHasReportsTab()

  return (selection) => {
    if (selection) {
      dispatch(
        saveReportSelection({
          optionId,
          selection: { ...DEFAULT_REPORT_SELECTION, ...selection },
        })
      )
    }
    navigation.dispatch(
      hasReportsTab
        ? CommonActions.navigate("Home", { screen: "Reports" }, { pop: true })
        : CommonActions.navigate("SupervisorReports")
    )
  }
}
