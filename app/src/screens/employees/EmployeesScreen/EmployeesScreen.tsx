import { EmployeeList } from "components/employees/EmployeeList"
import { MoveFooter } from "components/employees/MoveFooter"
import { useEmployeeSelection } from "components/employees/useEmployeeSelection"
import { EmptyState } from "components/feedback/EmptyState"
import { NoMatches } from "components/feedback/NoMatches"
import { TabScreen } from "components/layout/TabScreen"
import { SetupChecklist } from "components/organization/SetupChecklist"
import { useSelectedCompany } from "hooks/useSelectedCompany"
import IdCard from "lucide-react-native/icons/id-card"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useListEmployeesInfiniteQuery } from "services/api/employees"
import { useGetSetupQuery } from "services/api/setup"

import { AddFooter } from "./components/AddFooter"
import { EmployeeToolbar } from "./components/EmployeeToolbar"
import { useEmployeeFilters } from "./useEmployeeFilters"

export function EmployeesScreen(): ReactElement {
  const { t } = useTranslation()
  const filterControls = useEmployeeFilters()
  const selection = useEmployeeSelection()
  const { filters, isFiltered, clearFilters } = filterControls
  const { selectedIds } = selection
  const query = useListEmployeesInfiniteQuery(filters)
  const isEmpty = query.currentData?.pages[0]?.items.length === 0
  const { currentData: setup } = useGetSetupQuery(useSelectedCompany().id)
  // Without employees the checklist is incomplete, and says what to do next.
  const isNewCompany = isEmpty && !isFiltered && setup !== undefined

  const emptyState = isFiltered ? (
    <NoMatches
      title={t("employees.empty.filteredTitle")}
      message={t("employees.empty.filteredMessage")}
      onClearFilters={clearFilters}
    />
  ) : (
    <EmptyState
      icon={IdCard}
      title={t("employees.empty.title")}
      message={t("employees.empty.message")}
    />
  )

  return (
    <TabScreen title={t("employees.title")}>
      {(isFiltered || !isEmpty) && (
        <EmployeeToolbar controls={filterControls} />
      )}
      <EmployeeList
        query={query}
        filters={filters}
        selection={selection}
        header={!isFiltered && !selectedIds && <SetupChecklist />}
        emptyState={isNewCompany ? null : emptyState}
      />
      {selectedIds ? (
        <MoveFooter selectedIds={selectedIds} onEnd={selection.endSelection} />
      ) : (
        <AddFooter isNewCompany={isNewCompany} />
      )}
    </TabScreen>
  )
}
