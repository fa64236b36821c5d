import type { Employee, EmployeePage } from "@matula/domain/employees/schemas"
import { PagedList, type PagedQueryState } from "components/lists/PagedList"
import { type ReactElement, type ReactNode, useCallback } from "react"
import type { EmployeeFilters } from "services/api/employees"

import { EmployeeRow } from "./EmployeeRow"
import { ListSummary } from "./ListSummary"
import type { EmployeeSelection } from "./useEmployeeSelection"

type EmployeeListProps = {
  query: { data?: { pages: EmployeePage[] } } & PagedQueryState<Employee>
  /** The argument of `query`. */
  filters: EmployeeFilters
  selection: EmployeeSelection
  header: ReactNode
  emptyState: ReactElement | null
}

/** Each row opens the employee's form or, during a selection, is a checkbox. */
export function EmployeeList({
  query,
  filters,
  selection,
  header,
  emptyState,
}: EmployeeListProps): ReactElement {
  const pages: EmployeePage[] = query.data?.pages ?? []
  const hasEmployees = pages.some((page) => page.items.length > 0)
  const { selectedIds, setSelected } = selection
  const showsTeam = filters.teamId?.length !== 1
  const renderEmployee = useCallback(
    (employee: Employee) => (
      <EmployeeRow
        employee={employee}
        showsTeam={showsTeam}
        isSelected={selectedIds?.has(employee.id)}
        onSelectionChange={setSelected}
      />
    ),
    [showsTeam, selectedIds, setSelected]
  )

  return (
    <PagedList
      query={query}
      ListHeaderComponent={
        <>
          {header}
          {hasEmployees && (
            <ListSummary
              pages={pages}
              filters={filters}
              selection={selection}
            />
          )}
        </>
      }
      emptyState={emptyState}
      renderItem={renderEmployee}
    />
  )
}
