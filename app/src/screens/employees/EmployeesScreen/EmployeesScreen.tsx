import { TabScreen } from "components/layout/TabScreen"
import { PagedList } from "components/lists/PagedList"
import { SetupChecklist } from "components/organization/SetupChecklist"
import { useSelectedCompany } from "hooks/useSelectedCompany"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useListEmployeesInfiniteQuery } from "services/api/employees"
import { useGetSetupQuery } from "services/api/setup"

import { AddFooter } from "./components/AddFooter"
import { EmployeeRow } from "./components/EmployeeRow"
import { EmployeeToolbar } from "./components/EmployeeToolbar"
import { ListSummary } from "./components/ListSummary"
import { MoveFooter } from "./components/MoveFooter"
import { NoEmployees } from "./components/NoEmployees"
import { useEmployeeFilters } from "./useEmployeeFilters"
import { useEmployeeSelection } from "./useEmployeeSelection"

export function EmployeesScreen(): ReactElement {
  const { t } = useTranslation()
  const filterControls = useEmployeeFilters()
  const selection = useEmployeeSelection()
  const { filters, isFiltered, clearFilters } = filterControls
  const { selectedIds } = selection
  const query = useListEmployeesInfiniteQuery(filters)
  const pages = query.currentData?.pages ?? []
  const isEmpty = pages[0]?.items.length === 0
  const { currentData: setup } = useGetSetupQuery(useSelectedCompany().id)
  // Without employees the checklist is incomplete, and says what to do next.
  const isNewCompany = isEmpty && !isFiltered && setup !== undefined

  return (
    <TabScreen title={t("employees.title")}>
      {(isFiltered || !isEmpty) && (
        <EmployeeToolbar controls={filterControls} />
      )}
      <PagedList
        query={query}
        ListHeaderComponent={
          <>
            {!isFiltered && !selectedIds && <SetupChecklist />}
            {!isEmpty && (
              <ListSummary
                pages={pages}
                filters={filters}
                selection={selection}
              />
            )}
          </>
        }
        emptyState={
          isNewCompany ? null : (
            <NoEmployees
              isFiltered={isFiltered}
              onClearFilters={clearFilters}
            />
          )
        }
        renderItem={(employee) => (
          <EmployeeRow
            employee={employee}
            isSelected={selectedIds?.has(employee.id)}
            onSelectionChange={selection.setSelected}
          />
        )}
      />
      {selectedIds ? (
        <MoveFooter selectedIds={selectedIds} onEnd={selection.endSelection} />
      ) : (
        <AddFooter isNewCompany={isNewCompany} />
      )}
    </TabScreen>
  )
}
